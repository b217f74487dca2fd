import { renderTemplateThumbnail, templates } from '@chalkbill/core';
import { memo, useCallback, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import {
  createThemedStyles,
  radii,
  spacing,
  useIsCompactHeight,
} from '../../../theme/index.js';
import Deferred from '../../atoms/Deferred.js';
import Icon from '../../atoms/Icon.js';
import Text from '../../atoms/Text.js';
import Touchable from '../../atoms/Touchable.js';

const THUMBNAIL_SIZE = { width: 60, height: 84 };
const COMPACT_THUMBNAIL_SIZE = { width: 35, height: 49 };

const Thumbnail = memo(({ templateId, brandColor, size }) => (
  <SvgXml xml={renderTemplateThumbnail(templateId, { brandColor })} {...size} />
));

const TemplateOption = memo(
  ({
    template: { id, name },
    brandColor,
    isSelected,
    isLocked,
    onSelect,
    onSelectedLayout,
  }) => {
    const styles = useStyles();
    const size = useIsCompactHeight() ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;

    const handleLayout = event => {
      if (isSelected) {
        onSelectedLayout(event.nativeEvent.layout);
      }
    };

    return (
      <Touchable
        role="radio"
        label={isLocked ? `${name}, locked` : name}
        aria-checked={isSelected}
        onLayout={handleLayout}
        onPress={() => onSelect(id)}
        style={styles.option}
      >
        <View
          aria-hidden
          style={[styles.ring, isSelected && styles.selectedRing]}
        >
          <View style={styles.thumbnail}>
            <View style={size}>
              <Deferred>
                <Thumbnail
                  templateId={id}
                  brandColor={brandColor}
                  size={size}
                />
              </Deferred>
            </View>
          </View>
          {isLocked && (
            <View style={styles.lock}>
              <Icon name="lock-closed" size={12} color="onPrimary" />
            </View>
          )}
        </View>
        <Text
          variant="tag"
          color={isSelected ? 'primaryText' : 'textSecondary'}
        >
          {name}
        </Text>
      </Touchable>
    );
  },
);

const TemplateStrip = ({ value, brandColor, isTemplateLocked, onChange }) => {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef(null);

  const centerOption = useCallback(
    ({ x, width }) =>
      scrollRef.current?.scrollTo({
        x: Math.max(x - (windowWidth - width) / 2, 0),
        animated: false,
      }),
    [windowWidth],
  );

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label="Template"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {templates.map(template => (
        <TemplateOption
          key={template.id}
          template={template}
          brandColor={brandColor}
          isSelected={template.id === value}
          isLocked={isTemplateLocked(template.id)}
          onSelect={onChange}
          onSelectedLayout={centerOption}
        />
      ))}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  option: { alignItems: 'center', gap: 2 },
  ring: {
    padding: 2,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
  },
  lock: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

export default TemplateStrip;
