import { createPortal } from 'react-dom';

// The console scrolls inside a frame of the window's height, which would print as one cut page.
const rulesFor = (page) => `
  @page { ${page} }
  @media screen { [data-print-sheet] { display: none } }
  @media print {
    html, body { height: auto; overflow: visible; background: none; color-scheme: light }
    body > :not([data-print-sheet]) { display: none !important }
  }`;

/** While mounted, its children are all that the browser prints. `page` holds CSS for `@page`. */
export function PrintSheet({ page = 'margin: 14mm', children }) {
  return createPortal(
    <div data-print-sheet>
      <style>{rulesFor(page)}</style>
      {children}
    </div>,
    document.body,
  );
}
