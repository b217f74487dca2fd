import { Screen } from '../../components/index.js';
import CurrencyTotals from '../../components/organisms/dashboard/CurrencyTotals.js';
import HeroCard from '../../components/organisms/dashboard/HeroCard.js';
import OverdueCard from '../../components/organisms/dashboard/OverdueCard.js';
import StatusCounts from '../../components/organisms/dashboard/StatusCounts.js';
import { ROUTES } from '../../config/routes.js';
import { useDashboard } from '../../hooks/documents/useDashboard.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useRestoreProgress } from '../../hooks/sync/useRestoreProgress.js';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh.js';
import NoDocumentsState from '../documents/NoDocumentsState.js';
import UnsavedDrafts from '../editor/UnsavedDrafts.js';
import SyncAlerts from '../sync/SyncAlerts.js';
import DashboardHeader from './DashboardHeader.js';
import RecentDocuments from './RecentDocuments.js';

const DashboardScreen = ({ navigation }) => {
  const { currencies, monthReceived, statusCounts, documentCount } =
    useDashboard();
  const { locale, formatAmount } = useFormatters();
  const { isRestoring } = useRestoreProgress();
  const { isRefreshing, refresh } = useSyncRefresh();
  const [defaultFigures, ...otherCurrencies] = currencies;

  const openDocuments = filter =>
    navigation.navigate(ROUTES.Documents, { filter });

  return (
    <Screen
      header={
        <DashboardHeader
          onOpenReports={() => navigation.navigate(ROUTES.Reports)}
        />
      }
      refreshing={isRefreshing}
      onRefresh={refresh}
    >
      <SyncAlerts />
      <HeroCard
        figures={defaultFigures}
        monthReceived={monthReceived}
        isIncomplete={isRestoring}
        formatAmount={formatAmount}
        onCreate={type => navigation.navigate(ROUTES.NewDocument, { type })}
      />
      {otherCurrencies.length > 0 && (
        <CurrencyTotals
          currencies={otherCurrencies}
          formatAmount={formatAmount}
        />
      )}
      <OverdueCard
        currencies={currencies}
        formatAmount={formatAmount}
        onPress={() => openDocuments({ status: 'Overdue' })}
      />
      <UnsavedDrafts
        onOpen={documentId =>
          navigation.navigate(ROUTES.Editor, { documentId })
        }
      />
      {documentCount > 0 ? (
        <>
          <StatusCounts
            statusCounts={statusCounts}
            locale={locale}
            onSelect={status => openDocuments({ status })}
          />
          <RecentDocuments onSeeAll={() => openDocuments({})} />
        </>
      ) : (
        <NoDocumentsState />
      )}
    </Screen>
  );
};

export default DashboardScreen;
