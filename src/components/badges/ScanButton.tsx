import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';

export function ScanButton(props: Pick<ComponentProps<typeof IconButton>, 'variant' | 'onPress'>) {
  const { t } = useTranslation('badges');
  return <IconButton variant="plain" icon="qrcode-scan" label={t('scan')} {...props} />;
}
