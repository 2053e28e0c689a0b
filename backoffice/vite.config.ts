import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { serveTiles } from '../scripts/tiles/vitePlugin.mts';

export default defineConfig({
  plugins: [react(), serveTiles()],
  // The server's content policy allows no inlined fonts.
  build: { assetsInlineLimit: 0 },
});
