import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 *
 * Render `<ConfirmationSheet {...discardSheetProps} />` in the screen. After a successful save,
 * call `allowRemoval()` and then navigate.
 */
export function useDiscardConfirmation(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because the caller navigates before a state update would be rendered.
  const isRemovalAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const allowRemoval = useCallback(() => {
    isRemovalAllowed.current = true;
  }, []);

  return {
    allowRemoval,
    discardSheetProps: {
      visible: blockedAction !== null,
      tone: 'danger' as const,
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      onClose: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      },
    },
  };
}
