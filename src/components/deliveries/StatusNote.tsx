import type { ColorName } from '../../styles';
import { Icon, Text, type IconName } from '../ui';

interface StatusNoteProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

/** A line of secondary text after an icon. It is a Text, so it can be a ListRow's subtitle. */
export function StatusNote({ icon, color, text }: StatusNoteProps) {
  return (
    <Text variant="secondary" color={color}>
      <Icon name={icon} size="xs" color={color} /> {text}
    </Text>
  );
}
