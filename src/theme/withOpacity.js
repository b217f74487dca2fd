/** Appends an alpha channel (opacity from 0 to 1) to a #RRGGBB color. */
export const withOpacity = (hexColor, opacity) => {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
};
