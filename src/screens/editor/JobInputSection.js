import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  Collapsible,
  FormField,
  SectionHeader,
  Sheet,
  SwitchRow,
  Text,
  Touchable,
} from '../../components/index.js';
import { useJobPhotoUris } from '../../hooks/capture/useJobPhotoUris.js';
import { radii, spacing } from '../../theme/index.js';

const THUMBNAIL_SIZE = 76;

const JobText = ({ title, text }) =>
  Boolean(text) && (
    <View style={styles.group}>
      <SectionHeader title={title} variant="eyebrow" />
      <Text selectable>{text}</Text>
    </View>
  );

const JobPhotos = ({ control, document }) => {
  const { uris, isLoading } = useJobPhotoUris(document);
  const [viewedUri, setViewedUri] = useState(null);

  if (uris.length === 0) {
    return (
      !isLoading && (
        <Text color="textSecondary">
          The photos are on the phone that took them.
        </Text>
      )
    );
  }
  return (
    <View style={styles.group}>
      <View style={styles.photos}>
        {uris.map((uri, index) => (
          <Touchable
            key={index}
            label={`View photo ${index + 1}`}
            onPress={() => setViewedUri(uri)}
          >
            <Image source={{ uri }} style={styles.thumbnail} />
          </Touchable>
        ))}
      </View>
      {control && (
        <FormField
          control={control}
          component={SwitchRow}
          name="shouldPrintPhotos"
          label={`Print photos on the ${document.type}`}
          style={styles.switch}
        />
      )}
      <Sheet
        visible={viewedUri !== null}
        title="Job photo"
        onClose={() => setViewedUri(null)}
      >
        <Image
          aria-label="Job photo"
          source={{ uri: viewedUri }}
          resizeMode="contain"
          style={styles.photo}
        />
      </Sheet>
    </View>
  );
};

/** The job as the owner described it. Without `control` it is read-only. */
const JobInputSection = ({ control, document }) => {
  const { text, transcript, photoIds = [] } = document.jobInput ?? {};
  const hasPhotos = photoIds.length + document.printedPhotoIds.length > 0;

  return (
    Boolean(text || transcript || hasPhotos) && (
      <Collapsible
        icon={hasPhotos ? 'images-outline' : 'chatbubble-ellipses-outline'}
        title="Original job"
        summary={hasPhotos ? 'Your description and photos' : 'Your description'}
      >
        <JobText title="You typed" text={text} />
        <JobText title="Voice note" text={transcript} />
        {hasPhotos && <JobPhotos control={control} document={document} />}
      </Collapsible>
    )
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
  },
  photo: { width: '100%', aspectRatio: 1 },
  switch: { paddingHorizontal: 0, paddingBottom: 0 },
});

export default memo(JobInputSection);
