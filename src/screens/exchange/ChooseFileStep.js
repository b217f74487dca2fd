import {
  Banner,
  Button,
  CurrencyPicker,
  ListGroup,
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
      <ListGroup>
        {sources.map(source => (
          <ListRow key={source.title} {...source} />
        ))}
      </ListGroup>
    </Screen>
  );
};

export default ChooseFileStep;
