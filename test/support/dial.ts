/** Taps a number, and gives the address that the phone was asked to open. The page takes no taps afterwards. */
export async function dial(phone, name) {
  const devtools = await phone.context.newCDPSession(phone.page);
  await devtools.send('Page.enable');
  const dialled = new Promise(resolve =>
    devtools.on('Page.frameRequestedNavigation', ({url}) => resolve(url)),
  );
  await phone.button(name).click({noWaitAfter: true});
  return dialled;
}
