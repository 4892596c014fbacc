import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// Metro resolves the SDK's React Native build, whose one extra export the published types leave out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
