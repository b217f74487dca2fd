import { LIMITS } from '@chalkbill/core';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/index.js';
import Icon from '../../atoms/Icon.js';
import IconButton from '../../atoms/IconButton.js';
import Text from '../../atoms/Text.js';
import Card from '../../molecules/Card.js';
import { formatDuration } from './formatDuration.js';
import Waveform from './Waveform.js';

const MAX_DURATION_LABEL = formatDuration(LIMITS.recordingDurationMs);
const POLL_INTERVAL_MS = 100;

const LiveRecording = ({ readProgress, onStop }) => {
  const [progress, setProgress] = useState(readProgress);

  useEffect(() => {
    const timer = setInterval(
      () => setProgress(readProgress()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [readProgress]);

  return (
    <Card label="Recording" tone="primary" style={styles.card}>
      <View style={styles.header}>
        <Icon name="ellipse" size={12} color="danger" />
        <Text variant="label" style={styles.title}>
          Listening…
        </Text>
        <Text role="timer" variant="label" tabular>
          {`${formatDuration(progress.elapsedMs)} / ${MAX_DURATION_LABEL}`}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="stop"
          label="Stop recording"
          variant="primary"
          onPress={onStop}
        />
        <Waveform barHeights={progress.barHeights} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default LiveRecording;
