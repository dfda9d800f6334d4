import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '..');
const API_URL = process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:8080';

// React Native libraries ship browser variants of their own files, and JSX in .js files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Reanimated reads each worklet's dependencies from the closure that this Babel plugin records. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
      code: /['"]worklet['"]|['"]react-native-reanimated['"]|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        cwd: REPOSITORY_DIRECTORY,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        retainLines: true,
      });
      return result?.code;
    },
  },
};

/** `vite <directory> --config dev/vite.config.mts` serves another entry with the same settings. */
export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: path.join(import.meta.dirname, 'browser'),
    // Concurrent Vite processes must not share a cache directory.
    cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
    plugins: [workletsPlugin],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: path.join(REPOSITORY_DIRECTORY, 'build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    // `vite preview` inherits the host and the proxy.
    server: {
      host: '127.0.0.1',
      hmr: process.env.PREVIEW_HOT_RELOAD !== 'false',
      fs: { allow: ['.', REPOSITORY_DIRECTORY] },
      proxy: {
        '/api/': { target: API_URL, ws: true, rewrite: url => url.replace(/^\/api/, '') },
      },
    },
  };
});
