import { StyleSheet } from 'react-native';
import { IconDisc, ProgressBar, Screen, Text } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { spacing } from '../../theme/index.js';
import { formatRecordCount } from './importKinds.js';

const SavingStep = ({ kind, header, importer }) => {
  const { locale } = useFormatters();
  const importCount = importer.addedCount + importer.updatedCount;

  return (
    <Screen header={header} style={styles.content}>
      <IconDisc icon="download-outline" size={64} />
      <Text role="heading" variant="heading" align="center">
        Importing {formatRecordCount(importCount, { kind, locale })}
      </Text>
      <ProgressBar label="Import progress" progress={importer.progress} />
      <Text color="textSecondary" align="center">
        You can leave this page, but keep Chalkbill open.
      </Text>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxxl,
  },
});

export default SavingStep;
