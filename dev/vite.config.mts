import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The `.web` extensions select the libraries' own browser files. src/ has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'], rolldownOptions: { resolve: { extensions } } },
  worker: { format: 'es' },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 2_500 },
}));
