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
