import type { StackScreenProps } from '@react-navigation/stack';

import type { SharedStackParams } from '../../navigation/types';
import { CompanyCreator } from './CompanyCreator';
import { CompanyEditor } from './CompanyEditor';

export function CompanyFormScreen({
  navigation,
  route,
}: StackScreenProps<SharedStackParams, 'CompanyForm'>) {
  return route.params ? (
    <CompanyEditor companyId={route.params.companyId} onBack={navigation.goBack} />
  ) : (
    <CompanyCreator />
  );
}
