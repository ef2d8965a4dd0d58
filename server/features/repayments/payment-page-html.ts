import { formatMoney } from "@lending/core/money-text.ts";
import type { Centavos } from "@lending/core/money.ts";
import { html } from "ghtml";
import type { Language } from "../../db/schema.generated.ts";
import { PAGE_TEXT, type PageState } from "./payment-page-text.ts";

interface PageContent {
  language: Language;
  state: PageState;
  amount: Centavos;
  reference: string;
  nextUrl: string;
}

// A media query, not light-dark(), which the browsers of older Android phones lack.
const STYLES = `
  :root { --canvas: #f6f4ef; --surface: #fff; --hairline: #ddd9cf; --text: #171b2e; --muted: #555a6e;
    --action: #2b3fa8; --pressed: #1e2d7d; --on-action: #fff; --positive: #12683f; --danger: #ae2430 }
  @media (prefers-color-scheme: dark) {
    :root { --canvas: #0e1220; --surface: #181d2f; --hairline: #313852; --text: #f1f0ec; --muted: #aab0c5;
      --action: #a5b4ff; --pressed: #c3cdff; --on-action: #10163a; --positive: #6fd6a0; --danger: #ff9da1 }
  }
  body { margin: 0; background: var(--canvas); color: var(--text); font: 1rem/1.5 system-ui, sans-serif }
  main { max-width: 26rem; margin: 0 auto; padding: 48px 16px; overflow-wrap: break-word }
  h1 { margin: 0 0 8px; font-size: 1.5rem; line-height: 2rem }
  p { margin: 0; color: var(--muted) }
  section { margin: 24px 0; padding: 16px; border: 1px solid var(--hairline); border-radius: 16px;
    background: var(--surface); font-variant-numeric: tabular-nums }
  strong { display: block; margin-bottom: 12px; font-size: 2rem; line-height: 2.5rem }
  a { display: block; padding: 14px 16px; border-radius: 12px; background: var(--action); color: var(--on-action);
    font-weight: 500; text-align: center; text-decoration: none }
  a:active { background: var(--pressed) }
  a:focus-visible { outline: 2px solid var(--action); outline-offset: 2px }
  .succeeded { color: var(--positive) }
  .failed { color: var(--danger) }`;

/** The page goes to `nextUrl` at once. The link is for a browser that opens an app only after a tap. */
export function renderPageHtml({ language, state, amount, reference, nextUrl }: PageContent): string {
  const text = PAGE_TEXT[language];
  const { title, message } = text.states[state];
  // ghtml escapes every value except one that follows "!", which the formatter would separate from it.
  // oxfmt-ignore
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="color-scheme" content="light dark">
        <meta http-equiv="refresh" content="0; url=${nextUrl}">
        <title>${title} · Lending Savings</title>
        <style>!${STYLES}</style>
      </head>
      <body>
        <main>
          <h1 class="${state}">${title}</h1>
          <p>${message}</p>
          <section>
            <strong>${formatMoney(amount)}</strong>
            <p>${text.reference}</p>
            ${reference}
          </section>
          <a href="${nextUrl}">${state === "checkout" ? text.continueToProvider : text.returnToApp}</a>
        </main>
      </body>
    </html>`;
}
