// The entry point of npm run dev, dev:server, dev:phone and dev:reset.
import { exitWithError } from "@lending/server/exit-with-error.ts";
import { runReset, runServer, runWithBrowserApp, runWithPhoneApp } from "./launcher/commands.ts";

const COMMANDS = new Map([
  ["browser", runWithBrowserApp],
  ["server", runServer],
  ["phone", runWithPhoneApp],
  ["reset", runReset],
]);

const [commandName = "server"] = process.argv.slice(2);
const runCommand =
  COMMANDS.get(commandName) ?? exitWithError(`Expected one of: ${[...COMMANDS.keys()].join(", ")}`);

// By default a signal skips the `exit` event, on which Metro is stopped.
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));

await runCommand(process.env).catch(exitWithError);
