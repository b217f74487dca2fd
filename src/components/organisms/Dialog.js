import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TONE_ICONS } from '../../config/toneIcons.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import Announcement from '../atoms/Announcement.js';
import Button from '../atoms/Button.js';
import IconDisc from '../atoms/IconDisc.js';
import Scrim from '../atoms/Scrim.js';
import Text from '../atoms/Text.js';
import Overlay from './Overlay.js';

/** Calls `onSelect` with the chosen option's value, or with null on cancel. */
const Dialog = ({
  title,
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  options,
  cancelLabel = 'Cancel',
  onSelect,
}) => {
  const styles = useStyles();
  const handleCancel = () => onSelect(null);

  return (
    <Overlay onClose={handleCancel}>
      <Scrim onPress={handleCancel} />
      <SafeAreaView style={styles.container}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={handleCancel}
          style={styles.dialog}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <IconDisc icon={icon} tone={tone} size={56} style={styles.icon} />
            <Announcement
              role="heading"
              message={title}
              variant="heading"
              align="center"
            />
            {Boolean(message) && (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            )}
            <View style={styles.buttons}>
              {options.map((option, index) => (
                <Button
                  key={option.label}
                  label={option.label}
                  variant={
                    option.variant ?? (index === 0 ? 'primary' : 'secondary')
                  }
                  onPress={() => onSelect(option.value)}
                />
              ))}

              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={handleCancel}
              />
            </View>
          </ScrollView>
        </View>
      </SafeAreaView>
    </Overlay>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  icon: { alignSelf: 'center', marginVertical: spacing.xs },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));

export default Dialog;
