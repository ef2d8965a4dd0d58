import type { ApiClient } from "./api-client.ts";

/** Follows `nextCursor` to the end of a list, and returns the items of each page. */
export async function readAllPages(api: ApiClient, path: string) {
  const separator = path.includes("?") ? "&" : "?";
  let page = await api.get(path);
  const pages = [page.items];
  while (page.nextCursor) {
    page = await api.get(`${path}${separator}cursor=${encodeURIComponent(page.nextCursor)}`);
    pages.push(page.items);
  }
  return pages;
}
