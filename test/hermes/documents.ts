import {base64} from '@scure/base';
import {writePdf} from '../../src/services/core/documents/pdf';
import {zipOf} from '../../src/services/core/documents/zip';
import {documentOf, entriesOf} from '../support/documents';
import {timed} from './timed';

// These run on Hermes.

/** An archive with a PDF of these texts, and the first of them as a file. */
export async function archiveOf(texts) {
  const document = documentOf(entriesOf(texts));
  const files = [
    {name: 'record.pdf', parts: [await writePdf(document)]},
    {name: 'data.json', text: texts[0]},
  ];
  const parts = [];
  await zipOf(
    files,
    document.madeAt,
  )(async part => parts.push(base64.encode(part)));
  return parts;
}

export async function timeRecords(texts) {
  const write = count =>
    timed(() => writePdf(documentOf(entriesOf(texts.slice(0, count)))));
  await write(1);
  const [short, long] = [await write(texts.length / 10), await write(Infinity)];
  return {
    short: short.time,
    long: long.time,
    shortPause: short.longest,
    longPause: long.longest,
  };
}
