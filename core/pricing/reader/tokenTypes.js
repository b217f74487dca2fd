export const isBareNumber = token => token.type === 'number' && !token.isMoney;

export const isNumeric = token =>
  isBareNumber(token) || token.type === 'quantity';

export const isPrice = token => token.type === 'price';

export const isQuantity = token => token.type === 'quantity';

export const hasPrice = clause => clause.tokens.some(isPrice);

export const joinWords = tokens => tokens.map(token => token.word).join(' ');

/** Returns a copy of `clause` whose line keeps its words and has an empty price. */
export const markPriceUncertain = clause => ({
  ...clause,
  tokens: clause.tokens.map(token =>
    isPrice(token) ? { ...token, isUncertain: true } : token,
  ),
});
