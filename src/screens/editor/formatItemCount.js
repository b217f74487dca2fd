export const formatItemCount = count =>
  count === 1 ? '1 item' : `${count} items`;
