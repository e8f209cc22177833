/** A phone grows text by itself, to the size that its owner has chosen. */
export const grown = (style) => style;
