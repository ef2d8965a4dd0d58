import type { Phone } from "../fakes/phone.ts";
import { getNetworkState } from "../fakes/react-native-modules.ts";

const ASYNC_TIMEOUT_MS = 30_000;

/** Operates the running app as its customer and the operating system do. */
export function createAppDriver(phone: Phone) {
  const { DeviceEventEmitter, Platform } = require("react-native");
  const {
    act,
    configure,
    fireEvent,
    screen,
    waitFor,
    within,
  } = require("@testing-library/react-native/pure");
  configure({ asyncUtilTimeout: ASYNC_TIMEOUT_MS });
  // The matchers are bound to this launch's `screen`.
  expect.extend(require("@testing-library/react-native/matchers"));

  function emitEvent(type: string, payload?: unknown) {
    return act(() => DeviceEventEmitter.emit(type, payload));
  }

  async function pressControl(role: string, name: string | RegExp, scope = screen) {
    const [control] = await scope.findAllByRole(role, { name, disabled: false });
    await fireEvent.press(control);
  }

  return {
    platform: Platform.OS as "android" | "ios",
    screen,
    waitFor,
    /** Ignores the covered screens of the stack. */
    findText: (text: string | RegExp) => screen.findByText(text),
    tapButton: (name: string | RegExp) => pressControl("button", name),
    tapSheetButton: (name: string) => {
      const [sheet] = screen.container.queryAll(({ type }) => type === "Modal");
      return pressControl("button", name, within(sheet));
    },
    chooseOption: (name: string | RegExp) => pressControl("radio", name),
    // React Navigation gives a tab the button role on iOS.
    openTab: (name: string) => pressControl(Platform.OS === "ios" ? "button" : "tab", new RegExp(`^${name}`)),
    fillField: async (label: string, text: string) =>
      fireEvent.changeText(await screen.findByLabelText(label), text),
    /** Android's back button, or on iOS the header's. */
    goBack: () =>
      Platform.OS === "android" ? emitEvent("hardwareBackPress") : pressControl("button", "Back"),
    setAppState: (appState: "active" | "background") => emitEvent("appState.change", appState),
    openLink: (url: string) => emitEvent("url", { url }),
    setIsConnected: (isConnected: boolean) => {
      phone.isConnected = isConnected;
      return emitEvent("netInfo.networkStatusDidChange", getNetworkState(phone));
    },
  };
}
