const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** React Native's Jest environment, with Node's own `fetch` kept for the emulators. */
module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetchGlobals = { fetch, Headers, Request, Response, AbortController };
  }
};
