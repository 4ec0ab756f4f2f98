import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries keep their browser code in `.web.js` files, and some publish JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.cache/vite',
  clearScreen: false,
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  // Unminified code keeps stack traces and profiles readable.
  build: { minify: false, reportCompressedSize: false, rolldownOptions: { moduleTypes } },
  server: { port: 5173, strictPort: true },
}));
