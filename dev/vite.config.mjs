import path from 'node:path';
import { createLogger, defineConfig, transformWithOxc } from 'vite';
import aliases from '../aliases.js';

// `.web.js` selects the browser files of libraries; src/ has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

// The proxy reports these codes whenever a browser tab closes with its sockets open.
const DISCONNECT_ERROR_CODES = ['ECONNRESET', 'EPIPE'];

const logger = createLogger('error');
const customLogger = {
  ...logger,
  error(message, options) {
    if (!DISCONNECT_ERROR_CODES.includes(options?.error?.code)) {
      logger.error(message, options);
    }
  },
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  // Vite allows one process per command and cache directory, so each test run sets its own.
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
  base: '/preview/',
  appType: 'mpa',
  customLogger,
  plugins: [jsxInJsFiles],
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: {
    extensions,
    // With Vite's default `jsnext:main`, moment and its locales would load two copies of moment.
    mainFields: ['browser', 'module'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      ...Object.entries(aliases).map(([find, replacement]) => ({
        find,
        replacement,
      })),
    ],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  build: {
    // Only tests load the build: they need a fast build and readable stack traces.
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'device.html'].map(page =>
        path.join(import.meta.dirname, page),
      ),
    },
  },
  server: {
    strictPort: true,
    proxy: {
      // API routes have no prefix, so every path but / and /preview/ goes to the server.
      '^/(?!preview/|$)': { target: process.env.SERVER_URL, ws: true },
    },
  },
}));
