import {transformSync} from '@babel/core';
import {buildSync} from 'esbuild';
import {execFileSync} from 'node:child_process';
import {createHash, randomUUID} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {createRequire} from 'node:module';
import {resolve} from 'node:path';
import UNUSED_PACKAGES from '../../unused-packages';

const FOLDER = '.cache/hermes';
const PROGRAMS = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const engine = PROGRAMS[`${process.platform} ${process.arch}`];

/** hermes-engine-cli has no build for Linux on Arm. */
export const hasHermes = Boolean(engine);

/** As Metro would leave it. Babel is the slow step, so its output is kept. */
function compile(entry) {
  const [{text}] = buildSync({
    entryPoints: [entry],
    inject: ['test/hermes/polyfills.ts'],
    alias: Object.fromEntries(
      UNUSED_PACKAGES.map(name => [name, './test/hermes/empty.js']),
    ),
    bundle: true,
    write: false,
    globalName: 'program',
  }).outputFiles;
  const file = `${FOLDER}/${createHash('sha1').update(text).digest('hex')}.js`;
  if (!existsSync(file)) {
    const {code} = transformSync(text, {
      filename: 'program.js',
      configFile: false,
      compact: true,
      presets: [
        [
          'module:@react-native/babel-preset',
          // This Hermes is older than the app's, and needs classes and block scopes compiled away.
          {
            dev: false,
            enableBabelRuntime: false,
            unstable_transformProfile: 'default',
          },
        ],
      ],
    });
    mkdirSync(FOLDER, {recursive: true});
    writeFileSync(file, code);
  }
  return readFileSync(file, 'utf8');
}

/** Compiles a module, and gives a way to call one of its exports in a new Hermes process, with JSON in and out. */
export function onHermes(entry) {
  const code = compile(entry);
  const hermes = createRequire(resolve('package.json')).resolve(
    `hermes-engine-cli/${engine}`,
  );
  return (name, input) => {
    const file = `${FOLDER}/${randomUUID()}.js`;
    const call = `program.${name}(${JSON.stringify(input)})`;
    writeFileSync(
      file,
      `${code}\nPromise.resolve().then(function () {return ${call}}).then(
        function (result) {print(JSON.stringify({result: result}))},
        function (error) {print(JSON.stringify({error: error.stack}))})`,
    );
    try {
      const {result, error} = JSON.parse(
        // As in a release: optimised ahead, and with promises settled before any timer.
        execFileSync(hermes, ['-w', '-O', '-Xmicrotask-queue', file], {
          encoding: 'utf8',
        }),
      );
      if (error) {
        throw new Error(error);
      }
      return result;
    } finally {
      rmSync(file);
    }
  };
}
