/** A phone scales text itself. */
export const browserTextScale: number = 1;
