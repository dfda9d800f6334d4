import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SnapshotList } from '../../components/sync/SnapshotList';
import { Button, CardGroup, IconTile, ListRow, Sheet } from '../../components/ui';
import type { JobTitleOption } from '../../domain/jobTitles';
import type { Kit } from '../../domain/types';
import { selectCanAdminister, selectKits, useAppSelector } from '../../store';

interface UnassignedJobTitleListProps {
  jobTitles: JobTitleOption[];
  empty: ReactElement;
}

/** For an admin, a row opens a new or existing kit with the job title added. */
export function UnassignedJobTitleList({ jobTitles, empty }: UnassignedJobTitleListProps) {
  const { t } = useTranslation('kits');
  const navigation = useNavigation();
  const kits = useAppSelector(selectKits).filter(kit => !kit.archived);
  const canAdminister = useAppSelector(selectCanAdminister);
  const [selectedName, setSelectedName] = useState<string>();

  function openKit(jobTitle: string, kit?: Kit) {
    setSelectedName(undefined);
    navigation.navigate('Kit', {
      kitId: kit?.id,
      jobTitles: [...(kit?.jobTitles ?? []), jobTitle],
    });
  }

  return (
    <>
      <SnapshotList
        sections={[{ key: 'jobTitles', items: jobTitles }]}
        getItemKey={title => title.key}
        renderItem={({ name, employeeCount }) => (
          <ListRow
            leading={<IconTile icon="account-hard-hat-outline" tone="warning" />}
            title={name}
            subtitle={t('employeeCount', { count: employeeCount })}
            showChevron={canAdminister}
            onPress={
              canAdminister
                ? () => (kits.length > 0 ? setSelectedName(name) : openKit(name))
                : undefined
            }
          />
        )}
        empty={empty}
      />
      {selectedName !== undefined && (
        <Sheet
          visible
          title={t('unassigned.chooseKit')}
          subtitle={selectedName}
          onClose={() => setSelectedName(undefined)}
          footer={
            <Button
              variant="secondary"
              icon="plus"
              label={t('form.newTitle')}
              onPress={() => openKit(selectedName)}
            />
          }
        >
          <CardGroup>
            {kits.map(kit => (
              <ListRow
                key={kit.id}
                title={kit.name}
                subtitle={kit.jobTitles.join(', ')}
                subtitleLineCount={1}
                showChevron
                onPress={() => openKit(selectedName, kit)}
              />
            ))}
          </CardGroup>
        </Sheet>
      )}
    </>
  );
}
