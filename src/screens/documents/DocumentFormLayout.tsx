import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import { ConfirmationSheet, Screen, ScreenHeader } from '../../components/ui';

interface DocumentFormLayoutProps extends Pick<
  ComponentProps<typeof Screen>,
  'footer' | 'scrollRef'
> {
  title: string;
  discardSheetProps: ComponentProps<typeof ConfirmationSheet>;
  children: ReactNode;
}

export function DocumentFormLayout({
  title,
  discardSheetProps,
  children,
  ...screenProps
}: DocumentFormLayoutProps) {
  const navigation = useNavigation();
  return (
    <Screen
      {...screenProps}
      header={<ScreenHeader title={title} backVariant="close" onBack={navigation.goBack} />}
      banner={<ConnectionRequiredBanner />}
    >
      {children}
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}
