import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import {
  Banner,
  Button,
  Card,
  Screen,
  TopBar,
} from '../../components/index.js';
import TotalsSummary from '../../components/organisms/editor/TotalsSummary.js';
import { ROUTES } from '../../config/routes.js';
import { LINE_PAGE_SIZE } from '../../hooks/useEditorLines.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import JobInputSection from './JobInputSection.js';
import LinePager from './LinePager.js';
import LineSummaryList from './LineSummaryList.js';

const READ_ONLY_MESSAGES = {
  converted: "This estimate became an invoice, so it can't be changed.",
  void: "This invoice is void, so it can't be changed.",
};

const ReadOnlyDocument = ({ document, state }) => {
  const { id, currency, lines, pricesIncludeTax } = document;
  const navigation = useNavigation();
  const { locale } = useFormatters();
  const [pageIndex, setPageIndex] = useState(0);
  const firstIndex = pageIndex * LINE_PAGE_SIZE;

  return (
    <Screen
      header={
        <TopBar
          title={document.number}
          subtitle={document.clientSnapshot.name}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon="eye-outline"
          label="Preview"
          onPress={() =>
            navigation.navigate(ROUTES.Preview, { documentId: id })
          }
        />
      }
    >
      <Banner
        icon="lock-closed-outline"
        title="Read-only"
        message={READ_ONLY_MESSAGES[state.outcome]}
      />
      <LinePager
        lineCount={lines.length}
        pageIndex={pageIndex}
        onChange={setPageIndex}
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
          paid={state.paid}
          locale={locale}
        />
      </Card>
      <JobInputSection document={document} />
    </Screen>
  );
};

export default ReadOnlyDocument;
