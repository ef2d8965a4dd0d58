import type { World } from "../../support/world.ts";
import type { App } from "./launch-app.ts";

/** Starts on Welcome. */
export async function signInThroughScreens(app: App, world: World, phoneNumber: string) {
  await app.fillField("Mobile number", phoneNumber);
  await app.tapButton("Send code");
  await app.findText("Check your texts");
  await app.fillField("6-digit code", await host.readOtp(world, phoneNumber));
  await app.waitFor(() => expect(app.screen.queryByText("Check your texts")).not.toBeOnTheScreen());
}
