import {test as base, expect} from '@playwright/test';
import {devContext} from '../../dev/stack/devContext';
import {triggerJob} from '../../dev/stack/jobs';
import {ports} from './environment';
import {peopleIn} from './people';
import {steadyPhones} from './steadyPhones';

export {expect};

export const test = base.extend({
  /** `newPhone(user?, contextOptions?)`. A test fails if the app on any of its phones throws. */
  newPhone: async ({browser}, provide, {annotations}) => {
    const phones = steadyPhones(browser, renewal =>
      annotations.push({type: 'renewal', description: JSON.stringify(renewal)}),
    );
    await provide(phones.open);
    await phones.close();
    expect(phones.crashes()).toEqual([]);
  },

  /** The emulated project that every browser test shares. */
  server: async ({request}, provide) => {
    const context = devContext(ports);
    const mends = [];
    const setFault = data => request.post('/stand-ins/panel/fault', {data});
    await provide({
      ...peopleIn(context),
      runJob: name => triggerJob(ports, name),
      mailTo: async ({email}) =>
        (await (await request.get('/stand-ins/panel/mail')).json()).filter(
          ({to}) => to === email,
        ),
      /** Breaks a stand-in until the returned function is called: for everyone, or the model for requests `quoting` a text. */
      async fault(name, {quoting} = {}) {
        const mend = () => setFault({name, quoting, on: false});
        mends.push(mend);
        await setFault({name, quoting, on: true});
        return mend;
      },
    });
    await Promise.all(mends.map(mend => mend()));
  },
});
