import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

const run = (command: string, args: string[]) =>
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});

/** Makes a platform's release bundle and its Hermes bytecode in dist/. `sources` are the paths in its source map. */
export function buildBundle(platform: string, metroArgs: string[] = []) {
  const folder = `dist/${platform}`;
  const bundle = `${folder}/index.bundle`;
  mkdirSync(folder, {recursive: true});
  run('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
    ...metroArgs,
  ]);
  run(`node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bundle}.hbc`,
    bundle,
  ]);

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  return {sources, size: statSync(`${bundle}.hbc`).size};
}
