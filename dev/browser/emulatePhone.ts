const PHONE_CSS = `
  body { background: #dde3ec; }
  #root { max-width: 480px; margin: 0 auto; overflow: clip; }
  input, textarea { field-sizing: content; outline: none; }
  [role='listitem'] * { user-select: none; }
  * { scrollbar-width: none; overflow-anchor: none; }
`;

/** Gives the page a phone's width, self-sizing inputs and focus behaviour. */
export function emulatePhone(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_CSS;
  document.head.append(style);

  // On a phone, tapping a button or a message leaves the focus in the text input.
  document.addEventListener('mousedown', (event) => {
    if (event.target instanceof Element && event.target.closest('button, [role=listitem]')) {
      event.preventDefault();
    }
  });
}
