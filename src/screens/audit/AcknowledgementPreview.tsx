import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '../../components/ui';
import { borderWidths, createThemedStyles, radius, sizes, spacing } from '../../styles';

/** The acknowledgement in the type and position that it has on the signature screen. */
export function AcknowledgementPreview({ text }: { text: string }) {
  const { t } = useTranslation(['audit', 'common']);
  const styles = useStyles();
  return (
    <Card testID="acknowledgement-preview">
      <Text variant="secondary" color="textSecondary">
        {text}
      </Text>
      <View aria-hidden style={styles.signatureArea}>
        <Icon name="draw" />
        <Text variant="secondary" color="textSecondary" align="center">
          {t('acknowledgement.signatureArea')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  signatureArea: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.row,
    padding: spacing.md,
    borderWidth: borderWidths.thin,
    borderStyle: 'dashed',
    borderColor: colors.primaryBorder,
    borderRadius: radius.card,
  },
}));
