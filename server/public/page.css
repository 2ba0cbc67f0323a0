:root {
  color-scheme: light dark;
  --page: #f8fafc;
  --surface: #ffffff;
  --text: #1b2433;
  --quiet: #4b5565;
  --outline: #7c8798;
  --brand: #0b4f9e;
  --on-brand: #ffffff;
  --brand-tint: #e6effc;
  --success: #14532d;
  --success-tint: #dcfce7;
  --warning: #8a3c0b;
  --warning-tint: #fef3c7;
  --danger: #a11212;
  --danger-tint: #fef1f1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f151d;
    --surface: #1a222e;
    --text: #edf1f7;
    --quiet: #aab4c3;
    --brand: #8dbdff;
    --on-brand: #082445;
    --brand-tint: #16304f;
    --success: #9be7b4;
    --success-tint: #12351f;
    --warning: #fcd980;
    --warning-tint: #3d2e0c;
    --danger: #ffb4b0;
    --danger-tint: #431a1c;
  }
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 100dvh;
  margin: 0;
  padding: 16px;
  background: var(--page);
  color: var(--text);
  font: 1.0625rem/1.4 -apple-system, Roboto, 'Segoe UI', system-ui, sans-serif;
  overflow-wrap: anywhere;
}

.card {
  width: 100%;
  max-width: 440px;
  padding: 24px 20px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(15 23 42 / 10%);
}

.badge {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin: 0 auto 12px;
  border-radius: 50%;
  font-size: 2rem;
  font-weight: 700;
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

h1 {
  margin: 0;
  font-size: 1.5rem;
  line-height: 1.25;
  text-align: center;
}
.lead {
  margin: 8px 0 0;
  color: var(--quiet);
  text-align: center;
}

form {
  display: grid;
  gap: 8px;
  margin-top: 20px;
}
label {
  color: var(--quiet);
  font-size: 0.9375rem;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 50px;
  padding: 0 12px;
  border-radius: 10px;
  font: inherit;
}
input {
  border: 1px solid var(--outline);
  background: var(--surface);
  color: inherit;
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
button {
  margin-top: 8px;
  border: 0;
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.advice {
  margin: 0;
  color: var(--quiet);
  font-size: 0.9375rem;
}
.problem {
  margin: 0;
  padding: 12px;
  border-radius: 10px;
  background: var(--danger-tint);
  color: var(--danger);
  font-size: 0.9375rem;
  font-weight: 600;
}

footer {
  padding: 8px 0;
  color: var(--quiet);
  font-size: 0.9375rem;
  text-align: center;
}
