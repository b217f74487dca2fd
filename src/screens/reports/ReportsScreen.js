import {
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  SectionHeader,
  Text,
  TopBar,
} from '../../components/index.js';
import MonthlyReceived from '../../components/organisms/reports/MonthlyReceived.js';
import PeriodPicker from '../../components/organisms/reports/PeriodPicker.js';
import PeriodTotals from '../../components/organisms/reports/PeriodTotals.js';
import { ROUTES } from '../../config/routes.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useReport } from '../../hooks/reports/useReport.js';
import RestoreBanner from '../sync/RestoreBanner.js';

const ReportContent = ({ report, onCreateInvoice }) => {
  const formatters = useFormatters();
  const { isEmpty, isLoading, periodPicker, totals, chart } = report;

  if (isLoading) {
    return <LoadingState label="Adding up your documents" />;
  }
  if (isEmpty) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="Nothing to report yet"
        message="Send an invoice, and what you bill and receive adds up here."
        actionLabel="Create an invoice"
        onAction={onCreateInvoice}
      />
    );
  }

  const [defaultTotals, ...otherTotals] = totals;
  return (
    <>
      <PeriodPicker {...periodPicker} formatDate={formatters.formatDate} />
      <PeriodTotals
        totals={defaultTotals}
        formatAmount={formatters.formatAmount}
      />
      <MonthlyReceived {...chart} formatters={formatters} />
      {otherTotals.length > 0 && <SectionHeader title="Other currencies" />}
      {otherTotals.map(row => (
        <PeriodTotals
          key={row.currency}
          totals={row}
          formatAmount={formatters.formatAmount}
        />
      ))}
      <Text variant="caption" color="textSecondary">
        Invoices and their tax count on the issue date, without drafts and void
        invoices. Money counts on the day it was paid, less refunds.
      </Text>
    </>
  );
};

const ReportsScreen = ({ navigation }) => {
  const report = useReport();
  const { period } = report.periodPicker;

  return (
    <Screen
      header={
        <TopBar
          title="Reports"
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon="share-outline"
              label="Export data"
              onPress={() => navigation.navigate(ROUTES.ExportData, { period })}
            />
          }
        />
      }
    >
      <RestoreBanner />
      <ReportContent
        report={report}
        onCreateInvoice={() =>
          navigation.navigate(ROUTES.NewDocument, { type: 'invoice' })
        }
      />
    </Screen>
  );
};

export default ReportsScreen;
