import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {QUERIES} from '../support/queries';
import {filesIn, found, text} from '../support/sources';

// The emulator runs any query, and production only those with an index. These tests
// tie the code to QUERIES, and QUERIES to the indexes. They cannot see a field whose
// name is computed, nor a new combination of fields that a file already lists.

const sources = ['src', 'functions/src'].flatMap(folder =>
  filesIn(folder, /\.tsx?$/),
);
const queries = [...new Set(Object.values(QUERIES).flat())];
const wordsOf = query => query.split(/:? /);

/** Each clause, as the ways in which QUERIES may spell it. */
const clausesIn = source => [
  ...found(/\bwhere\(\s*'([\w.]+)',\s*'(?:==|in|array-)/g, source).map(
    field => [field],
  ),
  ...found(/\bwhere\(\s*'([\w.]+)',\s*'(?:[<>!]|not-in)/g, source).map(
    field => [`+${field}`, `-${field}`],
  ),
  ...found(/\borderBy\('([\w.]+)'(?!, 'desc')/g, source).map(field => [
    `+${field}`,
  ]),
  ...found(/\borderBy\('([\w.]+)', (?!'asc')/g, source).map(field => [
    `-${field}`,
  ]),
];

test('every filter and order in the code is listed in test/support/queries.ts', () => {
  const unlisted = sources.flatMap(file => {
    const listed = (QUERIES[file] ?? []).flatMap(wordsOf);
    return clausesIn(text(file))
      .filter(spellings => !spellings.some(word => listed.includes(word)))
      .map(([word]) => `${file}: ${word}`);
  });
  expect(unlisted).toEqual([]);
  expect(
    Object.keys(QUERIES).filter(
      file => !/\b(where|orderBy)\(/.test(text(file)),
    ),
  ).toEqual([]);
});

test('each query that both filters and sorts has its composite index, and no index is spare', () => {
  const served = indexes.map(({collectionGroup, queryScope, fields}) => {
    const star = queryScope === 'COLLECTION_GROUP' ? '*' : '';
    const sign = fields.at(-1).order === 'DESCENDING' ? '-' : '+';
    const names = fields.map(({fieldPath}) => fieldPath);
    return `${star}${collectionGroup}: ${names.slice(0, -1).join(' ')} ${sign}${names.at(-1)}`;
  });
  expect(served.sort()).toEqual(
    queries.filter(query => /\w [+-]/.test(query)).sort(),
  );
});

test('no query needs a field that is exempt from indexing', () => {
  const starved = queries.filter(query => {
    const [collection, ...fields] = wordsOf(query.replace(/[+-]|\.\w+/g, ''));
    const overrideOf = field =>
      fieldOverrides.find(
        ({collectionGroup, fieldPath}) =>
          collectionGroup === collection && fieldPath === field,
      );
    return fields.some(
      field =>
        (overrideOf(field) ?? overrideOf('*'))?.indexes.filter(
          ({queryScope}) => queryScope === 'COLLECTION',
        ).length < 2,
    );
  });
  expect(starved).toEqual([]);
});

test('a collection group has an index even for one field', () => {
  const inGroup = query => query.startsWith('*');
  for (const [file, listed] of Object.entries(QUERIES)) {
    expect([file, listed.some(inGroup)]).toEqual([
      file,
      text(file).includes('collectionGroup('),
    ]);
  }
  const served = fieldOverrides
    .filter(field =>
      field.indexes.some(({queryScope}) => queryScope === 'COLLECTION_GROUP'),
    )
    .map(
      ({collectionGroup, fieldPath}) => `*${collectionGroup}: +${fieldPath}`,
    );
  expect(served.sort()).toEqual(
    queries
      .filter(query => inGroup(query) && wordsOf(query).length === 2)
      .sort(),
  );
});
