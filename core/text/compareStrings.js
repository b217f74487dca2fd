/** Code-unit order, which unlike localeCompare is the same on every phone. */
export const compareStrings = (left, right) =>
  Number(left > right) - Number(left < right);
