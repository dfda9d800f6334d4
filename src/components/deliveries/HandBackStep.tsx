import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ConfirmationSheet,
  EmptyState,
  HoldButton,
  Screen,
  type ButtonProps,
} from '../ui';
import { usePrivacyMode } from './usePrivacyMode';

interface HandBackStepProps {
  /** Confirms the save that preceded the step. It must not name another employee. */
  successMessage?: string;
  /** An action that is safe for the employee, such as returning to the signature. */
  secondaryAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  onUnlock: () => void;
}

/**
 * A full screen between an employee's signature and other employees' data. The caller must block
 * the removal of its route until `onUnlock`.
 */
export function HandBackStep({ successMessage, secondaryAction, onUnlock }: HandBackStepProps) {
  const { t } = useTranslation('deliveries');
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  usePrivacyMode();

  return (
    <Screen
      testID="hand-back"
      banner={successMessage && <Banner tone="success" icon="check" message={successMessage} />}
      footer={
        <>
          <HoldButton
            testID="hand-back-hold"
            icon="gesture-tap-hold"
            label={t('handBack.hold')}
            onHold={onUnlock}
          />
          <Button
            variant="text"
            size="medium"
            label={t('handBack.alternative')}
            onPress={() => setIsConfirmationOpen(true)}
          />
        </>
      }
    >
      <EmptyState
        icon="cellphone-lock"
        title={t('handBack.title')}
        message={t('handBack.message')}
        secondaryAction={secondaryAction}
      />
      <ConfirmationSheet
        visible={isConfirmationOpen}
        {...t('handBack.confirmation', { returnObjects: true })}
        onConfirm={() => {
          setIsConfirmationOpen(false);
          onUnlock();
        }}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </Screen>
  );
}
