import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// `.web.js` selects the web builds that the libraries ship.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];

// These packages publish uncompiled JSX or worklets.
const UNCOMPILED_PACKAGES =
  /node_modules\/react-native-(actions-sheet|gesture-handler)\//;

const needsBabel = filename =>
  filename.endsWith('.js') &&
  !filename.startsWith('\0') &&
  (!filename.includes('/node_modules/') || UNCOMPILED_PACKAGES.test(filename));

const babelPlugin = {
  name: 'babel',
  enforce: 'pre',
  async transform(source, id) {
    const filename = id.split('?')[0].replaceAll('\\', '/');
    if (!needsBabel(filename)) {
      return null;
    }
    const { code, map } = await transformAsync(source, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        'react-native-worklets/plugin',
      ],
    });
    return { code, map };
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [babelPlugin],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      plugins: [babelPlugin],
    },
  },
  build: {
    outDir: `../build/preview-${mode}`,
    emptyOutDir: true,
    // React Navigation's development checks read component names.
    minify: mode === 'production',
    chunkSizeWarningLimit: 8000,
    reportCompressedSize: false,
    rolldownOptions: {
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
  server: { host: '127.0.0.1' },
}));
