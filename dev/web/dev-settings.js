import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { DEV_PORTS } from '../emulator-project.mjs';

/** What the dev panel can set. The first option of each is its default. */
export const DEV_CONTROLS = {
  airplaneMode: { label: 'Airplane mode', options: { off: 'Off', on: 'On' } },
  location: {
    label: 'Location',
    options: {
      browser: "The browser's",
      at_site: 'At the site',
      off_site: '3 km off',
      refused: 'Refused',
      no_fix: 'No fix',
    },
  },
  camera: {
    label: 'Camera permission',
    options: { granted: 'Granted', refused: 'Refused' },
  },
  freeSpace: {
    label: 'Free space',
    options: { plenty: '8 GB', low: '150 MB', full: 'None: writes fail' },
  },
  mediaStore: {
    label: 'MediaStore',
    options: { working: 'Working', slow: 'Slow', failing: 'Failing' },
  },
};

const defaultSettings = Object.fromEntries(
  Object.entries(DEV_CONTROLS).map(([name, { options }]) => [
    name,
    Object.keys(options)[0],
  ]),
);

export const devSettingsStore = createStore(
  persist(() => ({ ...defaultSettings, emulatorPorts: DEV_PORTS }), {
    name: 'stockwalk-dev-settings',
  }),
);

export const getDevSettings = devSettingsStore.getState;
