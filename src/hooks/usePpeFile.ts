import type { PpeFile } from '../domain/types';
import { selectPpeFile, useAppSelector } from '../store';

/** Returns the file with its queue entries applied, or undefined outside the active scope. */
export function usePpeFile(employeeId: string): PpeFile | undefined {
  return useAppSelector(state => selectPpeFile(state, employeeId));
}
