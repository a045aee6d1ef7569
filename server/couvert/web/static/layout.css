body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  min-height: 100dvh;
}

/* Each band spans the window and centres 1040 px of content. */
body > * {
  padding-inline: max(16px, 50% - 520px);
}

.site-header {
  min-height: 64px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.cluster {
  display: flex;
  align-items: center;
  gap: 12px;
}

.brand {
  min-height: 44px;
  color: var(--foreground);
  font-size: 1.25rem;
  font-weight: 700;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 24px;
  padding-block: 40px 56px;
}

.site-footer {
  padding-block: 12px;
  border-top: 1px solid var(--border);
}

.site-footer nav {
  display: flex;
  flex-wrap: wrap;
}

.site-footer a {
  padding: 12px 8px;
  color: inherit;
}

.site-footer a:hover,
.site-footer a[aria-current] {
  color: var(--accent-on-tint);
}

.site-footer a[aria-current] {
  font-weight: 600;
}

.dialog {
  display: grid;
  justify-self: center;
  gap: 16px;
  width: min(100%, 420px);
  padding-top: 3vh;
  text-align: center;
}

.dialog header {
  display: grid;
  gap: 6px;
  margin-bottom: 8px;
}

.dialog header,
.dialog > .muted {
  text-wrap: balance;
}

.dialog h1 {
  font-size: 1.5rem;
}

.hero {
  display: grid;
  grid-template-columns: 3fr 2fr;
  align-items: center;
  gap: 24px;
  margin-bottom: 16px;
  padding: 40px 48px;
  border-radius: 24px;
  background: var(--accent-fill);
  color: var(--on-fill);
  font-size: 1.125rem;
}

.hero div {
  display: grid;
  justify-items: start;
  gap: 20px;
}

.hero h1 {
  color: inherit;
  font-size: clamp(2rem, 5vw, 2.75rem);
  text-wrap: balance;
}

.hero .button {
  font-size: 1rem;
  outline-color: var(--on-fill);
  background: var(--on-fill);
  color: var(--accent-fill);
}

.illustration {
  justify-self: center;
  width: 180px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--accent-tint);
  object-fit: cover;
}

.hero .illustration {
  width: min(100%, 250px);
  background: #e8f0fe;
  box-shadow: 0 0 0 20px rgb(255 255 255 / 10%);
}

.account-tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.account-name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.account-tab {
  flex: 1 1 8rem;
  gap: 8px;
  min-width: 0;
  max-width: max-content;
  min-height: 44px;
  padding: 4px 16px 4px 6px;
  border: 1px solid var(--border);
  border-radius: 22px;
  color: var(--foreground);
  font-size: 0.875rem;
  font-weight: 600;
}

.account-tab:hover {
  background: var(--surface-muted);
}

.account-tab[aria-current] {
  border-color: var(--accent-graphic);
  background: var(--accent-tint);
}

.account-tab[aria-current] .business {
  background: var(--background);
}

.summary > :not(:first-child) {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.summary > .row {
  row-gap: 12px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14.5rem), 1fr));
  gap: 16px;
}

.summary .columns {
  column-gap: 32px;
}

.plan {
  grid-row: span 4;
  grid-template-rows: subgrid;
}

.plan header {
  display: grid;
  align-content: start;
  gap: 4px;
}

.plan.current {
  border-color: var(--accent-graphic);
  box-shadow: inset 0 0 0 1px var(--accent-graphic);
}

.plan .checklist {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.plan .checklist:last-child {
  grid-row: span 2;
}

.price strong {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.billing-facts {
  margin-top: 16px;
}

.billing-facts li {
  align-items: start;
}

@media (width < 640px) {
  main {
    padding-block: 24px 40px;
  }

  h1 {
    font-size: 1.5rem;
  }

  .summary h2 {
    font-size: 1rem;
    hyphens: auto;
  }

  .site-header .user-name {
    display: none;
  }

  .site-footer {
    flex-direction: column;
  }

  .hero {
    grid-template-columns: minmax(0, 1fr);
    gap: 40px;
    padding: 44px 24px 24px;
  }

  .hero .illustration {
    order: -1;
    width: 160px;
  }

  .hero .button {
    width: 100%;
  }
}
