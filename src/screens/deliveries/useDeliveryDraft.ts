import { useState } from 'react';

import type { DraftSource, DraftState } from '../../components/deliveries/draftSource';
import type { PpeFile } from '../../domain/types';
import { useRevisionDraft } from './useRevisionDraft';
import { useQueueEntryDraft } from './useQueueEntryDraft';

/**
 * Turns `source` into the form's initial values and save action. Each kind has a hook, which
 * returns an empty state for the other kinds.
 */
export function useDeliveryDraft(file: PpeFile, source: DraftSource): DraftState {
  const statesByKind: Record<DraftSource['kind'], DraftState> = {
    queueEntry: useQueueEntryDraft(file, source),
    revision: useRevisionDraft(file, source),
  };
  const state = statesByKind[source.kind];

  // The first draft is final: a later change of the record must not discard the user's input.
  const [draft, setDraft] = useState(state.draft);
  if (draft === undefined && state.draft !== undefined) {
    setDraft(state.draft);
  }
  return draft ? { draft } : state;
}
