import axe from 'axe-core';
import * as areas from '../../src/i18n/text';

export async function barriersOn(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async () => {
    const {violations} = await window.axe.run('#root', {
      elementRef: true,
      resultTypes: ['violations'],
    });
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(
          ({html, any}) =>
            `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
        ),
      );
  });
}

/** Whatever passes the screen's edge, and any text that passes its box's. A row made to scroll sideways may. */
export const overflowOn = page =>
  page.locator('#root').evaluate(root => {
    const scrollsSideways = element =>
      element !== root &&
      (/auto|scroll/.test(window.getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    const passes = (element, box) => {
      const inner = element.getBoundingClientRect();
      const outer = box.getBoundingClientRect();
      return inner.left < outer.left - 1 || inner.right > outer.right + 1;
    };
    const isFlowingText = element =>
      element.dir === 'auto' &&
      window.getComputedStyle(element).position !== 'absolute';

    return [...root.querySelectorAll(':not(svg *)')]
      .filter(
        element =>
          element.checkVisibility({opacityProperty: true}) &&
          (passes(element, root) ||
            (isFlowingText(element) &&
              passes(element, element.parentElement))) &&
          !scrollsSideways(element.parentElement),
      )
      .map(element => `overflow: ${element.textContent || element.tagName}`);
  });

const AREAS = [...Object.keys(areas), 'refusals'].join('|');
const UNFINISHED = new RegExp(
  `\\b(${AREAS})\\.[a-z][\\w.]+|{{.*?}}|\\b(undefined|NaN)\\b|\\[object `,
  'g',
);

/** Keys shown or spoken in place of words, and gaps that nothing filled. */
export async function missingWordsOn(page) {
  const words = await page
    .locator('#root')
    .evaluate(root =>
      [
        root.innerText,
        ...[...root.querySelectorAll('[aria-label]')].map(
          element => element.ariaLabel,
        ),
      ].join('\n'),
    );
  return (words.match(UNFINISHED) ?? []).map(key => `untranslated: ${key}`);
}

const NOT_THE_APP = [
  // The browser logs each request that a tour cuts or has refused, as with a declined card.
  /^Failed to load resource: (net::|.* status of 40[02])/,
  // A queued change that the rules refuse, as past the storage allowance.
  /status of 403 .*\/documents:commit/,
  /Could not reach Cloud Firestore/,
  // A browser has no Back button of Android's.
  /^BackHandler is not supported on web/,
];

export const isAppError = message =>
  message.type() === 'error' &&
  !NOT_THE_APP.some(words =>
    words.test(`${message.text()} ${message.location().url}`),
  );

/** Ordinary words that are split over two lines, because their box is too narrow. */
export const splitWordsOn = page =>
  page.locator('#root').evaluate(root => {
    const texts = window.document.createTreeWalker(
      root,
      window.NodeFilter.SHOW_TEXT,
    );
    const range = window.document.createRange();
    const split = [];
    while (texts.nextNode()) {
      const text = texts.currentNode;
      for (const word of text.data.matchAll(
        /(?<=^| )[\p{L}\d.,:]{2,13}(?= |$)/gu,
      )) {
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        if (new Set([...range.getClientRects()].map(({top}) => top)).size > 1) {
          split.push(`split: ${word[0]}`);
        }
      }
    }
    return split;
  });
