/** "1 day" or "3 days". `noun` must have a regular plural. */
export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
