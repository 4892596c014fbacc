import {WEEK} from '../../core/time';
import type {FilledForm, Form} from '../../core/forms/form';
import {instrumentOf, type Instrument} from './instruments';
import {isScale, rangeOf, scoreAnswers, type Score} from './score';

export interface SentForm extends FilledForm {
  sentAt: number;
  /** When it was answered, by the patient's phone. */
  doneAt?: number;
}

/** A longer wait for a connection is taken for a wrong clock. */
const LONGEST_WAIT = 8 * WEEK;

/** An answer that waited offline keeps its time. One that only a wrong clock could give takes the server's. */
export const answeredAt = ({sentAt, doneAt = sentAt}: SentForm) =>
  doneAt > sentAt || doneAt < sentAt - LONGEST_WAIT ? sentAt : doneAt;

/** One time that a scale was answered. */
export interface Measurement<Sent = SentForm> extends Score {
  sent: Sent;
  at: number;
  /** The earlier total from which this one differs by enough to count. */
  changedFrom?: Total;
}

export interface Total {
  at: number;
  total: number;
}

/** One person's answers to one scale over time. */
export interface Course<Sent = SentForm> {
  id: string;
  name: string;
  /** Without one there are no bands, and nothing says which way is better or what change counts. */
  instrument?: Instrument;
  range: {min: number; max: number};
  /** Oldest first. */
  measurements: Measurement<Sent>[];
}

/** Totals on different ranges never share a chart, even under one name. */
export function courseIdOf(form: Form): string {
  const {min, max} = rangeOf(form);
  return `${form.scaleId}/${min}/${max}`;
}

export const scaleNameOf = (form: Form): string =>
  instrumentOf(form)?.name ?? form.title;

export const hasTotal = <One extends Score>(
  one: One,
): one is One & {total: number} => one.total !== null;

const counts = (from: Total, to: Total, instrument?: Instrument) =>
  !!instrument && Math.abs(to.total - from.total) >= instrument.leastChange;

/** A sudden change is measured from the total before, and a slow one from the last that counted, or the first. */
function markChanges(measurements: Measurement[], instrument?: Instrument) {
  let before: Total | undefined;
  let reference: Total | undefined;
  for (const measurement of measurements.filter(hasTotal)) {
    const {at, total} = measurement;
    measurement.changedFrom = [before, reference].find(
      from => from && counts(from, measurement, instrument),
    );
    before = {at, total};
    reference = measurement.changedFrom ? before : (reference ?? before);
  }
}

/** The course of each scale among these forms, the latest answered first. */
export function coursesOf<Sent extends SentForm>(
  forms: Sent[],
): Course<Sent>[] {
  const courses = new Map<string, Course<Sent>>();
  const newestFirst = forms
    .filter(({form}) => isScale(form))
    .sort((a, b) => answeredAt(b) - answeredAt(a));
  for (const sent of newestFirst) {
    const {form, answers} = sent;
    const at = answeredAt(sent);
    const id = courseIdOf(form);
    const course = courses.get(id) ?? {
      id,
      name: scaleNameOf(form),
      instrument: instrumentOf(form),
      range: rangeOf(form),
      measurements: [],
    };
    course.measurements.unshift({sent, at, ...scoreAnswers(form, answers)});
    courses.set(id, course);
  }
  courses.forEach(one => markChanges(one.measurements, one.instrument));
  return [...courses.values()];
}

export interface Trend {
  /** Absent while there is only one total. */
  from?: Total;
  to: Total;
  /** Which way it moved, if by enough to count. */
  moved?: 'fell' | 'rose';
}

/** From the first total to the latest, unless the latest is a change that this would hide, as a relapse after a long fall is. */
export function trendOf({measurements, instrument}: Course): Trend | undefined {
  const totals = measurements.filter(hasTotal);
  const [first] = totals;
  const to = totals[totals.length - 1];
  if (!first || !to || first === to) {
    return to && {to};
  }
  const movedSince = (from: Total): Trend['moved'] => {
    if (counts(from, to, instrument)) {
      return to.total < from.total ? 'fell' : 'rose';
    }
  };
  const from =
    to.changedFrom && movedSince(to.changedFrom) !== movedSince(first)
      ? to.changedFrom
      : first;
  return {from, to, moved: movedSince(from)};
}
