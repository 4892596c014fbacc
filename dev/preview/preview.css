@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.otf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.otf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.otf');
}

:root {
  color-scheme: light dark;
  font:
    14px/1.45 Inter-Regular,
    sans-serif;
  color: light-dark(#2c3e50, #fff);
  --card: light-dark(#fff, #1e1e1e);
  --line: light-dark(#c9d2dc, #444);
  --muted: light-dark(#5b6670, #a0a0a0);
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#dde2e9, #0a0a0a);
}
#root {
  display: flex;
  width: 100%;
  overflow: hidden;
}
#panel {
  display: none;
  width: 340px;
  max-height: calc(100% - 32px);
  overflow: auto;
}

/* A narrow window is the phone itself. A wide one shows it in a frame, beside the panel. */
@media (min-width: 800px) {
  #root {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 24px;
    box-shadow: 0 8px 40px #0003;
  }
  body:has(#wide:checked) #root {
    width: calc(100% - 420px);
  }
  #panel {
    display: grid;
    gap: 12px;
  }
}

#panel section,
dialog {
  padding: 16px;
  border: 0;
  border-radius: 12px;
  background: var(--card);
  color: inherit;
}
#panel section,
:is(#panel, dialog) form {
  display: grid;
  gap: 8px;
}
:is(#panel, dialog) {
  h2,
  h3,
  p {
    margin: 0;
  }
  h2,
  h3,
  summary {
    font: 14px Inter-SemiBold;
  }
  h2 {
    font-size: 16px;
  }
  small {
    display: block;
    color: var(--muted);
  }
  pre {
    white-space: pre-wrap;
    font: inherit;
  }
  label:not(:has([type='checkbox'])) {
    display: grid;
    gap: 2px;
  }
  button,
  select,
  input:not([type='checkbox']) {
    box-sizing: border-box;
    min-width: 0;
    min-height: 36px;
    padding: 6px 10px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: var(--card);
    color: inherit;
    font: inherit;
  }
  button {
    cursor: pointer;
  }
}
dialog {
  box-sizing: border-box;
  width: 350px;
}
dialog::backdrop {
  background: #0008;
}
.accounts {
  display: grid;
  gap: 6px;
  max-height: 40vh;
  overflow: auto;
  button {
    min-height: auto;
    text-align: left;
  }
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
