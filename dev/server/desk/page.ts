import { formatInstant } from "@lending/core/day-text.ts";
import { html } from "ghtml";
import { renderPanel } from "./components.ts";
import type { DeskServer } from "./desk-server.ts";
import { loadCalendarPanel } from "./panels/calendar.ts";
import { loadCustomersPanel } from "./panels/customers.ts";
import { loadOperatorPanel } from "./panels/operator.ts";
import { loadProviderPanel } from "./panels/provider.ts";
import { SCENARIOS_PANEL } from "./panels/scenarios.ts";
import { loadServicingPanel } from "./panels/servicing.ts";
import { loadSmsPanel } from "./panels/sms.ts";
import { loadTillPanel } from "./panels/till.ts";

export async function renderDeskPage({ context, devDb }: DeskServer): Promise<string> {
  const { db, clock } = context;
  const now = clock.now();
  const columns = [
    [await loadSmsPanel(devDb), await loadCustomersPanel(db)],
    [await loadOperatorPanel(db), await loadProviderPanel(db, now)],
    [await loadTillPanel(db, now), await loadCalendarPanel(db, now)],
  ];
  const widePanels = [await loadServicingPanel(db), SCENARIOS_PANEL];
  const links = [...columns.flat(), ...widePanels].map(
    ({ id, title }) => html`<a href="#${id}">${title}</a>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Dev desk · Lending Savings</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/dev/assets/theme.css" />
        <link rel="stylesheet" href="/dev/assets/layout.css" />
        <link rel="stylesheet" href="/dev/assets/rows.css" />
        <script type="module" src="/dev/assets/desk.js"></script>
      </head>
      <body>
        <header>
          <h1>Dev desk <small>Lending Savings · no real people or money</small></h1>
          <p id="clock">
            <strong>${formatInstant(now, "en")}</strong> <small>The server's clock, in Manila</small>
          </p>
          <nav>!${links}</nav>
        </header>
        <main>
          !${columns.map((panels) => html`<div class="column">!${panels.map(renderPanel)}</div>`)}
          !${widePanels.map(renderPanel)}
        </main>
        <footer>
          <output id="connection" data-outcome="refused"></output>
          <output id="toast"></output>
        </footer>
      </body>
    </html>`;
}
