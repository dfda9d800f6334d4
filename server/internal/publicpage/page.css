@font-face {
  font-family: Inter;
  font-weight: 400 500;
  font-display: swap;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  font-display: swap;
  src: url('/fonts/Inter-SemiBold.ttf');
}

/* The values repeat the app's tokens, which LOOK.md lists. */
:root {
  --primary: #17639f;
  --on-primary: #ffffff;
  --primary-tint: #e7f2fb;
  --primary-border: #bbd9f2;
  --background: #f6f8fb;
  --surface: #ffffff;
  --border: #e2e8f0;
  --text: #101828;
  --text-secondary: #556070;
  --success: #15703c;
  --success-tint: #dff5e6;
  --warning: #8a5200;
  --warning-tint: #fdf0d2;
  --danger: #b42318;
  --danger-tint: #fde6e3;
  --neutral: #475264;
  --neutral-tint: #edf0f4;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #7db9ea;
    --on-primary: #06233b;
    --primary-tint: #152c41;
    --primary-border: #24496b;
    --background: #0c121a;
    --surface: #161e29;
    --border: #273241;
    --text: #eef2f7;
    --text-secondary: #a3afbf;
    --success: #6fd597;
    --success-tint: #12301f;
    --warning: #f5c15c;
    --warning-tint: #372a0c;
    --danger: #ff9a8f;
    --danger-tint: #3d1a17;
    --neutral: #b4becc;
    --neutral-tint: #222c3a;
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
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 30rem;
  min-height: 100svh;
  margin: auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  overflow-wrap: anywhere;
  font:
    1rem/1.375 Inter,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
}
header svg {
  flex: none;
  width: 44px;
  height: 44px;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.75rem;
  letter-spacing: -0.01em;
}
h1:focus-visible {
  outline: none;
}
strong,
label {
  font-weight: 600;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
  line-height: 1.25rem;
}
.recipient {
  margin-top: 8px;
  font-weight: 600;
}
.acknowledgement {
  margin-bottom: 16px;
  white-space: pre-line;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

ul {
  margin: 16px 0;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
}
li + li {
  border-top: 1px solid var(--border);
}
li span + span::before {
  content: '· ';
}
.quantity {
  flex: none;
  min-width: 2.75rem;
  padding: 0.5rem 4px;
  border-radius: 10px;
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 700;
  text-align: center;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.7;
}
button[type='submit'] {
  min-height: 56px;
  margin-top: 16px;
  background: var(--primary);
  color: var(--on-primary);
}
button[type='submit']:disabled .icon {
  display: none;
}
button[type='submit']:disabled::before {
  content: '';
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
textarea {
  display: block;
  width: 100%;
  margin-top: 8px;
  padding: 12px;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}
textarea::placeholder {
  color: var(--text-secondary);
}
.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}
.error:not(:empty) {
  margin: 8px 0;
}
textarea[aria-invalid='true'],
.pad:has([aria-invalid='true']) {
  border-color: var(--danger);
}

/* A signature is dark ink on white in both themes, because it is printed. */
.pad {
  position: relative;
  border: 2px solid var(--primary-border);
  border-radius: 12px;
  background: #ffffff;
  user-select: none;
}
.pad::before {
  content: '';
  position: absolute;
  inset: auto 16px 20%;
  border-top: 1px solid #e2e8f0;
  pointer-events: none;
}
.pad canvas {
  position: relative;
  display: block;
  width: 100%;
  color: #0e3f66;
  touch-action: none;
  cursor: crosshair;
}
.pad p {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 16px;
  color: #556070;
  text-align: center;
  pointer-events: none;
}
.pad button {
  position: absolute;
  top: 0;
  right: 0;
  width: auto;
  margin: 0;
  color: #17639f;
}
fieldset:disabled canvas {
  pointer-events: none;
}

#notice {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 0 8px 20svh;
  text-align: center;
}
#notice p {
  max-width: 20rem;
  color: var(--text-secondary);
}
.badge {
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  margin-bottom: 16px;
  border-radius: 50%;
}
.badge .icon {
  width: 48px;
  height: 48px;
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.primary {
  background: var(--primary-tint);
  color: var(--primary);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.neutral {
  background: var(--neutral-tint);
  color: var(--neutral);
}
.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
