import { readFile } from "node:fs/promises";
import { addCalendarActions } from "./actions/calendar.ts";
import { addOperatorActions } from "./actions/operator.ts";
import { addProviderActions } from "./actions/provider.ts";
import { addScenarioActions } from "./actions/scenarios.ts";
import { addTillActions } from "./actions/till.ts";
import type { DeskServer } from "./desk-server.ts";
import { renderDeskPage } from "./page.ts";
import { addRequestGuards } from "./request-guards.ts";

const ASSETS = [
  { name: "theme.css", contentType: "text/css", specifier: "./browser/theme.css" },
  { name: "layout.css", contentType: "text/css", specifier: "./browser/layout.css" },
  { name: "rows.css", contentType: "text/css", specifier: "./browser/rows.css" },
  { name: "desk.js", contentType: "text/javascript", specifier: "./browser/desk.js" },
  { name: "idiomorph.js", contentType: "text/javascript", specifier: "idiomorph" },
];

export function addDeskRoutes(server: DeskServer): void {
  const { http, context } = server;
  addRequestGuards(http, context.config.publicUrl);

  http.get("/dev", { schema: { hide: true } }, async (_request, reply) =>
    reply.type("text/html; charset=utf-8").send(await renderDeskPage(server)),
  );
  for (const { name, contentType, specifier } of ASSETS) {
    http.get(`/dev/assets/${name}`, { schema: { hide: true } }, async (_request, reply) =>
      reply.type(contentType).send(await readFile(new URL(import.meta.resolve(specifier)))),
    );
  }

  addOperatorActions(server);
  addTillActions(server);
  addProviderActions(server);
  addCalendarActions(server);
  addScenarioActions(server);
}
