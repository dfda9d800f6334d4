export { createAppStore, type AppStore } from './createAppStore';
export { useAppDispatch, useAppSelector, useAppStore } from './hooks';
export type { AppDispatch, AppThunk, RootState } from './types';

export { register, signIn, signOut } from './session/authThunks';
export { scopeSelected } from './slices/activeScope';
export type { AuthStatus } from './slices/auth';
export {
  languageSelected,
  themeSelected,
  type LanguagePreference,
  type ThemePreference,
} from './slices/preferences';
export {
  discardQueueEntry,
  enqueueDelivery,
  enqueueReturns,
  refreshData,
  retryQueueEntry,
} from './sync/queueThunks';

export * from './selectors/ppeFiles';
export * from './selectors/queue';
export * from './selectors/scope';
export * from './selectors/syncStatus';
