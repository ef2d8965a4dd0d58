import { type Config, type Environment, parseEnvironment } from "@lending/server/config.ts";
import { z } from "zod";
import { DEMO_CUSTOMERS } from "../demo/customers.ts";
import { parseDevConfig } from "../dev-config.ts";
import { assertSafeForDemo, resetDemoDatabase } from "./demo-database.ts";
import { ensureDatabase } from "./ensure-database.ts";
import { startBrowserApp, startPhoneApp } from "./metro.ts";
import { assertPortFree, findLanAddress } from "./network.ts";
import { startDemoServer } from "./start-demo-server.ts";

const launcherSchema = z.object({
  APP_PORT: z.coerce.number().int().min(1).max(65_535).default(8081),
  LAN_ADDRESS: z.ipv4().optional(),
});

export async function runServer(environment: Environment): Promise<void> {
  const config = parseLoopbackConfig(environment);
  await checkPrerequisites(config);
  await startDemoServer(config);
  printSummary(config);
}

export async function runWithBrowserApp(environment: Environment): Promise<void> {
  const config = parseLoopbackConfig(environment);
  const { APP_PORT } = parseEnvironment(launcherSchema, environment);
  await checkPrerequisites(config);
  await assertPortFree(config.host, APP_PORT, "APP_PORT");

  console.log("Bundling the app and preparing the demo...");
  const [appUrl] = await Promise.all([
    startBrowserApp({ apiUrl: config.publicUrl, port: APP_PORT, environment }),
    startDemoServer(config),
  ]);
  printSummary(config, appUrl);
}

export async function runWithPhoneApp(environment: Environment): Promise<void> {
  const { APP_PORT, LAN_ADDRESS = findLanAddress() } = parseEnvironment(launcherSchema, environment);
  const defaults = parseDevConfig(environment);
  const config = { ...defaults, host: "0.0.0.0", publicUrl: `http://${LAN_ADDRESS}:${defaults.port}` };
  await checkPrerequisites(config);
  await assertPortFree(config.host, APP_PORT, "APP_PORT");

  await startDemoServer(config);
  printSummary(config);
  console.log("The dev desk is open to everyone on your local network. Enter no real personal data.\n");
  startPhoneApp({ apiUrl: config.publicUrl, port: APP_PORT, environment });
}

export async function runReset(environment: Environment): Promise<void> {
  await resetDemoDatabase(parseDevConfig(environment));
  console.log("The demo's database, photos and clock are empty. npm run dev seeds them again.");
}

/** HOST is ignored, because the dev routes need no credential. */
function parseLoopbackConfig(environment: Environment): Config {
  return parseDevConfig({ ...environment, HOST: "127.0.0.1" });
}

async function checkPrerequisites({ host, port, databaseUrl }: Config): Promise<void> {
  await assertPortFree(host, port, "PORT");
  await ensureDatabase(databaseUrl);
  await assertSafeForDemo(databaseUrl);
}

function printSummary({ publicUrl }: Config, appUrl?: string): void {
  const lines = [
    "\nLending Savings is running. Ctrl-C stops it.\n",
    ...(appUrl ? [`  App       ${appUrl}`] : []),
    `  Dev desk  ${publicUrl}/dev`,
    `  API       ${publicUrl}/openapi.json`,
    "\nSign in with any Philippine mobile number. Its code appears here and on the dev desk.",
    ...DEMO_CUSTOMERS.map(({ phone, description }) => `  ${phone}  ${description}`),
  ];
  console.log(`${lines.join("\n")}\n`);
}
