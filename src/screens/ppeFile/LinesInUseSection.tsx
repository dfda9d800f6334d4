import { useTranslation } from 'react-i18next';

import { LineRow } from '../../components/ppeFile/LineRow';
import { CardGroup, IconTile, ListRow, SectionHeader } from '../../components/ui';
import type { DueContext } from '../../domain/dueState';
import { sortLinesByDueDate } from '../../domain/lines';
import type { LineInUse } from '../../domain/types';

interface LinesInUseSectionProps {
  lines: LineInUse[];
  dueContext: DueContext;
  isTerminated: boolean;
  canDeliver: boolean;
  onLinePress: (lineId: string) => void;
}

export function LinesInUseSection({
  lines,
  dueContext,
  isTerminated,
  canDeliver,
  onLinePress,
}: LinesInUseSectionProps) {
  const { t } = useTranslation(['ppeFile', 'common']);
  const isEmpty = lines.length === 0;
  return (
    <>
      <SectionHeader
        title={t('inUse.title')}
        detail={isEmpty ? undefined : t('common:itemCount', { count: lines.length })}
      />
      <CardGroup testID="lines-in-use">
        {sortLinesByDueDate(lines).map(line => (
          <LineRow
            key={line.id}
            line={line}
            dueContext={dueContext}
            isNotReturned={isTerminated}
            onPress={() => onLinePress(line.id)}
          />
        ))}
        {isEmpty && (
          <ListRow
            leading={<IconTile icon={isTerminated ? 'check' : 'hard-hat'} tone="neutral" />}
            title={t(isTerminated ? 'inUse.nothingToReturn' : 'inUse.emptyTitle')}
            subtitle={canDeliver && t('inUse.emptyMessage')}
          />
        )}
      </CardGroup>
    </>
  );
}
