import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPrintPlugin } from './dev/preview/printPlugin.mts';
import { createWorkletsPlugin } from './dev/preview/workletsPlugin.mts';

// Libraries ship their own `.web.*` files for react-native-web. The app has none.
const baseExtensions = ['.mjs', '.js', '.ts', '.tsx', '.jsx', '.json'];
const extensions = [...baseExtensions.map(extension => `.web${extension}`), ...baseExtensions];

const apiUrl = process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:8000';

export default defineConfig(({ mode }) => ({
  root: 'dev/preview',
  appType: 'mpa',
  plugins: [createWorkletsPlugin(), react(), createPrintPlugin()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin()] } },
  server: {
    host: '127.0.0.1',
    proxy: { '^/(collection/manifest|media/|send|health)': apiUrl },
  },
  build: { outDir: '../../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
}));
