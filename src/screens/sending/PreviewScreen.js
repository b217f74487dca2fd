import { useState } from 'react';
import { View } from 'react-native';
import { Button, OptionSheet, Screen, TopBar } from '../../components/index.js';
import ButtonPair from '../../components/organisms/sending/ButtonPair.js';
import TemplateStrip from '../../components/organisms/sending/TemplateStrip.js';
import { PAGE_FORMAT_OPTIONS } from '../../config/pageFormats.js';
import { useServices } from '../../context/index.js';
import { useDocument } from '../../hooks/documents/useDocument.js';
import { usePreview } from '../../hooks/sending/usePreview.js';
import { usePreviewExport } from '../../hooks/sending/usePreviewExport.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import UnavailableDocument from '../documents/UnavailableDocument.js';
import ExportSheet from './ExportSheet.js';
import PreviewToolbar from './PreviewToolbar.js';
import SendSheet from './SendSheet.js';

const DocumentPreview = ({ view, onBack }) => {
  const { document } = view;
  const styles = useStyles();
  const { HtmlView } = useServices();
  const preview = usePreview(view);
  const { templateId, paperFormat } = preview.printOptions;
  const { isExporting, exportFiles } = usePreviewExport(view, templateId);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  return (
    <Screen
      scroll={false}
      style={styles.content}
      header={
        <TopBar title="Preview" subtitle={document.number} onBack={onBack} />
      }
      footer={
        <ButtonPair
          secondary={
            <Button
              label="Export"
              icon="download-outline"
              variant="secondary"
              loading={isExporting}
              onPress={() => setSheetName('export')}
            />
          }
          primary={
            <Button
              label="Send"
              icon="paper-plane-outline"
              disabled={isExporting}
              onPress={() => setSheetName('send')}
            />
          }
        />
      }
    >
      <View style={styles.page}>
        <HtmlView
          html={preview.html}
          accessibilityLabel={`Preview of ${document.number}`}
          style={styles.html}
        />
      </View>
      <PreviewToolbar
        preview={preview}
        onChooseFormat={() => setSheetName('format')}
      />
      <TemplateStrip
        value={templateId}
        brandColor={document.businessSnapshot.brandColor}
        isTemplateLocked={preview.isTemplateLocked}
        onChange={preview.selectTemplate}
      />
      <OptionSheet
        visible={sheetName === 'format'}
        title="Paper"
        options={PAGE_FORMAT_OPTIONS}
        value={preview.format}
        onChange={preview.selectFormat}
        onClose={closeSheet}
      />
      <ExportSheet
        visible={sheetName === 'export'}
        paperFormat={paperFormat}
        onExport={exportFiles}
        onClose={closeSheet}
      />
      <SendSheet
        visible={sheetName === 'send'}
        documentId={document.id}
        printOptions={preview.printOptions}
        onSent={onBack}
        onClose={closeSheet}
      />
    </Screen>
  );
};

const PreviewScreen = ({ route: { params }, navigation }) => {
  const view = useDocument(params.documentId);

  return view.document ? (
    <DocumentPreview view={view} onBack={navigation.goBack} />
  ) : (
    <UnavailableDocument
      documentId={params.documentId}
      view={view}
      onBack={navigation.goBack}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.sm },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  html: { flex: 1 },
}));

export default PreviewScreen;
