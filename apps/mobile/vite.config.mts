import babel from '@rolldown/plugin-babel';
import { defineConfig } from 'vite';

const plain = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...plain.map((extension) => `.web${extension}`), ...plain];

export default defineConfig(({ mode }) => ({
  base: '/app/',
  plugins: [
    babel({
      presets: [
        {
          preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
          rolldown: { filter: { code: /react-native-reanimated|react-native-gesture-handler/ } },
        },
      ],
    }),
  ],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: 'dist/web',
    chunkSizeWarningLimit: 3000,
    reportCompressedSize: false,
    // "use client" in react-native-web means nothing without server components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
