:root {
  color-scheme: light dark;
  --canvas: light-dark(#f6f4ef, #0e1220);
  --surface: light-dark(#ffffff, #181d2f);
  --sunken: light-dark(#ece9e1, #242a40);
  --text: light-dark(#171b2e, #f1f0ec);
  --text-muted: light-dark(#555a6e, #aab0c5);
  --outline: light-dark(#787c8e, #7d849e);
  --hairline: light-dark(#ddd9cf, #313852);
  --action: light-dark(#2b3fa8, #a5b4ff);
  --action-tint: light-dark(#e6e9fa, #252e5c);
  --on-action: light-dark(#ffffff, #10163a);
  --hero: light-dark(#1a2466, #222c6b);
  --on-hero: light-dark(#ffffff, #f1f0ec);
  --on-hero-muted: #c2c9f0;
  --positive: light-dark(#12683f, #6fd6a0);
  --positive-tint: light-dark(#dff3e7, #133526);
  --caution: light-dark(#874a00, #ffb870);
  --caution-tint: light-dark(#ffebd1, #3f2a10);
  --danger: light-dark(#ae2430, #ff9da1);
  --danger-tint: light-dark(#fde6e6, #461c24);
  --gutter: max(16px, 2vw, (100vw - 1560px) / 2);
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 1px;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    15px/22px system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

small {
  display: block;
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 400;
  line-height: 19px;
}

header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px 32px;
  padding: 20px var(--gutter) 12px;
  background: var(--hero);
  color: var(--on-hero);

  h1,
  strong {
    font-size: 24px;
    line-height: 32px;
  }

  small,
  a {
    color: var(--on-hero-muted);
  }
}

nav {
  display: flex;
  flex: 1 0 100%;
  flex-wrap: wrap;
  gap: 0 24px;

  a {
    padding: 4px 0;
    font-size: 14px;
    text-decoration: none;

    &:is(:hover, :focus-visible) {
      color: var(--on-hero);
      outline-color: var(--on-hero);
      text-decoration: underline;
    }
  }
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 380px), 1fr));
  align-items: start;
  gap: 16px;
  padding: 16px var(--gutter) 48px;
}

.column {
  display: grid;
  gap: 16px;
}

.panel {
  min-width: 0;
  padding: 16px 0 4px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--surface);
  scroll-margin: 16px;

  h2,
  h3,
  p {
    padding-inline: 16px;
  }

  h2 {
    font-size: 18px;
    line-height: 26px;
  }

  h3 {
    padding-block: 6px;
    background: var(--canvas);
    color: var(--text-muted);
    font-size: 13px;
  }

  p {
    padding-bottom: 12px;
    color: var(--text-muted);
    font-size: 13px;
    line-height: 19px;
  }
}

.list {
  border-top: 1px solid var(--hairline);

  .empty {
    padding-top: 12px;
  }
}

:is(#till, #servicing, #calendar, #customers) .rows {
  max-height: 360px;
  overflow-y: auto;
  scrollbar-width: thin;
}

#till .list:last-child .rows {
  max-height: 220px;
}

#checks {
  grid-column: 1 / -1;

  .rows {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(100%, 290px), 1fr));
    gap: 12px;
    padding: 16px 16px 12px;
  }

  .row {
    flex-flow: column;
    align-items: stretch;
    border: 0;
    border-radius: 12px;
    background: var(--canvas);

    > * {
      flex: none;
    }
  }
}

footer {
  position: fixed;
  inset: auto 16px 24px;
  display: grid;
  justify-items: center;
  gap: 8px;
  pointer-events: none;

  output:not(:empty) {
    padding: 12px 20px;
    border: 1px solid var(--outline);
  }
}
