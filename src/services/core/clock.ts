import {offsetFrom, readClockCall} from '../../../domain/core/clock';
import {SECOND} from '../../../domain/core/time';
import {answerWithin} from './answerWithin';
import {callServer} from './backend';
import {observable} from './observable';
import type {Services} from './services';

type Needs = Pick<Services, 'backend' | 'storage'>;

const OFFSET_KEY = 'clockOffset.v1';
/** A slower answer says little about the time: the app may have slept through it. */
const SLOWEST_ANSWER = 15 * SECOND;
export const SMALLEST_JUMP = 30 * SECOND;

/** Added to the phone's clock, it gives the server's. */
export const clockOffset = observable(0);

/** It changes only when the phone's clock is set, or when the phone sleeps. */
export const phoneClockOrigin = (): number =>
  Math.round(Date.now() - performance.now());

/** Set while the app is in front. The phone cannot sleep then, so a jump is its clock being set. */
let awakeOrigin: number | undefined;

function presentOffset(): number {
  const jump = awakeOrigin ? phoneClockOrigin() - awakeOrigin : 0;
  return clockOffset.get() - (Math.abs(jump) > SMALLEST_JUMP ? jump : 0);
}

/**
 * The present instant, for all that the app shows, decides or stores. A clock
 * that is set while the app is in the background puts it off until the server
 * next answers.
 */
export const serverNow = (): number => Date.now() + presentOffset();

/** What the phone's clock will read at an instant. The system's alarms go by it. */
export const onPhoneClock = (instant: number): number =>
  instant - presentOffset();

function setOffset(offset: number) {
  awakeOrigin &&= phoneClockOrigin();
  if (offset !== clockOffset.get()) {
    clockOffset.set(offset);
  }
}

function keepOffset({backend, storage}: Needs, offset: number) {
  setOffset(offset);
  // On a phone with no room left, it lasts until the app closes.
  (offset && backend.auth.currentUser
    ? storage.setItem(OFFSET_KEY, String(offset))
    : storage.removeItem(OFFSET_KEY)
  ).catch(() => {});
}

/** Keeps any change made to the phone's clock so far, and says whether later ones can be told from sleep. */
export function noteInFront(needs: Needs, inFront: boolean): void {
  const offset = presentOffset();
  if (offset !== clockOffset.get()) {
    keepOffset(needs, offset);
  }
  awakeOrigin = inFront ? phoneClockOrigin() : undefined;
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
  needs: Needs,
  ask: () => Promise<Answer>,
  timeIn: (answer: Answer) => number,
): Promise<Answer> {
  const sentAt = Date.now();
  const answer = await ask();
  const answeredAt = Date.now();
  if (Math.abs(answeredAt - sentAt) < SLOWEST_ANSWER) {
    const reading = {sentAt, serverTime: timeIn(answer), answeredAt};
    keepOffset(needs, offsetFrom(reading, presentOffset()));
  }
  return answer;
}

/** Asks the server for the time, and says whether it answered promptly. */
export const setClock = (needs: Needs): Promise<boolean> =>
  answerWithin(
    SLOWEST_ANSWER,
    setClockBy(
      needs,
      () => callServer(needs.backend, readClockCall, {}),
      Number,
    ).then(() => true),
    false,
  );
