import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their browser code in `.web` files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const ourCode = /^(?!.*node_modules).*\.tsx?$/;
const motionLibraries = /node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/;

/** Without this Babel plugin, gestures and animations silently do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: [ourCode, motionLibraries], code: /worklet|reanimated|gesture-handler/i },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

/** Serves the same 3D page that the phone builds bundle. */
const modelViewerPage: Plugin = {
  name: 'model-viewer-page',
  config() {
    const publicDir = path.resolve('model-viewer/dist');
    execFileSync(process.execPath, ['model-viewer/assemble.mjs', publicDir]);
    return { publicDir };
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [worklets, modelViewerPage],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [worklets] } },
  oxc: { jsx: { runtime: 'automatic' } },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: { '/v1': process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:3000' },
  },
}));
