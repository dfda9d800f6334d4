import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, opacities, radius, sizes, spacing } from '../../styles';
import { Text } from './Text';

export const IsInsideSheetContext = createContext(false);

interface SheetProps {
  visible: boolean;
  /** Called when the user dismisses the sheet. It must set `visible` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Pinned under the scrollable content. */
  footer?: ReactNode;
  testID?: string;
  children?: ReactNode;
}

/**
 * A modal bottom sheet, as tall as its content.
 *
 * `children` and `footer` render in the portal of BottomSheetModalProvider and receive only the
 * contexts above that provider. The screen's navigation, route and FormProvider are not among them:
 * pass callbacks and `control` as props.
 */
export function Sheet({ visible, ...props }: SheetProps) {
  // An unmounted BottomSheetModal animates out with the content that it last rendered.
  return visible ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  footer,
  testID,
  children,
}: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const modal = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
        handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, []);

  const contentStyle = {
    maxHeight: windowHeight - insets.top - keyboardHeight - sizes.sheetTopOffset,
    paddingBottom: (keyboardHeight > 0 ? 0 : insets.bottom) + spacing.md,
  };

  return (
    <BottomSheetModal
      ref={modal}
      // onDismiss also fires after an unmount, when `onClose` could close a reopened sheet.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      // Dragging the content scrolls it; only the handle drags the sheet.
      enableContentPanningGesture={false}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The defaults merge the whole content into one accessibility element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetView>
        <IsInsideSheetContext value>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            testID={testID}
            style={contentStyle}
          >
            <View style={styles.title}>
              <Text role="heading" variant="sheetTitle" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" color="textSecondary" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </IsInsideSheetContext>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacities.backdrop}
      accessibilityLabel={t('actions.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    ...sizes.sheetHandle,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
