@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('/generated/inter-latin-wght-normal.woff2') format('woff2');
}

html {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 32px;
  min-height: 100%;
  overflow: auto;
  scrollbar-width: none;
  background: #26232f;
}

/* The body is the phone. Its transform makes it the containing block of the app's sheets. */
body {
  width: 100vw;
  height: 100dvh;
  margin: 0;
  overflow: clip;
  transform: translateZ(0);
}

@media (min-width: 500px) {
  body {
    width: 390px;
    max-height: 844px;
    border-radius: 24px;
  }
}

#root {
  display: flex;
  height: 100%;
}

/*
 * On a phone, a covered screen keeps its layout. The browser's stack takes it out of the layout,
 * where a list measures its rows as 0 px high and so mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Inter stands in for the phone's system font. Icon fonts are set inline and keep theirs. */
body *:not([style*='font-family']) {
  font-family: Inter, sans-serif !important;
  scrollbar-width: none;
}

/* A phone draws no focus ring; the field's own border shows the focus. */
body :is(input, textarea) {
  outline: none;
}

/* Beside the phone in a wide window, and below it in a narrow one. */
aside {
  box-sizing: border-box;
  width: 340px;
  max-width: 100%;
  max-height: min(100dvh, 844px);
  overflow: auto;
  padding: 16px;
  color: #f4f2fa;
  color-scheme: dark;
  font:
    13px/1.5 Inter,
    sans-serif;
}

aside h2 {
  margin: 0 0 12px;
  font-size: 16px;
}

aside fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 8px 12px 12px;
  border: 1px solid #4a455c;
  border-radius: 12px;
}

aside legend {
  padding: 0 4px;
  font-weight: 700;
}

aside p {
  width: 100%;
  margin: 0;
  color: #c3bfd4;
}

aside label {
  display: flex;
  align-items: center;
  gap: 6px;
}

aside :is(button, select) {
  max-width: 100%;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #3d384d;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
