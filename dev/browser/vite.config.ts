import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const extensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  logLevel: 'error',
  define: { __DEV__: 'false', global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // Libraries ship their browser code in files named `.web`.
    extensions: [...extensions.map(extension => `.web${extension}`), ...extensions],
  },
  build: {
    sourcemap: true,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      // Fixed names, which the service worker lists.
      output: {
        entryFileNames: '[name].js',
        assetFileNames: '[name][extname]',
        codeSplitting: false,
        // Names stay, for stack traces and profiles.
        minify: { compress: true, mangle: false },
      },
    },
  },
});
