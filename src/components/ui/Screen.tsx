import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths, createThemedStyles, spacing, useTheme } from '../../styles';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScreenProps {
  /** A ScreenHeader or TabHeader. */
  header?: ReactNode;
  /** Pinned under the header, inside the gutters. */
  banner?: ReactNode;
  /** Pinned under the banner, inside the gutters: search field, chips, segmented control. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  /**
   * When true, children scroll inside the gutters, 12 points apart. When false, they fill the
   * remaining space without padding, as CardList requires.
   */
  scrollable?: boolean;
  /** Enables pull to refresh when `scrollable` is true. */
  onRefresh?: RefreshHandler;
  /** Receives the scroll view when `scrollable` is true. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  background?: 'background' | 'surface';
  testID?: string;
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  toolbar,
  footer,
  scrollable = true,
  onRefresh,
  scrollRef,
  background = 'background',
  testID,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // A tab bar already covers the bottom inset.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const rootStyle = {
    backgroundColor: colors[background],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };

  return (
    <View testID={testID} style={[styles.fill, rootStyle]}>
      {header}
      {/* The row gap collapses when the slots render nothing, which a padding would not. */}
      <View style={styles.pinned}>
        {banner}
        {toolbar}
        <View />
      </View>
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          style={styles.fill}
          contentContainerStyle={styles.content}
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  pinned: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
  },
}));
