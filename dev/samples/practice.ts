import {endOf, type Booking} from '../../domain/booking/booking';
import {HOUR, localDate, startOfDate} from '../../domain/core/time';
import {newThread} from '../../domain/messages/lifecycle';
import {hourAt} from '../../domain/plans/plan';
import {proposeTime} from '../../functions/src/booking/proposals';
import {threads} from '../../functions/src/collections';
import {stamped} from '../../functions/src/collections/stamped';
import type {Context} from '../../functions/src/core/context';
import {updateSessionSummary} from '../../functions/src/messages/sessionSummary';
import {announceBooking} from '../../functions/src/notices/sessions';
import {archivePatient} from '../../functions/src/record/patients/archive';
import {createInvitation} from '../../functions/src/record/patients/issueInvitation';
import {refreshDirectoryRow} from '../../functions/src/scheduling/slots/publish';
import {drawCode} from '../../src/services/record/patients/drawCode';
import {
  CASELOAD,
  KEPT_CLEAR,
  THERAPIST,
  startIn,
  type Regular,
} from './caseload';
import {asOf} from './clock';
import {writeConversation} from './conversations';
import {writeCases} from './support';
import {writeHomework, writeLibrary} from './homework';
import {writeNotes} from './notes';
import {writeIntake, writeOffer} from './intakes';
import {writeOwnItems} from './ownWriting';
import {storePastSessions, type Visit} from './pastSessions';
import {createPatient} from './patients';
import {offerExtra, planFor, recordInPlan} from './plans';
import {letPlanPayItself} from './savedCards';
import {writeSampleCourse} from './scaleCourses';
import {bookSession} from './sessions';

const therapistId = THERAPIST.id;

/** Makes an account and a thread, dated before the first session, and lists the sessions to make. */
async function admit(context: Context, regular: Regular) {
  const {name, country = 'CO', weeks, everyWeeks = 1} = regular;
  const starts: number[] = [];
  for (let week = weeks[0]; week <= weeks[1]; week += everyWeeks) {
    starts.push(startIn(week, regular, context.now()));
  }
  const joinedAt = startIn(weeks[0] - 2, regular, context.now());
  const patient = await createPatient(asOf(context, joinedAt), {
    displayName: name,
    country,
  });
  const thread = newThread(
    {
      patientId: patient.id,
      patientName: name,
      therapistId,
      therapistName: THERAPIST.displayName,
    },
    joinedAt,
  );
  await threads(context.db).doc(thread.id).create(stamped(thread));
  return {regular, patient, thread, starts};
}

/** On a weekend or an evening, someone asks for an extra session, so that today has one to come. */
function extraToday(visits: Visit[], now: number): Visit[] {
  const dateOf = (instant: number) => localDate(instant, THERAPIST.timezone);
  const isLaterToday = ({startAt}: Pick<Visit, 'startAt'>) =>
    startAt > now && dateOf(startAt) === dateOf(now);
  const startAt = Math.max(
    Math.ceil((now + KEPT_CLEAR) / HOUR) * HOUR,
    startOfDate(dateOf(now), THERAPIST.timezone) + 11 * HOUR,
  );
  const {patient} = visits.find(
    visit => visit.patient.id === 'ximena-carvajal',
  )!;
  return visits.some(isLaterToday)
    ? []
    : [{patient, startAt}].filter(isLaterToday);
}

async function proposeNextDay(context: Context, {id, startAt}: Booking) {
  await proposeTime.run(context, therapistId, {
    bookingId: id,
    from: startAt,
    to: startAt + 22 * HOUR,
  });
  await announceBooking.run(context, id);
}

/** Gives Camila Restrepo, who must exist and have no patients, four months of practice. */
export async function seedPractice(present: Context): Promise<void> {
  const now = present.now();
  const context = asOf(present, now);
  const admitted = await Promise.all(
    CASELOAD.map(regular => admit(context, regular)),
  );

  // Whatever writes to the schedule goes in turn.
  const visits: Visit[] = [];
  for (const {regular, patient, starts} of admitted) {
    const plan = await planFor(context, regular);
    visits.push(
      ...starts
        .filter(startAt => endOf(startAt) < now || startAt >= now + KEPT_CLEAR)
        .map(startAt => ({
          patient,
          startAt,
          plan: plan && hourAt(plan, startAt) && plan,
        })),
    );
  }
  visits.push(...extraToday(visits, now));
  visits.sort((a, b) => a.startAt - b.startAt);

  const ended = await storePastSessions(
    context,
    visits.filter(({startAt}) => startAt < now),
  );
  for (const plan of new Set(visits.flatMap(visit => visit.plan ?? []))) {
    await recordInPlan(context, plan, ended);
  }

  async function bookWeek() {
    for (const {patient, ...visit} of visits.filter(
      ({startAt}) => startAt > now,
    )) {
      const booking = await bookSession(context, {
        ...visit,
        patientId: patient.id,
        therapistId,
      });
      if (patient.id === 'daniela-quiroga') {
        await proposeNextDay(context, booking);
      }
    }
  }

  async function writeHistory({
    regular,
    patient,
    thread,
  }: (typeof admitted)[number]) {
    const attended = ended
      .map(({booking}) => booking)
      .filter(
        ({patientId, status}) =>
          patientId === patient.id && status === 'completed',
      );
    await Promise.all([
      attended[0] && updateSessionSummary.run(context, attended[0].id),
      writeNotes(context, regular.concern, attended),
      patient.id === 'lucia-mora' &&
        writeOwnItems(context, patient, therapistId),
    ]);
    await writeIntake(context, regular, thread);
    await writeSampleCourse(context.db, thread, now);
    const last = attended[attended.length - 1];
    await (last && writeHomework(context, thread, endOf(last.startAt)));
    await writeConversation(context, thread);
  }

  await Promise.all(admitted.map(writeHistory));
  await Promise.all([
    bookWeek(),
    writeOffer(context),
    writeLibrary(context),
    writeCases(context, ended),
    archivePatient.run(context, therapistId, {patientId: 'teresa-buitrago'}),
    createInvitation.run(context, therapistId, {
      label: 'Marcela, del consultorio',
      code: drawCode(),
    }),
  ]);
  await letPlanPayItself(context, 'lucia-mora');
  await offerExtra(context, 'ximena-carvajal');
  await refreshDirectoryRow(context, therapistId);
}
