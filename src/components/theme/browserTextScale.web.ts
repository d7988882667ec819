const USUAL_PX = 16;

/** Sizes in px ignore the browser's font-size setting, so the theme applies it. */
export const browserTextScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;
