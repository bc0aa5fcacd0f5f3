import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `onChange` with the current state and each change. Returns the unsubscribe function. */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
}

export const deviceConnectivity: Connectivity = {
  subscribe(onChange) {
    // The default reachability probe would call a third party's host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
