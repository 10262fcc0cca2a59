const USUAL_FONT_SIZE = 16;

/** A length that is so many pixels at the usual font size, and grows with the browser's. */
export const rem = (pixels) => `${pixels / USUAL_FONT_SIZE}rem`;

export const textScale = () =>
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

/** For a child of a row that wraps: it wants `least` pixels, and `flexGrow` shares of the rest. */
export const share = (least, flexGrow = 1) => ({ flexGrow, flexShrink: 1, flexBasis: rem(least) });
