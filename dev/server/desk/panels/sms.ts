import { extractOtp } from "../../demo/steps/customers.ts";
import type { DevDatabase } from "../../dev-database.ts";
import { formatLocalPhone } from "../format.ts";
import type { Panel } from "../panel.ts";

const MAX_MESSAGE_COUNT = 3;

export async function loadSmsPanel(db: DevDatabase): Promise<Panel> {
  const messages = await db
    .selectFrom("dev.sms")
    .selectAll()
    .orderBy("id", "desc")
    .limit(MAX_MESSAGE_COUNT)
    .execute();
  const rows = messages.map(({ id, phone, text }) => ({
    id: `sms-${id}`,
    title: `To ${formatLocalPhone(phone)}`,
    details: [text],
    copyableText: extractOtp(text),
  }));
  return {
    id: "sms",
    title: "SMS inbox",
    description: "The newest texts, to any number. Press a code to copy it.",
    lists: [{ emptyText: "Enter a number in the app, and its code appears here.", rows }],
  };
}
