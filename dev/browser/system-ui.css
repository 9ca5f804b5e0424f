.system-ui {
  color-scheme: light dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
  color: light-dark(#111, #f5f5f5);
  background: light-dark(#f7f7f8, #2c2c2e);
  border: 0;
  box-sizing: border-box;
  text-align: center;
  overflow-wrap: anywhere;
}

.system-dialog {
  width: min(300px, 100vw - 40px);
  padding: 20px 14px 14px;
  border-radius: 26px;
}
.system-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: rgb(0 0 0 / 40%);
}
.system-dialog h2 {
  margin: 0 8px;
  font-size: 17px;
  font-weight: 600;
}
.system-dialog p {
  margin: 6px 8px 0;
  white-space: pre-wrap;
}
.system-dialog footer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 18px;
}
.system-dialog :is(button, input) {
  min-height: 46px;
  padding: 0 16px;
  border: 0;
  border-radius: 23px;
  font: inherit;
  font-size: 16px;
  font-weight: 600;
  color: inherit;
  background: light-dark(#e4e4e7, #454548);
}
.system-dialog input {
  margin-top: 16px;
}
.system-dialog button {
  flex: 1 1 auto;
  min-width: 45%;
  cursor: pointer;
}
.system-dialog button:focus-visible {
  outline: 2px solid rgb(128 128 128 / 45%);
}
.system-dialog button:active {
  opacity: 0.6;
}
.system-dialog button.destructive {
  color: light-dark(#b9262b, #ff9f9a);
}

.system-toast {
  position: fixed;
  z-index: 10000;
  inset: calc(env(safe-area-inset-top) + 8px) 16px auto;
  width: fit-content;
  margin: auto;
  padding: 12px 20px;
  border-radius: 24px;
  font-weight: 600;
  box-shadow: 0 4px 24px rgb(0 0 0 / 22%);
  pointer-events: none;
}
.system-toast.success::before {
  content: '✓ ' / '';
  color: light-dark(#0b7460, #4fd1b0);
}
.system-toast.error::before {
  content: '✕ ' / '';
  color: light-dark(#b9262b, #ff9f9a);
}
