import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {bundleFaults} from './bundleFaults';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

const run = (command: string, args: string[]) =>
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});

for (const platform of ['android', 'ios']) {
  const folder = `dist/${platform}`;
  const bundle = `${folder}/index.bundle`;
  mkdirSync(folder, {recursive: true});
  run('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
    ...process.argv.slice(2),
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
  const {size} = statSync(`${bundle}.hbc`);
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  const faults = bundleFaults(sources, size);
  if (faults.length > 0) {
    console.error(`The ${platform} bundle must not ship: ${faults.join('; ')}`);
    process.exit(1);
  }
}
