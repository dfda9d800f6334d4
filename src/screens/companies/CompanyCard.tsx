import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  CardGroup,
  IconButton,
  IconTile,
  ListRow,
  type IconName,
} from '../../components/ui';
import { isSameScope, type Scope } from '../../domain/snapshot';
import type { Company } from '../../domain/types';
import type { EmployeeScope } from '../../store';
import { joinDetails } from '../../utils/joinDetails';

interface CompanyCardProps {
  company: Company;
  activeScope: Scope | null;
  isMyPpeActive: boolean;
  onSelect: (scope: Scope) => void;
  onSelectMyPpe: (scope: EmployeeScope) => void;
  onEdit: () => void;
}

export function CompanyCard({
  company,
  activeScope,
  isMyPpeActive,
  onSelect,
  onSelectMyPpe,
  onEdit,
}: CompanyCardProps) {
  const { t } = useTranslation(['companies', 'domain', 'myPpe']);
  const { employeeId } = company;
  const units = company.units.filter(unit => !unit.archived);
  // The former employees of an archived unit are reachable only through "All units".
  const hasAllUnitsOption = company.units.length > 1 || units.length === 0;
  const options = hasAllUnitsOption ? [...units, { id: null, name: t('allUnits') }] : units;

  return (
    <CardGroup>
      <ListRow
        leading={<Avatar name={company.name} />}
        title={company.name}
        subtitle={joinDetails(t(`domain:role.${company.role}`), company.taxId)}
        trailingAction={
          company.role === 'admin' && (
            <IconButton
              icon="pencil-outline"
              label={t('picker.edit', { name: company.name })}
              onPress={onEdit}
            />
          )
        }
      />
      {company.role !== 'employee' &&
        options.map(({ id, name }) => {
          const scope = { companyId: company.id, unitId: id };
          return (
            <ScopeRow
              key={id ?? company.id}
              icon={id ? 'factory' : 'view-grid-outline'}
              name={name}
              companyName={company.name}
              isActive={isSameScope(scope, activeScope)}
              onPress={() => onSelect(scope)}
            />
          );
        })}
      {employeeId !== null && (
        <ScopeRow
          icon="hard-hat"
          name={t('myPpe:tabs.myPpe')}
          companyName={company.name}
          isActive={isMyPpeActive}
          onPress={() => onSelectMyPpe({ companyId: company.id, employeeId })}
        />
      )}
    </CardGroup>
  );
}

interface ScopeRowProps {
  icon: IconName;
  name: string;
  companyName: string;
  isActive: boolean;
  onPress: () => void;
}

function ScopeRow({ icon, name, companyName, isActive, onPress }: ScopeRowProps) {
  const { t } = useTranslation('companies');
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isActive ? 'primary' : 'neutral'} />}
      title={name}
      titleColor={isActive ? 'primary' : 'text'}
      badge={isActive && <Badge tone="primary" icon="check" label={t('picker.current')} />}
      accessibilityLabel={joinDetails(name, companyName, isActive && t('picker.current'))}
      showChevron={!isActive}
      onPress={onPress}
    />
  );
}
