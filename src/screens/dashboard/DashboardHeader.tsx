import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScanButton } from '../../components/badges/ScanButton';
import { InboxButton } from '../../components/notifications/InboxButton';
import { Avatar, TabHeader, Touchable } from '../../components/ui';
import {
  selectActiveCompany,
  selectActiveUnit,
  selectCurrentUser,
  useAppSelector,
} from '../../store';
import { sizes } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';

export function DashboardHeader() {
  const { t } = useTranslation(['dashboard', 'common', 'companies']);
  const navigation = useNavigation();
  const company = useAppSelector(selectActiveCompany);
  const unit = useAppSelector(selectActiveUnit);
  const user = useAppSelector(selectCurrentUser);
  // The names arrive with the snapshot, and the switcher must also work when that fails to load.
  const title = company === null ? t('common:tabs.home') : (unit?.name ?? t('companies:allUnits'));

  return (
    <TabHeader
      overline={company?.name}
      title={title}
      titleAccessibilityLabel={t('switchScope', { scope: joinDetails(company?.name, title) })}
      onTitlePress={() => navigation.navigate('CompanyPicker')}
      action={
        <>
          <ScanButton
            variant="outlined"
            onPress={() => navigation.navigate('BadgeScan', { destination: 'PpeFile' })}
          />
          <InboxButton />
          {user && (
            <Touchable
              aria-label={t('openSettings')}
              onPress={() => navigation.navigate('Settings')}
              style={styles.avatarButton}
            >
              <Avatar name={user.name} />
            </Touchable>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatarButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
