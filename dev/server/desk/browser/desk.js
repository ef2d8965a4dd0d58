// Runs in the browser with no build step. It posts the desk's forms as JSON, and keeps the page up to date.
import { Idiomorph } from "./idiomorph.js";

const REFRESH_INTERVAL_MS = 1500;
const TOAST_DURATION_MS = 5000;
const NO_ANSWER_MESSAGE = "The server is not answering. Is npm run dev still running?";

const toast = document.querySelector("#toast");
const connectionStatus = document.querySelector("#connection");

/** A refresh preserves edited inputs, expanded rows and result messages. */
const MORPH_OPTIONS = {
  callbacks: {
    beforeNodeMorphed: (node) => !(node instanceof HTMLOutputElement) && !isEditedInput(node),
    beforeAttributeUpdated: (attributeName) => attributeName !== "open",
  },
};

let latestRefreshId = 0;
let toastTimer;

function isEditedInput(node) {
  return (
    node instanceof HTMLInputElement && (node.value !== node.defaultValue || node === document.activeElement)
  );
}

async function refreshPage() {
  const refreshId = ++latestRefreshId;
  const pageHtml = await fetchPage();
  if (refreshId !== latestRefreshId) return;
  connectionStatus.textContent = pageHtml ? "" : NO_ANSWER_MESSAGE;
  if (!pageHtml) return;
  const newDocument = new DOMParser().parseFromString(pageHtml, "text/html");
  for (const selector of ["#clock", "main"]) {
    Idiomorph.morph(document.querySelector(selector), newDocument.querySelector(selector), MORPH_OPTIONS);
  }
}

async function fetchPage() {
  try {
    const response = await fetch("/dev");
    return response.ok ? await response.text() : undefined;
  } catch {
    return undefined;
  }
}

async function postAction(url, form) {
  const fields = [...new FormData(form)].map(([name, value]) => [name, value.trim()]);
  const body = JSON.stringify(Object.fromEntries(fields.filter(([, value]) => value !== "")));
  try {
    const response = await fetch(url, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body,
    });
    const { message, detail, title } = await response.json();
    return response.ok ? { outcome: "done", message } : { outcome: "refused", message: detail ?? title };
  } catch {
    return { outcome: "refused", message: NO_ANSWER_MESSAGE };
  }
}

async function submitForm(form, button) {
  for (const output of document.querySelectorAll("main output, #toast")) output.textContent = "";
  const result = await postAction(button.formAction, form);
  if (result.outcome === "done" && button.dataset.keepsFields === "false") form.reset();
  await refreshPage();
  // A decided row has left the page.
  if (form.isConnected) showResult(form.querySelector("output"), result);
  else showToast(result);
}

function showResult(output, { outcome, message }) {
  output.dataset.outcome = outcome;
  output.textContent = message;
  output.scrollIntoView({ block: "nearest" });
}

function showToast(result) {
  showResult(toast, result);
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

async function copyText(text) {
  try {
    await navigator.clipboard.writeText(text);
    showToast({ outcome: "done", message: `Copied ${text}` });
  } catch {
    showToast({ outcome: "refused", message: "The browser does not allow copying at this address." });
  }
}

function isSubmitting() {
  return document.body.ariaBusy === "true";
}

async function pollPage() {
  if (!document.hidden && !isSubmitting()) await refreshPage();
  setTimeout(() => void pollPage(), REFRESH_INTERVAL_MS);
}

document.addEventListener("submit", (event) => {
  event.preventDefault();
  if (isSubmitting()) return;
  document.body.ariaBusy = "true";
  void submitForm(event.target, event.submitter).finally(() => document.body.removeAttribute("aria-busy"));
});

document.addEventListener("click", ({ target }) => {
  if (target.matches("button.copy")) void copyText(target.textContent.trim());
});

// Enter presses a form's first button, which would approve what the note was meant to reject.
document.addEventListener("keydown", (event) => {
  if (event.key === "Enter" && event.target.matches("form:has(.primary) [name=note]")) event.preventDefault();
});

void pollPage();
