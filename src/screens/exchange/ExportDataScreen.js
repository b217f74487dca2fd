import { SPREADSHEET_NAMES } from '@chalkbill/core';
import {
  Button,
  Icon,
  ListGroup,
  ListRow,
  ProgressBar,
  Screen,
  SectionHeader,
  Text,
  TopBar,
} from '../../components/index.js';
import PeriodPicker from '../../components/organisms/reports/PeriodPicker.js';
import { useDataExport } from '../../hooks/exchange/useDataExport.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { usePeriod } from '../../hooks/reports/usePeriod.js';
import RestoreBanner from '../sync/RestoreBanner.js';

const ALL_TIME = { id: 'all-time', label: 'All time' };

const SPREADSHEET_ROWS = {
  documents: {
    icon: 'documents-outline',
    title: 'Documents',
    subtitle: 'Totals, tax and what is owed',
  },
  lines: {
    icon: 'list-outline',
    title: 'Lines',
    subtitle: 'Every item on every document',
  },
  payments: {
    icon: 'cash-outline',
    tone: 'success',
    title: 'Payments',
    subtitle: 'With deposits and refunds',
  },
  clients: {
    icon: 'people-outline',
    tone: 'info',
    title: 'Clients',
    subtitle: 'Everyone, whatever the period',
  },
};

const ExportRow = rowProps => (
  <ListRow
    trailing={<Icon name="share-outline" color="primaryText" />}
    {...rowProps}
  />
);

const ExportDataScreen = ({ navigation, route }) => {
  const { formatDate } = useFormatters();
  const periodPicker = usePeriod(ALL_TIME, route.params?.period);
  const { isExporting, progress, exportSpreadsheets, exportFullCopy } =
    useDataExport();
  const period = periodPicker.period === ALL_TIME ? null : periodPicker.period;

  return (
    <Screen
      header={<TopBar title="Export data" onBack={navigation.goBack} />}
      footer={
        <>
          {isExporting && (
            <ProgressBar label="Export progress" progress={progress} />
          )}
          <Button
            label="Export all spreadsheets"
            icon="share-outline"
            loading={isExporting}
            onPress={() => exportSpreadsheets(SPREADSHEET_NAMES, period)}
          />
        </>
      }
    >
      <RestoreBanner />
      <SectionHeader title="For your accountant" />
      <PeriodPicker {...periodPicker} formatDate={formatDate} />
      <ListGroup>
        {SPREADSHEET_NAMES.map(name => (
          <ExportRow
            key={name}
            {...SPREADSHEET_ROWS[name]}
            disabled={isExporting}
            onPress={() => exportSpreadsheets([name], period)}
          />
        ))}
      </ListGroup>
      <SectionHeader title="For your records" />
      <ListGroup>
        <ExportRow
          icon="archive-outline"
          tone="neutral"
          title="Full copy"
          subtitle="Your business, clients, documents and prices in one JSON file"
          disabled={isExporting}
          onPress={exportFullCopy}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Exporting your data is always free, and works offline.
      </Text>
    </Screen>
  );
};

export default ExportDataScreen;
