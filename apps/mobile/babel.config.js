module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`; the worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Metro has its own `import()`, and Jest has none.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
