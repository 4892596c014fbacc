import {expect, test} from '@playwright/test';
import {barriersOn, missingWordsOn, overflowOn} from './audit';

test('the audit finds each kind of fault', async ({page}) => {
  await page.setContent(`<main id="root">
    <p style="color: #ccc">Faint</p>
    <button aria-label="Close">Open</button>
    <p style="width: 900px">Wide</p>
    <div style="overflow-x: auto"><p style="width: 900px">Scrolls</p></div>
    <p>journal.title, {{name}}</p>
  </main>`);

  expect(await barriersOn(page)).toEqual([
    expect.stringMatching(/^color-contrast.*Faint/),
    expect.stringMatching(/^label-content-name-mismatch.*Open/),
  ]);
  expect(await overflowOn(page)).toEqual(['overflow: Wide']);
  expect(await missingWordsOn(page)).toEqual([
    'untranslated: journal.title',
    'untranslated: {{name}}',
  ]);
});
