import {relative, sep} from 'node:path';

export const MAX_BYTES = 12e6;
const UNSHIPPED = ['dev', 'test'];

/** Why a bundle must not ship. `sources` are the paths in its source map. */
export function bundleFaults(sources: string[], bytes: number): string[] {
  const strays = sources
    .map(source => relative('.', source))
    .filter(path => UNSHIPPED.some(folder => path.startsWith(folder + sep)))
    .map(path => `it holds ${path}`);

  return bytes > MAX_BYTES
    ? [...strays, `its bytecode is over ${MAX_BYTES / 1e6} MB`]
    : strays;
}
