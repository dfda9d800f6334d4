import { api } from './api';

export {
  isApiError,
  isOfflineError,
  type ApiResponseError,
  type OfflineError,
  type RequestError,
} from './requestError';
export { shareServerFile, type ServerFile } from './shareServerFile';

// New deliveries, signatures, returns and employees have no hook: they are written through the sync queue.
export const {
  useCreateRegistrationCodeMutation,
  useGetCompanyQuery,
  useCreateCompanyMutation,
  useUpdateCompanyMutation,
  useCreateUnitMutation,
  useUpdateUnitMutation,
  useGetEmployeeQuery,
  useUpdateEmployeeMutation,
  useCreateStatusChangeMutation,
  useVoidStatusChangeMutation,
  useCreatePpeItemMutation,
  useUpdatePpeItemMutation,
  useCreateKitMutation,
  useUpdateKitMutation,
  useListJobTitlesQuery,
  useGetDeliveryQuery,
  useGetSignatureDataUriQuery,
  useLazyGetDeliveryQuery,
  useCreateConfirmationLinkMutation,
  useListInvitationsQuery,
  useCreateInvitationMutation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  useReviseDeliveryMutation,
  useVoidDeliveryMutation,
  useVoidReturnMutation,
  useConfirmDeliveryMutation,
  useDisputeDeliveryMutation,
  useMarkNotificationsReadMutation,
  useGetForecastQuery,
} = api;
