import {offsetFrom, readClockCall} from '../../../domain/core/clock';
import {SECOND} from '../../../domain/core/time';
import {callServer} from './backend';
import {observable} from './observable';
import type {Services} from './services';

type Needs = Pick<Services, 'backend' | 'storage'>;

const OFFSET_KEY = 'clockOffset.v1';
/** A slower answer says little about the time: the app may have slept through it. */
const SLOWEST_ANSWER = 15 * SECOND;

/** Added to the phone's clock, it gives the server's. */
export const clockOffset = observable(0);

/** The present instant, for all that the app shows, decides or stores. */
export const serverNow = (): number => Date.now() + clockOffset.get();

/** What the phone's clock will read at an instant. The system's alarms go by it. */
export const onPhoneClock = (instant: number): number =>
  instant - clockOffset.get();

function setOffset(offset: number) {
  if (offset !== clockOffset.get()) {
    clockOffset.set(offset);
  }
}

/** Takes up the offset from the last time that the server answered. */
export async function recallClock({storage}: Needs): Promise<void> {
  const stored = Number(await storage.getItem(OFFSET_KEY).catch(() => null));
  if (stored) {
    setOffset(stored);
  }
}

/** Makes a request whose answer carries the server's time, and sets the clock by it. */
export async function setClockBy<Answer>(
  {backend, storage}: Needs,
  ask: () => Promise<Answer>,
  timeIn: (answer: Answer) => number,
): Promise<Answer> {
  const sentAt = Date.now();
  const answer = await ask();
  const answeredAt = Date.now();
  if (Math.abs(answeredAt - sentAt) < SLOWEST_ANSWER) {
    const reading = {sentAt, serverTime: timeIn(answer), answeredAt};
    const offset = offsetFrom(reading, clockOffset.get());
    setOffset(offset);
    // On a phone with no room left, it lasts until the app closes.
    (offset && backend.auth.currentUser
      ? storage.setItem(OFFSET_KEY, String(offset))
      : storage.removeItem(OFFSET_KEY)
    ).catch(() => {});
  }
  return answer;
}

/** Asks the server for the time, and says whether it answered promptly. */
export const setClock = (needs: Needs): Promise<boolean> =>
  new Promise(resolve => {
    const waiting = setTimeout(() => resolve(false), SLOWEST_ANSWER);
    setClockBy(
      needs,
      () => callServer(needs.backend, readClockCall, {}),
      Number,
    )
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(waiting));
  });

/** It changes only when the phone's clock is set, or when the phone sleeps. */
export const phoneClockOrigin = (): number => Date.now() - performance.now();
