// The only module that writes the panels' markup. `html` escapes every value unless "!" precedes it.
import { html } from "ghtml";
import { ACTION_PATH_PREFIX } from "./action.ts";
import { formatIdentifier } from "./format.ts";
import type { Button, Field, List, Panel, Row } from "./panel.ts";

export function renderPanel({ id, title, description, lists }: Panel): string {
  return html`<section id="${id}" class="panel" aria-labelledby="${id}-title">
    <h2 id="${id}-title">${title}</h2>
    <p>${description}</p>
    !${lists.map(renderList)}
  </section>`;
}

function renderList({ title, emptyText, rows }: List): string {
  return html`<div class="list">
    !${title && html`<h3>${title}</h3>`}
    <div class="rows">
      !${rows.length > 0 ? rows.map(renderRow) : html`<p class="empty">${emptyText}</p>`}
    </div>
  </div>`;
}

function renderRow(row: Row): string {
  const content = row.isCollapsed
    ? html`<details>
        <summary>!${renderSummary(row)}</summary>
        !${renderControls(row)}
      </details>`
    : html`!${renderSummary(row)} !${renderControls(row)}`;
  const hiddenInputs = Object.entries(row.hiddenFields ?? {}).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form id="${row.id}" class="row" autocomplete="off">
    !${content} !${hiddenInputs}<output></output>
  </form>`;
}

function renderSummary({ title, status, details = [] }: Row): string {
  return html`<span class="summary">
    <strong>${title}</strong>
    !${status && html`<span class="chip" data-status="${status}">${formatIdentifier(status)}</span>`}
    !${details.map((line) => html`<small>${line}</small>`)}
  </span>`;
}

function renderControls({ fields = [], buttons = [], copyableText }: Row): string {
  return html`<div class="controls">
    !${fields.map(renderField)}
    <div class="buttons">
      !${copyableText && html`<button type="button" class="copy" title="Copy">${copyableText}</button>`}
      !${buttons.map(renderButton)}
    </div>
  </div>`;
}

function renderField({ name, label, type = "text", value, placeholder }: Field): string {
  return html`<label data-field="${name}">
    ${label}
    <input type="${type}" name="${name}" value="${value}" placeholder="${placeholder}" />
  </label>`;
}

function renderButton({ label, action, variant = "secondary", keepsFields = false }: Button): string {
  return html`<button
    class="${variant}"
    formaction="${ACTION_PATH_PREFIX + action}"
    data-keeps-fields="${keepsFields}"
  >
    ${label}
  </button>`;
}
