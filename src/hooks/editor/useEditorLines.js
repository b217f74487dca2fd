import { toDocumentLine, toLineFormValues } from '@chalkbill/core';
import { useMemo, useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useSnackbar } from '../../context/index.js';
import {
  assertLineCount,
  confirmLinePrice,
  createBlankLine,
  getLineError,
  isBlankLine,
  moveLine,
  revertLines,
  transformFormLines,
} from '../../services/editor/index.js';
import { useFormatters } from '../common/useFormatters.js';

// Only one page of lines is mounted, so 500 lines render as quickly as 20.
export const LINE_PAGE_SIZE = 20;

const getPageIndex = lineIndex =>
  Math.max(0, Math.floor(lineIndex / LINE_PAGE_SIZE));

/**
 * The Editor's list of lines. Only the expanded line is bound to the form, so
 * `lines` is current for every other line. `actions` is stable.
 */
export const useEditorLines = (form, { scrollToTarget }) => {
  const { control, getValues, clearErrors, trigger } = form;
  const { replace } = useFieldArray({ control, name: 'lines' });
  const { locale } = useFormatters();
  const { showSnackbar, showError } = useSnackbar();
  const [expandedLineId, setExpandedLineId] = useState(null);
  const [pageIndex, setPageIndex] = useState(0);

  const actions = useMemo(() => {
    const getFormat = () => ({ currency: getValues('currency'), locale });

    /** A line that was added and left blank is dropped by the next operation. */
    const getFilledLines = () =>
      getValues('lines')
        .filter(line => !isBlankLine(line))
        .map(line => ({ ...line }));

    const setLines = lines => {
      clearErrors('lines');
      setExpandedLineId(null);
      replace(lines);
    };

    /** Returns false, after showing why, if `update` is refused. */
    const updateLines = (update, undoMessage) => {
      const before = getFilledLines();
      let after;
      try {
        after = update(before);
        assertLineCount(after.length);
      } catch (error) {
        showError(error);
        return false;
      }
      setLines(after);
      if (after.length > before.length) {
        setPageIndex(getPageIndex(after.length - 1));
      }
      if (undoMessage) {
        const undoUpdate = () =>
          setLines(revertLines(getFilledLines(), { before, after }));
        showSnackbar({
          message: undoMessage,
          action: { label: 'Undo', onPress: undoUpdate },
        });
      }
      return true;
    };

    const collapseLine = () => {
      setExpandedLineId(null);
      if (getValues('lines').some(isBlankLine)) {
        setLines(getFilledLines());
      }
    };

    const revealLine = lineId => {
      setExpandedLineId(lineId);
      scrollToTarget('expandedLine');
    };

    return {
      collapseLine,

      expandLine: lineId => {
        collapseLine();
        const lines = getValues('lines');
        const index = lines.findIndex(line => line.id === lineId);
        setPageIndex(getPageIndex(index));
        revealLine(lineId);
        if (index >= 0 && getLineError(lines[index], getFormat())) {
          trigger(`lines.${index}`);
        }
      },

      finishLine: async index => {
        const line = getValues(`lines.${index}`);
        if (isBlankLine(line) || !getLineError(line, getFormat())) {
          collapseLine();
        } else {
          await trigger(`lines.${index}`);
        }
      },

      addBlankLine: () => {
        const line = createBlankLine(getFormat());
        if (updateLines(lines => [...lines, line])) {
          revealLine(line.id);
        }
      },

      addDraftLines: (draftLines, undoMessage) => {
        const addedLines = draftLines.map(draftLine =>
          toLineFormValues(toDocumentLine(draftLine), getFormat()),
        );
        return updateLines(lines => [...lines, ...addedLines], undoMessage);
      },

      removeLine: lineId => {
        const isFilled = getFilledLines().some(line => line.id === lineId);
        updateLines(
          lines => lines.filter(line => line.id !== lineId),
          isFilled ? 'Item deleted' : null,
        );
      },

      moveLine: (fromIndex, toIndex) => {
        updateLines(lines => moveLine(lines, fromIndex, toIndex));
        setPageIndex(getPageIndex(toIndex));
      },

      confirmPrice: lineId =>
        updateLines(lines =>
          lines.map(line =>
            line.id === lineId ? confirmLinePrice(line) : line,
          ),
        ),

      confirmAllPrices: () =>
        updateLines(lines => lines.map(confirmLinePrice), 'Prices confirmed'),

      /** `transform` takes and returns parsed lines, as core's rules do. */
      transformLines: (transform, undoMessage) =>
        updateLines(
          lines => transformFormLines(lines, transform, getFormat()),
          undoMessage,
        ),

      showPage: index => {
        collapseLine();
        setPageIndex(index);
        scrollToTarget('lines');
      },
    };
  }, [
    clearErrors,
    getValues,
    locale,
    replace,
    scrollToTarget,
    showError,
    showSnackbar,
    trigger,
  ]);

  const lines = getValues('lines');
  return {
    lines,
    expandedLineId,
    pageIndex: Math.min(pageIndex, getPageIndex(lines.length - 1)),
    actions,
  };
};
