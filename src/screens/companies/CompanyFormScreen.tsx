import type { StaffScreenProps } from '../../navigation/types';
import { CompanyCreator } from './CompanyCreator';
import { CompanyEditor } from './CompanyEditor';

export function CompanyFormScreen({ navigation, route }: StaffScreenProps<'CompanyForm'>) {
  return route.params ? (
    <CompanyEditor companyId={route.params.companyId} onBack={navigation.goBack} />
  ) : (
    <CompanyCreator />
  );
}
