const PREVIEW_STYLES = `
  /* A covered screen keeps its layout, as on a phone. Otherwise its list measures rows as 0. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden }
  /* A horizontal swipe must not navigate the browser's history. */
  * { overscroll-behavior-x: none }
`;

export function addPreviewStyles(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(PREVIEW_STYLES);
  document.adoptedStyleSheets.push(styleSheet);
}
