import { selectIsOffline, selectPpeFile, useAppStore } from '../../store';

/** Returns a predicate: whether to open the link sheet after saving an online request. */
export function useLinkOffer() {
  const store = useAppStore();
  return (employeeId: string): boolean => {
    const state = store.getState();
    return !selectIsOffline(state) && selectPpeFile(state, employeeId)?.employee.userId === null;
  };
}
