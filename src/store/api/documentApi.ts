import { api, cursorPaging, historyCache, type Filter, type PageCursor } from './api';
import type { DocumentList, ListDocumentsApiArg } from './generatedApi';

/** Documents use the history cache, so that searches do not evict the alerts and the companies. */
export const documentApi = api
  .enhanceEndpoints({
    endpoints: {
      getDocument: { providesTags: ['Document'], extraOptions: historyCache },
      updateDocument: { invalidatesTags: ['Document'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listDocumentPages: build.infiniteQuery<DocumentList, Filter<ListDocumentsApiArg>, PageCursor>(
        {
          infiniteQueryOptions: cursorPaging,
          query: ({ queryArg: { companyId, ...params }, pageParam }) => ({
            url: `/companies/${companyId}/documents`,
            params: {
              ...params,

              cursor: pageParam ?? undefined,
            },
          }),
          providesTags: ['Document'],
          extraOptions: historyCache,
        },
      ),
    }),
  });
