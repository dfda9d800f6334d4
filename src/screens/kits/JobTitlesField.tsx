import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CardGroup,
  FieldError,
  IconTile,
  ListRow,
  SectionHeader,
} from '../../components/ui';
import { filterJobTitleOptions, sumEmployeeCounts } from '../../domain/jobTitles';
import type { KitControl } from './kitSchema';
import { useJobTitleOptions } from './useJobTitleOptions';

interface JobTitlesFieldProps {
  control: KitControl;
  kitId: string;
  onPick: (currentJobTitles: string[]) => void;
}

export function JobTitlesField({ control, kitId, onPick }: JobTitlesFieldProps) {
  const { t } = useTranslation('kits');
  const { field, fieldState } = useController({ control, name: 'jobTitles' });
  const { options, isLoaded } = useJobTitleOptions(field.value);
  const titles = filterJobTitleOptions(options, field.value);
  const movedCount = titles.filter(({ kit }) => kit && kit.id !== kitId).length;
  const isEmpty = titles.length === 0;

  return (
    <>
      <SectionHeader
        title={t('jobTitles.title')}
        detail={
          isLoaded && !isEmpty
            ? t('employeeCount', { count: sumEmployeeCounts(titles) })
            : undefined
        }
      />
      <CardGroup>
        <ListRow
          leading={<IconTile icon="account-hard-hat-outline" />}
          title={isEmpty ? t('jobTitles.choose') : t('jobTitles.count', { count: titles.length })}
          titleColor={isEmpty ? 'primary' : undefined}
          subtitle={isEmpty ? t('jobTitles.hint') : titles.map(title => title.name).join(', ')}
          subtitleLineCount={3}
          showChevron
          onPress={() => onPick(field.value)}
        />
      </CardGroup>
      <FieldError message={fieldState.error?.message} />
      {movedCount > 0 && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          message={t('jobTitles.moveNotice', { count: movedCount })}
        />
      )}
    </>
  );
}
