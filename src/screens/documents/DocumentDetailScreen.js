import { useState } from 'react';
import {
  Card,
  Deferred,
  IconButton,
  Screen,
  SectionHeader,
  Text,
  TopBar,
} from '../../components/index.js';
import ShortcutRow from '../../components/organisms/detail/ShortcutRow.js';
import StatusHero from '../../components/organisms/detail/StatusHero.js';
import { ROUTES } from '../../config/routes.js';
import { useDocumentCommands } from '../../hooks/documents/useDocumentCommands.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh.js';
import { useToday } from '../../hooks/common/useToday.js';
import JobInputSection from '../editor/JobInputSection.js';
import ActivitySection from './ActivitySection.js';
import { describeStatus } from './describeStatus.js';
import DetailBanners from './DetailBanners.js';
import DetailFooter from './DetailFooter.js';
import DetailLinks from './DetailLinks.js';
import DocumentLines from './DocumentLines.js';
import DocumentSheets from './DocumentSheets.js';
import PriceQuestionCard from './PriceQuestionCard.js';
import UnavailableDocument from './UnavailableDocument.js';

const MAX_SHORTCUT_COUNT = 2;

const listShortcuts = ([, ...otherActions], { balance }) => {
  const preferredIds =
    balance > 0
      ? ['recordPayment', 'remind', 'edit', 'send', 'duplicate']
      : ['recordRefund', 'undoVoid', 'duplicate'];
  return preferredIds
    .flatMap(id => otherActions.filter(action => action.id === id))
    .slice(0, MAX_SHORTCUT_COUNT);
};

const DocumentDetailScreen = ({ route, navigation }) => {
  const { documentId } = route.params;
  const commands = useDocumentCommands(documentId, {
    onDeleted: navigation.goBack,
  });
  const { view, invoiceView, actions, paymentEntry } = commands;
  const { document, state } = view;
  const { formatAmount, formatDate } = useFormatters();
  const today = useToday();
  const { isRefreshing, refresh } = useSyncRefresh();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!document) {
    return (
      <UnavailableDocument
        documentId={documentId}
        view={view}
        onBack={navigation.goBack}
      />
    );
  }

  const previewAction = {
    id: 'preview',
    label: 'Preview',
    icon: 'eye-outline',
    onPress: () => navigation.navigate(ROUTES.Preview, { documentId }),
  };

  return (
    <Screen
      header={
        <TopBar
          title={document.number}
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              label="More actions"
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      }
      footer={<DetailFooter actions={actions} />}
      refreshing={isRefreshing}
      onRefresh={refresh}
    >
      <StatusHero
        {...describeStatus(view, { today, formatAmount, formatDate })}
      />
      <DetailBanners document={document} state={state} actions={actions} />
      <PriceQuestionCard documentId={documentId} />
      <ShortcutRow
        actions={[previewAction, ...listShortcuts(actions, state)]}
      />
      <DetailLinks view={view} invoiceView={invoiceView} />
      <Deferred>
        <SectionHeader title="Items" />
        <DocumentLines document={document} state={state} />
        {document.notes !== '' && (
          <>
            <SectionHeader title="Notes" />
            <Card>
              <Text selectable>{document.notes}</Text>
            </Card>
          </>
        )}
        <ActivitySection
          view={view}
          // A carried deposit is corrected on the invoice, whose balance it changes.
          onSelectPayment={
            invoiceView.document ? undefined : paymentEntry.openStoredEntry
          }
        />
        <JobInputSection document={document} />
      </Deferred>
      <DocumentSheets
        commands={commands}
        isMenuOpen={isMenuOpen}
        onCloseMenu={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
};

export default DocumentDetailScreen;
