import RenewalReporter, {BUDGET} from '../support/renewalReporter';

const AT = 100_000;
const step = (from, to, category = 'expect', title = 'Expect') => ({
  category,
  title,
  startTime: new Date(AT + from * 1000),
  duration: (to - from) * 1000,
  location: {file: '/test/e2e/call.spec.ts', line: 7},
  steps: [],
});
const HANG = step(-11, 1);

function statusOf({
  tests = BUDGET.run + 1,
  each = 1,
  steps = [HANG],
  idleFor = 12_000,
}) {
  const reporter = new RenewalReporter();
  const description = JSON.stringify({at: AT, idleFor});
  const annotations = Array(each).fill({type: 'renewal', description});
  for (let n = 0; n < tests; n++) {
    reporter.onTestEnd({title: `test ${n}`}, {annotations, steps});
  }
  return reporter.onEnd()?.status;
}

let log;
beforeEach(() => {
  log = jest.spyOn(console, 'log').mockImplementation();
});
afterEach(() => log.mockRestore());

test('hangs are printed, and fail a run only above its budget or a test’s', () => {
  expect(statusOf({tests: BUDGET.run})).toBeUndefined();
  expect(log).toHaveBeenCalledWith(
    expect.stringMatching(/hang +test 3, at call.spec.ts:7/),
  );
  expect(statusOf({tests: BUDGET.run + 1})).toBe('failed');
  expect(statusOf({tests: 1, each: BUDGET.test + 1})).toBe('failed');
});

test('a hang inside a named step counts', () => {
  const named = {...step(-20, 20, 'test.step'), steps: [HANG]};
  expect(statusOf({steps: [named]})).toBe('failed');
});

test.each([
  ['its steps keep passing', {steps: [step(-11, -2), step(-2, 1)]}],
  ['it sleeps', {steps: [step(-11, 1, 'pw:api', 'Wait for timeout')]}],
  ['the wait outlasts the renewal', {steps: [step(-11, 9)]}],
  ['the server has only just answered', {idleFor: 500}],
])('a renewal is printed but not charged when %s', (_, run) => {
  expect(statusOf(run)).toBeUndefined();
  expect(log).toHaveBeenCalledWith(expect.stringMatching(/quiet +test 0/));
});
