import { Banner } from '../../components/index.js';

const EditorBanners = ({ editor: { draft, convertToInvoice }, state }) => {
  const { notices } = draft.review;
  const dismissNotice = dismissed =>
    draft.updateReview({
      notices: notices.filter(notice => notice !== dismissed),
    });

  return (
    <>
      {draft.isDeleted && (
        <Banner
          tone="warning"
          title={`This ${draft.document.type} has been deleted`}
          message="Save it to bring it back."
        />
      )}
      {draft.isRestored && draft.isStored && (
        <Banner
          icon="time-outline"
          message="These changes aren't saved yet. We kept them from last time."
          actionLabel="Discard changes"
          onAction={draft.discardChanges}
        />
      )}
      {state?.outcome === 'accepted' && (
        <Banner
          tone="success"
          message="Your client accepted this estimate."
          actionLabel="Convert to invoice"
          onAction={convertToInvoice}
        />
      )}
      {notices.map((notice, index) => (
        <Banner
          key={index}
          tone="warning"
          message={notice.message}
          onDismiss={() => dismissNotice(notice)}
        />
      ))}
    </>
  );
};

export default EditorBanners;
