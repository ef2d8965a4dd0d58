import type { ApiClient } from "./api-client.ts";
import { readAllPages } from "./pages.ts";

/** The customer's notifications of one type, newest first. */
export async function readNotifications({ api }: { api: ApiClient }, type: string) {
  const pages = await readAllPages(api, "/notifications");
  return pages.flat().filter((notification) => notification.type === type);
}
