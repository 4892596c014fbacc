import {deleteApp, initializeApp} from 'firebase-admin/app';
import {randomBytes} from 'node:crypto';
import {devSettings} from '../../dev/settings';
import {startStandIns} from '../../dev/standIns';
import {createContext} from '../../functions/src/createContext';
import './environment';
import {peopleIn} from './people';

/** A Monday, 07:00 in Bogotá. */
export const START = Date.parse('2027-02-01T12:00:00Z');

/** The real handlers in this process, with an emulator project, stand-ins and a clock of their own. No trigger fires. */
export async function createWorld(settings = {}) {
  const projectId = `demo-${randomBytes(8).toString('hex')}`;
  const app = initializeApp({projectId}, projectId);
  const standIns = await startStandIns();
  const clock = {now: START};
  const context = {
    ...createContext(app, {...devSettings(standIns.ports), ...settings}),
    now: () => clock.now,
  };

  return {
    ...peopleIn(context),
    clock,
    standIns,
    list: async path =>
      (await context.db.collection(path).get()).docs.map(document =>
        document.data(),
      ),
    async close() {
      await standIns.close();
      await context.db.terminate();
      await deleteApp(app);
    },
  };
}

/** A new world for each test of a file. */
export function worldPerTest(settings = {}) {
  const world = {};
  beforeEach(async () => {
    Object.assign(world, await createWorld(settings));
  });
  afterEach(() => world.close());
  return world;
}
