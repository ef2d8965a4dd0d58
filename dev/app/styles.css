.page {
  --backdrop: #ece9e1;
  --surface: #ffffff;
  --text: #171b2e;
  --text-muted: #555a6e;
  --hairline: #ddd9cf;
  --action: #2b3fa8;
  --bezel: #171b2e;
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  .page {
    --backdrop: #080b15;
    --surface: #181d2f;
    --text: #f1f0ec;
    --text-muted: #aab0c5;
    --hairline: #313852;
    --action: #a5b4ff;
    --bezel: #313852;
  }
}

.page.wide {
  grid-template: minmax(0, 844px) / minmax(0, 1fr) 390px minmax(280px, 1fr);
  align-content: center;
  column-gap: 24px;
  padding: 20px;
  background: var(--backdrop);
}

.phone {
  position: relative;
  overflow: clip;
}

.wide .phone {
  grid-column: 2;
  border-radius: 24px;
  outline: 6px solid var(--bezel);
}

.app,
.checkout,
.viewfinder {
  position: absolute;
  inset: 0;
}

.app,
.checkout {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.viewfinder {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.checkout,
.panel {
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;

  button {
    border: 0;
    background: none;
    font: inherit;
    cursor: pointer;
  }
}

.checkout {
  background: var(--surface);

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-left: 16px;
    border-bottom: 1px solid var(--hairline);
  }

  button {
    padding: 14px 16px;
    color: var(--action);
    font-weight: 600;
  }

  iframe {
    flex: 1;
    border: 0;
  }
}

.panel {
  max-width: 300px;
  overflow-y: auto;
  accent-color: var(--action);

  section {
    margin-bottom: 12px;
    padding: 16px;
    border: 1px solid var(--hairline);
    border-radius: 16px;
    background: var(--surface);
  }

  h2 {
    margin: 0;
    font-size: 16px;
  }

  p,
  small {
    margin: 4px 0;
    color: var(--text-muted);
  }

  a {
    color: var(--action);
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 36px;
    cursor: pointer;
  }

  input {
    width: 20px;
    height: 20px;
  }

  button {
    display: grid;
    width: 100%;
    margin-top: 8px;
    padding: 8px 12px;
    border-radius: 12px;
    background: var(--backdrop);
    color: inherit;
    text-align: left;
  }
}

/* react-native-web ignores `thumbColor` on a switch that is on, and paints it teal. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}
