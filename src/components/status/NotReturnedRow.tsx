import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectUnreturnedLineCount, useAppSelector } from '../../store';
import { CardGroup, IconTile, ListRow } from '../ui';

/** Opens the list of the lines that terminated employees have not returned. */
export function NotReturnedRow() {
  const { t } = useTranslation('status');
  const navigation = useNavigation();
  const lineCount = useAppSelector(selectUnreturnedLineCount);
  return (
    <ListRow
      leading={<IconTile icon="keyboard-return" tone={lineCount > 0 ? 'danger' : 'primary'} />}
      title={t('notReturned.title')}
      subtitle={t('notReturned.summary', { count: lineCount })}
      showChevron
      onPress={() => navigation.navigate('NotReturned')}
    />
  );
}

/** Renders nothing while every line is returned. */
export function NotReturnedCard() {
  const lineCount = useAppSelector(selectUnreturnedLineCount);
  return (
    lineCount > 0 && (
      <CardGroup>
        <NotReturnedRow />
      </CardGroup>
    )
  );
}
