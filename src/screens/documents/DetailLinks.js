import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useClient } from '../../hooks/clients/useClient.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useOpenDocument } from '../../hooks/documents/useOpenDocument.js';

/** The document's client, its linked estimate or invoice, and its date and job address. */
const DetailLinks = ({ view, invoiceView }) => {
  const { document, state, sourceEstimate } = view;
  const { clientId, clientSnapshot, issueDate, jobAddress } = document;
  const invoice = invoiceView.document;
  const navigation = useNavigation();
  const { client } = useClient(clientId);
  const openDocument = useOpenDocument();
  const { formatDate } = useFormatters();
  const isInvoiceDeleted =
    state.outcome === 'converted' && !invoice && !invoiceView.isLoading;

  const openClient = () =>
    navigation.navigate(ROUTES.ClientDetail, { clientId });

  return (
    <ListGroup>
      {clientSnapshot.name !== '' && (
        <ListRow
          avatarName={clientSnapshot.name}
          title={clientSnapshot.name}
          subtitle={clientSnapshot.address || clientSnapshot.email}
          onPress={client ? openClient : undefined}
        />
      )}
      {sourceEstimate && (
        <ListRow
          icon="document-text-outline"
          title={`From estimate ${sourceEstimate.number}`}
          onPress={() =>
            openDocument({ id: sourceEstimate.id, status: 'Pending' })
          }
        />
      )}
      {invoice && (
        <ListRow
          icon="receipt-outline"
          title={`Invoiced as ${invoice.number}`}
          onPress={() =>
            openDocument({ id: invoice.id, status: invoiceView.state.status })
          }
        />
      )}
      {isInvoiceDeleted && (
        <ListRow
          icon="receipt-outline"
          tone="neutral"
          title="Its invoice was deleted"
          subtitle="Duplicate this estimate to bill it again."
        />
      )}
      <ListRow
        icon="calendar-outline"
        tone="neutral"
        title={formatDate(issueDate)}
        subtitle="Issue date"
      />
      {jobAddress !== '' && (
        <ListRow
          icon="location-outline"
          tone="neutral"
          title={jobAddress}
          subtitle="Job address"
        />
      )}
    </ListGroup>
  );
};

export default DetailLinks;
