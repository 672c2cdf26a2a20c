const reactNative = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, and both libraries bring their own.
module.exports = (request, options) =>
  reanimated(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      reactNative(path, {
        ...narrowed,
        defaultResolver: options.defaultResolver,
      }),
  });
