import type { SMSSender } from "@lending/server/ports.ts";
import type { DevDatabase } from "../dev-database.ts";

/** Sends nothing: it stores each message for the dev desk and passes it to `logLine`. */
export function createLoggedSmsSender(db: DevDatabase, logLine?: (line: string) => void): SMSSender {
  return {
    sendMessage: async ({ phone, text }) => {
      await db.insertInto("dev.sms").values({ phone, text }).execute();
      logLine?.(`SMS to ${phone}: ${text}`);
    },
  };
}
