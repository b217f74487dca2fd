import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import Icon from '../atoms/Icon.js';
import ListGroup from './ListGroup.js';
import SettingRow from './SettingRow.js';

const Collapsible = ({
  title,
  summary,
  icon,
  initiallyExpanded = false,
  forceExpanded = false,
  children,
  style,
}) => {
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);

  // Stored in state so that correcting an error does not collapse the section.
  if (forceExpanded && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <ListGroup style={style}>
      <SettingRow
        aria-expanded={isExpanded}
        icon={icon}
        label={title}
        subtitle={summary}
        showChevron={false}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textSecondary"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});

export default memo(Collapsible);
