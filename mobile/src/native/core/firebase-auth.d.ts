import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Firebase's React Native build has this export, but its default typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
