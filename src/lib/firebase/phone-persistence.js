// Apart from connection.js, because only Firebase's React Native build has this export.
export { getReactNativePersistence } from 'firebase/auth';
