export const FRONT_SCREEN = '[data-testid^=screen-]:not([aria-hidden=true] *)';

const HEIGHTS = {320: 568, 360: 720, 390: 800, 1280: 800};
const LONGEST = 2400;

const painted = page =>
  page.evaluate(
    () =>
      new Promise(done =>
        requestAnimationFrame(() =>
          setTimeout(() => requestAnimationFrame(done)),
        ),
      ),
  );

const belowTheFold = page =>
  page
    .locator(`${FRONT_SCREEN}, [role=dialog]`)
    .last()
    .evaluate(front =>
      Math.max(
        0,
        ...[front, ...front.querySelectorAll('div')]
          .filter(box => window.getComputedStyle(box).overflowY === 'auto')
          .map(box => box.scrollHeight - box.clientHeight),
      ),
    );

/**
 * Chromium drops a media query's change event when `matches` is read before the next frame, as any
 * render may do. Here each read goes to a query of its own, and the page notes the event's arrival.
 */
export function hearEveryScheme() {
  const ask = window.matchMedia.bind(window);
  window.matchMedia = query =>
    Object.defineProperty(ask(query), 'matches', {
      get: () => ask(query).matches,
    });
  window.schemeHeard = 'light';
  window.darkScheme = ask('(prefers-color-scheme: dark)');
  window.darkScheme.onchange = ({matches}) => {
    window.schemeHeard = matches ? 'dark' : 'light';
  };
}

/** A browser has no text size setting, so each text is grown as a phone would grow it, within the limits in its props. */
function growText(scale) {
  window.grown?.forEach(growth => growth.cancel());
  const limitOf = element => {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    let text = element[key].return;
    while (!text.type?.displayName?.startsWith('Text')) {
      text = text.return;
    }
    const {allowFontScaling, maxFontSizeMultiplier} = text.memoizedProps;
    return allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale);
  };
  const texts =
    scale === 1 ? [] : window.document.querySelectorAll('#root [dir=auto]');
  window.grown = [...texts]
    .map(element => {
      const {fontSize, lineHeight} = window.getComputedStyle(element);
      const grow = size =>
        size === 'normal'
          ? size
          : `${parseFloat(size) * Math.min(scale, limitOf(element))}px`;
      return [
        element,
        {fontSize: grow(fontSize), lineHeight: grow(lineHeight)},
      ];
    })
    .map(([element, size]) => element.animate(size, {fill: 'forwards'}));
}

/** A wide picture is what a phone shows. A narrow one is unrolled to the end of its content. */
export async function wear(page, {scheme, width, language, textScale = 1}) {
  const height = HEIGHTS[width];
  await page.evaluate(scale => window.setTextScale(scale), textScale);
  await page.emulateMedia({colorScheme: scheme});
  await page.waitForFunction(heard => window.schemeHeard === heard, scheme);
  await Promise.all([
    page.setViewportSize({width, height}),
    page.evaluate(code => window.showLanguage(code), language),
  ]);
  await painted(page);
  await page.evaluate(growText, textScale);
  await painted(page);
  const hidden = width < 390 ? await belowTheFold(page) : 0;
  if (hidden > 0) {
    await page.setViewportSize({
      width,
      height: Math.min(height + hidden, LONGEST),
    });
    await painted(page);
  }
}
