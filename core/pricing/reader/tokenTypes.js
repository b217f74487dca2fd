export const isBareNumber = token => token.type === 'number' && !token.isMoney;

export const isNumeric = token =>
  isBareNumber(token) || token.type === 'quantity';

export const isPrice = token => token.type === 'price';

export const isQuantity = token => token.type === 'quantity';
