import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '../services/AppServices';
import type { AuthTokens } from '../services/TokenStore';
import type { ApiResult } from './api/httpClient';
import type { Notifier } from './push/notifier';
import type { createRootReducer } from './rootReducer';
import type { QueueStorage } from './storage/queueStorage';
import type { SnapshotStorage } from './storage/snapshotStorage';
import type { SyncEngine } from './sync/syncEngine';

/** The resources of one signed-in user. Nothing in it is reused by the next sign-in. */
export interface Session {
  tokens: AuthTokens;
  /** The refresh in flight, shared by every request that received a 401. */
  tokenRefresh: Promise<ApiResult> | null;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  queueStorage: QueueStorage;
  snapshotStorage: SnapshotStorage;
  syncEngine: SyncEngine;
  notifier: Notifier;
  /** Signs out because the server refused the tokens. */
  expire(): void;
  /** Aborts the requests and timers. Resolves when the session writes nothing further. */
  stop(): Promise<void>;
}

/** The extra argument of every thunk. */
export interface StoreContext {
  services: AppServices;
  session: Session | null;
  /** Resolves when the stored session is resumed, or found missing. */
  sessionRestoration: Promise<void>;
  /** Resolves when the previous session's data is deleted. */
  sessionCleanup: Promise<void>;
  isDisposed: boolean;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
