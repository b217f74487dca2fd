import { applyMarkup, parsePercentage } from '@chalkbill/core';
import { useState } from 'react';

import { getErrorMessage } from '../../config/errorMessages.js';
import { parseFormLine } from '../../services/editor/index.js';

const previewMarkup = (lines, { lineIds, text }) => {
  if (text.trim() === '') {
    return { lines, markup: null };
  }
  try {
    const markup = { lineIds, markupPct: parsePercentage(text) };
    return { lines: applyMarkup(lines, markup), markup };
  } catch (error) {
    return { lines, markup: null, errorMessage: getErrorMessage(error) };
  }
};

/** `lines` are the priced lines as `markup` would leave them; `markup` is null until it is valid. */
export const useMarkup = (formLines, format) => {
  const [pricedLines] = useState(() =>
    formLines
      .map(formLine => parseFormLine(formLine, format))
      .filter(line => line.unitPrice !== null),
  );
  const allIds = pricedLines.map(line => line.id);
  const [lineIds, setLineIds] = useState(allIds);
  const [text, setText] = useState('');
  const areAllSelected = lineIds.length === allIds.length;

  return {
    ...previewMarkup(pricedLines, { lineIds, text }),
    text,
    setText,
    lineIds,
    areAllSelected,
    toggleAllLines: () => setLineIds(areAllSelected ? [] : allIds),
    toggleLine: lineId =>
      setLineIds(
        lineIds.includes(lineId)
          ? lineIds.filter(id => id !== lineId)
          : [...lineIds, lineId],
      ),
  };
};
