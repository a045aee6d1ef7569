import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiUrl = process.env.API_URL ?? 'http://localhost:8000';
const port = Number(process.env.PREVIEW_PORT ?? 5173);

// The `.web` extensions select the browser builds that libraries ship. The app has no such file.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Applies the Babel plugin that Reanimated requires; Metro gets it from babel.config.js. */
const workletsPlugin = {
  name: 'worklets',
  async transform(code: string, id: string) {
    const isSource = /\.[jt]sx?$/.test(id) && !id.includes('/.vite/');
    if (!isSource || !/['"](worklet|react-native-reanimated)['"]/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  plugins: [react(), workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(command === 'serve'),
    'import.meta.env.API_URL': JSON.stringify(apiUrl),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  server: { port, strictPort: true },
  preview: { port, strictPort: true },
  build: {
    outDir: '../out/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 5000,
  },
}));
