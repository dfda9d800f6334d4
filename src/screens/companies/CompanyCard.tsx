import { useTranslation } from 'react-i18next';

import { Avatar, Badge, CardGroup, IconButton, IconTile, ListRow } from '../../components/ui';
import { isSameScope, type Scope } from '../../domain/snapshot';
import type { Company } from '../../domain/types';
import { joinDetails } from '../../utils/joinDetails';

interface CompanyCardProps {
  company: Company;
  activeScope: Scope | null;
  onSelect: (scope: Scope) => void;
  onEdit: () => void;
}

export function CompanyCard({ company, activeScope, onSelect, onEdit }: CompanyCardProps) {
  const { t } = useTranslation(['companies', 'domain']);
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
      {options.map(({ id, name }) => {
        const scope = { companyId: company.id, unitId: id };
        const isActive = isSameScope(scope, activeScope);
        return (
          <ListRow
            key={id ?? company.id}
            leading={
              <IconTile
                icon={id ? 'factory' : 'view-grid-outline'}
                tone={isActive ? 'primary' : 'neutral'}
              />
            }
            title={name}
            titleColor={isActive ? 'primary' : 'text'}
            badge={isActive && <Badge tone="primary" icon="check" label={t('picker.current')} />}
            accessibilityLabel={joinDetails(name, company.name, isActive && t('picker.current'))}
            showChevron={!isActive}
            onPress={() => onSelect(scope)}
          />
        );
      })}
    </CardGroup>
  );
}
