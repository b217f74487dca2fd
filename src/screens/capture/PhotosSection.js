import { LIMITS } from '@chalkbill/core';
import { Image, View } from 'react-native';
import {
  Banner,
  Button,
  Icon,
  Text,
  Touchable,
} from '../../components/index.js';
import PermissionNotice from '../../components/organisms/capture/PermissionNotice.js';
import { useStoredFileUri } from '../../hooks/media/useStoredFileUri.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';

// Some pickers let more than the limit be chosen; the extra photos are dropped.
const describePhotoCount = count =>
  count < LIMITS.jobPhotoCount
    ? `${count} of ${LIMITS.jobPhotoCount} photos`
    : `${count} of ${count} photos, the most a job can take`;

const Thumbnail = ({ photoId, position, onRemove }) => {
  const styles = useStyles();
  const uri = useStoredFileUri(photoId);

  return (
    <View style={styles.thumbnail}>
      {uri && (
        <Image
          alt={`Photo ${position}`}
          source={{ uri }}
          style={styles.image}
        />
      )}
      <Touchable
        label={`Remove photo ${position}`}
        onPress={() => onRemove(photoId)}
        style={styles.remove}
      >
        <View style={styles.removeDisc}>
          <Icon name="close" size={16} color="text" />
        </View>
      </Touchable>
    </View>
  );
};

/** The buttons come last, since anything added below them may be off screen. */
const PhotosSection = ({ photos }) => {
  const styles = useStyles();
  const { photoIds, cameraPermission, errorMessage } = photos;
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    disabled: photos.isAdding,
    style: styles.button,
  };

  return (
    <View role="group" aria-label="Photos" style={styles.section}>
      {photoIds.length > 0 && (
        <>
          <View style={styles.thumbnails}>
            {photoIds.map((photoId, index) => (
              <Thumbnail
                key={photoId}
                photoId={photoId}
                position={index + 1}
                onRemove={photos.removePhoto}
              />
            ))}
          </View>
          <Text variant="caption" color="textSecondary">
            {describePhotoCount(photoIds.length)}
          </Text>
        </>
      )}
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <View style={styles.buttons}>
        {cameraPermission.isUsable && (
          <Button
            label="Take photo"
            icon="camera-outline"
            onPress={photos.takePhoto}
            {...buttonProps}
          />
        )}
        <Button
          label="Choose photos"
          icon="images-outline"
          onPress={photos.pickPhotos}
          {...buttonProps}
        />
      </View>
      <PermissionNotice
        icon="camera-outline"
        message="To photograph the job, allow the camera."
        permission={cameraPermission}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  thumbnails: { flexDirection: 'row', gap: spacing.sm },
  thumbnail: {
    flexBasis: '33%',
    flexShrink: 1,
    aspectRatio: 1,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  image: { flex: 1, borderRadius: radii.card },
  remove: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeDisc: {
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));

export default PhotosSection;
