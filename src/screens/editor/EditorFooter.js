import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/index.js';
import ToolButton from '../../components/organisms/editor/ToolButton.js';
import { spacing } from '../../theme/index.js';

const EditorFooter = ({ isDraft, onSave, onPreview, onSend }) => (
  <View style={styles.footer}>
    <ToolButton
      icon="save-outline"
      label={isDraft ? 'Save draft' : 'Save'}
      onPress={onSave}
    />
    <ToolButton icon="eye-outline" label="Preview" onPress={onPreview} />
    <Button
      icon="paper-plane"
      label="Send"
      onPress={onSend}
      style={styles.send}
    />
  </View>
);

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  send: { flexGrow: 10 },
});

export default memo(EditorFooter);
