html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* The simulated phone has a status bar. A tall one also has a camera cutout and a home indicator. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

@media (min-height: 700px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  #phone-screen::before,
  #phone-screen::after {
    content: '';
    position: fixed;
    left: 50%;
    z-index: 1;
    translate: -50%;
    border-radius: 16px;
    pointer-events: none;
  }

  #phone-screen::before {
    top: 10px;
    width: 108px;
    height: 30px;
    background: #000;
  }

  #phone-screen::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #8a8090;
  }
}

/* CSS cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The text size setting. fontScale.ts computes both values for each text. */
[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/* A phone draws no focus ring around a text field. */
#phone-screen :is(input, textarea, select) {
  outline: none;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #ddd7e2;
  color: #26142b;
  font:
    14px/20px system-ui,
    sans-serif;
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #000;
  background: #000;
  border-radius: 44px;
}

.workbench aside {
  width: 360px;
  max-height: 100vh;
  overflow-y: auto;
}

.workbench h1 {
  font-size: 22px;
  font-weight: 600;
}

.workbench a {
  color: #a81563;
}

.workbench fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 18px 0 0;
  padding: 0;
  border: 0;
}

.workbench legend {
  padding: 0 0 6px;
  font-weight: 600;
}

.workbench :is(button, input) {
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

.workbench input {
  width: 100px;
}

.workbench button {
  cursor: pointer;
}

.workbench button[aria-pressed='true'] {
  background: #26142b;
  color: #fff;
}
