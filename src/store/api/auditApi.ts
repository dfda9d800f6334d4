import { api, cursorPaging, type Filter, type PageCursor } from './api';
import type {
  AcknowledgementVersionList,
  AuditEntryList,
  AuditExportList,
  AuditScopeInput,
  ComplianceFindingKind,
  ComplianceFindingList,
  ListAuditEntriesApiArg,
} from './generatedApi';

interface CompanyKey {
  companyId: string;
}

export type AuditLogFilter = Omit<Filter<ListAuditEntriesApiArg>, 'companyId'>;

/** The endpoints of acknowledgements, audit exports, findings and the audit log. */
export const auditApi = api
  .enhanceEndpoints({
    addTagTypes: ['AuditExport'],
    endpoints: {
      createAcknowledgement: {
        invalidatesTags: ['History'],
        extraOptions: { changesSnapshot: true },
      },
      // An earlier result must never be shown as that of a new verification.
      verifyAuditLog: { keepUnusedDataFor: 0 },
      createAuditExport: { invalidatesTags: ['AuditExport'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listAcknowledgementPages: build.infiniteQuery<
        AcknowledgementVersionList,
        CompanyKey,
        PageCursor
      >({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: { companyId }, pageParam }) => ({
          url: `/companies/${companyId}/acknowledgements`,
          params: { cursor: pageParam ?? undefined },
        }),
        providesTags: ['History'],
        extraOptions: { responseCache: 'lists' },
      }),
      listAuditExportPages: build.infiniteQuery<AuditExportList, CompanyKey, PageCursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: { companyId }, pageParam }) => ({
          url: `/companies/${companyId}/exports`,
          params: { cursor: pageParam ?? undefined },
        }),
        providesTags: ['AuditExport', 'History'],
      }),
      listAuditEntryPages: build.infiniteQuery<
        AuditEntryList,
        CompanyKey & AuditLogFilter,
        PageCursor
      >({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: { companyId, ...filter }, pageParam }) => ({
          url: `/companies/${companyId}/audit-log`,
          params: { ...filter, cursor: pageParam ?? undefined },
        }),
        providesTags: ['History'],
      }),
      /** Without `kind`, the single page holds only the counts. */
      listFindingPages: build.infiniteQuery<
        ComplianceFindingList,
        CompanyKey & { scope: AuditScopeInput; kind?: ComplianceFindingKind },
        PageCursor
      >({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: { companyId, scope, kind }, pageParam }) => ({
          url: `/companies/${companyId}/compliance-findings/search`,
          method: 'POST',
          body: { scope, kind, cursor: pageParam ?? undefined },
        }),
        providesTags: ['History'],
      }),
    }),
  });
