:root {
  --page: #0f172a;
  --page-fade: #1e1040;
  --card: rgb(30 41 59 / 72%);
  --input: #1e293b;
  --text: #fff;
  --supporting: #94a3b8;
  --accent: #a78bfa;
  --error: #fca5a5;
  --success: #34d399;
  --outline: #64748b;
  --hairline: rgb(255 255 255 / 8%);
  --action: linear-gradient(135deg, #7c3aed, #2563eb);
  --danger: #b91c1c;
  --on-action: #fff;
  --glow: rgb(124 58 237 / 22%);
}

@media (prefers-color-scheme: light), print {
  :root {
    --page: #f8fafc;
    --page-fade: #ede9fe;
    --card: #fff;
    --input: #fff;
    --text: #0f172a;
    --supporting: #475569;
    --accent: #6d28d9;
    --error: #b91c1c;
    --success: #065f46;
    --hairline: rgb(15 23 42 / 8%);
    --glow: rgb(124 58 237 / 12%);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding: 8px 16px;
  background:
    radial-gradient(circle 280px at 90% 40px, var(--glow), transparent),
    linear-gradient(var(--page), var(--page-fade), var(--page));
  color: var(--text);
  font:
    0.9375rem/1.5 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main,
footer {
  width: 100%;
  max-width: 27.5rem;
  margin-inline: auto;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding-block: 8px 16px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
footer a {
  padding: 12px;
  color: var(--supporting);
}
a {
  color: var(--accent);
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
  text-align: center;
}
h2 {
  font-size: 1rem;
  font-weight: 800;
}
strong {
  color: var(--text);
}
ol,
ul {
  display: grid;
  gap: 8px;
  padding-left: 1.4em;
}
svg {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.brand {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 8px;
  min-height: 44px;
  color: var(--text);
  font-weight: 800;
  text-decoration: none;
}
.brand span {
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 700;
}
.steps {
  display: flex;
  gap: 8px;
}
.steps i {
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background: var(--hairline);
}
.steps .done {
  background: var(--action);
}

.tile {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin: 16px auto 0;
  border-radius: 22px;
  background: var(--action);
  box-shadow: 0 8px 32px var(--glow);
  color: var(--on-action);
}
.tile svg {
  width: 34px;
  height: 34px;
}
.tile.danger,
button.danger:not(.outline) {
  background: var(--danger);
}

.lead {
  color: var(--supporting);
  text-align: center;
}
.hint {
  color: var(--supporting);
  font-size: 0.8125rem;
}
.hint:empty {
  margin-top: -12px;
}
.group {
  margin-bottom: -8px;
  color: var(--supporting);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: clamp(16px, 5vw, 24px);
  border: 1px solid var(--hairline);
  border-radius: 18px;
  background: var(--card);
  backdrop-filter: blur(20px);
}
.prose h2:not(:first-child) {
  margin-top: 12px;
}

.box {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border: 1px solid color-mix(in srgb, currentcolor 35%, transparent);
  border-radius: 14px;
  background: color-mix(in srgb, currentcolor 8%, transparent);
}
.problem {
  color: var(--error);
}
.good {
  color: var(--success);
}

label {
  font-weight: 700;
}
input:not([type='checkbox']) {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--input);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
input[aria-invalid='true'] {
  border-color: var(--error);
}
#code,
.key {
  color: var(--accent);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  text-align: center;
}
#code {
  min-height: 64px;
  font-size: 2rem;
  letter-spacing: 0.3em;
}
.key {
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: clamp(1.4rem, 7.4vw, 2rem);
  letter-spacing: 0.06em;
  user-select: all;
}
.qr {
  align-self: center;
  border-radius: 14px;
  image-rendering: pixelated;
}
.tick {
  display: flex;
  gap: 12px;
  padding-block: 4px;
  font-weight: 400;
  cursor: pointer;
}
.tick input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}

button,
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--action);
  color: var(--on-action);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active {
  opacity: 0.75;
}
.outline {
  min-height: 44px;
  border: 1px solid var(--outline);
  background: none;
  color: var(--text);
}
.outline.danger {
  color: var(--error);
}
.quiet {
  min-height: 44px;
  margin-block: -6px;
  background: none;
  color: var(--accent);
}
.quiet:disabled {
  color: var(--supporting);
  cursor: default;
}

.devices {
  gap: 12px;
  padding: 0;
  list-style: none;
}
.devices li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding-bottom: 12px;
  border-bottom: 1px solid var(--hairline);
}
.devices li > div {
  flex: 1 1 7rem;
}
.devices svg {
  box-sizing: content-box;
  padding: 8px;
  border-radius: 10px;
  background: var(--glow);
  color: var(--accent);
}

@media print {
  footer,
  button,
  .steps {
    display: none;
  }
}
