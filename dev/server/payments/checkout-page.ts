import { readFile } from "node:fs/promises";
import { formatMoney } from "@lending/core/money-text.ts";
import type { CheckoutRequest } from "@lending/server/ports.ts";
import { html } from "ghtml";

const STYLES = await readFile(new URL("checkout-page.css", import.meta.url), "utf8");

const CHOICES = [
  { outcome: "succeeded", label: "Pay successfully", effect: "The payment is credited." },
  { outcome: "failed", label: "Fail the payment", effect: "Declined: the balance is unchanged." },
  { outcome: "none", label: "Give no answer", effect: "The payment stays pending." },
  { outcome: "failed", label: "Cancel", effect: "Leave without paying." },
];

export function renderCheckoutPage({ reference, amount }: CheckoutRequest): string {
  const buttons = CHOICES.map(
    ({ outcome, label, effect }) =>
      html`<button name="outcome" value="${outcome}">${label}</button><small>${effect}</small>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Simulated payment</title>
        !${`<style>${STYLES}</style>`}
      </head>
      <body>
        <main>
          <header>
            <h1>Simulated payment</h1>
            <span>No real money</span>
          </header>
          <section>
            <p>Pay Lending Savings</p>
            <strong>${formatMoney(amount)}</strong>
            <p>Reference ${reference}</p>
          </section>
          <form method="post" action="/dev/payments/${reference}/choice">!${buttons}</form>
        </main>
      </body>
    </html>`;
}
