import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RecordList, SectionHeader } from '../../components/index.js';
import DocumentCard from '../../components/organisms/lists/DocumentCard.js';
import { useDeleteDocument } from '../../hooks/documents/useDeleteDocument.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useOpenDocument } from '../../hooks/documents/useOpenDocument.js';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh.js';
import { useToday } from '../../hooks/common/useToday.js';
import { spacing } from '../../theme/index.js';
import DocumentMenu from './DocumentMenu.js';

const getItemType = item => (item.isHeader ? 'header' : 'document');

/** `items` are document summaries and {id, isHeader, title} group headers. */
const DocumentList = ({ items, showClient, ...listProps }) => {
  const today = useToday();
  const formatters = useFormatters();
  const openDocument = useOpenDocument();
  const deleteDocument = useDeleteDocument();
  const { isRefreshing, refresh } = useSyncRefresh();
  const [menuDocumentId, setMenuDocumentId] = useState(null);

  const renderItem = useCallback(
    ({ item }) =>
      item.isHeader ? (
        <SectionHeader
          title={item.title}
          variant="eyebrow"
          style={styles.header}
        />
      ) : (
        <DocumentCard
          summary={item}
          today={today}
          formatters={formatters}
          showClient={showClient}
          onOpen={openDocument}
          onOpenMenu={setMenuDocumentId}
          onDelete={deleteDocument}
        />
      ),
    [deleteDocument, formatters, openDocument, showClient, today],
  );

  return (
    <>
      <RecordList
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        refreshing={isRefreshing}
        onRefresh={refresh}
        {...listProps}
      />
      <DocumentMenu
        documentId={menuDocumentId}
        onClose={() => setMenuDocumentId(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

export default DocumentList;
