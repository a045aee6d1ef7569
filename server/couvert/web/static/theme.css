/* The phone app's tokens; see src/theme. */
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f8fafc;
  --surface-muted: #f1f5f9;
  --border: #e1e7ef;
  --foreground: #1d283a;
  --foreground-secondary: #344256;
  --foreground-tertiary: #5c6b7f;
  --on-fill: #ffffff;
  --accent-fill: #2463eb;
  --accent-graphic: #2463eb;
  --accent-tint: #e8f0fe;
  --accent-on-tint: #1d4fd7;
  --info-tint: #dff3f9;
  --info-on-tint: #0b6480;
  --success-tint: #e2f6e9;
  --success-on-tint: #146c36;
  --warning-fill: #f59e0b;
  --warning-tint: #fef3d7;
  --warning-on-tint: #8a4b08;
  --danger-fill: #dc2828;
  --danger-tint: #fde9e9;
  --danger-on-tint: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #11141d;
    --surface: #171c26;
    --surface-muted: #2a2f3c;
    --border: #2f3541;
    --foreground: #e7ebef;
    --foreground-secondary: #cbd5e1;
    --foreground-tertiary: #95a1b2;
    --accent-graphic: #3c83f6;
    --accent-tint: #182a4d;
    --accent-on-tint: #7db4fb;
    --info-tint: #10303c;
    --info-on-tint: #67d6f0;
    --success-tint: #14301f;
    --success-on-tint: #5fd68b;
    --warning-fill: #f6a823;
    --warning-tint: #382a10;
    --warning-on-tint: #f8c062;
    --danger-fill: #d02f2f;
    --danger-tint: #3d1a1e;
    --danger-on-tint: #fb9494;
  }
}

:root {
  --tint: var(--accent-tint);
  --on-tint: var(--accent-on-tint);
}

.tone-info {
  --tint: var(--info-tint);
  --on-tint: var(--info-on-tint);
}

.tone-success {
  --tint: var(--success-tint);
  --on-tint: var(--success-on-tint);
}

.tone-warning {
  --tint: var(--warning-tint);
  --on-tint: var(--warning-on-tint);
}

.tone-danger {
  --tint: var(--danger-tint);
  --on-tint: var(--danger-on-tint);
}

.tone-neutral {
  --tint: var(--surface-muted);
  --on-tint: var(--foreground-secondary);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--foreground-secondary);
  font:
    1rem/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Inter,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
strong {
  color: var(--foreground);
}

h1 {
  font-size: 2rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2,
h3 {
  font-size: 1.25rem;
  line-height: 1.3;
}

strong {
  font-weight: 600;
}

a {
  color: var(--accent-on-tint);
  text-decoration: none;
}

ul {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--accent-graphic);
  outline-offset: 2px;
}

.muted {
  color: var(--foreground-tertiary);
  font-size: 0.875rem;
}
