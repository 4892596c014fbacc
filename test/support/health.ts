import {endpoints, jobs} from '../../functions/src/areas';
import {runJob} from '../../functions/src/core/runJob';
import {
  countWeeks,
  listWeeks,
} from '../../functions/src/support/health/countWeeks';

const readHealth = endpoints.find(({call}) => call.name === 'readHealth');

/** Health as support and the operator meet it, against a world's handlers. */
export function healthIn(world) {
  const asSupport = async (endpoint, input) =>
    world.call(endpoint, await world.account('support'), input);
  return {
    read: () => asSupport(readHealth),
    weeks: input => asSupport(listWeeks, input),
    /** Each week's totals by its Monday, after a count. */
    async count() {
      await countWeeks.run(world.context);
      const weeks = await world.list('weeklyTotals');
      return Object.fromEntries(weeks.map(({week, totals}) => [week, totals]));
    },
    run: name =>
      runJob(
        world.context,
        jobs.find(job => job.name === name),
      ),
    mail: () =>
      world.standIns.mail.state.inbox.filter(
        ({to}) => to === world.context.settings.OPERATOR_EMAIL,
      ),
  };
}
