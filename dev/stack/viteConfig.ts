import {transformAsync} from '@babel/core';
import {resolve} from 'node:path';
import type {InlineConfig, Plugin} from 'vite';
import {HOST, type Ports} from '../addresses';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Without it, animations and gestures silently do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: /\/deps\//},
      code: /react-native-reanimated|react-native-gesture-handler|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

/** On loopback, compressing the build for each page that opens is all cost. */
const uncompressed: Plugin = {
  name: 'uncompressed',
  configurePreviewServer({middlewares}) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

export function viteConfig(ports: Ports, live: boolean): InlineConfig {
  const listener = {
    host: HOST,
    port: ports.preview,
    strictPort: true,
    proxy: {
      '/stand-ins': {
        target: `http://${HOST}:${ports.standIns}`,
        rewrite: (path: string) => path.replace('/stand-ins', ''),
      },
    },
  };
  const define = {global: 'globalThis', __DEV__: String(live)};
  const moduleTypes = {'.js': 'jsx'} as const;
  return {
    configFile: false,
    root: resolve('dev/preview'),
    cacheDir: resolve('node_modules/.vite'),
    logLevel: 'error',
    define,
    plugins: [worklets, uncompressed],
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [worklets],
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      outDir: resolve(`.cache/stack-${ports.preview}/preview`),
      emptyOutDir: true,
      // Every page parses the whole build. Names stay, so that a crash can be read.
      rolldownOptions: {
        moduleTypes,
        output: {
          // As on a phone, what loads at first use is there offline too.
          codeSplitting: false,
          // V8 scans ASCII faster, and keeps it in half the memory.
          minify: {compress: false, mangle: false, codegen: {asciiOnly: true}},
        },
      },
    },
    server: listener,
    preview: listener,
  };
}
