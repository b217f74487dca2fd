import { LIMITS } from '@chalkbill/core';
import { Image, View } from 'react-native';
import { Banner, Button, IconButton, Text } from '../../components/index.js';
import PermissionNotice from '../../components/organisms/capture/PermissionNotice.js';
import { useStoredFileUri } from '../../hooks/useStoredFileUri.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';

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
      <IconButton
        icon="close"
        label={`Remove photo ${position}`}
        onPress={() => onRemove(photoId)}
        style={styles.remove}
      />
    </View>
  );
};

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
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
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
            {`${photoIds.length} of ${LIMITS.jobPhotoCount} photos`}
          </Text>
        </>
      )}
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
  remove: { position: 'absolute', top: 2, end: 2 },
}));

export default PhotosSection;
