import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo, Screen, Text } from '../../components/ui';
import { spacing } from '../../styles';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** A ScreenHeader. Without one, the logo is shown. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, header, footer, children }: AuthLayoutProps) {
  return (
    <Screen background="surface" header={header} footer={footer}>
      <View style={styles.content}>
        {!header && (
          <View style={styles.logo}>
            <Logo />
          </View>
        )}
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{subtitle}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.sm },
  logo: {
    alignItems: 'flex-start',
    paddingTop: spacing.xxl + spacing.lg,
    paddingBottom: spacing.sm,
  },
  heading: { gap: spacing.sm, paddingBottom: spacing.md },
});
