export { createAppStore, type AppStore } from './createAppStore';
export { useAppDispatch, useAppSelector, useAppStore } from './hooks';
export type { AppDispatch, AppThunk, RootState } from './types';

export { getNotificationText } from './push/getNotificationText';
export { changeNotificationPermission, runBackgroundSync } from './push/notificationThunks';
export { acceptInvitation, register, signIn, signOut } from './session/authThunks';
export { updateUser } from './session/userThunks';
export { employeeScopeSelected, scopeSelected, type EmployeeScope } from './slices/activeScope';
export type { AuthStatus } from './slices/auth';
export { notificationPressed, pendingTargetCleared } from './slices/notifications';
export {
  languageSelected,
  permissionBannerRetired,
  themeSelected,
  type LanguagePreference,
  type ThemePreference,
} from './slices/preferences';
export {
  privacyModeEntered,
  privacyModeExited,
  selectIsPrivacyModeActive,
} from './slices/privacyMode';
export {
  enqueueDelivery,
  enqueueEmployee,
  enqueueReturns,
  enqueueSignature,
} from './sync/enqueueThunks';
export {
  discardQueueEntry,
  reassignToExistingEmployee,
  recordBeforeTermination,
  refreshData,
  retryQueueEntry,
  waitForEntryFailure,
} from './sync/queueThunks';

export * from './selectors/kits';
export * from './selectors/notifications';
export * from './selectors/ppeFiles';
export * from './selectors/queue';
export * from './selectors/scope';
export * from './selectors/syncStatus';
export * from './selectors/unreturnedLines';
