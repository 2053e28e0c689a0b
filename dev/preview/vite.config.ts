import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { serveTiles } from '../../scripts/tiles/vitePlugin.mts';

/** Libraries ship their browser code in `.web.*` files. The app itself has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  plugins: [react(), serveTiles()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS } },
  },
  cacheDir: '../../node_modules/.vite/preview',
  build: {
    minify: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page =>
        resolve(import.meta.dirname, page),
      ),
    },
  },
}));
