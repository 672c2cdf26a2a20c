module.exports = {
  // nativewind/babel also adds the worklets plugin that reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod ships `export * as`, which React Native's preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
