import type { Unit } from '../../domain/types';
import {
  isApiError,
  useCreateUnitMutation,
  useUpdateCompanyMutation,
  useUpdateUnitMutation,
} from '../../store/api';
import type { CompanyFormState, CompanyValues } from './companySchema';

/** Moves the field messages of a unit request's `error` to the form field of the unit at `index`. */
function mapUnitError(error: unknown, index: number): unknown {
  const message = isApiError(error) && (error.fields?.name ?? error.fields?.archived);
  return message ? { ...error, fields: { [`units.${index}.name`]: message } } : error;
}

/**
 * Returns a function that stores an edit of a company, one request per changed unit. It compares
 * with the stored units, so calling it again after a failure sends only what is missing.
 */
export function useCompanyUpdate(companyId: string) {
  const [updateCompany] = useUpdateCompanyMutation();
  const [createUnit] = useCreateUnitMutation();
  const [updateUnit] = useUpdateUnitMutation();

  async function saveUnit(
    storedUnits: Unit[],
    { unitId, name, archived }: CompanyValues['units'][number],
  ) {
    // The match by name finds a unit whose creation was stored but whose response was lost.
    const storedUnit = storedUnits.find(unit => (unitId ? unit.id === unitId : unit.name === name));
    if (storedUnit === undefined) {
      return createUnit({ companyId, unitInput: { name } }).unwrap();
    }
    if (storedUnit.name === name && storedUnit.archived === archived) {
      return storedUnit;
    }
    return updateUnit({ companyId, unitId: storedUnit.id, unitPatch: { name, archived } }).unwrap();
  }

  return async ({ units, ...companyPatch }: CompanyValues, form: CompanyFormState) => {
    // Unlike a query, which can be served from the cache, the response lists the current units.
    const stored = await updateCompany({ companyId, companyPatch }).unwrap();
    const unlistedUnits = stored.units.filter(({ id }) => !units.some(unit => unit.unitId === id));
    for (const [index, unit] of units.entries()) {
      try {
        const savedUnit = await saveUnit(unit.unitId ? stored.units : unlistedUnits, unit);
        form.setValue(`units.${index}.unitId`, savedUnit.id);
      } catch (error) {
        throw mapUnitError(error, index);
      }
    }
  };
}
