import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { documentPicker, expoModules, netInfo } from './native-modules';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pdf', () => 'Pdf');

const expoModulesCore = require('expo-modules-core');
for (const functionName of [
  'requireNativeModule',
  'requireOptionalNativeModule',
]) {
  const requirePresetModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = name =>
    expoModules[name] ?? requirePresetModule(name);
}

Object.defineProperties(NativeModules, {
  RNDocumentPicker: { value: documentPicker },
  RNCNetInfo: { value: netInfo },
});

globalThis.requestIdleCallback = callback => setTimeout(callback);
globalThis.cancelIdleCallback = timer => clearTimeout(timer);
