import {ESLint} from 'eslint';

const eslint = new ESLint();

async function brokenRules(filePath, code) {
  const [{messages}] = await eslint.lintText(`${code}\n`, {filePath});
  return messages.map(({ruleId}) => ruleId);
}

test.each([
  ['a layer', 'src/services/core/new.ts', "import '../../i18n';"],
  ['an area', 'functions/src/booking/new.ts', "import '../plans/endPlans';"],
  [
    'a type',
    'domain/core/new.ts',
    "import type {User} from '../account/user';",
  ],
  ['a re-export', 'domain/booking/new.ts', "export * from '../plans/plan';"],
  [
    'a subfolder',
    'functions/src/payments/charges/new.ts',
    "import '../earnings/transfers';",
  ],
  ['a root folder', 'dev/stack/new.ts', "import '../../test/support/world';"],
  ['the tests', 'test/support/new.ts', "import '../bench/store';"],
  ['an index', 'functions/src/payments/charges/new.ts', "import '..';"],
  [
    'an unlisted folder',
    'domain/payments/new.ts',
    "import './earnings/ledger';",
  ],
])('the linter refuses a circle through %s', async (_, file, code) => {
  expect(await brokenRules(file, code)).toContain('import/no-restricted-paths');
});

test.each([
  ['a lower area', 'domain/plans/new.ts', "import '../booking/booking';"],
  ['its parent', 'domain/payments/earnings/new.ts', "import '../payment';"],
])('a folder may import %s', async (_, file, code) => {
  expect(await brokenRules(file, code)).toEqual([]);
});
