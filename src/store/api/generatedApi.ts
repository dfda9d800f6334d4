import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/healthz` }),
    }),
    getReadiness: build.mutation<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/readyz`, method: 'GET' }),
    }),
    createRegistrationCode: build.mutation<
      CreateRegistrationCodeApiResponse,
      CreateRegistrationCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/registration-codes`,
        method: 'POST',
        body: queryArg.emailInput,
      }),
    }),
    registerUser: build.mutation<RegisterUserApiResponse, RegisterUserApiArg>({
      query: queryArg => ({
        url: `/auth/register`,
        method: 'POST',
        body: queryArg.registrationInput,
      }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: queryArg => ({ url: `/auth/login`, method: 'POST', body: queryArg.loginInput }),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: queryArg => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.refreshTokenInput,
      }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: queryArg => ({
        url: `/auth/logout`,
        method: 'POST',
        body: queryArg.refreshTokenInput,
      }),
    }),
    acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
      query: queryArg => ({
        url: `/auth/invitation-acceptances`,
        method: 'POST',
        body: queryArg.invitationAcceptanceInput,
      }),
    }),
    getCurrentUser: build.mutation<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
      query: () => ({ url: `/me`, method: 'GET' }),
    }),
    updateCurrentUser: build.mutation<UpdateCurrentUserApiResponse, UpdateCurrentUserApiArg>({
      query: queryArg => ({ url: `/me`, method: 'PATCH', body: queryArg.userPatch }),
    }),
    listCompanies: build.query<ListCompaniesApiResponse, ListCompaniesApiArg>({
      query: queryArg => ({
        url: `/companies`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createCompany: build.mutation<CreateCompanyApiResponse, CreateCompanyApiArg>({
      query: queryArg => ({ url: `/companies`, method: 'POST', body: queryArg.companyInput }),
    }),
    getCompany: build.query<GetCompanyApiResponse, GetCompanyApiArg>({
      query: queryArg => ({ url: `/companies/${queryArg.companyId}` }),
    }),
    updateCompany: build.mutation<UpdateCompanyApiResponse, UpdateCompanyApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}`,
        method: 'PATCH',
        body: queryArg.companyPatch,
      }),
    }),
    createUnit: build.mutation<CreateUnitApiResponse, CreateUnitApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/units`,
        method: 'POST',
        body: queryArg.unitInput,
      }),
    }),
    updateUnit: build.mutation<UpdateUnitApiResponse, UpdateUnitApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/units/${queryArg.unitId}`,
        method: 'PATCH',
        body: queryArg.unitPatch,
      }),
    }),
    listInvitations: build.query<ListInvitationsApiResponse, ListInvitationsApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/invitations`,
        params: {
          employeeId: queryArg.employeeId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createInvitation: build.mutation<CreateInvitationApiResponse, CreateInvitationApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/invitations`,
        method: 'POST',
        body: queryArg.invitationInput,
      }),
    }),
    resendInvitation: build.mutation<ResendInvitationApiResponse, ResendInvitationApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/invitations/${queryArg.invitationId}/resend`,
        method: 'POST',
      }),
    }),
    revokeInvitation: build.mutation<RevokeInvitationApiResponse, RevokeInvitationApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/invitations/${queryArg.invitationId}/revoke`,
        method: 'POST',
      }),
    }),
    getSnapshot: build.mutation<GetSnapshotApiResponse, GetSnapshotApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/snapshot`,
        method: 'GET',
        params: {
          unitId: queryArg.unitId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listEmployees: build.query<ListEmployeesApiResponse, ListEmployeesApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/employees`,
        params: {
          query: queryArg.query,
          status: queryArg.status,
          unitId: queryArg.unitId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createEmployee: build.mutation<CreateEmployeeApiResponse, CreateEmployeeApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/employees`,
        method: 'POST',
        body: queryArg.employeeInput,
      }),
    }),
    getEmployee: build.query<GetEmployeeApiResponse, GetEmployeeApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/employees/${queryArg.employeeId}`,
      }),
    }),
    updateEmployee: build.mutation<UpdateEmployeeApiResponse, UpdateEmployeeApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/employees/${queryArg.employeeId}`,
        method: 'PUT',
        body: queryArg.employeeUpdate,
      }),
    }),
    listTimelineEntries: build.query<ListTimelineEntriesApiResponse, ListTimelineEntriesApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/employees/${queryArg.employeeId}/timeline`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createStatusChange: build.mutation<CreateStatusChangeApiResponse, CreateStatusChangeApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/employees/${queryArg.employeeId}/status-changes`,
        method: 'POST',
        body: queryArg.statusChangeInput,
      }),
    }),
    voidStatusChange: build.mutation<VoidStatusChangeApiResponse, VoidStatusChangeApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/employees/${queryArg.employeeId}/status-changes/${queryArg.statusChangeId}/void`,
        method: 'POST',
        body: queryArg.voidInput,
      }),
    }),
    listPpeItems: build.query<ListPpeItemsApiResponse, ListPpeItemsApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/ppe-items`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createPpeItem: build.mutation<CreatePpeItemApiResponse, CreatePpeItemApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/ppe-items`,
        method: 'POST',
        body: queryArg.ppeItemInput,
      }),
    }),
    updatePpeItem: build.mutation<UpdatePpeItemApiResponse, UpdatePpeItemApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/ppe-items/${queryArg.ppeItemId}`,
        method: 'PUT',
        body: queryArg.ppeItemInput,
      }),
    }),
    createDelivery: build.mutation<CreateDeliveryApiResponse, CreateDeliveryApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries`,
        method: 'POST',
        body: queryArg.deliveryInput,
      }),
    }),
    getDelivery: build.query<GetDeliveryApiResponse, GetDeliveryApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries/${queryArg.deliveryId}`,
      }),
    }),
    getDeliverySignature: build.query<GetDeliverySignatureApiResponse, GetDeliverySignatureApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries/${queryArg.deliveryId}/signature`,
      }),
    }),
    signDelivery: build.mutation<SignDeliveryApiResponse, SignDeliveryApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries/${queryArg.deliveryId}/signature`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    voidDelivery: build.mutation<VoidDeliveryApiResponse, VoidDeliveryApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries/${queryArg.deliveryId}/void`,
        method: 'POST',
        body: queryArg.voidInput,
      }),
    }),
    createReturn: build.mutation<CreateReturnApiResponse, CreateReturnApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/returns`,
        method: 'POST',
        body: queryArg.returnInput,
      }),
    }),
    voidReturn: build.mutation<VoidReturnApiResponse, VoidReturnApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/returns/${queryArg.returnId}/void`,
        method: 'POST',
        body: queryArg.voidInput,
      }),
    }),
    listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/alerts`,
        params: {
          kind: queryArg.kind,
          state: queryArg.state,
          urgency: queryArg.urgency,
          unitId: queryArg.unitId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getAlertCounts: build.query<GetAlertCountsApiResponse, GetAlertCountsApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/alert-counts`,
        params: {
          unitId: queryArg.unitId,
        },
      }),
    }),
    confirmDelivery: build.mutation<ConfirmDeliveryApiResponse, ConfirmDeliveryApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries/${queryArg.deliveryId}/confirmation`,
        method: 'POST',
        body: queryArg.confirmationInput,
      }),
    }),
    disputeDelivery: build.mutation<DisputeDeliveryApiResponse, DisputeDeliveryApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries/${queryArg.deliveryId}/dispute`,
        method: 'POST',
        body: queryArg.disputeInput,
      }),
    }),
    reviseDelivery: build.mutation<ReviseDeliveryApiResponse, ReviseDeliveryApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries/${queryArg.deliveryId}/revisions`,
        method: 'POST',
        body: queryArg.deliveryRevisionInput,
      }),
    }),
    createConfirmationLink: build.mutation<
      CreateConfirmationLinkApiResponse,
      CreateConfirmationLinkApiArg
    >({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries/${queryArg.deliveryId}/confirmation-links`,
        method: 'POST',
      }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: queryArg => ({
        url: `/me/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: queryArg => ({
        url: `/me/notifications/read`,
        method: 'POST',
        body: queryArg.notificationReadInput,
      }),
    }),
    createKit: build.mutation<CreateKitApiResponse, CreateKitApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/kits`,
        method: 'POST',
        body: queryArg.kitInput,
      }),
    }),
    listKits: build.query<ListKitsApiResponse, ListKitsApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/kits`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    updateKit: build.mutation<UpdateKitApiResponse, UpdateKitApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/kits/${queryArg.kitId}`,
        method: 'PUT',
        body: queryArg.kitInput,
      }),
    }),
    listJobTitles: build.query<ListJobTitlesApiResponse, ListJobTitlesApiArg>({
      query: queryArg => ({ url: `/companies/${queryArg.companyId}/job-titles` }),
    }),
    getForecast: build.query<GetForecastApiResponse, GetForecastApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/forecast`,
        params: {
          unitId: queryArg.unitId,
        },
      }),
    }),
    getForecastWorkbook: build.query<GetForecastWorkbookApiResponse, GetForecastWorkbookApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/forecast.xlsx`,
        params: {
          unitId: queryArg.unitId,
        },
      }),
    }),
    getPpeFilePdf: build.query<GetPpeFilePdfApiResponse, GetPpeFilePdfApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/employees/${queryArg.employeeId}/ppe-file.pdf`,
        params: {
          includeStatusReasons: queryArg.includeStatusReasons,
        },
      }),
    }),
    getDeliveryReceiptPdf: build.query<
      GetDeliveryReceiptPdfApiResponse,
      GetDeliveryReceiptPdfApiArg
    >({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/deliveries/${queryArg.deliveryId}/receipt.pdf`,
      }),
    }),
    listAcknowledgements: build.query<ListAcknowledgementsApiResponse, ListAcknowledgementsApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/acknowledgements`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createAcknowledgement: build.mutation<
      CreateAcknowledgementApiResponse,
      CreateAcknowledgementApiArg
    >({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/acknowledgements`,
        method: 'POST',
        body: queryArg.acknowledgementInput,
      }),
    }),
    listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/documents`,
        params: {
          query: queryArg.query,
          type: queryArg['type'],
          ownerKind: queryArg.ownerKind,
          unitId: queryArg.unitId,
          employeeId: queryArg.employeeId,
          ppeItemId: queryArg.ppeItemId,
          archived: queryArg.archived,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createDocument: build.mutation<CreateDocumentApiResponse, CreateDocumentApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/documents`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getDocument: build.query<GetDocumentApiResponse, GetDocumentApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/documents/${queryArg.documentId}`,
      }),
    }),
    updateDocument: build.mutation<UpdateDocumentApiResponse, UpdateDocumentApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/documents/${queryArg.documentId}`,
        method: 'PUT',
        body: queryArg.documentUpdate,
      }),
    }),
    createDocumentVersion: build.mutation<
      CreateDocumentVersionApiResponse,
      CreateDocumentVersionApiArg
    >({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/documents/${queryArg.documentId}/versions`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getDocumentFile: build.query<GetDocumentFileApiResponse, GetDocumentFileApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/documents/${queryArg.documentId}/versions/${queryArg.documentVersionId}/file`,
      }),
    }),
    listAuditExports: build.query<ListAuditExportsApiResponse, ListAuditExportsApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/exports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createAuditExport: build.mutation<CreateAuditExportApiResponse, CreateAuditExportApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/exports`,
        method: 'POST',
        body: queryArg.auditExportInput,
      }),
    }),
    getAuditExport: build.query<GetAuditExportApiResponse, GetAuditExportApiArg>({
      query: queryArg => ({ url: `/companies/${queryArg.companyId}/exports/${queryArg.exportId}` }),
    }),
    getAuditExportFile: build.query<GetAuditExportFileApiResponse, GetAuditExportFileApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/exports/${queryArg.exportId}/file`,
      }),
    }),
    searchComplianceFindings: build.mutation<
      SearchComplianceFindingsApiResponse,
      SearchComplianceFindingsApiArg
    >({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/compliance-findings/search`,
        method: 'POST',
        body: queryArg.complianceFindingSearchInput,
      }),
    }),
    listAuditEntries: build.query<ListAuditEntriesApiResponse, ListAuditEntriesApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/audit-log`,
        params: {
          userId: queryArg.userId,
          entity: queryArg.entity,
          fromDate: queryArg.fromDate,
          toDate: queryArg.toDate,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listAuditUsers: build.query<ListAuditUsersApiResponse, ListAuditUsersApiArg>({
      query: queryArg => ({ url: `/companies/${queryArg.companyId}/audit-log/users` }),
    }),
    verifyAuditLog: build.query<VerifyAuditLogApiResponse, VerifyAuditLogApiArg>({
      query: queryArg => ({
        url: `/companies/${queryArg.companyId}/audit-log/verification`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = unknown;
export type GetReadinessApiArg = void;
export type CreateRegistrationCodeApiResponse = unknown;
export type CreateRegistrationCodeApiArg = {
  emailInput: EmailInput;
};
export type RegisterUserApiResponse = /** status 201 Created. */ TokenPair;
export type RegisterUserApiArg = {
  registrationInput: RegistrationInput;
};
export type LogInApiResponse = /** status 200 OK. */ TokenPair;
export type LogInApiArg = {
  loginInput: LoginInput;
};
export type RefreshTokensApiResponse = /** status 200 OK. */ TokenPair;
export type RefreshTokensApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type AcceptInvitationApiResponse = /** status 200 OK. */ TokenPair;
export type AcceptInvitationApiArg = {
  invitationAcceptanceInput: InvitationAcceptanceInput;
};
export type GetCurrentUserApiResponse = /** status 200 OK. */ User;
export type GetCurrentUserApiArg = void;
export type UpdateCurrentUserApiResponse = /** status 200 OK. */ User;
export type UpdateCurrentUserApiArg = {
  userPatch: UserPatch;
};
export type ListCompaniesApiResponse = /** status 200 OK. */ CompanyList;
export type ListCompaniesApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateCompanyApiResponse =
  | /** status 200 The id was already stored with the same content. */ Company
  | /** status 201 Created. */ Company;
export type CreateCompanyApiArg = {
  companyInput: CompanyInput;
};
export type GetCompanyApiResponse = /** status 200 OK. */ Company;
export type GetCompanyApiArg = {
  companyId: Id;
};
export type UpdateCompanyApiResponse = /** status 200 OK. */ Company;
export type UpdateCompanyApiArg = {
  companyId: Id;
  companyPatch: CompanyPatch;
};
export type CreateUnitApiResponse = /** status 201 Created. */ Unit;
export type CreateUnitApiArg = {
  companyId: Id;
  unitInput: UnitInput;
};
export type UpdateUnitApiResponse = /** status 200 OK. */ Unit;
export type UpdateUnitApiArg = {
  companyId: Id;
  unitId: Id;
  unitPatch: UnitPatch;
};
export type ListInvitationsApiResponse = /** status 200 OK. */ InvitationList;
export type ListInvitationsApiArg = {
  companyId: Id;
  employeeId?: Id;
  cursor?: string;
  limit?: number;
};
export type CreateInvitationApiResponse = /** status 201 Created. */ Invitation;
export type CreateInvitationApiArg = {
  companyId: Id;
  invitationInput: InvitationInput;
};
export type ResendInvitationApiResponse = /** status 200 OK. */ Invitation;
export type ResendInvitationApiArg = {
  companyId: Id;
  invitationId: Id;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  companyId: Id;
  invitationId: Id;
};
export type GetSnapshotApiResponse = /** status 200 OK. */ SnapshotPage;
export type GetSnapshotApiArg = {
  companyId: Id;
  unitId?: Id;
  cursor?: string;
  limit?: number;
};
export type ListEmployeesApiResponse = /** status 200 OK. */ EmployeeList;
export type ListEmployeesApiArg = {
  companyId: Id;
  query?: string;
  status?: EmployeeStatus;
  unitId?: Id;
  cursor?: string;
  limit?: number;
};
export type CreateEmployeeApiResponse =
  | /** status 200 The id was already stored with the same content. */ Employee
  | /** status 201 Created. */ Employee;
export type CreateEmployeeApiArg = {
  companyId: Id;
  employeeInput: EmployeeInput;
};
export type GetEmployeeApiResponse = /** status 200 OK. */ PpeFile;
export type GetEmployeeApiArg = {
  companyId: Id;
  employeeId: Id;
};
export type UpdateEmployeeApiResponse = /** status 200 OK. */ Employee;
export type UpdateEmployeeApiArg = {
  companyId: Id;
  employeeId: Id;
  employeeUpdate: EmployeeUpdate;
};
export type ListTimelineEntriesApiResponse = /** status 200 OK. */ TimelineEntryList;
export type ListTimelineEntriesApiArg = {
  companyId: Id;
  employeeId: Id;
  cursor?: string;
  limit?: number;
};
export type CreateStatusChangeApiResponse = /** status 201 Created. */ StatusChange;
export type CreateStatusChangeApiArg = {
  companyId: Id;
  employeeId: Id;
  statusChangeInput: StatusChangeInput;
};
export type VoidStatusChangeApiResponse = /** status 200 OK. */ StatusChange;
export type VoidStatusChangeApiArg = {
  companyId: Id;
  employeeId: Id;
  statusChangeId: Id;
  voidInput: VoidInput;
};
export type ListPpeItemsApiResponse = /** status 200 OK. */ PpeItemList;
export type ListPpeItemsApiArg = {
  companyId: Id;
  cursor?: string;
  limit?: number;
};
export type CreatePpeItemApiResponse =
  | /** status 200 The id was already stored with the same content. */ PpeItem
  | /** status 201 Created. */ PpeItem;
export type CreatePpeItemApiArg = {
  companyId: Id;
  ppeItemInput: PpeItemInput;
};
export type UpdatePpeItemApiResponse = /** status 200 OK. */ PpeItem;
export type UpdatePpeItemApiArg = {
  companyId: Id;
  ppeItemId: Id;
  ppeItemInput: PpeItemInput;
};
export type CreateDeliveryApiResponse =
  | /** status 200 The id was already stored with the same content. */ Delivery
  | /** status 201 Created. */ Delivery;
export type CreateDeliveryApiArg = {
  companyId: Id;
  deliveryInput: DeliveryInput;
};
export type GetDeliveryApiResponse = /** status 200 OK. */ Delivery;
export type GetDeliveryApiArg = {
  companyId: Id;
  deliveryId: Id;
};
export type GetDeliverySignatureApiResponse = /** status 200 OK. */ Blob;
export type GetDeliverySignatureApiArg = {
  companyId: Id;
  deliveryId: Id;
};
export type SignDeliveryApiResponse = /** status 200 OK. */ Delivery;
export type SignDeliveryApiArg = {
  companyId: Id;
  deliveryId: Id;
  body: {
    confirmation: SignatureConfirmationInput;
    /** PNG of at most 512 KB and 2000 × 2000 pixels. */
    signature: Blob;
  };
};
export type VoidDeliveryApiResponse = /** status 200 OK. */ Delivery;
export type VoidDeliveryApiArg = {
  companyId: Id;
  deliveryId: Id;
  voidInput: VoidInput;
};
export type CreateReturnApiResponse =
  | /** status 200 The id was already stored with the same content. */ PpeReturn
  | /** status 201 Created. */ PpeReturn;
export type CreateReturnApiArg = {
  companyId: Id;
  returnInput: ReturnInput;
};
export type VoidReturnApiResponse = /** status 200 OK. */ PpeReturn;
export type VoidReturnApiArg = {
  companyId: Id;
  returnId: Id;
  voidInput: VoidInput;
};
export type ListAlertsApiResponse = /** status 200 OK. */ AlertList;
export type ListAlertsApiArg = {
  companyId: Id;
  kind?: AlertKind;
  state?: AlertState;
  urgency?: AlertUrgency;
  unitId?: Id;
  cursor?: string;
  limit?: number;
};
export type GetAlertCountsApiResponse = /** status 200 OK. */ AlertCounts;
export type GetAlertCountsApiArg = {
  companyId: Id;
  unitId?: Id;
};
export type ConfirmDeliveryApiResponse = /** status 200 OK. */ Delivery;
export type ConfirmDeliveryApiArg = {
  companyId: Id;
  deliveryId: Id;
  confirmationInput: ConfirmationInput;
};
export type DisputeDeliveryApiResponse = /** status 200 OK. */ Delivery;
export type DisputeDeliveryApiArg = {
  companyId: Id;
  deliveryId: Id;
  disputeInput: DisputeInput;
};
export type ReviseDeliveryApiResponse = /** status 200 OK. */ Delivery;
export type ReviseDeliveryApiArg = {
  companyId: Id;
  deliveryId: Id;
  deliveryRevisionInput: DeliveryRevisionInput;
};
export type CreateConfirmationLinkApiResponse = /** status 201 Created. */ ConfirmationLink;
export type CreateConfirmationLinkApiArg = {
  companyId: Id;
  deliveryId: Id;
};
export type ListNotificationsApiResponse = /** status 200 OK. */ NotificationList;
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  notificationReadInput: NotificationReadInput;
};
export type CreateKitApiResponse =
  | /** status 200 The id was already stored with the same content. */ Kit
  | /** status 201 Created. */ Kit;
export type CreateKitApiArg = {
  companyId: Id;
  kitInput: KitInput;
};
export type ListKitsApiResponse = /** status 200 OK. */ KitList;
export type ListKitsApiArg = {
  companyId: Id;
  cursor?: string;
  limit?: number;
};
export type UpdateKitApiResponse = /** status 200 OK. */ Kit;
export type UpdateKitApiArg = {
  companyId: Id;
  kitId: Id;
  kitInput: KitInput;
};
export type ListJobTitlesApiResponse = /** status 200 OK. */ JobTitleList;
export type ListJobTitlesApiArg = {
  companyId: Id;
};
export type GetForecastApiResponse = /** status 200 OK. */ Forecast;
export type GetForecastApiArg = {
  companyId: Id;
  unitId?: Id;
};
export type GetForecastWorkbookApiResponse = /** status 200 OK. */ Blob;
export type GetForecastWorkbookApiArg = {
  companyId: Id;
  unitId?: Id;
};
export type GetPpeFilePdfApiResponse = /** status 200 OK. */ Blob;
export type GetPpeFilePdfApiArg = {
  companyId: Id;
  employeeId: Id;
  includeStatusReasons?: boolean;
};
export type GetDeliveryReceiptPdfApiResponse = /** status 200 OK. */ Blob;
export type GetDeliveryReceiptPdfApiArg = {
  companyId: Id;
  deliveryId: Id;
};
export type ListAcknowledgementsApiResponse = /** status 200 OK. */ AcknowledgementVersionList;
export type ListAcknowledgementsApiArg = {
  companyId: Id;
  cursor?: string;
  limit?: number;
};
export type CreateAcknowledgementApiResponse =
  | /** status 200 The id was already stored with the same content. */ Acknowledgement
  | /** status 201 Created. */ Acknowledgement;
export type CreateAcknowledgementApiArg = {
  companyId: Id;
  acknowledgementInput: AcknowledgementInput;
};
export type ListDocumentsApiResponse = /** status 200 OK. */ DocumentList;
export type ListDocumentsApiArg = {
  companyId: Id;
  query?: string;
  type?: DocumentType;
  ownerKind?: DocumentOwnerKind;
  unitId?: Id;
  employeeId?: Id;
  ppeItemId?: Id;
  archived?: boolean;
  cursor?: string;
  limit?: number;
};
export type CreateDocumentApiResponse =
  | /** status 200 The id was already stored with the same content. */ Document
  | /** status 201 Created. */ Document;
export type CreateDocumentApiArg = {
  companyId: Id;
  body: {
    document: DocumentInput;
    /** PDF, JPEG or PNG of at most 20 MB, judged by its content. */
    file: Blob;
  };
};
export type GetDocumentApiResponse = /** status 200 OK. */ Document;
export type GetDocumentApiArg = {
  companyId: Id;
  documentId: Id;
};
export type UpdateDocumentApiResponse = /** status 200 OK. */ Document;
export type UpdateDocumentApiArg = {
  companyId: Id;
  documentId: Id;
  documentUpdate: DocumentUpdate;
};
export type CreateDocumentVersionApiResponse =
  | /** status 200 The id was already stored with the same content. */ Document
  | /** status 201 Created. */ Document;
export type CreateDocumentVersionApiArg = {
  companyId: Id;
  documentId: Id;
  body: {
    version: DocumentVersionInput;
    /** PDF, JPEG or PNG of at most 20 MB, judged by its content. */
    file: Blob;
  };
};
export type GetDocumentFileApiResponse = /** status 200 OK. */ Blob;
export type GetDocumentFileApiArg = {
  companyId: Id;
  documentId: Id;
  documentVersionId: Id;
};
export type ListAuditExportsApiResponse = /** status 200 OK. */ AuditExportList;
export type ListAuditExportsApiArg = {
  companyId: Id;
  cursor?: string;
  limit?: number;
};
export type CreateAuditExportApiResponse =
  | /** status 200 The id was already stored with the same content. */ AuditExport
  | /** status 201 Created. */ AuditExport;
export type CreateAuditExportApiArg = {
  companyId: Id;
  auditExportInput: AuditExportInput;
};
export type GetAuditExportApiResponse = /** status 200 OK. */ AuditExport;
export type GetAuditExportApiArg = {
  companyId: Id;
  exportId: Id;
};
export type GetAuditExportFileApiResponse = /** status 200 OK. */ Blob;
export type GetAuditExportFileApiArg = {
  companyId: Id;
  exportId: Id;
};
export type SearchComplianceFindingsApiResponse = /** status 200 OK. */ ComplianceFindingList;
export type SearchComplianceFindingsApiArg = {
  companyId: Id;
  complianceFindingSearchInput: ComplianceFindingSearchInput;
};
export type ListAuditEntriesApiResponse = /** status 200 OK. */ AuditEntryList;
export type ListAuditEntriesApiArg = {
  companyId: Id;
  userId?: Id;
  entity?: AuditEntity;
  fromDate?: CalendarDate;
  toDate?: CalendarDate;
  cursor?: string;
  limit?: number;
};
export type ListAuditUsersApiResponse = /** status 200 OK. */ AuditUserList;
export type ListAuditUsersApiArg = {
  companyId: Id;
};
export type VerifyAuditLogApiResponse = /** status 200 OK. */ AuditVerification;
export type VerifyAuditLogApiArg = {
  companyId: Id;
  cursor?: string;
};
export type ApiError = {
  /** Stable identifier, such as employee_terminated. */
  code: string;
  /** The sentence for the user. */
  message: string;
  /** A message for each refused field, by dotted path such as lines.0.quantity. */
  fields?: {
    [key: string]: string;
  };
  /** With employee_terminated: the delivery is accepted when sent again with isBeforeTermination. */
  recovery?: 'before_termination';
};
export type EmailAddress = string;
export type EmailInput = {
  email: EmailAddress;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type OneTimeCode = string;
export type Name = string;
export type RegistrationInput = {
  email: EmailAddress;
  code: OneTimeCode;
  name: Name;
  /** 10 characters to 72 bytes. */
  password: string;
};
export type LoginInput = {
  email: EmailAddress;
  password: string;
};
export type RefreshTokenInput = {
  refreshToken: string;
};
export type InvitationAcceptanceInput = {
  email: EmailAddress;
  code: OneTimeCode;
  name?: Name;
  password: string;
};
export type Id = string;
export type Locale = 'en' | 'pt-BR';
export type User = {
  id: Id;
  email: string;
  name: string;
  locale: Locale;
  isDigestEnabled: boolean;
  canCreateCompany: boolean;
};
export type UserPatch = {
  locale?: Locale;
  isDigestEnabled?: boolean;
};
export type Unit = {
  id: Id;
  companyId: Id;
  name: string;
  archived: boolean;
};
export type Role = 'admin' | 'technician' | 'employee';
export type Company = {
  id: Id;
  name: string;
  taxId: string;
  timeZone: string;
  country: string;
  locale: Locale;
  alertLeadDays: number;
  archived: boolean;
  createdAt: string;
  units: Unit[];
  /** The role of the caller. */
  role: Role;
  /** The employee record linked to the caller. */
  employeeId: Id | null;
};
export type CompanyList = {
  items: Company[];
  nextCursor: string | null;
};
export type CompanyInput = {
  name: Name;
  taxId: string;
  /** IANA time zone. */
  timeZone: string;
  /** ISO 3166-1 alpha-2 code, used to read national phone numbers. */
  country: string;
  locale: Locale;
  unitNames: Name[];
  /** Makes the request idempotent. */
  id?: Id;
};
export type LeadDays = number;
export type CompanyPatch = {
  name?: Name;
  taxId?: string;
  /** IANA time zone. */
  timeZone?: string;
  /** ISO 3166-1 alpha-2 code, used to read national phone numbers. */
  country?: string;
  locale?: Locale;
  alertLeadDays?: LeadDays;
  archived?: boolean;
};
export type UnitInput = {
  name: Name;
};
export type UnitPatch = {
  name?: Name;
  archived?: boolean;
};
export type Invitation = {
  id: Id;
  email: string;
  role: Role;
  employeeId: Id | null;
  expiresAt: string;
  createdAt: string;
};
export type InvitationList = {
  items: Invitation[];
  nextCursor: string | null;
};
export type InvitationInput = {
  email: EmailAddress;
  role: Role;
  /** Required for the role employee, refused for any other. */
  employeeId?: Id;
};
export type CalendarDate = string;
export type EmployeeStatus = 'active' | 'on_leave' | 'terminated';
export type Employee = {
  id: Id;
  companyId: Id;
  unitId: Id;
  name: string;
  registrationNo: string;
  jobTitle: string;
  /** E.164. */
  phone: string | null;
  hireDate: CalendarDate | null;
  status: EmployeeStatus;
  userId: Id | null;
  createdAt: string;
  badgeCode: string | null;
};
export type PpeCategory =
  'head' | 'eyes' | 'hearing' | 'respiratory' | 'hands' | 'feet' | 'body' | 'fall' | 'other';
export type LineInUse = {
  id: Id;
  deliveryId: Id;
  deliveredAt: string;
  ppeItemId: Id;
  itemName: string;
  category: PpeCategory;
  certificateNo: string;
  remainingQuantity: number;
  size: string | null;
  lot: string | null;
  dueReplaceDate: CalendarDate | null;
};
export type ConfirmState = 'pending' | 'confirmed' | 'disputed' | 'not_required';
export type UserReference = {
  id: Id;
  name: string;
};
export type DeliveredItem = {
  id: Id;
  ppeItemId: Id;
  itemName: string;
  certificateNo: string;
  quantity: number;
  size: string | null;
};
export type UnconfirmedDelivery = {
  id: Id;
  deliveredAt: string;
  confirmState: ConfirmState;
  revision: number;
  disputeNote: string | null;
  acknowledgementVersion: number;
  recordedBy: UserReference;
  lines: DeliveredItem[];
  acknowledgementText: string;
};
export type ScheduledStatusChange = {
  id: Id;
  to: EmployeeStatus;
  effectiveDate: CalendarDate;
};
export type PpeFile = {
  employee: Employee;
  linesInUse: LineInUse[];
  unconfirmedDeliveries: UnconfirmedDelivery[];
  /** The last delivered size, by ppeItemId. */
  lastSizes: {
    [key: string]: string;
  };
  scheduledStatusChange?: ScheduledStatusChange;
};
export type PpeItem = {
  id: Id;
  companyId: Id;
  name: string;
  category: PpeCategory;
  certificateNo: string;
  certificateExpiry: CalendarDate | null;
  replaceIntervalDays: number | null;
  alertLeadDays: number | null;
  manufacturer: string | null;
  sizes: string[];
  disposable: boolean;
  archived: boolean;
};
export type Acknowledgement = {
  version: number;
  text: string;
};
export type Quantity = number;
export type KitEntry = {
  ppeItemId: Id;
  /** Items that satisfy the entry too. */
  alternativePpeItemIds: Id[];
  quantity: Quantity;
  /** Overrides the interval of the item and its alternatives. */
  replaceIntervalDays: number | null;
};
export type Kit = {
  id: Id;
  name: string;
  /** Matched regardless of case and accents. */
  jobTitles: string[];
  /** Empty means that no PPE is required. */
  entries: KitEntry[];
  archived: boolean;
};
export type SnapshotReferenceData = {
  company: Company;
  ppeItems: PpeItem[];
  acknowledgement: Acknowledgement;
  /** Archived kits included. */
  kits: Kit[];
};
export type SnapshotPage = {
  /** Pass it to the next request. */
  cursor: string;
  hasMore: boolean;
  /** True when the feed starts from the beginning and the client must drop its copy. */
  isReset: boolean;
  serverTime: string;
  ppeFiles: PpeFile[];
  /** Employees who left the unit. */
  removedEmployeeIds: Id[];
  /** Present when it changed after the cursor. */
  referenceData?: SnapshotReferenceData;
};
export type EmployeeList = {
  items: Employee[];
  nextCursor: string | null;
};
export type EmployeeInput = {
  /** Makes the request idempotent. */
  id?: Id;
  name: Name;
  registrationNo: string;
  jobTitle: Name;
  unitId: Id;
  /** National or international format. */
  phone?: string | null;
  hireDate: CalendarDate;
  inviteEmail?: EmailAddress | null;
  /** The text of the barcode or QR code on the badge. Unique within the company. */
  badgeCode?: string | null;
};
export type EmployeeUpdate = {
  name: Name;
  registrationNo: string;
  jobTitle: Name;
  unitId: Id;
  /** National or international format. */
  phone?: string | null;
  hireDate: CalendarDate | null;
  /** The text of the barcode or QR code on the badge. Unique within the company. */
  badgeCode?: string | null;
};
export type TimelineEntryKind = 'delivery' | 'return' | 'status_change' | 'assignment_change';
export type ConfirmMethod = 'online' | 'onsite' | 'prior_record';
export type ConfirmChannel = 'signature' | 'account' | 'link';
export type Voiding = {
  reason: string;
  at: string;
  by: UserReference;
};
export type LineState = 'in_use' | 'returned' | 'replaced';
export type ReturnReason = 'worn' | 'damaged' | 'lost' | 'expired' | 'termination';
export type ReturnCondition = 'good' | 'worn' | 'unusable';
export type PpeReturn = {
  id: Id;
  employeeId: Id;
  lineId: Id;
  itemName: string;
  category: PpeCategory;
  quantity: number;
  reason: ReturnReason;
  condition: ReturnCondition | null;
  returnedAt: string;
  recordedAt: string;
  recordedBy: UserReference;
  replacementDeliveryId: Id | null;
  voiding: Voiding | null;
};
export type DeliveryLine = {
  id: Id;
  deliveryId: Id;
  ppeItemId: Id;
  itemName: string;
  category: PpeCategory;
  certificateNo: string;
  quantity: number;
  remainingQuantity: number;
  size: string | null;
  lot: string | null;
  productExpiry: CalendarDate | null;
  dueReplaceDate: CalendarDate | null;
  state: LineState;
  closedAt: string | null;
  closeReason: ReturnReason | null;
  replacedByLineId: Id | null;
  /** The return of the line that this one replaced. */
  replacedReturn: PpeReturn | null;
};
export type DeliveryRevision = {
  revision: number;
  deliveredAt: string;
  lines: DeliveredItem[];
  disputeNote: string | null;
  disputedAt: string | null;
  revisedAt: string;
  revisedBy: UserReference;
};
export type Delivery = {
  id: Id;
  companyId: Id;
  employeeId: Id;
  unitName: string;
  jobTitle: string;
  deliveredAt: string;
  recordedAt: string;
  byUserId: Id;
  recordedBy: UserReference;
  lat: number | null;
  lng: number | null;
  /** Location not captured, in the language of the request, when lat and lng are null. */
  locationNote: string | null;
  confirmMethod: ConfirmMethod;
  confirmState: ConfirmState;
  confirmChannel: ConfirmChannel | null;
  confirmedAt: string | null;
  /** Path of the signature download, relative to the API address. */
  signatureFileUrl: string | null;
  disputeNote: string | null;
  revision: number;
  acknowledgement: Acknowledgement;
  voiding: Voiding | null;
  lines: DeliveryLine[];
  disputedAt: string | null;
  /** Set when confirmChannel is link. */
  linkIssuedBy: UserReference | null;
  isBeforeTermination: boolean;
  /** Oldest first. */
  previousRevisions: DeliveryRevision[];
};
export type StatusChangeState = 'scheduled' | 'applied' | 'cancelled' | 'voided';
export type StatusChange = {
  id: Id;
  employeeId: Id;
  from: EmployeeStatus;
  to: EmployeeStatus;
  effectiveDate: CalendarDate;
  reason: string;
  state: StatusChangeState;
  byUserId: Id;
  recordedBy: UserReference;
  at: string;
  voiding: Voiding | null;
  /** On creation, the scheduled change that this immediate change cancelled. */
  cancelledChangeId?: Id;
};
export type AssignmentChange = {
  id: Id;
  fromUnitName: string;
  toUnitName: string;
  fromJobTitle: string;
  toJobTitle: string;
  recordedBy: UserReference;
  at: string;
};
export type TimelineEntry = {
  id: Id;
  kind: TimelineEntryKind;
  at: string;
  delivery?: Delivery;
  ppeReturn?: PpeReturn;
  statusChange?: StatusChange;
  assignmentChange?: AssignmentChange;
};
export type TimelineEntryList = {
  items: TimelineEntry[];
  nextCursor: string | null;
};
export type Note = string;
export type StatusChangeInput = {
  to: EmployeeStatus;
  effectiveDate: CalendarDate;
  reason: Note;
};
export type VoidInput = {
  reason: Note;
};
export type PpeItemList = {
  items: PpeItem[];
  nextCursor: string | null;
};
export type Size = string;
export type PpeItemInput = {
  name: Name;
  category: PpeCategory;
  certificateNo: string;
  certificateExpiry?: CalendarDate | null;
  replaceIntervalDays?: number | null;
  /** Overrides the lead days of the company. */
  alertLeadDays?: LeadDays | null;
  manufacturer?: string | null;
  sizes?: Size[];
  disposable?: boolean;
  archived?: boolean;
  /** On creation, makes the request idempotent. Ignored on update. */
  id?: Id;
};
export type ReplacedLineInput = {
  returnId: Id;
  lineId: Id;
  /** Defaults to all that is left of the line. */
  quantity?: Quantity;
  reason: ReturnReason;
  /** Ignored when the reason is lost. */
  condition?: ReturnCondition | null;
};
export type DeliveryLineInput = {
  id: Id;
  ppeItemId: Id;
  quantity: Quantity;
  /** As displayed to the employee. Defaults to the current name. */
  itemName?: Name;
  /** As displayed to the employee. Defaults to the current certificate. */
  certificateNo?: string;
  lot?: string | null;
  /** The empty string means no size. Omitted or null, it defaults to the last size of this item that the employee received. */
  size?: string | null;
  productExpiry?: CalendarDate | null;
  replacedLine?: ReplacedLineInput;
};
export type DeliveryInput = {
  id: Id;
  employeeId: Id;
  deliveredAt: string;
  confirmMethod: ConfirmMethod;
  /** When the employee signed on site. Defaults to the time of the request. */
  signedAt?: string;
  acknowledgementVersion?: number;
  lat?: number | null;
  lng?: number | null;
  lines: DeliveryLineInput[];
  /** Records a delivery that a terminated employee signed before the termination was recorded and took effect. */
  isBeforeTermination?: boolean;
};
export type SignatureConfirmationInput = {
  revision: number;
  signedAt: string;
};
export type ReturnInput = {
  id: Id;
  lineId: Id;
  quantity: Quantity;
  reason: ReturnReason;
  /** Ignored when the reason is lost. */
  condition?: ReturnCondition | null;
  returnedAt: string;
};
export type AlertKind = 'replacement_due' | 'certificate_expiry' | 'document_expiry';
export type AlertState = 'open' | 'resolved';
export type DocumentType =
  'certificate' | 'training_record' | 'risk_assessment' | 'scanned_paper_file' | 'other';
export type AlertDocument = {
  id: Id;
  title: string;
  type: DocumentType;
};
export type AlertEmployee = {
  id: Id;
  name: string;
  status: EmployeeStatus;
};
export type Alert = {
  id: Id;
  companyId: Id;
  kind: AlertKind;
  /** The line for replacement_due, the item for certificate_expiry, the document for document_expiry. */
  refId: Id;
  dueDate: CalendarDate;
  state: AlertState;
  notifiedAt: string | null;
  ppeItemId: Id | null;
  itemName: string | null;
  category: PpeCategory | null;
  certificateNo: string | null;
  document?: AlertDocument;
  /** Null for certificate_expiry and for a document that no employee owns. */
  employee: AlertEmployee | null;
};
export type AlertList = {
  items: Alert[];
  nextCursor: string | null;
};
export type AlertUrgency = 'overdue' | 'upcoming';
export type UrgencyCounts = {
  overdue: number;
  upcoming: number;
};
export type AlertCounts = {
  replacementDue: UrgencyCounts;
  certificateExpiry: UrgencyCounts;
  documentExpiry: UrgencyCounts;
};
export type ConfirmationInput = {
  /** The revision that the employee saw. */
  revision: number;
};
export type DisputeInput = {
  revision: number;
  note: Note;
};
export type DeliveryRevisionInput = {
  /** The revision being replaced. */
  revision: number;
  deliveredAt: string;
  acknowledgementVersion?: number;
  lines: DeliveryLineInput[];
};
export type ConfirmationLink = {
  url: string;
  expiresAt: string;
};
export type NotificationKind =
  | 'delivery_pending'
  | 'delivery_reminder'
  | 'delivery_confirmed'
  | 'delivery_disputed'
  | 'alert_summary';
export type Notification = {
  id: Id;
  kind: NotificationKind;
  companyId: Id;
  companyName: string;
  employeeId: Id | null;
  employeeName: string | null;
  /** The current unit of the employee. */
  unitId: Id | null;
  deliveryId: Id | null;
  newAlertCount: number;
  /** Alerts that became overdue. */
  overdueAlertCount: number;
  createdAt: string;
  readAt: string | null;
};
export type NotificationList = {
  items: Notification[];
  nextCursor: string | null;
  unreadCount: number;
};
export type NotificationReadInput = {
  /** Omit it to mark all. */
  notificationIds?: Id[];
};
export type KitInput = {
  /** On creation, makes the request idempotent. Ignored on update. */
  id?: Id;
  name: Name;
  jobTitles: Name[];
  entries: KitEntry[];
  archived?: boolean;
};
export type KitList = {
  items: Kit[];
  nextCursor: string | null;
};
export type JobTitle = {
  name: string;
  /** Employees who are not terminated. */
  employeeCount: number;
  kitId: Id | null;
};
export type JobTitleList = {
  items: JobTitle[];
};
export type ForecastSize = {
  size: string | null;
  overdueQuantity: number;
  kitGapQuantity: number;
  dueQuantity30Days: number;
  dueQuantity60Days: number;
  dueQuantity90Days: number;
};
export type ForecastItem = {
  ppeItemId: Id;
  name: string;
  category: PpeCategory;
  certificateNo: string;
  /** When true, a null size is an unknown size. */
  hasSizes: boolean;
  sizes: ForecastSize[];
};
export type Forecast = {
  date: CalendarDate;
  /** The items with any quantity, by name. The periods start on `date`. */
  items: ForecastItem[];
};
export type AcknowledgementVersion = {
  version: number;
  text: string;
  createdAt: string;
};
export type AcknowledgementVersionList = {
  items: AcknowledgementVersion[];
  nextCursor: string | null;
  /** The default text in the language of the company. */
  defaultText: string;
};
export type AcknowledgementInput = {
  text: Note;
};
export type DocumentOwnerKind = 'company' | 'unit' | 'employee' | 'ppe_item';
export type DocumentOwner = {
  kind: DocumentOwnerKind;
  id: Id;
  name: string;
};
export type DocumentVersion = {
  id: Id;
  number: number;
  contentType: string;
  byteCount: number;
  sha256: string;
  uploadedAt: string;
  uploadedBy: UserReference;
};
export type Document = {
  id: Id;
  title: string;
  type: DocumentType;
  owner: DocumentOwner;
  expiryDate: CalendarDate | null;
  archived: boolean;
  createdAt: string;
  /** Newest first. */
  versions: DocumentVersion[];
};
export type DocumentList = {
  items: Document[];
  nextCursor: string | null;
};
export type DocumentInput = {
  id: Id;
  title: Name;
  type: DocumentType;
  unitId?: Id;
  employeeId?: Id;
  ppeItemId?: Id;
  expiryDate?: CalendarDate | null;
};
export type DocumentUpdate = {
  title: Name;
  type: DocumentType;
  expiryDate: CalendarDate | null;
  archived: boolean;
};
export type DocumentVersionInput = {
  id: Id;
  /** Becomes the expiry date of the document. */
  expiryDate: CalendarDate | null;
};
export type AuditExportState = 'queued' | 'running' | 'completed' | 'failed' | 'expired';
export type AuditExport = {
  id: Id;
  state: AuditExportState;
  unitNames: string[];
  employeeName: string | null;
  fromDate: CalendarDate;
  toDate: CalendarDate;
  progressPercent: number;
  employeeCount: number | null;
  byteCount: number | null;
  sha256: string | null;
  requestedBy: UserReference;
  createdAt: string;
  completedAt: string | null;
  /** When the ZIP is deleted. */
  expiresAt: string | null;
};
export type AuditExportList = {
  items: AuditExport[];
  nextCursor: string | null;
};
export type AuditScopeInput = {
  unitIds?: Id[];
  employeeId?: Id;
  fromDate: CalendarDate;
  toDate: CalendarDate;
};
export type AuditExportInput = {
  id: Id;
  scope: AuditScopeInput;
  includeStatusReasons?: boolean;
};
export type ComplianceFindingKind =
  | 'missing_ppe'
  | 'overdue_replacement'
  | 'late_replacement'
  | 'unconfirmed_delivery'
  | 'disputed_delivery'
  | 'not_returned'
  | 'expired_certificate'
  | 'missing_certificate'
  | 'expired_document';
export type ComplianceFinding = {
  /** Unique within its kind. */
  id: string;
  kind: ComplianceFindingKind;
  employeeId: Id | null;
  employeeName: string | null;
  /** The current unit of the employee. */
  unitId: Id | null;
  deliveryId: Id | null;
  ppeItemId: Id | null;
  documentId: Id | null;
  /** The item names or the document title. */
  subject: string;
  /** The due, delivery, termination or expiry date. */
  date: CalendarDate | null;
  lateDayCount: number | null;
};
export type ComplianceFindingCount = {
  kind: ComplianceFindingKind;
  count: number;
};
export type ComplianceFindingList = {
  items: ComplianceFinding[];
  nextCursor: string | null;
  /** One for each kind. */
  counts: ComplianceFindingCount[];
};
export type ComplianceFindingSearchInput = {
  scope: AuditScopeInput;
  /** Without it, only the counts are returned. */
  kind?: ComplianceFindingKind;
  cursor?: string;
  limit?: number;
};
export type AuditEntity =
  | 'delivery'
  | 'return'
  | 'status_change'
  | 'confirmation_link'
  | 'employee'
  | 'ppe_item'
  | 'kit'
  | 'document'
  | 'acknowledgement'
  | 'invitation'
  | 'unit'
  | 'company'
  | 'audit_export';
export type AuditTarget = {
  employeeId: Id | null;
  deliveryId: Id | null;
  ppeItemId: Id | null;
  kitId: Id | null;
  documentId: Id | null;
};
export type AuditEntry = {
  sequence: number;
  at: string;
  /** Null for the daily job and for a confirmation link. */
  user: UserReference | null;
  /** Empty when unknown. */
  device: string;
  entity: AuditEntity;
  entityId: string;
  /** A verb, such as create, update or void. */
  action: string;
  /** A sentence in the language of the request. */
  description: string;
  target: AuditTarget;
};
export type AuditEntryList = {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type AuditUserList = {
  items: UserReference[];
};
export type AuditVerificationState = 'running' | 'passed' | 'failed';
export type AuditChainHead = {
  sequence: number;
  hash: string;
};
export type AuditProblemKind =
  | 'record_modified'
  | 'record_deleted'
  | 'record_inserted'
  | 'file_modified'
  | 'file_missing'
  | 'entry_modified'
  | 'entry_missing'
  | 'head_mismatch';
export type AuditRecordType =
  | 'delivery'
  | 'delivery_line'
  | 'delivery_revision'
  | 'return'
  | 'status_change'
  | 'document'
  | 'document_version'
  | 'acknowledgement'
  | 'audit_entry';
export type AuditProblem = {
  kind: AuditProblemKind;
  recordType: AuditRecordType;
  /** The id, the version of an acknowledgement, or the sequence of an entry. */
  recordId: string;
  /** The latest entry of the record. Null for an inserted record. */
  sequence: number | null;
  /** A sentence in the language of the request. */
  description: string;
  target: AuditTarget;
};
export type AuditVerification = {
  state: AuditVerificationState;
  progressPercent: number;
  /** Set while state is running. */
  nextCursor: string | null;
  entryCount: number;
  recordCount: number;
  fileCount: number;
  head: AuditChainHead;
  checkedAt: string;
  /** The first bad record. Set when state is failed. */
  problem: AuditProblem | null;
};
