import {DAY, HOUR, MINUTE, WEEK} from '../../domain/core/time';
import {weekOf} from '../../domain/support/health/weeks';
import {test} from './camera';

const money = (currency, payments, priceMinor, more = {}) => ({
  currency,
  isTest: false,
  payments,
  grossMinor: payments * priceMinor,
  refundsMinor: 2 * priceMinor,
  feeMinor: (payments - 2) * priceMinor * 0.15,
  coveredMinor: 0,
  ...more,
});

function storeWeeks({db, now}) {
  const batch = db.batch();
  [96, 131, 124, 109, 112, 90, 83, 71, 64].forEach((held, back) => {
    const week = weekOf(now() - back * WEEK);
    const totals = {
      signUps: {patient: 31 - 2 * back, therapist: 2},
      firstBookings: 18 - back,
      sessionsHeld: held,
      failedCalls: (back + 2) % 4,
      patientsSeen: held - 6,
      patientsBack: held - 21,
      money: [
        money('COP', held - 20, 12_000_000, {coveredMinor: 10_200_000}),
        money('EUR', 24, 5500),
        money('EUR', 3, 5500, {isTest: true}),
      ],
    };
    batch.set(db.doc(`weeklyTotals/${week}`), {week, totals, countedAt: now()});
  });
  return batch.commit();
}

const calm = ({at, jobs}) => ({
  jobs: jobs.map(job => ({
    ...job,
    state: 'working',
    succeededAt: at - 0.6 * job.interval,
  })),
  refunds: {owed: 0, failed: 0},
  mail: {count: 0, oldestAt: null, isStuck: false},
  applicants: {count: 3, oldestAt: at - 2 * DAY},
  cases: {count: 2, oldestAt: at - 5 * HOUR},
  ratesAgeDays: 4,
});

function troubled(health) {
  const {at} = health;
  const changes = {
    sweepPayments: {state: 'failing', succeededAt: at - HOUR, failure: '503'},
    syncCalendars: {state: 'retrying', failure: 'outage'},
    renewDirectory: {state: 'neverRan', succeededAt: null},
  };
  return {
    ...calm(health),
    jobs: calm(health).jobs.map(job => ({...job, ...changes[job.name]})),
    backlogs: {...health.backlogs, sweepPayments: 1000},
    refunds: {owed: 2, failed: 1},
    mail: {count: 4, oldestAt: at - 12 * MINUTE, isStuck: false},
    ratesAgeDays: 16,
  };
}

test('health', async ({newPhone, server}) => {
  await storeWeeks(server.context);
  const phone = await newPhone(await server.account('support'));
  await phone.shootWaiting(phone.text('Estado'));

  // Other tours share the project, so its real state is whatever they left.
  async function show(state) {
    await phone.page.route('**/readHealth', async route => {
      const response = await route.fetch();
      const {result} = await response.json();
      await route.fulfill({
        response,
        json: {result: {...result, ...state(result)}},
      });
    });
    await phone.tap('Consultar de nuevo');
  }
  await show(calm);
  await phone.shoot('full', 'Todo en calma');
  await show(troubled);
  await phone.page.getByRole('radio', {name: /^Llamadas fallidas/}).click();
  await phone.text('Última consulta').scrollIntoViewIfNeeded();
  await phone.shoot('troubled', 'Un proceso sigue fallando');
  await phone.shootWide('wide');
  await phone.text('Calculado el').scrollIntoViewIfNeeded();
  await phone.shoot('weeks', 'Dinero de prueba');
});
