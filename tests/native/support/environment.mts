import NativeEnvironment from "jest-expo/src/preset/nativeEnvironment.js";

/** The sandbox has React Native's globals and module resolution, so the server runs outside it, as `host`. */
export default class HostEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.host = await import("./host.ts");
  }
}
