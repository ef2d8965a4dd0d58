import type { Phone } from "./phone.ts";

const addIdleListener = () => ({ remove: () => {} });

/** The native half of vision-camera. */
export function createNitroModules(phone: Phone) {
  let facing = "";

  function createCameraSession() {
    const startListeners = new Set<() => void>();
    return {
      configure: async (connections: { input: string }[]) =>
        connections.map(({ input }) => {
          facing = input;
          return { dispose: () => {} };
        }),
      start: async () => startListeners.forEach((listener) => listener()),
      stop: async () => {},
      addOnStartedListener: (listener: () => void) => {
        startListeners.add(listener);
        return { remove: () => startListeners.delete(listener) };
      },
      addOnErrorListener: addIdleListener,
    };
  }

  async function capturePhoto(containerFormat: string) {
    phone.capturedPhotos.push({ facing, containerFormat });
    const bytes = new Uint8Array(await host.createImage().jpeg().toBuffer());
    // As on Android, `dispose` invalidates the buffer.
    return { getFileDataAsync: async () => bytes.buffer, dispose: () => bytes.fill(0) };
  }

  const cameraFactory = {
    get cameraPermissionStatus() {
      return phone.grantedPermissions.has("camera") ? "authorized" : "not-determined";
    },
    requestCameraPermission: async () => phone.grantedPermissions.add("camera"),
    createCameraSession: async () => createCameraSession(),
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: addIdleListener,
    }),
    createOrientationManager: () => ({ startOrientationUpdates: () => {}, stopOrientationUpdates: () => {} }),
    createPhotoOutput: ({ containerFormat }) => ({ capturePhoto: () => capturePhoto(containerFormat) }),
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
  };

  return {
    NitroModules: { createHybridObject: (name: string) => (name === "CameraFactory" ? cameraFactory : {}) },
    getHostComponent: (name: string) => name,
    callback: (listener: unknown) => listener,
  };
}
