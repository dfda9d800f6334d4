import { useEffect } from 'react';
import { Pressable, Text } from 'react-native';

import type { AppServices } from './services/AppServices';
import { ServicesProvider } from './services/ServicesContext';

export function App({ services }: { services: AppServices }) {
  useEffect(() => {
    services.splashScreen.hide();
  }, [services]);

  return (
    <ServicesProvider services={services}>
      <Pressable accessibilityRole="button">
        <Text>Sign in</Text>
      </Pressable>
    </ServicesProvider>
  );
}
