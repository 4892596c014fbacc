import {DAY, HOUR, dateOfDay} from '../../../../domain/core/time';
import {keysOf, troublesOf} from '../../../../domain/support/health/troubles';
import {operatorMail, supportCases} from '../../collections';
import type {Job} from '../../core/area';
import {countAll} from '../../core/backlog';
import {ignoreConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {readWeeks} from './countWeeks';
import {alertMail, summaryMail, type OperatorMail} from './mailText';
import {readStatus, readWithBacklogs} from './readStatus';

const MOST_CASES_IN_A_MAIL = 200;
/** In UTC: morning in the Americas, and early afternoon in Spain. */
const SUMMARY_HOUR = 12;

// Both jobs record a mail only once it has gone, so their next run retries one that was refused.
const send = ({mail, settings}: Context, words: OperatorMail) =>
  mail.send({to: settings.OPERATOR_EMAIL, ...words});

const newCases = ({db}: Context) =>
  supportCases(db).where('announced', '==', false);

/** One mail for whatever is new. A trouble is told again only after it has cleared. */
export const alertOperator = (jobs: () => Job[]): Job => ({
  name: 'alertOperator',
  schedule: 'every 2 minutes',
  backlog: context => countAll(newCases(context)),
  async run(context) {
    const record = operatorMail(context.db).doc('alerts');
    const [status, stored, {docs}] = await Promise.all([
      readStatus(context, jobs()),
      record.get(),
      newCases(context).select('kind').limit(MOST_CASES_IN_A_MAIL).get(),
    ]);
    const told = stored.data()?.troubles ?? [];
    const troubles = troublesOf(status);
    const keys = troubles.flatMap(keysOf);
    const untold = troubles.filter(trouble =>
      keysOf(trouble).some(key => !told.includes(key)),
    );

    if (untold.length > 0 || docs.length > 0) {
      const cases = docs.map(found => ({
        id: found.id,
        kind: found.get('kind'),
      }));
      await send(context, alertMail(untold, cases));
    }
    if (untold.length > 0 || keys.length < told.length) {
      await record.set({troubles: keys});
    }
    await Promise.all(
      docs.map(({ref}) => ref.update({announced: true}).catch(ignoreConflict)),
    );
  },
});

async function readSummaryDue({db, now}: Context) {
  const record = operatorMail(db).doc('summary');
  const date = dateOfDay(Math.floor((now() - SUMMARY_HOUR * HOUR) / DAY));
  return {record, date, isDue: (await record.get()).data()?.date !== date};
}

/** A job apart from the alerts, so that each reports on the other. */
export const mailSummary = (jobs: () => Job[]): Job => ({
  name: 'mailSummary',
  schedule: 'every 15 minutes',
  backlog: async context => Number((await readSummaryDue(context)).isDue),
  async run(context) {
    const {record, date, isDue} = await readSummaryDue(context);
    if (isDue) {
      const [health, weeks] = await Promise.all([
        readWithBacklogs(context, jobs()),
        readWeeks(context, 2),
      ]);
      await send(context, summaryMail(health, weeks));
      await record.set({date});
    }
  },
});
