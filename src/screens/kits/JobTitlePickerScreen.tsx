import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CardGroup,
  CardList,
  Checkbox,
  ConfirmationSheet,
  EmptyState,
  IconTile,
  ListRow,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components/ui';
import type { JobTitleOption } from '../../domain/jobTitles';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { createSearchMatcher, normalizeSearchText } from '../../domain/search';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { StaffScreenProps } from '../../navigation/types';
import { JobTitleCheckRow } from './JobTitleCheckRow';
import { useJobTitleOptions } from './useJobTitleOptions';

export function JobTitlePickerScreen({ navigation, route }: StaffScreenProps<'JobTitlePicker'>) {
  const { t } = useTranslation(['kits', 'common']);
  const { kitId, jobTitles: initialNames } = route.params;
  const [query, setQuery] = useState('');
  const [additionalNames, setAdditionalNames] = useState(initialNames);
  const [initialKeys] = useState(() => new Set(initialNames.map(normalizeSearchText)));
  const [selectedKeys, setSelectedKeys] = useState(initialKeys);
  const { options, isLoaded, isError, refetch } = useJobTitleOptions(additionalNames);
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(selectedKeys !== initialKeys);

  const isLoading = !isLoaded && !isError;
  const results = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return isLoading ? [] : options.filter(option => matchesQuery(option.key));
  }, [isLoading, options, query]);
  const newName = query.trim();
  const newKey = normalizeSearchText(query);
  const canAddTitle =
    !isLoading &&
    newKey !== '' &&
    newName.length <= MAX_NAME_LENGTH &&
    options.every(({ key }) => key !== newKey);

  function setSelected(titles: Pick<JobTitleOption, 'key'>[], isSelected: boolean) {
    const keys = new Set(selectedKeys);
    titles.forEach(({ key }) => (isSelected ? keys.add(key) : keys.delete(key)));
    setSelectedKeys(keys);
  }

  function addTitle() {
    setAdditionalNames([...additionalNames, newName]);
    setSelected([{ key: newKey }], true);
  }

  function confirmSelection() {
    const jobTitles = options.filter(({ key }) => selectedKeys.has(key)).map(({ name }) => name);
    allowRemoval();
    navigation.popTo('Kit', { kitId, jobTitles });
  }

  const emptyState = (
    <EmptyState
      icon="account-hard-hat-outline"
      title={t('picker.emptyTitle')}
      message={t('picker.emptyMessage')}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('jobTitles.title')} onBack={navigation.goBack} />}
      banner={
        isError &&
        !isLoaded && (
          <Banner
            tone="warning"
            message={t('picker.loadFailed')}
            action={{ label: t('common:actions.retry'), onPress: refetch }}
          />
        )
      }
      toolbar={
        <>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('picker.search')}
            testID="job-title-search"
          />
          {results.length > 1 && (
            <Checkbox
              label={t('picker.selectAll', { total: results.length })}
              checked={results.every(({ key }) => selectedKeys.has(key))}
              onChange={isChecked => setSelected(results, isChecked)}
            />
          )}
        </>
      }
      footer={
        <Button
          label={t('picker.confirm', { count: selectedKeys.size })}
          onPress={confirmSelection}
        />
      }
    >
      <CardList
        sections={[{ key: 'jobTitles', items: results }]}
        getItemKey={option => option.key}
        renderItem={option => (
          <JobTitleCheckRow
            option={option}
            kitId={kitId}
            checked={selectedKeys.has(option.key)}
            onChange={isChecked => setSelected([option], isChecked)}
          />
        )}
        empty={isLoading ? <ListSkeleton /> : canAddTitle ? undefined : emptyState}
        footer={
          canAddTitle && (
            <CardGroup>
              <ListRow
                leading={<IconTile icon="plus" />}
                title={t('picker.add', { name: newName })}
                titleColor="primary"
                subtitle={t('picker.addHint')}
                onPress={addTitle}
              />
            </CardGroup>
          )
        }
      />
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}
