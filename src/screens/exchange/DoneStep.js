import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, Screen } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { formatRecordCount } from './importKinds.js';

const DoneStep = ({ kind, header, importer }) => {
  const navigation = useNavigation();
  const { locale } = useFormatters();
  const { addedCount, updatedCount, preview } = importer;
  const breakdown = [
    [addedCount, 'added'],
    [updatedCount, 'updated'],
    [
      preview.duplicates.length + preview.changed.length - updatedCount,
      'already there',
    ],
    [preview.skipped.length, 'skipped'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, outcome]) => `${count.toLocaleString(locale)} ${outcome}`)
    .join(', ');
  const countLabel = formatRecordCount(addedCount + updatedCount, {
    kind,
    locale,
  });

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label="Import another file"
            variant="ghost"
            onPress={importer.discardFile}
          />
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={`${countLabel} imported`}
        message={`${breakdown}.`}
      />
    </Screen>
  );
};

export default DoneStep;
