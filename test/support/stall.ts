/** Presses a button and keeps the call that it makes on its way. Resolves to the request, to let through or to cut. */
export async function stallCall({page}, name, button) {
  let arrive;
  const call = new Promise(resolve => (arrive = resolve));
  let isFirst = true;
  await page.route(`**/${name}`, route => {
    const handle = isFirst ? arrive : () => route.fallback();
    isFirst = false;
    return handle(route);
  });
  await button.click();
  return call;
}
