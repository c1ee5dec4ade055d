import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
export type SubscribeToConnectivity = (listener: (isOnline: boolean) => void) => () => void;

export function createNetInfoConnectivity(): SubscribeToConnectivity {
  // By default NetInfo polls a Google URL on iOS, and the app talks to no server but its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
