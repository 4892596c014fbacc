import type {BuildOptions} from 'esbuild';

/** One file that holds our own code, `domain/` included. Packages load from `node_modules`. */
export const functionsBuild = (
  entry: string,
  outfile: string,
): BuildOptions => ({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  // `require` keeps a lazily imported SDK lazy, and loads the same copy as everything else.
  supported: {'dynamic-import': false},
  logOverride: {'commonjs-variable-in-esm': 'silent'},
});

export const productionBuild = functionsBuild(
  'functions/src/index.ts',
  'functions/lib/index.js',
);
