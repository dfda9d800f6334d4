.date-picker {
  --primary: light-dark(#17639f, #7db9ea);
  position: fixed;
  inset: 0;
  display: flex;
  align-items: flex-end;
  background: rgb(0 0 0 / 45%);
  color: light-dark(#101828, #eef2f7);
  color-scheme: light;
}

.date-picker.dark {
  color-scheme: dark;
}

.date-picker form {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
  padding: 24px 16px calc(16px + env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
  background: light-dark(#fff, #161e29);
}

.date-picker label {
  display: grid;
  grid-column: span 2;
  gap: 16px;
  font: 18px/24px Inter-SemiBold;
}

.date-picker :is(input, button) {
  box-sizing: border-box;
  height: 56px;
  padding: 0 16px;
  border: 1px solid var(--primary);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: 16px Inter-Regular;
}

.date-picker button {
  color: var(--primary);
  font-family: Inter-SemiBold;
}

.date-picker button[type='submit'] {
  background: var(--primary);
  color: light-dark(#fff, #06233b);
}
