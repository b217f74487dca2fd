import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/index.js';
import { getPageFormatOption } from '../../config/pageFormats.js';
import { spacing } from '../../theme/index.js';

const TemplateAction = ({ preview }) => {
  if (preview.isLocked) {
    return (
      <Button
        label="Unlock with Pro"
        variant="tinted"
        size="small"
        onPress={preview.unlockTemplate}
      />
    );
  }
  if (preview.isDefault) {
    return (
      <Text variant="caption" color="textSecondary">
        Your default
      </Text>
    );
  }
  return (
    <Button
      label="Make default"
      variant="tinted"
      size="small"
      onPress={preview.makeDefault}
    />
  );
};

const PreviewToolbar = ({ preview, onChooseFormat }) => {
  const { label, icon } = getPageFormatOption(preview.format);

  return (
    <View style={styles.toolbar}>
      <Button
        label={label}
        accessibilityLabel={`Paper: ${label}`}
        icon={icon}
        trailingIcon="chevron-down"
        variant="secondary"
        size="small"
        onPress={onChooseFormat}
      />
      <TemplateAction preview={preview} />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

export default PreviewToolbar;
