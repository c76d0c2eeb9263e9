import { defineConfig, normalizePath, transformWithOxc } from 'vite';
import { precompress } from './web/plugins/precompress.mjs';
import { usedIconsOnly } from './web/plugins/usedIconsOnly.mjs';

const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const APP = `${normalizePath(import.meta.dirname)}/`;
const isAppSource = id =>
  id.startsWith(APP) &&
  id.endsWith('.js') &&
  !id.startsWith(`${APP}node_modules/`);

// React Native projects keep JSX in .js files.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    isAppSource(id)
      ? transformWithOxc(code, id, {
          lang: 'jsx',
          jsx: { runtime: 'automatic' },
        })
      : null,
};

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: '/app/',
  plugins: [jsxInJs, usedIconsOnly(), precompress()],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  // In development, whatever is not the app goes to a server started with `npm start`.
  server: {
    proxy: { '^/(?!app/)': { target: 'http://127.0.0.1:3000', ws: true } },
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1600,
    rolldownOptions: {
      checks: { pluginTimings: false },
      onLog: (level, log, next) =>
        log.code !== 'MODULE_LEVEL_DIRECTIVE' && next(level, log),
    },
  },
}));
