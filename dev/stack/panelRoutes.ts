import {Router, json, type ErrorRequestHandler, type Request} from 'express';
import type {Role} from '../../domain/core/role';
import {MINUTE} from '../../domain/core/time';
import {users} from '../../functions/src/collections';
import type {Ports} from '../addresses';
import {bookSession} from '../samples/sessions';
import type {StandIns} from '../standIns';
import type {ReceivedMail} from '../standIns/mail';
import {scopedFault} from '../standIns/core/standIn';
import {devContext} from './devContext';
import {jobNames, triggerJob} from './jobs';

export interface PanelState {
  accounts: {id: string; name: string; email: string; role?: Role}[];
  jobs: string[];
  faults: {name: string; label: string; on: boolean}[];
  mail: ReceivedMail[];
}

/** What the preview's panel and account chooser ask for. */
export function panelRoutes(ports: Ports, standIns: StandIns): Router {
  const context = devContext(ports);
  const routes = Router().use(json());

  // A cookie switches a fault on for one browser.
  const faultsFor = (request: Request) =>
    Object.entries(standIns.faults).map(([name, label]) => ({
      name,
      label,
      on:
        standIns.broken.has(name) ||
        (request.get('cookie') ?? '').includes(`${name}=on`),
    }));

  routes.get('/faults', (request, response) =>
    response.json(faultsFor(request)),
  );
  routes.get('/mail', (_, response) =>
    response.json(standIns.mail.state.inbox),
  );

  routes.get('/', async (request, response) => {
    const [identities, joined] = await Promise.all([
      context.auth.listUsers(),
      users(context.db).get(),
    ]);
    const roles = new Map(joined.docs.map(user => [user.id, user.data().role]));
    response.json({
      accounts: identities.users
        .map(({uid, displayName = '', email = ''}) => ({
          id: uid,
          name: displayName,
          email,
          role: roles.get(uid),
        }))
        .sort((a, b) => a.name.localeCompare(b.name)),
      jobs: jobNames,
      faults: faultsFor(request),
      mail: standIns.mail.state.inbox,
    } satisfies PanelState);
  });

  routes.post(
    '/session',
    async ({body: {patientId, therapistId}}, response) => {
      const startAt = (Math.floor(Date.now() / MINUTE) + 9) * MINUTE;
      response.json(
        await bookSession(context, {patientId, therapistId, startAt}),
      );
    },
  );

  routes.post('/job', async ({body: {name}}, response) => {
    await triggerJob(ports, name);
    response.json({});
  });

  routes.post('/fault', ({body: {name, on, quoting}}, response) => {
    standIns.broken[on ? 'add' : 'delete'](
      quoting ? scopedFault(name, quoting) : name,
    );
    response.json({});
  });

  return routes.use(((failure, _request, response, _next) => {
    response.status(500).json({problem: String(failure)});
  }) satisfies ErrorRequestHandler);
}
