import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  CurrencyPicker,
  Icon,
  ListRow,
  PageIntro,
  Screen,
} from '../../components/index.js';
import { IMPORT_KINDS } from './importKinds.js';

const ChooseFileStep = ({ kind, header, importer }) => {
  const { icon, headline, explanation, sources } = IMPORT_KINDS[kind];

  return (
    <Screen
      // Remounting scrolls to the top, where the error is.
      key={importer.readErrorMessage}
      header={header}
      footer={
        <Button
          label="Choose a file"
          icon="folder-open-outline"
          loading={importer.isReading}
          onPress={importer.chooseFile}
        />
      }
    >
      {importer.readErrorMessage ? (
        <Banner
          tone="danger"
          title="Nothing was imported"
          message={importer.readErrorMessage}
        />
      ) : (
        <PageIntro icon={icon} title={headline}>
          {explanation}
        </PageIntro>
      )}
      {kind === 'prices' && (
        <CurrencyPicker
          label="Currency of the prices"
          value={importer.currency}
          onChange={importer.setCurrency}
        />
      )}
      <View>
        {sources.map(source => (
          <ListRow
            key={source.title}
            leading={<Icon name={source.icon} size={22} color="primaryText" />}
            title={source.title}
            subtitle={source.subtitle}
            style={styles.source}
          />
        ))}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  source: { paddingHorizontal: 0 },
});

export default ChooseFileStep;
