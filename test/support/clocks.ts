/** The phone's clock runs on from there, across restarts too. */
export const setClockOff = ({page}, by) =>
  page.clock.setSystemTime(Date.now() + by);

/** Restarts the app on a phone that gives its zone this name, which a browser would refuse. */
export async function nameZone(phone, name) {
  await phone.page.addInitScript(timeZone => {
    const {prototype} = Intl.DateTimeFormat;
    const {resolvedOptions} = prototype;
    prototype.resolvedOptions = function () {
      return {...resolvedOptions.call(this), timeZone};
    };
  }, name);
  await phone.restart();
}
