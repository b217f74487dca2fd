import { View } from 'react-native';
import { Gradient, Icon, Text, Touchable } from '../components/index.js';
import { ROUTES } from '../config/routes.js';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../theme/index.js';

const NEW_BUTTON_SIZE = 52;

const TAB_ICONS = {
  [ROUTES.Dashboard]: 'grid',
  [ROUTES.Documents]: 'document-text',
  [ROUTES.Clients]: 'people',
  [ROUTES.Settings]: 'settings',
};

// As in both systems' tab bars, labels do not scale. On iOS a long press enlarges them.
const Tab = ({ name, selected, onPress }) => {
  const styles = useStyles();
  const color = selected ? 'primaryText' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={22}
        color={color}
      />
      <Text
        variant="tag"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {name}
      </Text>
    </Touchable>
  );
};

const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  const { gradients } = useTheme();

  const selectTab = route => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name}
      selected={index === state.index}
      onPress={() => selectTab(route)}
    />
  ));

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabList}>
        {tabs.slice(0, 2)}
        <View style={styles.spacer} />
        {tabs.slice(2)}
      </View>
      <Touchable
        label="New"
        onPress={() => navigation.navigate(ROUTES.NewDocument)}
        style={styles.newButton}
      >
        <Gradient colors={gradients.primary} radius={radii.pill} />
        <Icon name="add" size={30} color="onPrimary" />
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tabList: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 62,
  },
  label: { letterSpacing: -0.3 },
  spacer: { width: '16%' },
  newButton: {
    position: 'absolute',
    top: -14,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: NEW_BUTTON_SIZE,
    height: NEW_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.glow,
  },
}));

export default TabBar;
