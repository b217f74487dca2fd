import { createContext, useCallback, useContext } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { computeLiveTotals } from '../../services/editor/index.js';

const LiveTotalsContext = createContext(null);

export const useLiveTotals = () => useContext(LiveTotalsContext);

/** Re-renders the consumers of the totals, and only when a figure changes. */
const LiveTotalsProvider = ({ control, children }) => {
  const { locale } = useFormatters();
  const compute = useCallback(
    values => computeLiveTotals(values, { locale }),
    [locale],
  );
  const totals = useWatch({ control, compute });

  return <LiveTotalsContext value={totals}>{children}</LiveTotalsContext>;
};

export default LiveTotalsProvider;
