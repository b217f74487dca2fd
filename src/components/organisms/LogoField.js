import { Image, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import Announcement from '../atoms/Announcement.js';
import IconButton from '../atoms/IconButton.js';
import IconDisc from '../atoms/IconDisc.js';
import Spinner from '../atoms/Spinner.js';
import Card from '../molecules/Card.js';
import ListRow from '../molecules/ListRow.js';

const THUMBNAIL_SIZE = 48;

const LogoField = ({
  uri,
  loading = false,
  error,
  onChoose,
  onRemove,
  style,
}) => {
  const styles = useStyles();
  const title = uri ? 'Change logo' : 'Add your logo';

  return (
    <View style={[styles.field, style]}>
      <Card padded={false} style={styles.card}>
        <ListRow
          title={title}
          subtitle={uri ? null : 'Optional'}
          leading={
            uri ? (
              <Image
                source={{ uri }}
                resizeMode="contain"
                style={styles.thumbnail}
              />
            ) : (
              <IconDisc
                icon="image-outline"
                shape="square"
                size={THUMBNAIL_SIZE}
              />
            )
          }
          trailing={loading && <Spinner />}
          showChevron={!uri && !loading}
          disabled={loading}
          onPress={onChoose}
          style={styles.row}
        />
        {Boolean(uri) && (
          <IconButton
            icon="trash-outline"
            label="Remove logo"
            variant="plain"
            onPress={onRemove}
          />
        )}
      </Card>
      {Boolean(error) && (
        <Announcement message={error} variant="caption" color="danger" />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  row: { flex: 1, paddingHorizontal: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.paper,
  },
}));

export default LogoField;
