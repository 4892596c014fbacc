import fc from 'fast-check';
import {sampleEnding} from '../../../dev/samples/attendance';
import {SESSION_STATUSES} from '../../../domain/booking/booking';
import {DAY, MINUTE} from '../../../domain/core/time';
import {
  CASE_TEXT_MAX,
  caseTextSchema,
} from '../../../domain/support/cases/caseMessage';
import {ownCaseOf} from '../../../domain/support/cases/ownCase';
import {
  canReport,
  reasonsFor,
  wasShortOrBroken,
} from '../../../domain/support/cases/problem';
import {
  PLAIN_OUTCOMES,
  PROBLEM_REASONS,
} from '../../../domain/support/cases/supportCase';

const AT = Date.parse('2027-02-05T15:00:00Z');
const END = AT + 50 * MINUTE;
const SEEDED = {seed: 20};
const session = (fields = {}) => ({
  startAt: AT,
  durationMin: 50,
  status: 'confirmed',
  priceMinor: 100,
  attendance: {connectedAt: null},
  ...fields,
});
const sides = fc.constantFrom('patient', 'therapist');

test('either side can report any session from its start until seven days after its end, and with a reason that fits them', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SESSION_STATUSES),
      fc.constantFrom(0, 100),
      sides,
      fc.oneof(
        fc.integer({min: AT, max: END + 9 * DAY}),
        fc.constantFrom(END + 7 * DAY, END + 7 * DAY + 1),
      ),
      (status, priceMinor, side, now) => {
        const booking = session({status, priceMinor});
        const reasons = reasonsFor(booking, side, now);
        const paid = priceMinor > 0;

        expect(canReport(booking, side, now)).toBe(now <= END + 7 * DAY);
        expect(reasons).toEqual(
          expect.arrayContaining(['callFailed', 'other']),
        );
        expect(reasons.includes('wrongCharge')).toBe(
          paid && side === 'patient',
        );
        expect(paid && side === 'therapist' ? [] : reasons).not.toContain(
          'notPaid',
        );
      },
    ),
    SEEDED,
  );
});

test('before a session, only its payment or its cancellation can be reported', () => {
  const now = AT - DAY;
  const cancelled = session({status: 'refunded', cancellation: {at: now}});

  expect(reasonsFor(session(), 'patient', now)).toEqual([
    'wrongCharge',
    'other',
  ]);
  expect(reasonsFor(cancelled, 'therapist', END)).toEqual(['notPaid', 'other']);
  expect(canReport(session(), 'therapist', now)).toBe(false);
  expect(canReport(session({priceMinor: 0}), 'patient', now)).toBe(false);
  expect(canReport(session({status: 'held'}), 'patient', now)).toBe(false);
});

test.each([
  [{patient: 50, therapist: 50}, false],
  [{patient: 25, therapist: 50}, false],
  [{patient: 24, therapist: 50}, true],
  [{patient: 3, therapist: 3}, true],
  [{patient: 0, therapist: 15}, false],
])('after %j minutes in the room, help is offered: %s', (minutes, offered) => {
  expect(wasShortOrBroken(session(sampleEnding(AT, minutes)), END)).toBe(
    offered,
  );
});

test('on leaving, help is offered unless the call went on for half the session, or it had not begun', () => {
  const met = session({attendance: {connectedAt: AT, met: true}});

  expect(wasShortOrBroken(met, AT + 12 * MINUTE)).toBe(true);
  expect(wasShortOrBroken(met, AT + 45 * MINUTE)).toBe(false);
  expect(wasShortOrBroken(session(), END)).toBe(true);
  expect(wasShortOrBroken(session(), AT - MINUTE)).toBe(false);
});

test('the other party never learns the reason or who was right, nor a patient what was paid', () => {
  const results = fc.oneof(
    fc.record({outcome: fc.constantFrom(...PLAIN_OUTCOMES)}),
    fc.record({
      outcome: fc.constant('remedied'),
      refundMinor: fc.constantFrom(0, 50),
      coverMinor: fc.constantFrom(0, 77),
      retryRefund: fc.boolean(),
    }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...PROBLEM_REASONS),
      results,
      sides,
      (reason, result, side) => {
        const found = {kind: 'problem', status: 'closed', reason, result};
        const theirs = ownCaseOf(found, 'other', side);

        expect(theirs).toMatchObject({kind: 'asked', reason: null});
        expect([undefined, 'remedied']).toContain(theirs.result?.outcome);
        expect(
          JSON.stringify(
            ['opener', 'other'].map(party =>
              ownCaseOf(found, party, 'patient'),
            ),
          ),
        ).not.toContain('77');
      },
    ),
    SEEDED,
  );
});

test('a message is counted as its field counts it, and may not be blank', () => {
  const accepts = text => caseTextSchema.safeParse(text).success;

  expect(accepts('🌻'.repeat(CASE_TEXT_MAX))).toBe(true);
  expect(accepts('a'.repeat(CASE_TEXT_MAX + 1))).toBe(false);
  expect(accepts(' \u200b\n')).toBe(false);
});
