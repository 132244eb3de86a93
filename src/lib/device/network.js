import { addEventListener, configure } from '@react-native-community/netinfo';

// Otherwise NetInfo polls a third-party address on iOS. Configuring drops all
// listeners, so it happens once, before the first.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` now and on each change of connection. */
  subscribe(listener) {
    let lastConnection = null;
    return addEventListener(({ type, isConnected }) => {
      // NetInfo also reports changes of detail, such as signal strength.
      const connection = `${type}/${isConnected}`;
      if (connection === lastConnection) return;
      lastConnection = connection;
      // Null means unknown, and then a real request decides.
      listener(isConnected !== false);
    });
  },
};
