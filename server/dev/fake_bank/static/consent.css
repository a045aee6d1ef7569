[data-bank='valverda'] {
  --brand: #1c6b3f;
}
[data-bank='aarhorn'] {
  --brand: #16386e;
}
[data-bank='lac-vert'] {
  --brand: #0b6470;
}
[data-bank='firnbank'] {
  --brand: #94400c;
}
[data-bank='rietwyl'] {
  --brand: #4a3a86;
}
[data-bank='lindtal'] {
  --brand: #9a1f2e;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: #f3f2ee;
  color: #22252a;
  font: 16px/1.45 system-ui, sans-serif;
}

header {
  padding: 20px 16px 64px;
  background: var(--brand);
  color: #fff;
}

.bar {
  display: flex;
  align-items: center;
  gap: 12px;
  max-width: 448px;
  margin: 0 auto;
}

.bar svg {
  flex: none;
  color: var(--brand);
}

.bar strong {
  flex: 1;
  font: 700 20px/1.2 Georgia, serif;
}

.bar span {
  font-size: 14px;
}

main {
  max-width: 480px;
  margin: -44px auto 0;
  padding: 0 16px 24px;
}

form {
  padding: 24px 20px 16px;
  border-radius: 8px;
  background: #fff;
  box-shadow: 0 4px 20px #0000001f;
}

h1 {
  margin: 0 0 8px;
  font: 700 23px/1.25 Georgia, serif;
}

p,
small,
footer {
  color: #565b64;
}

p {
  margin: 0 0 20px;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 8px;
  font-size: 14px;
  font-weight: 600;
}

label {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
  padding: 10px 14px;
  border: 1px solid #c9cbd0;
  border-radius: 6px;
  cursor: pointer;
}

label:has(:checked) {
  border-color: var(--brand);
  box-shadow: inset 0 0 0 1px var(--brand);
}

input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--brand);
}

small {
  display: block;
  font-size: 14px;
}

ul {
  margin: 16px 0 20px;
  padding-left: 22px;
  font-size: 15px;
}

li {
  padding: 3px 0 3px 10px;
}

.granted::marker {
  content: '✓';
  color: #1c6b3f;
}

.denied::marker {
  content: '✕';
  color: #9a1f2e;
}

button {
  width: 100%;
  min-height: 48px;
  margin-bottom: 8px;
  border: 1px solid var(--brand);
  border-radius: 6px;
  background: #fff;
  color: var(--brand);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button.primary {
  background: var(--brand);
  color: #fff;
}

button:active {
  opacity: 0.8;
}

footer {
  padding-top: 16px;
  font-size: 13px;
  text-align: center;
}
