import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useWatch } from 'react-hook-form';
import { Deferred, FormTextField, Screen } from '../../components/index.js';
import { useEditor } from '../../hooks/editor/useEditor.js';
import { spacing } from '../../theme/index.js';
import ClientSection from './ClientSection.js';
import DatesSection from './DatesSection.js';
import EditorBanners from './EditorBanners.js';
import EditorFooter from './EditorFooter.js';
import EditorSheets from './EditorSheets.js';
import EditorTopBar from './EditorTopBar.js';
import JobInputSection from './JobInputSection.js';
import LinesSection from './LinesSection.js';
import LineTools from './LineTools.js';
import LiveTotalsProvider from './LiveTotalsProvider.js';
import OptionalSections from './OptionalSections.js';
import ReviewCard from './ReviewCard.js';
import TotalsSection from './TotalsSection.js';

const EditorForm = ({ storedView, unsavedInput }) => {
  const editor = useEditor({ storedView, unsavedInput });
  const { draft, lineList, scroll, openSheet } = editor;
  const { document, form } = draft;
  const { control } = form;
  const { registerTarget } = scroll;
  const { state } = storedView;
  const currency = useWatch({ control, name: 'currency' });
  const openClientSheet = useCallback(() => openSheet('client'), [openSheet]);

  return (
    <LiveTotalsProvider control={control}>
      <Screen
        scroll={false}
        padded={false}
        header={
          <EditorTopBar
            title={document.number || `New ${document.type}`}
            status={state?.status ?? 'Draft'}
            onOpenMenu={editor.openMenu}
          />
        }
        footer={
          <EditorFooter
            isDraft={editor.isDraft}
            onSave={editor.saveDraft}
            onPreview={editor.openPreview}
            onSend={editor.startSend}
          />
        }
      >
        <Animated.ScrollView
          ref={scroll.scrollRef}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={scroll.contentRef} style={styles.content}>
            <EditorBanners editor={editor} state={state} />
            <View ref={registerTarget('client')}>
              <ClientSection
                control={control}
                isDraft={editor.isDraft}
                onPress={openClientSheet}
              />
            </View>
            <View ref={registerTarget('lines')}>
              <LinesSection
                form={form}
                currency={currency}
                lineList={lineList}
                scroll={scroll}
              />
            </View>
            <Deferred>
              <LineTools
                currency={currency}
                hasLines={lineList.lines.length > 0}
                onAddLines={lineList.actions.addDraftLines}
                onOpenSheet={openSheet}
              />
              <ReviewCard
                review={draft.review}
                currency={currency}
                onAddLines={lineList.actions.addDraftLines}
                onChange={draft.updateReview}
              />
              <View ref={registerTarget('totals')}>
                <TotalsSection form={form} paid={state?.paid ?? 0} />
              </View>
              <View ref={registerTarget('dates')}>
                <DatesSection
                  control={control}
                  type={document.type}
                  currency={currency}
                  isCurrencyLocked={state?.isCurrencyLocked ?? false}
                  onChangeCurrency={editor.changeCurrency}
                />
              </View>
              <View ref={registerTarget('notes')}>
                <FormTextField
                  control={control}
                  name="notes"
                  label="Notes"
                  placeholder="For your client"
                  multiline
                />
              </View>
              <OptionalSections
                control={control}
                type={document.type}
                registerTarget={registerTarget}
              />
              <JobInputSection control={control} document={document} />
            </Deferred>
          </View>
        </Animated.ScrollView>
      </Screen>
      <Deferred>
        <EditorSheets editor={editor} currency={currency} />
      </Deferred>
    </LiveTotalsProvider>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxxl,
  },
});

export default EditorForm;
