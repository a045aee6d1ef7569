.icon {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--accent-fill);
  color: var(--on-fill);
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active,
.account-tab:active {
  opacity: 0.75;
}

.button.tinted {
  background: var(--tint);
  color: var(--on-tint);
}

.button.destructive {
  background: var(--danger-fill);
}

.button.small,
.button.text {
  min-height: 44px;
  padding-inline: 16px;
  border-radius: 8px;
  font-size: 0.875rem;
}

.button.text {
  background: none;
  color: var(--on-tint);
}

.button.text:hover {
  background: var(--tint);
  filter: none;
}

.card {
  display: grid;
  gap: 16px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  text-align: start;
}

form {
  display: grid;
  gap: 8px;
}

form.card {
  box-shadow: 0 4px 12px rgb(0 0 0 / 7%);
}

.field {
  display: grid;
  gap: 6px;
  color: var(--foreground);
  font-size: 0.875rem;
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  outline-offset: -1px;
  background: var(--surface-muted);
  color: var(--foreground);
  font-family: inherit;
  font-size: 1rem;
}

.field input[aria-invalid='true'] {
  outline: 2px solid var(--danger-fill);
}

.field .code-input {
  min-height: 64px;
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
  text-indent: 0.4em;
}

.alert {
  display: flex;
  gap: 12px;
  padding: 12px;
  border-radius: 12px;
  background: var(--tint);
  font-size: 0.875rem;
  line-height: 1.375rem;
  text-align: start;
}

.alert .icon {
  color: var(--on-tint);
}

.pills {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
}

.pill {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 0.75rem;
  font-weight: 600;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75em;
  height: 2.75em;
  border-radius: 50%;
  background: var(--tint);
  color: var(--on-tint);
  font-weight: 600;
}

.avatar .icon {
  width: 1.375em;
  height: 1.375em;
}

.avatar.small {
  font-size: 0.6875rem;
}

.avatar.large {
  justify-self: center;
  font-size: 1.8125rem;
}

.avatar.private {
  background: var(--accent-fill);
  color: var(--on-fill);
}

.avatar.business {
  border-radius: 25%;
}

.checklist {
  display: grid;
  align-content: start;
  gap: 12px;
  font-size: 0.9375rem;
}

.checklist li {
  display: flex;
  gap: 10px;
}

.checklist .icon {
  color: var(--accent-on-tint);
}

.checklist .excluded,
.checklist .excluded .icon {
  color: var(--foreground-tertiary);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.properties dt {
  flex: 1;
}

.properties dd {
  color: var(--foreground);
  font-weight: 500;
}

.properties .total {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.properties .total dd {
  font-size: 1.5rem;
  font-weight: 700;
}

.meter {
  display: grid;
  align-content: end;
  gap: 8px;
  font-size: 0.875rem;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--accent-graphic);
}

progress::-moz-progress-bar {
  background: var(--accent-graphic);
}

.segments {
  display: flex;
  gap: 2px;
  height: 8px;
}

.segments span {
  flex: 1;
  border-radius: 3px;
  background: var(--border);
}

.segments .used {
  background: var(--accent-graphic);
}

.segments.exhausted .used {
  background: var(--warning-fill);
}
