.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 16px;

  & + & {
    border-top: 1px solid var(--hairline);
  }
}

.summary {
  flex: 1 1 160px;

  strong {
    margin-right: 4px;
    font-weight: 600;
  }
}

details {
  flex: 1 1 100%;

  .controls {
    margin-top: 8px;
  }

  &[open] summary::after {
    rotate: -135deg;
  }
}

summary {
  display: flex;
  align-items: center;
  gap: 12px;
  cursor: pointer;

  &::after {
    content: "";
    margin-right: 4px;
    padding: 3px;
    border: solid var(--outline);
    border-width: 0 2px 2px 0;
    rotate: 45deg;
  }
}

.chip {
  padding: 2px 8px;
  border-radius: 12px;
  background: var(--sunken);
  color: var(--text-muted);
  font-size: 12px;
  white-space: nowrap;

  &:is([data-status="pending"], [data-status="submitted"], [data-status="requested"]) {
    background: var(--action-tint);
    color: var(--action);
  }

  &:is([data-status="active"], [data-status="drawn"]) {
    background: var(--positive-tint);
    color: var(--positive);
  }

  &[data-status="frozen"] {
    background: var(--caution-tint);
    color: var(--caution);
  }

  &:is([data-status="overdue"], [data-status="late"]) {
    background: var(--danger-tint);
    color: var(--danger);
  }
}

.controls,
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}

.controls:has(label) {
  flex: 1 1 100%;
}

label {
  flex: 1 1 112px;
  color: var(--text-muted);
  font-size: 13px;

  &:is([data-field="note"], [data-field="reference"], [data-field="manilaTime"]) {
    flex-basis: 160px;
  }
}

input,
button {
  min-height: 40px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-size: 14px;
}

input {
  width: 100%;
  border: 1px solid var(--outline);
  background: var(--surface);
  color: var(--text);

  &::placeholder {
    color: var(--outline);
  }
}

button {
  background: var(--action-tint);
  color: var(--action);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;

  &.primary {
    background: var(--action);
    color: var(--on-action);
  }

  &.danger {
    background: var(--danger-tint);
    color: var(--danger);
  }

  &.copy {
    background: var(--sunken);
    color: var(--text);
    cursor: copy;
  }

  &:hover {
    filter: brightness(0.95);
  }

  &:active {
    filter: brightness(0.85);
  }

  [aria-busy] & {
    cursor: progress;
  }
}

/* The newest sign-in code. */
#sms .row:first-child .copy {
  min-height: 52px;
  background: var(--hero);
  color: var(--on-hero);
  font-size: 24px;
  letter-spacing: 2px;
}

output {
  flex: 1 1 100%;
  font-size: 14px;
  scroll-margin: 12px;

  /* Out of the layout but still rendered, so that screen readers announce its next text. */
  &:empty {
    position: absolute;
  }

  &:not(:empty) {
    padding: 8px 12px;
    border-radius: 12px;
    background: var(--positive-tint);
  }

  &[data-outcome="refused"] {
    background: var(--danger-tint);
    color: var(--danger);
  }
}
