import { memo } from 'react';
import { ListGroup, SectionHeader } from '../../components/index.js';
import DocumentRow from '../../components/organisms/lists/DocumentRow.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useOpenDocument } from '../../hooks/documents/useOpenDocument.js';
import { useRecentDocuments } from '../../hooks/documents/useRecentDocuments.js';
import { useToday } from '../../hooks/common/useToday.js';

const RecentDocumentRow = memo(({ summary }) => {
  const today = useToday();
  const formatters = useFormatters();
  const openDocument = useOpenDocument();

  return (
    <DocumentRow
      summary={summary}
      today={today}
      formatters={formatters}
      onPress={() => openDocument(summary)}
    />
  );
});

const RecentDocuments = ({ onSeeAll }) => {
  const summaries = useRecentDocuments();

  return (
    <>
      <SectionHeader title="Recent" actionLabel="See all" onAction={onSeeAll} />
      <ListGroup label="Recent documents">
        {summaries.map(summary => (
          <RecentDocumentRow key={summary.id} summary={summary} />
        ))}
      </ListGroup>
    </>
  );
};

export default RecentDocuments;
