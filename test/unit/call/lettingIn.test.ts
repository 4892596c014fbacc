import fc from 'fast-check';
import {MINUTE, SECOND} from '../../../domain/core/time';
import {expectPaired, newRoom, pass} from '../../support/signalling';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('letting someone in', () => {
  const phasesOf = (...people) =>
    people.map(({peerManager}) => peerManager.state.get().phase);
  const isLinked = ({connection}) =>
    connection.connectionState !== 'closed' && connection.remote !== null;

  let room, therapist, patient;
  beforeEach(async () => {
    room = newRoom();
    therapist = await room.join('therapist');
    patient = await room.join('patient');
    await room.settle();
    therapist.connection.becomes('connected');
    patient.connection.becomes('connected');
  });

  async function patientReturnsAfter(leaving) {
    leaving();
    await room.settle();
    patient = await room.join('patient');
    await room.settle();
  }
  const hangingUp = () => patient.peerManager.leave();
  const beingKilled = () => room.kill(patient);

  async function therapistDoes(action, value) {
    therapist.peerManager[action](value);
    await pass();
    await room.settle();
  }

  function expectOnHold() {
    expect(phasesOf(therapist, patient)).toEqual(['knocking', 'onHold']);
    expect([therapist, patient].filter(isLinked)).toEqual([]);
  }

  test('whoever hung up must be let back in, each time', async () => {
    for (let time = 0; time < 2; time++) {
      await patientReturnsAfter(hangingUp);
      await patientReturnsAfter(beingKilled);
      await therapistDoes('setVisible', true);
      expectOnHold();
      await therapistDoes('answerKnock', true);
      expectPaired(therapist, patient);
    }
  });

  test('someone turned away is told, and can ask again', async () => {
    await patientReturnsAfter(hangingUp);
    await therapistDoes('answerKnock', false);
    expect(patient.interruptions).toEqual(['declined']);
    expect(phasesOf(therapist)).toEqual(['left']);
    await patientReturnsAfter(() => {});
    expectOnHold();
  });

  test('a call goes on out of sight, but a killed app comes back only once the room is in front', async () => {
    await therapistDoes('setVisible', false);
    expectPaired(therapist, patient);
    await patientReturnsAfter(beingKilled);
    expectOnHold();
    await therapistDoes('setVisible', true);
    expectPaired(therapist, patient);
  });

  test('out of sight a short drop heals, and a long one waits for the room', async () => {
    await therapistDoes('setVisible', false);
    therapist.connection.becomes('disconnected');
    await pass(20 * SECOND);
    therapist.connection.becomes('connected');
    await pass(MINUTE);
    expect(phasesOf(therapist)).toEqual(['connected']);

    therapist.connection.becomes('disconnected');
    await pass(30 * SECOND);
    expect(isLinked(therapist)).toBe(false);
    await therapistDoes('setVisible', true);
    expectPaired(therapist, patient);
  });

  test('no room out of sight is ever linked, and the two pair up once both are in front and willing', () => {
    const step = fc.tuple(fc.constantFrom('patient', 'therapist'), fc.nat(15));
    return fc.assert(
      fc.asyncProperty(
        fc.array(step, {maxLength: 80, size: 'max'}),
        async steps => {
          room = newRoom();
          const people = {
            patient: await room.join('patient'),
            therapist: await room.join('therapist'),
          };
          for (const [side, action] of steps) {
            const person = people[side];
            if (action < 2) {
              if (action === 0) {
                person.peerManager.leave();
                while (person.writing || person.unsent.length > 0) {
                  room.write(person);
                }
              }
              room.kill(person);
              people[side] = await room.join(side);
            } else if (action < 5) {
              person.hidden = !person.hidden;
              person.peerManager.setVisible(!person.hidden);
            } else if (action === 5) {
              person.peerManager.answerKnock(true);
            } else if (action === 6) {
              await room.settle();
            } else if (action < 13) {
              room.write(person);
            } else {
              await room.hear(person);
            }
            await pass();
            expect(
              Object.values(people).filter(
                each => each.hidden && isLinked(each),
              ),
            ).toHaveLength(0);
          }
          for (const action of ['setVisible', 'answerKnock']) {
            Object.values(people).forEach(({peerManager}) =>
              peerManager[action](true),
            );
            await pass();
            await room.settle();
          }
          expectPaired(people.patient, people.therapist);
        },
      ),
      {seed: 1, numRuns: 50},
    );
  });
});
