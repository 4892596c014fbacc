import {redateLateDocuments} from '../support/lateDocuments';

const at = second => `2027-02-03T15:00:${second}Z`;
const snapshot = second => ({targetChange: {readTime: at(second)}});
const change = (name, created, updated = created) => ({
  documentChange: {
    document: {name, createTime: at(created), updateTime: at(updated)},
  },
});

const framed = messages =>
  messages
    .map((message, index) => JSON.stringify([[index, [message]]]))
    .map(frame => `${frame.length}\n${frame}`)
    .join('');

/** What the SDK reads when these messages arrive a byte at a time. */
async function heard(messages) {
  const bytes = [...Buffer.from(framed(messages))];
  const page = {
    fetch: async url => ({
      ok: true,
      url,
      body: ReadableStream.from(bytes.map(byte => Uint8Array.of(byte))),
    }),
  };
  redateLateDocuments(page);
  return (await page.fetch('/Listen/channel?RID=rpc')).text();
}

test('a new document that a snapshot overtook is dated after it, and its next version after that', async () => {
  const snapshots = [snapshot('10'), snapshot('20.000500')];
  expect(
    await heard([
      ...snapshots,
      change('ñandú', '19.900'),
      change('ñandú', '19.900', '19.900001'),
    ]),
  ).toBe(
    framed([
      ...snapshots,
      change('ñandú', '19.900', '20.001'),
      change('ñandú', '19.900', '20.002'),
    ]),
  );
});

test('old documents, timely ones and versions that were superseded pass unchanged', async () => {
  const messages = [
    snapshot('10'),
    change('old', '05'),
    change('timely', '11', '12'),
    snapshot('13'),
    change('timely', '11'),
    'noop',
  ];
  expect(await heard(messages)).toBe(framed(messages));
});

test('word that a document is missing, from before it was made, delivers it again, and a later deletion passes', async () => {
  const made = change('new', '11.000500');
  const missing = second => ({
    documentDelete: {
      document: 'new',
      readTime: at(second),
      removedTargetIds: [2],
    },
  });
  const again = {documentChange: {...made.documentChange, targetIds: [2]}};
  expect(
    await heard([snapshot('10'), made, missing('11.000400'), missing('12')]),
  ).toBe(framed([snapshot('10'), made, again, missing('12')]));
});
