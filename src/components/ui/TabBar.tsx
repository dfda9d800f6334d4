import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  borderWidths,
  createThemedStyles,
  iconSizes,
  maxFontScales,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../styles';
import { Counter } from './Counter';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Returns the `tabBarIcon` option of a tab that shows the icon `name`. */
export function createTabBarIcon(name: IconName) {
  return function TabBarIcon({ focused }: { focused: boolean }) {
    return <Icon name={name} color={focused ? 'primary' : 'textSecondary'} />;
  };
}

/** Returns the element for the navigator's `tabBar` prop, which is called as a plain function. */
export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** Reads the options `title`, `tabBarIcon`, `tabBarBadge` and `tabBarButtonTestID` of each tab. */
function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options ?? {};
        const { title: label = route.name, tabBarBadge: badge } = options;
        const focused = index === state.index;
        const color = focused ? 'primary' : 'textSecondary';

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!focused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={focused}
            aria-label={badge ? t('tabWithBadge', { label, badge }) : label}
            onPress={selectTab}
            testID={options.tabBarButtonTestID}
            style={styles.tab}
          >
            <View style={[styles.pill, focused && styles.activePill]}>
              {options.tabBarIcon?.({ focused, color: colors[color], size: iconSizes.md })}
              {badge ? <Counter count={Number(badge)} style={styles.badge} /> : null}
            </View>
            <Text
              variant="caption"
              weight={focused ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.fixedSize}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
  },
  // An automatic flex basis gives a long label more width than its neighbors.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  pill: {
    ...sizes.tabPill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  activePill: { backgroundColor: colors.primaryTint },
  badge: { top: -spacing.xs, left: '54%' },
}));
