export async function openSettings(phone) {
  await phone.button('Tu cuenta').click();
  await phone.button('Ajustes').click();
}

/** Sends the app to the background, or brings it back. */
export const setInFront = (phone, inFront) =>
  phone.page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inFront ? 'visible' : 'hidden',
  );

export const lockSwitch = phone =>
  phone.page.getByRole('switch', {name: 'Bloquear la app'});

/** From a tab and back to it, with the lock set to one idle minute. */
export async function turnLockOn(phone) {
  await openSettings(phone);
  await lockSwitch(phone).click();
  await phone.button('Recognise me').click();
  await phone.button(/tras 5 minutos/).click();
  await phone.radio(/tras 1 minuto/).click();
  await phone.button('Recognise me').click();
  await phone.button(/tras 1 minuto/).waitFor();
  await phone.button('Atrás').click();
}

export async function unlock(phone, answer = 'Recognise me') {
  await phone.button('Desbloquear').click();
  await phone.button(answer).click();
}

/** Moves the phone's clock on with no touch, and has the app look at it. */
export async function leaveIdle(phone, duration) {
  await phone.page.evaluate(ahead => {
    const {now} = Date;
    Date.now = () => now() + ahead;
  }, duration);
  await setInFront(phone, true);
}
