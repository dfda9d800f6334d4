import type { DraftLine } from '../../domain/deliveryDraft';
import type { ConfirmMethod, DeliveryInput, PpeFile } from '../../domain/types';

/** The existing record that the delivery form edits. */
export type DraftSource =
  { kind: 'queueEntry'; entryId: string } | { kind: 'revision'; deliveryId: string };

/** The initial values and the save action of a form that edits an existing record. */
export interface DeliveryDraft {
  source: DraftSource;
  title: string;
  /** Why the record needs an edit, shown above the lines. */
  notice?: { title: string; message: string };
  /** The PPE file without the effects of the edited record. */
  file: PpeFile;
  lines: DraftLine[];
  /** Sent unchanged unless the user picks another date. */
  deliveredAt: string;
  confirmMethod: ConfirmMethod;
  /** Locks `confirmMethod`, because the edit deletes a signature and must capture a new one. */
  isSignatureRequired?: boolean;
  /** Saves on the server in place of the queue, which rules out a signature and a location. */
  serverAction?: {
    label: string;
    offlineMessage: string;
    savedMessage: string;
    /** Resolves with the id of the stored delivery. Rejects with the request's error. */
    save: (input: DeliveryInput) => Promise<string>;
  };
}

export interface DraftState {
  /** Undefined while loading and after a failure. */
  draft?: DeliveryDraft;
  failure?: { message: string; retry?: () => void };
}
