const tryToHold = (name: string) =>
  new Promise<boolean>(answer =>
    navigator.locks.request(name, {ifAvailable: true}, lock => {
      answer(lock !== null);
      // Held until the tab closes.
      return lock && new Promise(() => {});
    }),
  );

/** Each open tab is a phone of its own, with its own sign-in and storage. A new tab picks up the first idle one. */
export async function claimPhone(): Promise<string> {
  let name = sessionStorage.getItem('phone') ?? 'phone-1';
  for (let next = 1; !(await tryToHold(name)); next++) {
    name = `phone-${next}`;
  }
  sessionStorage.setItem('phone', name);
  return name;
}
