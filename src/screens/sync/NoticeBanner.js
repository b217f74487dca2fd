import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useNoticeCommands } from '../../hooks/sync/useNoticeCommands.js';

const TONES_BY_KIND = {
  lostEdit: 'warning',
  duplicateNumber: 'warning',
  renumbered: 'info',
  undeleted: 'info',
  refused: 'danger',
  unreadable: 'danger',
};

const getRecordRoute = ({ collection, recordId }) =>
  ({
    clients: [ROUTES.ClientDetail, { clientId: recordId }],
    documents: [ROUTES.DocumentDetail, { documentId: recordId }],
    prices: [ROUTES.PriceBook],
  }[collection]);

const NoticeBanner = ({ notice }) => {
  const navigation = useNavigation();
  const { resolveNotice, discardNotice } = useNoticeCommands();
  const recordRoute = notice.canOpenRecord && getRecordRoute(notice);

  return (
    <Banner
      tone={TONES_BY_KIND[notice.kind]}
      title={notice.title}
      message={notice.message}
      actionLabel={notice.actionLabel}
      onAction={() => resolveNotice(notice)}
      secondaryAction={
        recordRoute && {
          label: 'Open',
          onPress: () => navigation.navigate(...recordRoute),
        }
      }
      onDismiss={notice.isDismissible ? () => discardNotice(notice) : undefined}
    />
  );
};

export default NoticeBanner;
