// The domain model is the API contract. The import is type-only, so it adds no runtime dependency.
// eslint-disable-next-line no-restricted-imports
export type * from '../store/api/generatedApi';
