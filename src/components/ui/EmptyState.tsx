import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme, type Tone } from '../../styles';
import { Button, type ButtonProps } from './Button';
import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

interface EmptyStateProps {
  icon: IconName;
  /** The icons of the two tiles at the top left and bottom right of the illustration. */
  satelliteIcons?: readonly [IconName, IconName];
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  testID?: string;
}

export function EmptyState({
  icon,
  satelliteIcons,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
  testID,
}: EmptyStateProps) {
  const cardStyles = useCardStyles();
  const { colors } = useTheme();
  return (
    <View testID={testID} style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon name={icon} size="illustration" color={tone} />
        </View>
        {satelliteIcons && (
          <>
            <View style={[cardStyles.card, styles.satellite, styles.topSatellite]}>
              <Icon name={satelliteIcons[0]} size="xl" color="primary" />
            </View>
            <View style={[cardStyles.card, styles.satellite, styles.bottomSatellite]}>
              <Icon name={satelliteIcons[1]} size="xl" color="warning" />
            </View>
          </>
        )}
      </View>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
    </View>
  );
}

const { width, circle, satellite } = sizes.illustration;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  illustration: { width, alignSelf: 'center', alignItems: 'center', marginBottom: spacing.sm },
  circle: {
    width: circle,
    height: circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  satellite: {
    position: 'absolute',
    width: satellite,
    height: satellite,
    alignItems: 'center',
    justifyContent: 'center',
  },
  topSatellite: { top: spacing.xl, left: 0, transform: [{ rotate: '-10deg' }] },
  bottomSatellite: { bottom: spacing.lg, right: 0, transform: [{ rotate: '10deg' }] },
  action: { marginTop: spacing.md },
});
