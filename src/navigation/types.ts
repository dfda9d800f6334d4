import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { DraftSource } from '../components/deliveries/draftSource';
import type { SignatureRequest } from '../components/deliveries/useDeliveryForm';
import type { BatchTarget } from '../domain/batchDelivery';
import type {
  AuditScopeInput,
  ComplianceFindingKind,
  Document,
  DocumentOwner,
  EmployeeStatus,
  UnconfirmedDelivery,
} from '../domain/types';

export type AuthStackParams = {
  SignIn: undefined;
  CreateAccount: undefined;
  AcceptInvitation: undefined;
};

export type StaffTabParams = {
  Home: undefined;
  Employees: { status: EmployeeStatus } | undefined;
  Alerts: undefined;
  Catalog: undefined;
  More: undefined;
};

/** The routes that both the staff and the employee navigator have. */
export type SharedStackParams = {
  Notifications: undefined;
  AcceptInvitation: undefined;
  CompanyPicker: undefined;
  CompanyForm: { companyId: string } | undefined;
  SyncQueue: undefined;
};

export type StaffStackParams = SharedStackParams & {
  Tabs: NavigatorScreenParams<StaffTabParams> | undefined;
  Settings: undefined;
  DueLines: { filter: 'overdue' | 'dueWithin30Days' };
  PendingDeliveries: undefined;
  Forecast: undefined;
  NotReturned: undefined;
  /** `destination` is the screen that opens for the scanned employee. */
  BadgeScan: { destination: 'PpeFile' | 'DeliveryForm' };
  EmployeePicker: undefined;
  EmployeeForm: { employeeId?: string; failedEntryId?: string } | undefined;
  /** `linkDeliveryId` opens the confirmation link of that delivery. */
  PpeFile: { employeeId: string; linkDeliveryId?: string };
  DeliveryDetail: { employeeId: string; deliveryId: string };
  DeliveryForm: { employeeId: string; draftSource?: DraftSource };
  Signature: SignatureRequest;
  BatchDelivery: { targets: BatchTarget[] };
  PendingSignature: { employeeId: string; delivery: UnconfirmedDelivery };
  Acknowledgement: undefined;
  /** `defaultText` is undefined while the server has not supplied it. */
  AcknowledgementForm: { currentText: string; defaultText?: string };
  AuditExports: undefined;
  AuditExportForm: undefined;
  Findings: { scope: AuditScopeInput; kind: ComplianceFindingKind };
  AuditLog: undefined;
  AuditVerification: undefined;
  Coverage: undefined;
  Kits: { filter: 'unassigned' } | undefined;
  /** Without `kitId` the kit is new. `jobTitles` replaces the job titles in the form. */
  Kit: { kitId?: string; jobTitles?: string[] };
  JobTitlePicker: { kitId?: string; jobTitles: string[] };
  /** With `owner`, lists only that owner's documents. */
  Documents: { owner: DocumentOwner } | undefined;
  /** `listedDocument` is shown until the document is loaded, and while offline. */
  DocumentDetail: { documentId: string; listedDocument?: Document };
  DocumentUpload: { owner?: DocumentOwner };
  DocumentVersion: { document: Document };
  DocumentEdit: { document: Document };
  PpeItemDetail: { ppeItemId: string };
  PpeItemForm: { ppeItemId: string } | undefined;
};

export type EmployeeTabParams = {
  MyPpe: undefined;
  MyHistory: undefined;
  MySettings: undefined;
};

export type EmployeeStackParams = SharedStackParams & {
  EmployeeTabs: NavigatorScreenParams<EmployeeTabParams> | undefined;
  MyDelivery: { deliveryId: string };
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = StackScreenProps<
  AuthStackParams,
  Name
>;

export type StaffScreenProps<Name extends keyof StaffStackParams> = StackScreenProps<
  StaffStackParams,
  Name
>;

export type StaffTabProps<Name extends keyof StaffTabParams> = CompositeScreenProps<
  BottomTabScreenProps<StaffTabParams, Name>,
  StackScreenProps<StaffStackParams>
>;

export type EmployeeScreenProps<Name extends keyof EmployeeStackParams> = StackScreenProps<
  EmployeeStackParams,
  Name
>;

export type EmployeeTabProps<Name extends keyof EmployeeTabParams> = CompositeScreenProps<
  BottomTabScreenProps<EmployeeTabParams, Name>,
  StackScreenProps<EmployeeStackParams>
>;

declare global {
  // React Navigation reads the default type of useNavigation from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    interface RootParamList extends StaffStackParams, EmployeeStackParams {}
  }
}
