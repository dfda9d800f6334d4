import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../components/ui';

export function InvitationCodeRow() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="email-open-outline" />}
      title={t('invitation.open')}
      showChevron
      onPress={() => navigation.navigate('AcceptInvitation')}
    />
  );
}
