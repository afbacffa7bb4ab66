/** Makes the browser lay the app out as a phone does. */
const PREVIEW_CSS = `
  body { background: #dde3ec; }
  #root { max-width: 480px; margin: 0 auto; overflow: clip; }
  input, textarea { field-sizing: content; outline: none; }
  * { scrollbar-width: none; overflow-anchor: none; }
`;

export function applyPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_CSS;
  document.head.append(style);
}
