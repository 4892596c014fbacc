import {devSettings} from '../../dev/settings';
import {startStandIns} from '../../dev/standIns';
import {parseSettings} from '../../domain/core/settings';
import {settingsSchema} from '../../functions/src/core/settings';
import {contractVariables} from './services';

/**
 * The settings of the service under test: the real one's under `npm run
 * test:live`, and otherwise the stand-in's with what `prepare` adds.
 */
export function settingsUnderTest(prepare = () => ({})) {
  const settings = {};
  let standIns;
  beforeAll(async () => {
    if (globalThis.LIVE) {
      const given = contractVariables(process.env);
      Object.assign(
        settings,
        given,
        parseSettings(settingsSchema.partial(), given),
      );
    } else {
      standIns = await startStandIns();
      Object.assign(settings, devSettings(standIns.ports));
      Object.assign(settings, await prepare(standIns));
    }
  });
  afterAll(() => standIns?.close());
  return settings;
}
