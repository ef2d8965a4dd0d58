:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #181d2f);
  --positive: light-dark(#12683f, #6fd6a0);
}

body {
  margin: 0;
  background: light-dark(#f6f4ef, #0e1220);
  color: light-dark(#171b2e, #f1f0ec);
  font:
    16px/24px system-ui,
    sans-serif;
}

main {
  max-width: 400px;
  margin: 0 auto;
  padding: 16px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;

  h1 {
    margin: 0;
    font-size: 16px;
  }

  span {
    padding: 2px 12px;
    border-radius: 16px;
    background: light-dark(#ffebd1, #3f2a10);
    color: light-dark(#874a00, #ffb870);
    font-size: 14px;
  }
}

section {
  margin: 16px 0;
  padding: 16px;
  border: 1px solid light-dark(#ddd9cf, #313852);
  border-radius: 16px;
  background: var(--surface);

  strong {
    font-size: 32px;
    line-height: 48px;
  }
}

p,
small {
  margin: 0;
  color: light-dark(#555a6e, #aab0c5);
  font-size: 14px;
  line-height: 20px;
}

form {
  display: grid;

  small {
    margin: 4px 0 12px;
    text-align: center;
  }
}

button {
  min-height: 52px;
  border: 1px solid light-dark(#787c8e, #7d849e);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }

  &[value="succeeded"] {
    border-color: var(--positive);
    background: var(--positive);
    color: var(--surface);
  }
}
