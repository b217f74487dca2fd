import { useState } from 'react';
import { Card } from '../../components/index.js';
import TotalsSummary from '../../components/organisms/editor/TotalsSummary.js';
import { LINE_PAGE_SIZE } from '../../hooks/editor/useEditorLines.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import LinePager from '../editor/LinePager.js';
import LineSummaryList from '../editor/LineSummaryList.js';

/** A stored document's lines and totals, read-only. */
const DocumentLines = ({ document, state }) => {
  const { currency, lines, pricesIncludeTax } = document;
  const { locale } = useFormatters();
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);
  // An edit can remove the selected page.
  const pageIndex =
    selectedPageIndex * LINE_PAGE_SIZE < lines.length ? selectedPageIndex : 0;
  const firstIndex = pageIndex * LINE_PAGE_SIZE;

  return (
    <>
      <LinePager
        lineCount={lines.length}
        pageIndex={pageIndex}
        onChange={setSelectedPageIndex}
      />
      <LineSummaryList
        label="Items"
        lines={lines.slice(firstIndex, firstIndex + LINE_PAGE_SIZE)}
        format={{ currency, locale }}
      />
      <Card>
        <TotalsSummary
          totals={{
            ...state.totals,
            deposit: state.depositRequested,
            currency,
            pricesIncludeTax,
          }}
          // A void invoice has no balance to show.
          paid={state.outcome === 'void' ? 0 : state.paid}
          locale={locale}
        />
      </Card>
    </>
  );
};

export default DocumentLines;
