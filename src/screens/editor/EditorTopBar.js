import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { IconButton, TopBar } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useLiveTotals } from './LiveTotalsProvider.js';

const RunningTotal = ({ status }) => {
  const { total, currency } = useLiveTotals();
  const { formatAmount } = useFormatters();

  return `${status} · ${formatAmount(total, currency)}`;
};

/** Shows the total where neither scrolling nor the keyboard hides it. */
const EditorTopBar = ({ title, status, onOpenMenu }) => {
  const navigation = useNavigation();

  return (
    <TopBar
      title={title}
      subtitle={<RunningTotal status={status} />}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={onOpenMenu}
        />
      }
    />
  );
};

export default memo(EditorTopBar);
