import {buildSync} from 'esbuild';
import {execFileSync} from 'node:child_process';
import {isBuiltin} from 'node:module';
import firebase from '../../firebase.json';
import manifest from '../../functions/package.json';
import app from '../../package.json';
import {productionBuild} from '../../scripts/functionsBuild';
import {lockFunctions} from '../../scripts/lockFunctions';
import {text} from '../support/sources';

const {outputs, inputs} = buildSync({
  ...productionBuild,
  metafile: true,
}).metafile;

/** Loads the folder that is deployed, as Cloud Functions does, and makes one call. */
function load(settings) {
  const script = `
    const functions = require('./${firebase.functions.source}');
    const deployed = Object.entries(functions).map(([name, {__endpoint}]) => ({name, ...__endpoint}));
    functions.createHold.run({}).catch(({message}) => console.log(JSON.stringify({deployed, message})));`;
  return JSON.parse(
    execFileSync(process.execPath, ['--eval', script], {
      env: {METADATA_SERVER_DETECTION: 'none', ...settings},
    }),
  );
}

test('functions/package.json lists every package that the build imports', () => {
  const imported = outputs[productionBuild.outfile].imports
    .filter(({path}) => !isBuiltin(path))
    .map(({path}) => path.match(/^(@[^/]+\/)?[^/]+/)[0]);
  expect(imported).toContain('stripe');
  expect(imported.filter(name => !manifest.dependencies[name])).toEqual([]);
});

test('the app and the server run domain/ on the same versions', () => {
  expect({...manifest.dependencies, ...app.dependencies}).toMatchObject(
    manifest.dependencies,
  );
});

test('the functions deploy with a lockfile of the tested versions, which names no registry', () => {
  lockFunctions();
  const packagesIn = file => JSON.parse(text(file)).packages;
  const {'': root, ...locked} = packagesIn('functions/package-lock.json');
  const tested = packagesIn('package-lock.json');

  expect(root.dependencies).toEqual(manifest.dependencies);
  expect(Object.keys(locked)).toContain('node_modules/stripe');
  expect(Object.keys(locked)).not.toContain('node_modules/react-native');
  expect(
    Object.entries(locked).filter(
      ([path, {integrity, resolved}]) =>
        resolved || integrity !== tested[path]?.integrity,
    ),
  ).toEqual([]);
});

test('the build holds only functions/src and domain/', () => {
  expect(
    Object.keys(inputs).filter(
      path => !/^(functions\/src|domain)\//.test(path),
    ),
  ).toEqual([]);
});

test('the deployed folder loads, and a call names each setting that is missing or wrong', () => {
  const {deployed, message} = load({
    MAIL_FROM: 'hola@amaina.example',
    SERVER_KEY: 'too short',
  });

  expect(deployed.map(({name}) => name)).toEqual(
    expect.arrayContaining([
      'api',
      'matchTherapists',
      'createHold',
      'confirmBooking',
      'issueVideoToken',
      'onBookingEnd',
    ]),
  );
  for (const {secretEnvironmentVariables, maxInstances} of deployed) {
    expect([1, 10]).toContain(maxInstances);
    expect(secretEnvironmentVariables).toContainEqual({key: 'SERVER_KEY'});
  }
  expect(message).toMatch(
    /^Missing or invalid settings: .*SERVER_KEY.*SMTP_URL/,
  );
  expect(message).not.toMatch(/MAIL_FROM|too short/);
});
