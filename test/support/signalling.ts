import {isArrival, signalsAfter} from '../../src/services/call/arrival';
import {LocalMedia} from '../../src/services/call/localMedia';
import {PeerManager} from '../../src/services/call/peerManager';
import {FakeConnection, candidatesOf, fakeHardware} from './webrtc';

/** It needs Jest's fake timers. */
export const pass = (time = 0) => jest.advanceTimersByTimeAsync(time);

/** A room whose signals are timed, stored and heard only when the test says so. */
export function newRoom() {
  const present = new Set();
  const timed = [];

  /** A write gets its time first, and may be stored after one that got a later time. */
  function write(person) {
    if (person.writing) {
      person.writing.stored = true;
      person.writing = null;
    } else if (person.unsent.length > 0) {
      const signal = person.unsent.shift();
      person.writing = {id: `${timed.length}`, side: person.side, signal};
      timed.push(person.writing);
      if (isArrival(signal)) {
        person.pickNew = signalsAfter(person.writing.id);
      }
    }
  }

  async function hear({side, pickNew, listener}) {
    for (const news of pickNew?.(timed.filter(({stored}) => stored)) ?? []) {
      listener.onSignal(news.signal, news.side === side ? 'self' : 'other');
    }
    await pass();
  }

  return {
    write,
    hear,
    signals: () => timed.map(({side, signal}) => `${side} ${signal.body.type}`),
    kill(person) {
      if (person?.writing) {
        write(person);
      }
      present.delete(person);
    },
    async join(side) {
      const person = await this.prepare(side);
      person.peerManager.join();
      return person;
    },
    async prepare(side) {
      const media = new LocalMedia(fakeHardware());
      const person = {side, media, unsent: [], interruptions: []};
      person.peerManager = new PeerManager({
        media,
        connect: () => (person.connection = new FakeConnection()),
        onInterrupted: ({reason}) => person.interruptions.push(reason),
        signalling: {
          send: async signal => person.unsent.push(signal),
          listen(listener) {
            present.add(Object.assign(person, {listener}));
            return () => {};
          },
        },
      });
      person.listener.onReady();
      await pass();
      return person;
    },
    async settle() {
      const isBusy = ({writing, unsent}) => writing || unsent.length > 0;
      do {
        for (const person of present) {
          while (isBusy(person)) {
            write(person);
          }
        }
        for (const person of present) {
          await hear(person);
        }
      } while ([...present].some(isBusy));
    },
  };
}

export function expectPaired(...pair) {
  pair.forEach(({connection, interruptions}, index) => {
    const {local} = pair[1 - index].connection;
    expect(interruptions).toEqual([]);
    expect(connection.connectionState).not.toBe('closed');
    expect(connection.remote).toBe(local);
    expect([...connection.added].sort()).toEqual(candidatesOf(local));
  });
}
