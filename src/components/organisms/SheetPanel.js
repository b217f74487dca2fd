import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  radii,
  spacing,
} from '../../theme/index.js';
import KeyboardAvoider from '../atoms/KeyboardAvoider.js';
import Scrim from '../atoms/Scrim.js';
import SheetHeader, { SheetHeaderContext } from './SheetHeader.js';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

// Above the native touch slop, so that a horizontal ScrollView or a TextInput
// inside the sheet claims a drag before the sheet's pan gesture cancels it.
const PAN_OFFSET_RANGE = [-16, 16];

// The default background announces itself to screen readers as a slider.
const SheetBackground = ({ style }) => <View style={style} />;

const SheetPanel = ({
  visible,
  covered,
  title,
  subtitle,
  scroll,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [closeCount, setCloseCount] = useState(0);

  // closeCount reopens a sheet that was dragged down while its owner kept it visible.
  useEffect(() => {
    if (visible) {
      sheetRef.current.snapToIndex(0);
    } else {
      sheetRef.current.close();
    }
  }, [visible, closeCount]);

  const handleSheetClosed = () => {
    if (visible) {
      onClose();
      setCloseCount(count => count + 1);
    }
  };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.fill, covered && styles.offscreen]}
    >
      <Scrim visible={visible} onPress={onClose} />
      <KeyboardAvoider bottomInset={insets.bottom} style={styles.passThrough}>
        <View style={styles.passThrough}>
          <SheetHeaderContext value={{ title, subtitle, onClose }}>
            <BottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={ANIMATION_CONFIG}
              activeOffsetY={PAN_OFFSET_RANGE}
              failOffsetX={PAN_OFFSET_RANGE}
              enablePanDownToClose
              enableOverDrag={false}
              overDragResistanceFactor={0}
              enableDynamicSizing={scroll}
              snapPoints={scroll ? undefined : FULL_HEIGHT_SNAP_POINTS}
              topInset={insets.top + spacing.xxl}
              android_keyboardInputMode="adjustResize"
              handleComponent={SheetHeader}
              backgroundComponent={SheetBackground}
              backgroundStyle={styles.background}
              onClose={handleSheetClosed}
            >
              {scroll ? (
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                  <View
                    style={[styles.content, { marginBottom: insets.bottom }]}
                  >
                    {children}
                  </View>
                </BottomSheetScrollView>
              ) : (
                <View style={[styles.fill, { marginBottom: insets.bottom }]}>
                  {children}
                </View>
              )}
            </BottomSheet>
          </SheetHeaderContext>
        </View>
      </KeyboardAvoider>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  // Unlike display: 'none', this keeps the sheet's measured layout.
  offscreen: { left: '100%' },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
}));

export default SheetPanel;
