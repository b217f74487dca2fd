import { ListGroup, SectionHeader } from '../../components/index.js';
import DocumentRow from '../../components/organisms/lists/DocumentRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useOpenDocument } from '../../hooks/useOpenDocument.js';
import { useToday } from '../../hooks/useToday.js';

const RecentDocuments = ({ summaries, onSeeAll }) => {
  const today = useToday();
  const formatters = useFormatters();
  const openDocument = useOpenDocument();

  return (
    <>
      <SectionHeader title="Recent" actionLabel="See all" onAction={onSeeAll} />
      <ListGroup label="Recent documents">
        {summaries.map(summary => (
          <DocumentRow
            key={summary.id}
            summary={summary}
            today={today}
            formatters={formatters}
            onPress={() => openDocument(summary)}
          />
        ))}
      </ListGroup>
    </>
  );
};

export default RecentDocuments;
