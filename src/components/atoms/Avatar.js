import { Image, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme/index.js';
import Text from './Text.js';

const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;

const getInitials = name =>
  (name.match(WORD_PATTERN) ?? [])
    .slice(0, 2)
    .map(word => Array.from(word)[0].toUpperCase())
    .join('');

const Avatar = ({ name = '', uri, size = 44 }) => {
  const styles = useStyles();

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size },
        uri && styles.paper,
      ]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={styles.image} />
      ) : (
        <Text
          variant="heading"
          color="primaryText"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: tones.primary.tint,
  },
  paper: {
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.border,
  },
  image: { width: '76%', height: '76%' },
}));

export default Avatar;
