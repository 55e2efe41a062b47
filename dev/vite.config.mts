import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// `.web.*` comes first for libraries that ship web files. The app's own source has none.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const WORKLET_USAGE = /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/;

function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (!/\.[jt]sx?$/.test(id) || !WORKLET_USAGE.test(code)) return null;
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../.cache/vite',
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin()] },
  },
  worker: { format: 'es' },
  server: { host: '127.0.0.1' },
  build: { outDir: '../.cache/web', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
}));
