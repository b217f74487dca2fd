import { describeActivity } from '@chalkbill/core';
import { ListGroup, ListRow, SectionHeader } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';

const ICONS_BY_KIND = {
  sent: { icon: 'paper-plane-outline', tone: 'info' },
  reminded: { icon: 'notifications-outline', tone: 'info' },
  accepted: { icon: 'checkmark-circle-outline', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'danger' },
  converted: { icon: 'swap-horizontal-outline', tone: 'primary' },
  voided: { icon: 'ban-outline', tone: 'neutral' },
  payment: { icon: 'cash-outline', tone: 'success' },
  settled: { icon: 'checkmark-done-outline', tone: 'success' },
  refund: { icon: 'return-down-back-outline', tone: 'warning' },
};

/** Without `onSelectPayment`, payments are read-only. */
const ActivitySection = ({ view, onSelectPayment }) => {
  const { document, state, sourceEstimate } = view;
  const { locale, formatDate } = useFormatters();
  const rows = describeActivity(document, { sourceEstimate, locale });
  const paymentIds = new Set(state.payments.map(({ id }) => id));

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Activity" />
      <ListGroup label="Activity">
        {rows.map(({ id, kind, title, detail, date }) => (
          <ListRow
            key={id}
            {...ICONS_BY_KIND[kind]}
            title={title}
            subtitle={[formatDate(date), detail].filter(Boolean).join(' · ')}
            onPress={
              onSelectPayment && paymentIds.has(id)
                ? () => onSelectPayment(id)
                : undefined
            }
          />
        ))}
      </ListGroup>
    </>
  );
};

export default ActivitySection;
