import { StyleSheet, View } from 'react-native';
import {
  Announcement,
  Button,
  Card,
  HardwareBackHandler,
  Icon,
  IconDisc,
  Spinner,
  Text,
} from '../../components/index.js';
import { spacing } from '../../theme/index.js';

const getStageLabel = (stage, { photoIds }) =>
  ({
    transcribing: 'Listening to your voice note',
    preparing:
      photoIds.length > 0
        ? 'Gathering your photos and prices'
        : 'Looking up your prices',
    drafting: 'Writing and pricing the items',
  }[stage]);

const StageRow = ({ label, isActive, isDone }) => (
  <View style={styles.stage}>
    {isActive ? (
      <>
        <Spinner label="In progress" />
        <Announcement
          message={label}
          variant="bodyStrong"
          style={styles.label}
        />
      </>
    ) : (
      <>
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          color={isDone ? 'success' : 'outline'}
        />
        <Text color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </>
    )}
  </View>
);

/** Cancel is not in the footer, where a double tap on Generate would press it. */
const GenerationProgress = ({ job, progress: { stages, stage }, onCancel }) => (
  <View style={styles.container}>
    <IconDisc icon="sparkles" variant="gradient" size={88} />
    <Text role="heading" aria-level={2} variant="title" align="center">
      {`Building your ${job.type}`}
    </Text>
    <Card style={styles.stages}>
      {stages.map((listedStage, index) => (
        <StageRow
          key={listedStage}
          label={getStageLabel(listedStage, job)}
          isActive={listedStage === stage}
          isDone={index < stages.indexOf(stage)}
        />
      ))}
    </Card>
    <Text variant="caption" color="textSecondary" align="center">
      You check every line before your client sees it.
    </Text>
    <Button label="Cancel" variant="secondary" onPress={onCancel} />
    <HardwareBackHandler onBack={onCancel} />
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  stages: { alignSelf: 'stretch', gap: spacing.lg },
  stage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});

export default GenerationProgress;
