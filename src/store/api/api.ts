import type { EndpointOptions } from './baseQuery';
import {
  generatedApi,
  type AlertList,
  type CompanyList,
  type Delivery,
  type GetDeliverySignatureApiArg,
  type ListAlertsApiArg,
  type ListTimelineEntriesApiArg,
  type NotificationList,
  type TimelineEntryList,
} from './generatedApi';

export const MAX_PAGE_SIZE = 200;
const TIMELINE_PAGE_SIZE = 20;
const NOTIFICATION_PAGE_SIZE = 30;

export type Filter<Arguments> = Omit<Arguments, 'cursor' | 'limit'>;
export type PageCursor = string | null;

export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: PageCursor }) => page.nextCursor,
};

const listCache: EndpointOptions = { responseCache: 'lists' };
export const historyCache: EndpointOptions = { responseCache: 'history' };

// The sync engine invalidates the Alert and History tags whenever a pull finds a change.
const snapshotMutation = { extraOptions: { changesSnapshot: true } };
const companyMutation = { ...snapshotMutation, invalidatesTags: ['Company' as const] };
const invitationMutation = { invalidatesTags: ['Invitation' as const] };

/** The generated endpoints with their cache behavior, and the endpoints that OpenAPI cannot express. */
export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getCompany: { providesTags: ['Company'], extraOptions: listCache },
      getAlertCounts: { providesTags: ['Alert', 'Document'], extraOptions: listCache },
      getForecast: { providesTags: ['Alert'], extraOptions: listCache },
      getEmployee: { providesTags: ['History'], extraOptions: historyCache },
      getDelivery: { providesTags: ['History'], extraOptions: historyCache },
      listJobTitles: { providesTags: ['JobTitle'], extraOptions: listCache },
      listInvitations: { providesTags: ['Invitation'] },

      markNotificationsRead: { invalidatesTags: ['Notification'] },
      createCompany: { invalidatesTags: ['Company'] },
      updateCompany: companyMutation,
      createUnit: companyMutation,
      updateUnit: companyMutation,
      createInvitation: invitationMutation,
      resendInvitation: invitationMutation,
      revokeInvitation: invitationMutation,
      createEmployee: invitationMutation,
      updateEmployee: snapshotMutation,
      createStatusChange: snapshotMutation,
      voidStatusChange: snapshotMutation,
      createPpeItem: snapshotMutation,
      updatePpeItem: snapshotMutation,
      createKit: snapshotMutation,
      updateKit: snapshotMutation,
      reviseDelivery: snapshotMutation,
      voidDelivery: snapshotMutation,
      voidReturn: snapshotMutation,
      // A refusal also invalidates, so a changed revision is displayed again.
      confirmDelivery: { invalidatesTags: ['History'] },
      disputeDelivery: { invalidatesTags: ['History'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listCompanyPages: build.infiniteQuery<CompanyList, void, PageCursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({ pageParam }) => ({
          url: '/companies',
          params: { cursor: pageParam ?? undefined, limit: MAX_PAGE_SIZE },
        }),
        providesTags: ['Company'],
        extraOptions: listCache,
      }),
      listTimelinePages: build.infiniteQuery<
        TimelineEntryList,
        Filter<ListTimelineEntriesApiArg>,
        PageCursor
      >({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: { companyId, employeeId }, pageParam }) => ({
          url: `/companies/${companyId}/employees/${employeeId}/timeline`,
          params: { cursor: pageParam ?? undefined, limit: TIMELINE_PAGE_SIZE },
        }),
        providesTags: ['History'],
        extraOptions: historyCache,
      }),
      listAlertPages: build.infiniteQuery<AlertList, Filter<ListAlertsApiArg>, PageCursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: { companyId, kind, state, urgency, unitId }, pageParam }) => ({
          url: `/companies/${companyId}/alerts`,
          params: { kind, state, urgency, unitId, cursor: pageParam ?? undefined },
        }),
        providesTags: (_data, _error, { kind }) =>
          kind === 'document_expiry' ? ['Alert', 'Document'] : ['Alert'],
        extraOptions: listCache,
      }),
      listNotificationPages: build.infiniteQuery<NotificationList, void, PageCursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({ pageParam }) => ({
          url: '/me/notifications',
          params: { cursor: pageParam ?? undefined, limit: NOTIFICATION_PAGE_SIZE },
        }),
        providesTags: ['Notification'],
        extraOptions: listCache,
      }),
      /** A mutation, so that the response bypasses both caches. */
      fetchNewestNotifications: build.mutation<NotificationList, number>({
        query: limit => ({ url: '/me/notifications', params: { limit } }),
      }),
      /** Gives a data URI for <Image>, which cannot refresh an expired bearer token itself. */
      getSignatureDataUri: build.query<string, GetDeliverySignatureApiArg>({
        query: ({ companyId, deliveryId }) => ({
          url: `/companies/${companyId}/deliveries/${deliveryId}/signature`,
        }),
      }),
      uploadSignature: build.mutation<Delivery, GetDeliverySignatureApiArg & { body: FormData }>({
        query: ({ companyId, deliveryId, body }) => ({
          url: `/companies/${companyId}/deliveries/${deliveryId}/signature`,
          method: 'POST',
          body,
        }),
      }),
      createSignedDelivery: build.mutation<Delivery, { companyId: string; body: FormData }>({
        query: ({ companyId, body }) => ({
          url: `/companies/${companyId}/deliveries`,
          method: 'POST',
          body,
        }),
      }),
    }),
  });
