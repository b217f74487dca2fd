import { hasBalanceDue, hasOutdatedPaymentDetails } from '@chalkbill/core';
import { Banner } from '../../components/index.js';
import { useSnackbar } from '../../context/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useProfile } from '../../hooks/profile/useProfile.js';
import { useSyncNotices } from '../../hooks/sync/useSyncNotices.js';

const DetailBanners = ({ document, state, actions }) => {
  const { lastSent } = state;
  const { formatAmount } = useFormatters();
  const { renumberDocument } = useSyncNotices();
  const { showError } = useSnackbar();
  const profile = useProfile();
  const sendAction = actions.find(({ id }) => id === 'send');
  const updateAction = actions.find(({ id }) => id === 'updateSnapshots');
  const showsOutdatedPaymentDetails =
    updateAction &&
    hasBalanceDue(state) &&
    hasOutdatedPaymentDetails(document, profile);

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
      {showsOutdatedPaymentDetails && (
        <Banner
          tone="warning"
          title="Your payment details have changed"
          message="This invoice and its reminders don't show the new ones yet."
          actionLabel={updateAction.label}
          onAction={updateAction.onPress}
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
