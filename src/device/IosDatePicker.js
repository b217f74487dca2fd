import { useState } from 'react';
import DateTimePicker from '@react-native-community/datetimepicker';
import { Modal, View } from 'react-native';
import { getToday, toLocalDate } from '@chalkbill/core';
import Button from '../components/atoms/Button.js';
import Scrim from '../components/atoms/Scrim.js';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../theme/index.js';

const IosDatePicker = ({
  value,
  minimumDate,
  colorScheme,
  onChange,
  onDismiss,
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  // The calendar clamps an earlier value without reporting a change.
  const [selectedDate, setSelectedDate] = useState(
    minimumDate && minimumDate > value ? minimumDate : value,
  );

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <Scrim onPress={onDismiss} />
      <View style={styles.container}>
        <View onAccessibilityEscape={onDismiss} style={styles.card}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={toLocalDate(selectedDate)}
            minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
            themeVariant={colorScheme}
            accentColor={colors.primaryText}
            onValueChange={(event, date) =>
              setSelectedDate(getToday(date.getTime()))
            }
          />
          <View style={styles.buttons}>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={onDismiss}
              style={styles.button}
            />
            <Button
              label="Done"
              onPress={() => onChange(selectedDate)}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // No horizontal padding: the calendar alone is as wide as the smallest iPhone.
  card: {
    paddingTop: spacing.sm,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  button: { flex: 1 },
}));

export default IosDatePicker;
