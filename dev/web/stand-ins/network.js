import { devSettingsStore, getDevSettings } from '../dev-settings';

const isAirplaneModeOn = () => getDevSettings().airplaneMode === 'on';

export function blockRequestsInAirplaneMode() {
  const browserFetch = window.fetch;
  window.fetch = async (...fetchArguments) => {
    if (isAirplaneModeOn())
      throw new TypeError('Network request failed: airplane mode is on');
    return browserFetch(...fetchArguments);
  };
}

export const network = {
  subscribe(listener) {
    const notifyListener = () =>
      listener(navigator.onLine && !isAirplaneModeOn());
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, {
      signal: controller.signal,
    });
    window.addEventListener('offline', notifyListener, {
      signal: controller.signal,
    });
    const unsubscribeFromSettings = devSettingsStore.subscribe(
      (settings, previousSettings) => {
        if (settings.airplaneMode !== previousSettings.airplaneMode)
          notifyListener();
      },
    );
    notifyListener();
    return () => {
      controller.abort();
      unsubscribeFromSettings();
    };
  },
};
