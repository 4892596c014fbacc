import {planLiveRun} from '../contract/services';

test('a live run takes the suites that have credentials, and names what the others lack', () => {
  expect(
    planLiveRun({
      CONTRACT_STRIPE_SECRET_KEY: 'sk_test_1\n',
      CONTRACT_ASSISTANT_MODEL: 'small',
      ASSISTANT_URL: 'https://production.example/v1',
    }),
  ).toEqual({
    suites: ['test/contract/cards.test.ts'],
    skipped: [
      expect.stringContaining('Skipped calendar'),
      expect.stringContaining('Skipped mail'),
      'Skipped model: set CONTRACT_ASSISTANT_URL.',
    ],
  });
});

test.each(['sk_live_1', 'rk_live_1', 'unknown'])(
  'a live run refuses the key %s',
  key => {
    expect(() => planLiveRun({CONTRACT_STRIPE_SECRET_KEY: key})).toThrow(
      'must be a test key',
    );
  },
);
