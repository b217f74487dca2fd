import { useState } from 'react';
import { Banner, Button } from '../../components/index.js';
import { useSnackbar } from '../../context/index.js';
import { useSession } from '../../hooks/auth/useSession.js';
import { useSessionActions } from '../../hooks/auth/useSessionActions.js';
import { useStorageProblems } from '../../hooks/sync/useStorageProblems.js';
import { useSyncNotices } from '../../hooks/sync/useSyncNotices.js';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh.js';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.js';
import { isConnectionError } from '../../services/sync/index.js';
import NoticeBanner from './NoticeBanner.js';
import RestoreBanner from './RestoreBanner.js';

const COLLAPSED_NOTICE_COUNT = 2;

const SyncErrorBanner = () => {
  const { isSignInLost } = useSession();
  const { signOut } = useSessionActions();
  const { error } = useSyncStatus();
  const { refresh } = useSyncRefresh();
  const { showError } = useSnackbar();

  if (isSignInLost || error?.code === 'unauthenticated') {
    return (
      <Banner
        tone="warning"
        title="You’ve been signed out"
        message="Your work is safe on this phone, and will sync once you sign in again."
        actionLabel="Sign in again"
        onAction={() => signOut().catch(showError)}
      />
    );
  }
  if (error && !isConnectionError(error)) {
    return (
      <Banner
        tone="warning"
        title="Couldn’t sync"
        message={error.message}
        actionLabel="Try again"
        onAction={refresh}
      />
    );
  }
  return null;
};

const StorageBanner = () => {
  const { problems, dismissProblems } = useStorageProblems();

  return (
    problems.length > 0 && (
      <Banner
        tone="danger"
        title="A problem with this phone’s storage"
        message={problems.map(problem => problem.message).join('\n\n')}
        onDismiss={dismissProblems}
      />
    )
  );
};

const NoticeList = () => {
  const { notices } = useSyncNotices();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotices = [
    ...notices.filter(notice => notice.actionLabel),
    ...notices.filter(notice => !notice.actionLabel),
  ].slice(0, isExpanded ? notices.length : COLLAPSED_NOTICE_COUNT);
  const hiddenCount = notices.length - visibleNotices.length;

  return (
    <>
      {visibleNotices.map(notice => (
        <NoticeBanner key={notice.id} notice={notice} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};

/** Everything about sync and storage that the owner should see; usually nothing. */
const SyncAlerts = () => (
  <>
    <SyncErrorBanner />
    <StorageBanner />
    <RestoreBanner />
    <NoticeList />
  </>
);

export default SyncAlerts;
