import {HOST, PROJECT_ID} from '../../dev/addresses';
import {ports} from './environment';

/** Every document of the project, at any depth, as the operator can read it. */
export async function wholeDatabase(request) {
  const response = await request.post(
    `http://${HOST}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      headers: {authorization: 'Bearer owner'},
      data: {structuredQuery: {from: [{allDescendants: true}]}},
    },
  );
  return response.text();
}

/** The text, and what any run of base64 in it decodes to from each of its four alignments. */
export const withDecodings = text =>
  [
    text,
    ...(text.match(/[A-Za-z0-9+/]{12,}/g) ?? []).flatMap(run =>
      [0, 1, 2, 3].map(skip =>
        Buffer.from(run.slice(skip), 'base64').toString('latin1'),
      ),
    ),
  ].join('\n');
