import express from 'express';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {HOST, type Ports} from '../addresses';
import {calendarStandIn} from './calendar';
import {cardsStandIn} from './cards';
import {mailStandIn} from './mail';
import {modelStandIn} from './model';
import type {StandIn, StandInOptions} from './core/standIn';

interface Placement extends Pick<StandInOptions, 'functionUrl'> {
  /** Any free ones when left out. */
  ports?: Pick<Ports, 'standIns' | 'smtp'>;
}

/** Plays every outside service on loopback. */
export async function startStandIns({
  ports = {standIns: 0, smtp: 0},
  functionUrl,
}: Placement = {}) {
  const options: StandInOptions = {broken: new Set(), functionUrl};
  const services = {
    // The account chooser, the notice tray, the screen lock and the screen reader live in the browser, and ask for these switches.
    tray: {
      state: {},
      faults: {notificationsDenied: 'The phone denies notifications'},
    },
    lock: {state: {}, faults: {screenLock: 'The phone reports a screen lock'}},
    reader: {state: {}, faults: {screenReader: 'A screen reader is on'}},
    google: {state: {}, faults: {signInRefused: 'Google refuses the sign-in'}},
    calendar: calendarStandIn(options),
    cards: cardsStandIn(options),
    model: modelStandIn(options),
    mail: await mailStandIn(options, ports.smtp),
  };
  const all = Object.entries<StandIn>(services);

  const app = express();
  all.forEach(([, {routes}]) => routes && app.use(routes));
  const server = app.listen(ports.standIns, HOST);
  await once(server, 'listening');

  return {
    ...services,
    app,
    ports: {
      standIns: (server.address() as AddressInfo).port,
      smtp: services.mail.port,
    },
    broken: options.broken,
    faults: Object.fromEntries(
      all.flatMap(([, {faults}]) => Object.entries(faults)),
    ),
    save: () => Object.fromEntries(all.map(([name, {state}]) => [name, state])),
    restore: (saved: Record<string, object>) =>
      all.forEach(([name, {state}]) => Object.assign(state, saved[name])),
    async close() {
      server.close();
      server.closeAllConnections();
      await Promise.all(all.map(([, service]) => service.close?.()));
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
