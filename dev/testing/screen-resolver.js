const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

const SERVER_SDK = /^(@?firebase|@google-cloud|@grpc|google-|gcp-|gaxios|jose|jwks|uuid)/;

/** Resolves the Firebase SDKs and their dependencies to Node builds, and the rest as a phone does. */
module.exports = (request, options) => {
  const packageDirectory = options.basedir.split('node_modules/').at(-1);
  const isServerSdk = SERVER_SDK.test(request) || SERVER_SDK.test(packageDirectory);
  if (!isServerSdk) return resolveReactNative(request, options);
  return options.defaultResolver(request, {
    ...options,
    conditions: ['node', 'require', 'default'],
  });
};
