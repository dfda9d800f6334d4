import type { DueStatus } from '../../domain/dueState';
import type { Tone } from '../../styles';

/** The tone of a due badge or progress bar. */
export const DUE_TONES: Record<DueStatus, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  fine: 'success',
  none: 'neutral',
};
