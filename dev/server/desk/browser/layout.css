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
  align-items: start;
  gap: 16px;
  padding: 16px var(--gutter) 48px;
}

.column {
  display: grid;
  align-items: start;
  gap: 16px;
}

main > .panel {
  grid-column: 1 / -1;
}

@media (760px <= width < 1200px) {
  main {
    grid-template-columns: repeat(2, 1fr);
  }

  .column:last-of-type {
    grid-column: 1 / -1;
    grid-template-columns: subgrid;
  }
}

@media (width >= 1200px) {
  main,
  #servicing {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
  }

  #servicing > :not(.list) {
    grid-column: 1 / -1;
  }

  #servicing .list + .list {
    border-left: 1px solid var(--hairline);
  }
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
