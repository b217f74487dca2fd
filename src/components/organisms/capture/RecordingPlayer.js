import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/index.js';
import IconButton from '../../atoms/IconButton.js';
import Text from '../../atoms/Text.js';
import { formatDuration } from './formatDuration.js';
import Waveform from './Waveform.js';

/** `positionMs` is null while stopped. */
const RecordingPlayer = ({ recording, positionMs, onToggle, onDelete }) => {
  const isPlaying = positionMs !== null;

  return (
    <View style={styles.player}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop playing' : 'Play voice note'}
        variant="primary"
        onPress={onToggle}
      />
      <Waveform
        barHeights={recording.barHeights}
        progress={isPlaying ? positionMs / recording.durationMs : 1}
      />
      <Text variant="captionStrong" color="textSecondary" tabular>
        {formatDuration(positionMs ?? recording.durationMs)}
      </Text>
      <IconButton
        icon="trash-outline"
        label="Delete voice note"
        variant="plain"
        onPress={onDelete}
        style={styles.delete}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  delete: { marginStart: -spacing.sm, marginEnd: -spacing.md },
});

export default RecordingPlayer;
