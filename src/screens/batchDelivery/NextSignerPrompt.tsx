import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Avatar, Banner, Button, Screen, Text } from '../../components/ui';
import { spacing } from '../../styles';
import { getFirstName } from '../../utils/getFirstName';

/** The second tap of a double tap on the previous step must not open or skip this employee. */
const INPUT_DELAY_MS = 500;

interface NextSignerPromptProps {
  header: ReactNode;
  employeeName: string;
  isPreviousSaved: boolean;
  onBegin: () => void;
  onSkip: () => void;
}

/** The previous signer sees this step, so it shows nothing of the next one but their name. */
export function NextSignerPrompt(props: NextSignerPromptProps) {
  const { header, employeeName, isPreviousSaved, onBegin, onSkip } = props;
  const { t } = useTranslation('batchDelivery');
  const [isInputEnabled, setIsInputEnabled] = useState(false);
  const title = t('signing.passTo', { name: employeeName });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(() => setIsInputEnabled(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [title]);

  return (
    <Screen
      header={header}
      banner={
        isPreviousSaved && (
          <Banner tone="success" icon="check-circle" message={t('signing.saved')} />
        )
      }
      footer={
        <>
          <Button
            label={t('signing.begin', { name: getFirstName(employeeName) })}
            disabled={!isInputEnabled}
            onPress={onBegin}
          />
          <Button
            variant="text"
            size="medium"
            label={t('signing.skip')}
            disabled={!isInputEnabled}
            onPress={onSkip}
          />
        </>
      }
    >
      <View style={styles.content}>
        <Avatar name={employeeName} size="hero" />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {t('signing.instruction')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
