import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLineDueStatus } from '../../domain/dueState';
import type { LineInUse } from '../../domain/types';
import { selectDueContext, useAppSelector } from '../../store';
import { ItemCheckRow } from '../deliveries/ItemCheckRow';
import { useMultipleSelection } from '../deliveries/useMultipleSelection';
import { Button, Sheet } from '../ui';
import { useLineDescription } from './useLineDescription';

interface LinePickerSheetProps {
  title: string;
  lines: LineInUse[];
  onSelect: (lines: LineInUse[]) => void;
  onClose: () => void;
}

export function LinePickerSheet({ title, lines, onSelect, onClose }: LinePickerSheetProps) {
  const { t } = useTranslation('returns');
  const dueContext = useAppSelector(selectDueContext);
  const describeLine = useLineDescription();
  const { setSelectedItems, isSelected, toggleItem } = useMultipleSelection<LineInUse>();
  const selectedLines = lines.filter(isSelected);
  const isAllSelected = selectedLines.length === lines.length;

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="text"
            size="small"
            label={t(isAllSelected ? 'picker.selectNone' : 'picker.selectAll')}
            onPress={() => setSelectedItems(isAllSelected ? [] : lines)}
          />
          <Button
            label={t('picker.continue', { count: selectedLines.length })}
            disabled={selectedLines.length === 0}
            onPress={() => onSelect(selectedLines)}
          />
        </>
      }
    >
      <View>
        {lines.map(line => (
          <ItemCheckRow
            key={line.id}
            title={line.itemName}
            subtitle={describeLine(line)}
            category={line.category}
            dueStatus={getLineDueStatus(line, dueContext)}
            checked={isSelected(line)}
            onPress={() => toggleItem(line)}
          />
        ))}
      </View>
    </Sheet>
  );
}
