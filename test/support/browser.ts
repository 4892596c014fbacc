import {test as base, expect} from '@playwright/test';
import {devContext} from '../../dev/stack/devContext';
import {runJob} from '../../dev/stack/jobs';
import {ports} from './environment';
import {peopleIn} from './people';
import {steadyPhones} from './steadyPhones';

export {expect};

export const test = base.extend({
  /** `newPhone(user?, contextOptions?)`. A test fails if the app on any of its phones throws. */
  newPhone: async ({browser}, provide) => {
    const phones = steadyPhones(browser);
    await provide(phones.open);
    await phones.close();
    expect(phones.crashes()).toEqual([]);
  },

  /** The emulated project that every browser test shares. */
  server: async ({request}, provide) => {
    const context = devContext(ports);
    const broken = new Set();
    const setFault = (name, on) =>
      request.post('/stand-ins/panel/fault', {data: {name, on}});
    await provide({
      ...peopleIn(context),
      runJob: name => runJob(ports, name),
      mailTo: async ({email}) =>
        (await (await request.get('/stand-ins/panel')).json()).mail.filter(
          ({to}) => to === email,
        ),
      fault(name, on = true) {
        broken.add(name);
        return setFault(name, on);
      },
    });
    await Promise.all([...broken].map(name => setFault(name, false)));
  },
});
