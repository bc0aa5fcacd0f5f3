import { act } from '@testing-library/react-native';

const pendingCallbacks = new Set<() => void>();

/** Jest has no idle periods, so a callback waits until a test calls `runIdleCallbacks`. */
export function installIdleCallbacks() {
  globalThis.requestIdleCallback = (callback) => {
    pendingCallbacks.add(callback);
    return callback;
  };
  globalThis.cancelIdleCallback = (callback) => pendingCallbacks.delete(callback);
}

export async function runIdleCallbacks() {
  const callbacks = [...pendingCallbacks];
  pendingCallbacks.clear();
  await act(async () => callbacks.forEach((callback) => callback()));
}
