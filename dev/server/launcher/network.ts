import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { createStartupError, getErrorCode } from "./startup-error.ts";

/** `variableName` is the environment variable that sets `port`. */
export async function assertPortFree(host: string, port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, "listening");
  } catch (error) {
    if (getErrorCode(error) !== "EADDRINUSE") throw error;
    throw createStartupError(
      `Port ${port} is already in use.`,
      `Stop the program that uses it (lsof -i :${port} names it), or put ${variableName}=${port + 1} in .env.`,
    );
  }
  await once(server.close(), "close");
}

/** The first IPv4 address that is not loopback. */
export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === "IPv4" && !candidate.internal)?.address;
  if (address) return address;
  throw createStartupError(
    "This computer has no address on a local network.",
    "Connect it to the same Wi-Fi as the phone, or put LAN_ADDRESS=ITS_ADDRESS in .env.",
  );
}
