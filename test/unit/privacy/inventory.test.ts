import {collectionsWith, decisionOn} from '../../../domain/privacy/inventory';
import {filesIn, found, text} from '../../support/sources';

const inInventory = () => collectionsWith(() => true);
const namesIn = path => path.split('/').filter(part => /^\w+$/.test(part));
const inRules = rules =>
  found(/match (\S+)/g, rules)
    .filter(path => !path.startsWith('/databases/'))
    .flatMap(namesIn);
const inServer = source => [
  ...found(
    /(?:defineCollection<[^(]*>|\.collection)\(\s*['`]([^'`]+)/g,
    source,
  ).flatMap(namesIn),
  ...found(/\b(?:db|firestore)\s*\.doc\(\s*['`]([^'`]+)/g, source).flatMap(
    namesIn,
  ),
];

test('every collection in the rules or the server has an export and a purge decision, and no decision is spare', () => {
  const collections = new Set([
    ...inRules(text('firestore.rules')),
    ...filesIn('functions/src', /\.ts$/).map(text).flatMap(inServer),
  ]);

  expect(inInventory().sort()).toEqual([...collections].sort());
});

test('a new collection is noticed in each way that one can be named', () => {
  expect(
    inRules('match /plans/{id}/steps/{step} { match /marks/{mark} {'),
  ).toEqual(['plans', 'steps', 'marks']);
  expect(
    inServer(
      "defineCollection<Partial<{\n a: 1}>>(\n'plans'); ref.collection('steps'); defineCollection<X>(`${plan.path}/marks`); db.doc(`goals/${id}`)",
    ),
  ).toEqual(['plans', 'steps', 'marks', 'goals']);
});

test('whatever is exported or deleted can be found, and a subcollection follows its parent', () => {
  expect(
    collectionsWith(
      ({owner, parent, purge, export: exported}) =>
        !owner &&
        !parent &&
        (exported || !['keep', 'goneBefore'].includes(purge)),
    ),
  ).toEqual([]);
  expect(
    collectionsWith(
      ({parent, purge, export: exported}) =>
        (purge === 'withParent') !== Boolean(parent) ||
        (parent && decisionOn(parent).export !== exported),
    ),
  ).toEqual([]);
  // The export reads subcollections beneath these three alone.
  expect(
    collectionsWith(
      ({parent, export: exported}) =>
        exported &&
        parent &&
        !['threads', 'credentialFiles', 'files'].includes(parent),
    ),
  ).toEqual([]);
});

test('the manual accounts for every collection', () => {
  const page = text('docs/data-model.md');

  expect(inInventory().filter(name => !page.includes(`\`${name}\``))).toEqual(
    [],
  );
});
