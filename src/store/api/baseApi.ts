import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export const TAG_TYPES = [
  'Company',
  'Alert',
  'Document',
  'History',
  'Invitation',
  'JobTitle',
  'Notification',
] as const;

/** The API without endpoints. generatedApi.ts injects those of openapi.yaml. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
