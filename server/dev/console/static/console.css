:root {
  color-scheme: light dark;
  --surface: light-dark(#f8fafc, #171c26);
  --muted: light-dark(#f1f5f9, #2a2f3c);
  --border: light-dark(#e1e7ef, #2f3541);
  --tertiary: light-dark(#5c6b7f, #95a1b2);
  --tint: light-dark(#e8f0fe, #182a4d);
  --on-tint: light-dark(#1d4fd7, #7db4fb);
}

* { box-sizing: border-box; margin: 0; }
body { background: light-dark(#fff, #11141d); color: light-dark(#1d283a, #e7ebef); font: 15px/22px Inter, system-ui, sans-serif; }
a { color: var(--on-tint); font-weight: 600; text-decoration: none; }
h1 { margin-right: auto; font-size: 22px; }
h2 { margin: 24px 4px 8px; font-size: 14px; }
h1 span, h2, small, header p { color: var(--tertiary); }
h1 span { font-weight: 400; }
small { display: block; font-size: 13px; }
code { padding: 8px 12px; border-radius: 8px; background: var(--tint); color: var(--on-tint); font: 700 20px/24px ui-monospace, monospace; letter-spacing: 2px; user-select: all; }

header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; padding: 18px 32px; border-bottom: 1px solid var(--border); background: var(--surface); }
main { display: grid; grid-template-columns: repeat(auto-fit, minmax(320px, 1fr)); gap: 0 32px; max-width: 1160px; margin: auto; padding: 0 24px 32px; }
iframe { width: 100%; height: 100%; min-height: 480px; border: 0; }

.card { margin-bottom: 8px; padding: 12px 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
.row { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.row > a { white-space: nowrap; }
.buttons { display: flex; flex-wrap: wrap; gap: 8px; }
.notice { margin-top: 24px; padding: 12px 16px; border-radius: 12px; background: light-dark(#e2f6e9, #14301f); color: light-dark(#146c36, #5fd68b); font-weight: 600; }

label { display: block; margin-bottom: 12px; font-size: 14px; font-weight: 600; }
input, select { width: 100%; height: 44px; margin-top: 4px; padding: 0 12px; border: 1px solid var(--border); border-radius: 8px; background: var(--muted); color: inherit; font: inherit; font-weight: 400; }
button { height: 44px; padding: 0 16px; border: 0; border-radius: 8px; background: var(--tint); color: var(--on-tint); font: inherit; font-weight: 600; cursor: pointer; }
button.filled { background: #2463eb; color: #fff; }
