import fc from 'fast-check';
import {NO_ATTENDANCE} from '../../../domain/booking/attendance';
import {OUTCOMES, pastVerdict} from '../../../domain/booking/outcome';
import {waitAdviceFor} from '../../../domain/call/waitAdvice';
import {tally, withCheckIn} from '../../../domain/call/visits';
import {MINUTE} from '../../../domain/core/time';
import {checkInsOf} from '../../support/checkIns';

const holds = (...property) =>
  fc.assert(fc.property(...property), {seed: 1, numRuns: 400});

const startAt = Date.UTC(2027, 0, 4, 15);
const booking = {startAt, attendance: NO_ATTENDANCE};
const record = (checkIns, before = []) =>
  checkIns.reduce(
    (visits, sent) => withCheckIn(booking, visits, sent, startAt + sent.after),
    before,
  );
const after = (...visits) => tally(booking, record(checkInsOf(visits)));

/** An hour as stretches of whole minutes, in each of which the same people are there. */
const hours = fc.array(
  fc.tuple(
    fc.constantFrom('nobody', 'patient', 'therapist', 'both', 'connected'),
    fc.integer({min: 1, max: 11}),
  ),
  {maxLength: 4},
);
const firstMinutes = fc.integer({min: -10, max: 5});
const isThere = (side, who) => [side, 'both', 'connected'].includes(who);

function visitsIn(stretches, first) {
  let to = first;
  return stretches.flatMap(([who, length]) => {
    const from = to;
    to += length;
    return ['patient', 'therapist']
      .filter(side => isThere(side, who))
      .map(side => [side, from, to, who === 'connected' ? from : to]);
  });
}

test('the outcome is the first row of the table that fits, counted minute by minute', () => {
  const reached = new Set();
  holds(hours, firstMinutes, (stretches, first) => {
    const minutes = stretches.flatMap(([who, n]) => Array(n).fill(who));
    const count = who => minutes.filter(each => each === who).length;
    const there = (side, from, to) =>
      minutes.filter(
        (who, n) => isThere(side, who) && first + n >= from && first + n < to,
      ).length;
    const foundTherapist = n =>
      [minutes.slice(n), minutes.slice(0, n + 1).reverse()].some(way =>
        ['both', 'connected'].includes(way.find(who => who !== 'patient')),
      );
    const patientWaited = minutes.filter(
      (who, n) =>
        isThere('patient', who) &&
        first + n >= 0 &&
        (first + n < 15 || foundTherapist(n)),
    ).length;
    const rows = [
      [count('connected') >= 10, 'completed', false],
      [count('both') >= 2, 'refunded', true],
      [there('therapist', 0, 15) >= 10 && patientWaited < 10, 'no_show', false],
      [there('patient', -10, 50) > 0, 'refunded', true],
      [true, 'no_show', true],
    ];
    const row = rows.findIndex(([fits]) => fits);
    const [, status, refund] = rows[row];
    reached.add(row);

    const {verdict} = after(...visitsIn(stretches, first));
    expect(OUTCOMES[verdict]).toEqual({status, refund});
  });
  expect(reached.size).toBe(5);
});

test('whoever stays as long as they are told gets what they were told, however much longer they stay', () => {
  const sides = fc.constantFrom('patient', 'therapist');
  holds(hours, firstMinutes, sides, (stretches, first, side) => {
    const before = record(checkInsOf(visitsIn(stretches, first)));
    const from = stretches.reduce((minute, [, n]) => minute + n, first);
    const adviceAt = to =>
      waitAdviceFor(
        side,
        booking,
        record(checkInsOf([[side, from, to]]), before),
        startAt + to * MINUTE,
      );
    const {stayUntil, verdict} = adviceAt(from);
    const until = stayUntil ? (stayUntil - startAt) / MINUTE : from;

    expect(until).toBeLessThanOrEqual(Math.max(from, 0) + 10);
    expect(adviceAt(until)).toEqual({stayUntil: null, verdict});
    expect(adviceAt(50)).toEqual({stayUntil: null, verdict});
  });
});

describe('connected time', () => {
  const connectedMinutes = checkIns =>
    tally(booking, record(checkIns)).times.connectedMs / MINUTE;

  test('is whole whichever check-ins are lost or repeated between the first and the last', () => {
    const [first, ...rest] = checkInsOf([['patient', 0, 30, 3, 25]]);
    holds(fc.infiniteStream(fc.nat(2)), copies => {
      const between = rest.flatMap(sent =>
        Array(copies.next().value).fill(sent),
      );
      expect(connectedMinutes([first, ...between, rest.at(-1)])).toBe(22);
    });
  });

  test('never exceeds the time since the room opened, whatever is claimed', () => {
    const claim = fc.record({
      after: fc.integer({min: -10 * MINUTE, max: 50 * MINUTE}),
      side: fc.constant('patient'),
      visitId: fc.constantFrom('a', 'b', 'c'),
      connectedMs: fc.nat(),
      present: fc.boolean(),
    });
    holds(fc.array(claim, {minLength: 1}), claims => {
      claims.sort((a, b) => a.after - b.after);
      const [first, last] = [claims[0], claims.at(-1)].map(
        sent => sent.after / MINUTE,
      );
      expect(connectedMinutes(claims) - 1e-9).toBeLessThanOrEqual(
        last - Math.max(-10, first - 2.5),
      );
    });
  });

  test('adds up across a killed app and a second device', () => {
    expect(
      after(
        ['patient', 0, 4, 0],
        ['patient', 6, 9, 6],
        ['patient', 8.5, 12, 9],
      ),
    ).toMatchObject({verdict: 'met', times: {connectedMs: 10 * MINUTE}});
  });

  test('is not taken from the therapist', () => {
    expect(after(['therapist', 20, 45, 20])).toMatchObject({
      verdict: 'bothMissed',
      attendance: {connectedAt: null},
    });
  });
});

test.each([
  ['met', ['patient', 20, 30, 20]],
  ['neverMet', ['patient', 20, 29.99, 20]],
  ['callFailed', ['therapist', 0, 15], ['patient', 5, 7]],
  ['patientMissed', ['therapist', 0, 15], ['patient', 5, 6.99]],
  ['patientMissed', ['therapist', 5, 15]],
  ['bothMissed', ['therapist', 5.01, 50]],
  ['bothMissed', ['therapist', -10, 9.99]],
  ['bothMissed', ['therapist', 0, 6], ['therapist', 0, 6]],
  ['patientMissed', ['therapist', 0, 12], ['patient', 13, 50]],
  ['neverMet', ['therapist', 0, 12], ['patient', 8, 18, 8, 12]],
  [
    'patientMissed',
    ['therapist', 0, 15],
    ['patient', 1, 2],
    ['patient', 30, 45],
  ],
])('%s after %j %j', (verdict, ...visits) => {
  expect(after(...visits).verdict).toBe(verdict);
});

test('a long silence, and a check-in sent after leaving, are no time in the room', () => {
  const sent = (minute, present = true) => ({
    after: minute * MINUTE,
    side: 'therapist',
    visitId: 'one',
    connectedMs: 0,
    present,
  });
  const visits = record([
    sent(0),
    sent(2),
    sent(12),
    sent(13),
    sent(15, false),
  ]);
  expect(tally(booking, visits).times.therapist.totalMs).toBe(3 * MINUTE);
});

test('once a new time is proposed, the patient pays only for a meeting', () => {
  holds(hours, firstMinutes, fc.boolean(), (stretches, first, withdrawn) => {
    const visits = record(checkInsOf(visitsIn(stretches, first)));
    const proposal = {at: startAt - 60 * MINUTE, withdrawn};
    const {times, verdict} = tally({...booking, proposal}, visits);
    expect(verdict).toBe(times.connectedMs < 10 * MINUTE ? 'notAgreed' : 'met');
  });
});

test.each([
  ['completed', startAt, startAt, 'met'],
  ['no_show', null, startAt + 15 * MINUTE, 'patientMissed'],
  ['no_show', null, startAt + 16 * MINUTE, 'bothMissed'],
  ['no_show', null, null, 'bothMissed'],
  ['refunded', startAt, null, 'neverMet'],
])(
  'a session that version 1 ended as %s keeps its reason',
  (status, patientAt, therapistAt, verdict) => {
    const attendance = {patientAt, therapistAt, connectedAt: null};
    expect(pastVerdict({status, startAt, attendance})).toBe(verdict);
  },
);
