import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { borderWidths, createThemedStyles, radius, shadows, spacing } from '../../styles';

/** A padded surface whose children are 12 points apart. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useCardStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with a divider between each two direct children. */
export function CardGroup({ children, testID }: { children: ReactNode; testID?: string }) {
  const styles = useCardStyles();
  return (
    <View testID={testID} style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export const useCardStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.md },
  clipped: { overflow: 'hidden' },
  divider: { height: borderWidths.thin, backgroundColor: colors.border },
}));
