import { useState } from 'react';
import { Button, EmptyState, Screen, Text } from '../../components/index.js';
import ImportRow from '../../components/organisms/exchange/ImportRow.js';
import RecordList from '../../components/organisms/RecordList.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useRestoreProgress } from '../../hooks/sync/useRestoreProgress.js';
import { formatRecordCount } from './importKinds.js';
import PreviewHeader from './PreviewHeader.js';
import { listPreviewSections } from './previewSections.js';

const getItemKey = (item, index) => String(index);

const FooterNote = textProps => (
  <Text variant="caption" color="textSecondary" align="center" {...textProps} />
);

const PreviewFooter = ({ kind, locale, importer }) => {
  const { isRestoring } = useRestoreProgress();
  const importCount = importer.addedCount + importer.updatedCount;

  if (importCount === 0) {
    return (
      <>
        <FooterNote>
          {importer.preview.changed.length > 0
            ? "Turn on Update to use the file's prices."
            : 'There is nothing new in this file.'}
        </FooterNote>
        <Button
          label="Start again"
          variant="secondary"
          onPress={importer.discardFile}
        />
      </>
    );
  }
  // Duplicates cannot be recognized until every saved record is on the phone.
  return (
    <>
      {isRestoring && (
        <FooterNote>You can import once your account is restored.</FooterNote>
      )}
      <Button
        label={`Import ${formatRecordCount(importCount, { kind, locale })}`}
        disabled={isRestoring}
        onPress={importer.startImport}
      />
    </>
  );
};

const PreviewStep = ({ kind, header, importer }) => {
  const { locale, formatAmount } = useFormatters();
  const [selectedId, setSelectedId] = useState(null);
  const sections = listPreviewSections(importer.preview, formatAmount);
  const section = sections.find(({ id }) => id === selectedId) ?? sections[0];

  return (
    <Screen
      header={header}
      scroll={false}
      padded={false}
      footer={<PreviewFooter kind={kind} locale={locale} importer={importer} />}
    >
      <RecordList
        data={section?.items ?? []}
        resetKey={section?.id}
        keyExtractor={getItemKey}
        renderItem={({ item }) => <ImportRow {...section.describeItem(item)} />}
        ListHeaderComponent={
          <PreviewHeader
            kind={kind}
            locale={locale}
            importer={importer}
            sections={sections}
            selectedId={section?.id}
            onSelect={setSelectedId}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="document-outline"
            title="Only headings"
            message="This file has no rows under its headings."
          />
        }
      />
    </Screen>
  );
};

export default PreviewStep;
