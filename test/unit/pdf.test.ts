import fc from 'fast-check';
import {unzipSync} from 'fflate';
import {IN_A_SLICE} from '../../src/services/device/files';
import {layOut} from '../../src/services/core/documents/layout';
import {writePdf} from '../../src/services/core/documents/pdf';
import {
  heightOf,
  pagesOf as paginate,
} from '../../src/services/core/documents/strips';
import {printable, widthOf} from '../../src/services/core/documents/typeface';
import {zipOf} from '../../src/services/core/documents/zip';
import {hasHermes, onHermes} from '../hermes/hermes';
import {documentOf, entriesOf} from '../support/documents';
import {dataIn, pagesOf} from '../support/pdf';

const NAMES =
  'Łukasz Wałęsa, Ștefan Țîrlea, Ñandutí Porãngẽ, Ixchel Kʼan, Gʉnʉ Nɨma, Nguyễn Thị, Gal·la, Олена Ґудзь, Δημήτριος, ₲ ₡ € ≥ →';

const decoded = text =>
  text.replace(/\[U\+(\w+)\]/g, (_, code) =>
    String.fromCodePoint(parseInt(code, 16)),
  );

const anyText = fc
  .array(
    fc.oneof(
      fc.string({unit: 'binary'}),
      fc.lorem({maxCount: 40}),
      fc.constantFrom(' ', '\n', '\r\n', '\t', '[U+0041]', '[U', '+', '\ud83d'),
      fc.constantFrom('W'.repeat(300), '👩‍👩‍👧'.repeat(9), 'x\n'.repeat(70)),
    ),
  )
  .map(pieces => pieces.join(''));

test('any text can be read back from what is printed', () => {
  fc.assert(
    fc.property(
      anyText.map(text => text.replace(/[\r\t\u2028\u2029]/g, '')),
      text => decoded(printable(text)) === text.normalize('NFC'),
    ),
    {seed: 18},
  );
});

test('an accent that its letter would hide is written as a code', () => {
  expect(printable('hag\u0303ua G\u0303 N\u0303')).toBe(
    'hag\u0303ua G[U+0303] Ñ',
  );
});

test.each([
  ['an entry', text => entriesOf([text])[0]],
  ['a notice', text => ({kind: 'notice', text})],
  ['a fact', text => ({kind: 'facts', facts: [{label: '', text}]})],
  [
    'a table',
    text => ({
      kind: 'table',
      columns: [{title: '', share: 0.3, alignRight: true}],
      rows: [[text]],
    }),
  ],
])('%s of any text stays on its pages, and loses none of it', (kind, block) => {
  const bare = text => text.replace(/[ \n]/g, '');
  fc.assert(
    fc.property(anyText, text => {
      const pages = [
        ...paginate(layOut([block(text)], {x: 0, width: 480}), 600),
      ];
      const drawn = pages.flat().flatMap(({texts}) => texts);
      const own = drawn.filter(
        ({style: {ink, weight}}) =>
          ink === 'text' && (weight === 'regular' || kind === 'a notice'),
      );
      expect(Math.max(...pages.map(heightOf))).toBeLessThanOrEqual(600);
      expect(
        drawn.filter(
          line => line.x < 0 || line.x + widthOf(line.text, line.style) > 480,
        ),
      ).toEqual([]);
      expect(bare(own.map(line => line.text).join(''))).toBe(
        bare(printable(text)),
      );
    }),
    {seed: 18, numRuns: 40},
  );
});

test('an entry’s closing stamp never opens a page alone', () => {
  for (let lines = 30; lines < 45; lines++) {
    const blocks = [
      {kind: 'text', text: Array(lines).fill('línea').join('\n')},
      {kind: 'small', text: 'Firmada'},
    ];
    const entry = {kind: 'entry', title: 'Nota', aside: '', blocks};
    const last = [...paginate(layOut([entry], {x: 0, width: 480}), 600)].pop();

    expect(
      last.flatMap(({texts}) => texts.map(({text}) => text)).slice(-2),
    ).toEqual(['línea', 'Firmada']);
  }
});

test('names print as they are written, and only a page with a code explains it', async () => {
  const pages = pagesOf(
    await writePdf(
      documentOf(entriesOf([`${NAMES}\n${'línea\n'.repeat(50)}Mejor 🙂 王`])),
    ),
  );

  expect(pages).toHaveLength(2);
  expect(pages[0]).toContain(NAMES);
  expect(pages[0]).toMatch(/^Sara Quintero.*Elena Paz.*Página 1 de 2$/);
  expect(pages[1]).toMatch(
    /^Sara Quintero.*… 1\. Nota.*Mejor \[U\+1F642\] \[U\+738B\].*Página 2 de 2 Leyenda$/,
  );
});

test('timers run between pages, and the wording is read no sooner than its page', async () => {
  const read = [];
  function* blocks() {
    for (const entry of entriesOf(Array(60).fill('línea\n'.repeat(10)))) {
      read.push(entry);
      yield entry;
    }
  }
  const atFirstTimer = new Promise(done => setTimeout(() => done(read.length)));
  await writePdf(documentOf(blocks()));

  expect(await atFirstTimer).toBeLessThan(6);
  expect(read).toHaveLength(60);
});

test('an archive keeps an emoji that falls between two slices', async () => {
  const text = `${'a'.repeat(IN_A_SLICE - 1)}${'🙂'.repeat(IN_A_SLICE * 2)}`;
  const parts = [];
  await zipOf(
    [{name: 'data.json', text}],
    Date.now(),
  )(async part => parts.push(part));
  expect(dataIn(Buffer.concat(parts)) === text).toBe(true);
});

(hasHermes ? test : test.skip)(
  'Hermes writes the PDF that Node does, into an archive',
  async () => {
    const texts = [`${NAMES} 🙂 e\u0301`, 'línea\n'.repeat(60)];
    const archive = Buffer.concat(
      onHermes('test/hermes/documents.ts')('archiveOf', texts).map(part =>
        Buffer.from(part, 'base64'),
      ),
    );
    const inNode = await writePdf(documentOf(entriesOf(texts)));

    expect(Buffer.compare(unzipSync(archive)['record.pdf'], inNode)).toBe(0);
    expect(dataIn(archive)).toBe(texts[0]);
  },
);
