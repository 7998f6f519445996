import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Metro resolves the SDK's React Native build, which has this export; its typings are the web's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
