import {expect} from '@playwright/test';

/** One flick to the end of what the list in view has drawn. */
export const scrollToEnd = phone =>
  phone.page
    .getByTestId('list')
    .filter({visible: true})
    .evaluateAll(lists =>
      lists
        .filter(list => !list.closest('[aria-hidden=true]'))
        .forEach(list => (list.scrollTop = list.scrollHeight)),
    );

/** Scrolls the list in view until it has drawn this. */
export const scrollTo = (phone, target) =>
  expect
    .poll(
      async () => {
        await scrollToEnd(phone);
        return target.count();
      },
      {intervals: [100]},
    )
    .toBeGreaterThan(0);
