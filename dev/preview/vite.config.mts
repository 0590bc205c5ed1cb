import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// The `.web` files are those of dependencies. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const MODULE_TYPES = {'.js': 'jsx'} as const;
const WORKLET_IMPORT_PATTERN = /react-native-(reanimated|gesture-handler|worklets)/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.tsx?$/, exclude: /node_modules/}, code: WORKLET_IMPORT_PATTERN},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../.dev/vite'),
  clearScreen: false,
  plugins: [workletsPlugin],
  // Built previews also keep React's development checks, whose errors fail the screenshots.
  define: {__DEV__: 'true', global: 'globalThis', 'process.env.NODE_ENV': '"development"'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: MODULE_TYPES},
  },
  worker: {format: 'es'},
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('phone.html')],
      moduleTypes: MODULE_TYPES,
    },
  },
});
