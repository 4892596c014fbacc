import {expect, test} from '@playwright/test';
import {barriersOn, missingWordsOn, overflowOn, splitWordsOn} from './audit';

test('the audit finds each kind of fault', async ({page}) => {
  await page.setContent(`<main id="root">
    <p style="color: #ccc">Faint</p>
    <button aria-label="Close">Open</button>
    <p style="width: 900px">Wide</p>
    <div tabindex="0" style="overflow-x: auto"><p style="width: 900px">Scrolls</p></div>
    <p style="width: 20px; overflow-wrap: anywhere">Squeezed</p>
    <p>journal.title, {{name}}</p>
  </main>`);

  expect(await barriersOn(page)).toEqual([
    expect.stringMatching(/^color-contrast.*Faint/),
    expect.stringMatching(/^label-content-name-mismatch.*Open/),
  ]);
  expect(await overflowOn(page)).toEqual(['overflow: Wide']);
  expect(await splitWordsOn(page)).toEqual(['split: Squeezed']);
  expect(await missingWordsOn(page)).toEqual([
    'untranslated: journal.title',
    'untranslated: {{name}}',
  ]);
});
