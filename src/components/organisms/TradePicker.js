import { useWindowDimensions, View } from 'react-native';
import { TRADE_OPTIONS } from '../../config/trades.js';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  spacing,
} from '../../theme/index.js';
import Announcement from '../atoms/Announcement.js';
import IconDisc from '../atoms/IconDisc.js';
import Text from '../atoms/Text.js';
import Card from '../molecules/Card.js';

const MIN_TILE_WIDTH = 136;

const TradePicker = ({ label = 'Trade', value, onChange, error, style }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.picker, style]}>
      {Boolean(error) && (
        <Announcement message={error} variant="caption" color="danger" />
      )}
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {TRADE_OPTIONS.map(option => {
          const isSelected = option.value === value;

          return (
            <Card
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              padded={false}
              onPress={() => onChange(option.value)}
              style={[
                styles.tile,
                {
                  minWidth:
                    MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
                },
                isSelected && styles.selected,
              ]}
            >
              <IconDisc
                icon={option.icon}
                size={34}
                variant={isSelected ? 'gradient' : 'tint'}
              />
              <Text variant="captionStrong" style={styles.label}>
                {option.label}
              </Text>
            </Card>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  picker: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingStart: spacing.sm,
    paddingEnd: 2,
    paddingVertical: spacing.sm,
  },
  selected: {
    borderColor: colors.primaryText,
    backgroundColor: tones.primary.tint,
  },
  label: { flex: 1 },
}));

export default TradePicker;
