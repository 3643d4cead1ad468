import babel from '@rolldown/plugin-babel';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { startGroups, startPlugins } from './webStart.mts';

const plain = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...plain.map((extension) => `.web${extension}`), ...plain];

const alias = [
  { find: /^react-native$/, replacement: 'react-native-web' },
  // The same icons as plain SVG elements, which are cheaper to draw than react-native-svg's.
  { find: /^lucide-react-native\/icons\/(.*)/, replacement: 'lucide-react/dist/esm/icons/$1.mjs' },
];

export default defineConfig(({ mode }) => ({
  base: '/app/',
  // Copied as it is, so that the fonts' licences ship with them.
  publicDir: 'assets/licences',
  plugins: [
    startPlugins,
    babel({
      presets: [
        {
          preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
          rolldown: { filter: { code: /react-native-reanimated|react-native-gesture-handler/ } },
        },
      ],
    }),
    // A service worker keeps the app's own files, so that it starts with no network.
    VitePWA({
      manifest: false,
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*'],
        maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
        inlineWorkboxRuntime: true,
        skipWaiting: true,
        clientsClaim: true,
      },
    }),
  ],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  // The "worklet" directives matter only on a phone.
  worker: { rolldownOptions: { checks: { moduleLevelDirective: false } } },
  build: {
    outDir: 'dist/web',
    chunkSizeWarningLimit: 3000,
    reportCompressedSize: false,
    // "use client" in react-native-web means nothing without server components.
    rolldownOptions: {
      checks: { moduleLevelDirective: false },
      output: { codeSplitting: { groups: startGroups } },
    },
  },
}));
