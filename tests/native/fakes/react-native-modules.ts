import type { Phone } from "./phone.ts";

export const DEVICE_ID = "0f3a9c1e7b5d2486";

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 24, right: 0, bottom: 48, left: 0 },
};

export function getNetworkState({ isConnected }: Phone) {
  return { type: isConnected ? "cellular" : "none", isConnected };
}

export function installReactNativeModules(phone: Phone, initialUrl: string | null) {
  const { AppState, DeviceEventEmitter, Linking, NativeModules } = require("react-native");

  // The preset's mocks of AppState and Linking discard their listeners.
  AppState.currentState = "active";
  AppState.addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener(`appState.${type}`, listener);
  Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);
  Linking.getInitialURL = async () => initialUrl;

  const fakes = {
    RaygunNativeBridge: { DEVICE_ID, getEnvironmentInfo: async () => ({ OSVersion: "14" }) },
    RNCAsyncStorage: createAsyncStorage(phone.asyncStorage),
    RNCNetInfo: {
      getCurrentState: async () => getNetworkState(phone),
      configure: () => {},
      addListener: () => {},
      removeListeners: () => {},
    },
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }) },
  };
  for (const [name, value] of Object.entries(fakes))
    Object.defineProperty(NativeModules, name, { value, configurable: true });
}

function createAsyncStorage(items: Phone["asyncStorage"]) {
  return {
    getAllKeys: (callback) => callback(null, [...items.keys()]),
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, items.get(key) ?? null]),
      ),
    multiSet: (entries, callback) => {
      for (const [key, value] of entries) items.set(key, value);
      callback(null);
    },
    multiRemove: (keys, callback) => {
      for (const key of keys) items.delete(key);
      callback(null);
    },
  };
}
