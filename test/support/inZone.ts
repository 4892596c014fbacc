import {buildSync} from 'esbuild';
import {execFileSync} from 'node:child_process';

/** Calls one of the project's functions on a host in another time zone, once for each list of arguments. */
export function callInZone(hostZone, file, name, argumentLists) {
  const contents = `import {${name}} from './${file}';
    console.log(JSON.stringify(${JSON.stringify(argumentLists)}.map(list => ${name}(...list))));`;
  const [{text}] = buildSync({
    stdin: {contents, resolveDir: process.cwd()},
    bundle: true,
    platform: 'node',
    write: false,
  }).outputFiles;
  return JSON.parse(
    execFileSync(process.execPath, {
      input: text,
      env: {TZ: hostZone},
      encoding: 'utf8',
    }),
  );
}
