html {
  --status-bar-height: 44px;
  --home-bar-height: 20px;
  --screen-radius: 0;
  height: 100%;
  overflow: hidden;
  background: #e4e0d7;
}

/* The body is the phone's screen. Its transform confines fixed elements, such as modals, to it. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
  border-radius: var(--screen-radius);
  background: #f4f2ed;
  isolation: isolate;
}

[aria-modal='true'] {
  overflow: clip;
  border-radius: var(--screen-radius);
}

body * {
  scrollbar-width: none;
}

input:not([type='checkbox']),
textarea {
  outline: none;
}

/* A multiline input on a phone starts one line high and grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context reads the insets from the padding of this probe element. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

/* The rotation exempts the canvas from occlusion culling. Chromium's software compositor culls it
   upside down, which blanks the top of the map wherever a sheet's footer covers the bottom. */
.maplibregl-canvas {
  rotate: 0.01deg;
}

/* Expo's reload indicator would cover the first tab. */
.__expo_fast_refresh {
  display: none !important;
}

/* The status bar. */
body::after {
  content: '9:41';
  position: fixed;
  inset: 0 0 auto;
  padding: 0 30px;
  direction: ltr;
  color: #16130e;
  font:
    14px / var(--status-bar-height) Manrope_700Bold,
    sans-serif;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='44' height='12' fill='%2316130e'%3E%3Cpath d='M0 8h3v4H0zm4.5-2h3v6h-3zM9 3h3v9H9zm4.5-3h3v12h-3zM24 2.5h15v7H24zM42.5 4H44v4h-1.5z'/%3E%3Crect x='22' y='.5' width='19' height='11' rx='3' fill='none' stroke='%2316130e'/%3E%3C/svg%3E")
    no-repeat right 26px center;
  pointer-events: none;
}

.preview-menu,
.preview-text {
  position: fixed;
  z-index: 10000;
  box-sizing: border-box;
  direction: ltr;
  color: #16130e;
  font:
    13px / 1.4 Manrope_500Medium,
    sans-serif;
}

.preview-text {
  inset: 6px 10px auto;
  padding: 10px 14px;
  border-radius: 18px;
  background: #fff;
  box-shadow: 0 6px 24px #16130e33;
  pointer-events: none;
}

.preview-text strong {
  display: block;
}

.preview-menu {
  inset: 0;
  padding: 4px 18px 18px;
  overflow-y: auto;
  background: #e4e0d7;
}

.preview-menu h2 {
  margin: 16px 0 6px;
  color: #5b5750;
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.preview-menu button,
.preview-menu label {
  display: flex;
  box-sizing: border-box;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  min-height: 30px;
  margin-top: 3px;
  padding: 4px 10px;
  border: 0;
  border-radius: 9px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
  accent-color: #1f7a55;
}

.preview-menu button:hover {
  background: #dcf6e4;
}

.preview-menu select {
  border: 0;
  background: none;
  font: inherit;
  text-align: right;
}

.preview-menu small {
  color: #66625a;
}

.preview-menu p {
  margin: 4px 0;
  overflow-wrap: anywhere;
}

@media (min-width: 760px) {
  html {
    --screen-radius: 32px;
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    margin-right: 320px;
  }

  .preview-menu {
    inset: 0 auto 0 100%;
    width: 320px;
    padding-inline: 28px 0;
  }
}
