import { Banner } from '../../components/index.js';
import { useSnackbar } from '../../context/index.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useSyncNotices } from '../../hooks/useSyncNotices.js';

const DetailBanners = ({ document, state, sendAction }) => {
  const { lastSent } = state;
  const { formatAmount } = useFormatters();
  const { renumberDocument } = useSyncNotices();
  const { showError } = useSnackbar();

  return (
    <>
      {document.hasDuplicateNumber && (
        <Banner
          tone="warning"
          title="This number was used twice"
          message={`Another ${document.type} also went out as ${document.number}.`}
          actionLabel="Renumber"
          onAction={() => renumberDocument(document.id).catch(showError)}
        />
      )}
      {state.changedSinceSent && sendAction && (
        <Banner
          tone="warning"
          title="Your client has an older version"
          message={`This ${document.type} has changed since it went out as ${
            lastSent.number
          } for ${formatAmount(lastSent.total, lastSent.currency)}.`}
          actionLabel="Send the new version"
          onAction={sendAction.onPress}
        />
      )}
    </>
  );
};

export default DetailBanners;
