import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Chip,
  ChipRow,
  IconButton,
  ListGroup,
  ListRow,
  SwitchRow,
} from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import RestoreBanner from '../sync/RestoreBanner.js';
import { formatRecordCount } from './importKinds.js';

const PreviewHeader = ({
  kind,
  locale,
  importer,
  sections,
  selectedId,
  onSelect,
}) => {
  const { fileName, records, changed, skipped } = importer.preview;
  const fileSummary = [
    `${formatRecordCount(records.length, { kind, locale })} found`,
    skipped.length > 0 && `${skipped.length.toLocaleString(locale)} skipped`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.header}>
      <RestoreBanner />
      {importer.hasSaveFailed && (
        <Banner
          tone="warning"
          title="The import didn't finish"
          message="Try again to add the rest. Nothing is added twice."
        />
      )}
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          subtitle={fileSummary}
          trailing={
            <IconButton
              icon="close"
              label="Choose another file"
              variant="plain"
              onPress={importer.discardFile}
            />
          }
        />
        {changed.length > 0 && (
          <SwitchRow
            label={`Update ${formatRecordCount(changed.length, {
              kind,
              locale,
            })}`}
            description="Use the file's price where yours is different."
            value={importer.shouldUpdatePrices}
            onChange={importer.setShouldUpdatePrices}
          />
        )}
      </ListGroup>
      <ChipRow wrap label="Show">
        {sections.map(({ id, label, items }) => (
          <Chip
            key={id}
            label={label}
            detail={items.length.toLocaleString(locale)}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
});

export default PreviewHeader;
