import type {
  Company,
  DeliveryInput,
  Employee,
  Kit,
  KitEntry,
  LineInUse,
  PpeFile,
  PpeItem,
  ReturnInput,
  SnapshotPage,
  SnapshotReferenceData,
  UnconfirmedDelivery,
} from '../types';

export const NOW = '2026-03-01T15:00:00.000Z';

export function buildPpeItem(overrides: Partial<PpeItem> = {}): PpeItem {
  return {
    id: 'gloves',
    companyId: 'acme',
    name: 'Gloves',
    category: 'hands',
    certificateNo: '12345',
    certificateExpiry: null,
    replaceIntervalDays: 30,
    alertLeadDays: null,
    manufacturer: null,
    sizes: [],
    disposable: false,
    archived: false,
    ...overrides,
  };
}

export function buildKitEntry(overrides: Partial<KitEntry> = {}): KitEntry {
  return {
    ppeItemId: 'gloves',
    alternativePpeItemIds: [],
    quantity: 1,
    replaceIntervalDays: null,
    ...overrides,
  };
}

export function buildKit(overrides: Partial<Kit> = {}): Kit {
  return {
    id: 'welding',
    name: 'Welding',
    jobTitles: ['Welder'],
    entries: [buildKitEntry()],
    archived: false,
    ...overrides,
  };
}

export function buildReferenceData(): SnapshotReferenceData {
  const company: Company = {
    id: 'acme',
    name: 'Acme Metal',
    taxId: '',
    timeZone: 'America/Sao_Paulo',
    country: 'BR',
    locale: 'en',
    alertLeadDays: 10,
    archived: false,
    createdAt: NOW,
    units: [{ id: 'plant', companyId: 'acme', name: 'Plant 1', archived: false }],
    role: 'technician',
    employeeId: null,
  };
  return {
    company,
    ppeItems: [buildPpeItem()],
    acknowledgement: { version: 2, text: 'Received.' },
    kits: [],
  };
}

export function buildLine(overrides: Partial<LineInUse> = {}): LineInUse {
  return {
    id: 'line',
    deliveryId: 'earlier-delivery',
    deliveredAt: '2026-02-01T15:00:00Z',
    ppeItemId: 'gloves',
    itemName: 'Gloves',
    category: 'hands',
    certificateNo: '12345',
    remainingQuantity: 3,
    size: null,
    lot: null,
    dueReplaceDate: '2026-03-03',
    ...overrides,
  };
}

export function buildUnconfirmedDelivery(
  overrides: Partial<UnconfirmedDelivery> = {},
): UnconfirmedDelivery {
  return {
    id: 'unconfirmed',
    deliveredAt: NOW,
    confirmState: 'pending',
    revision: 1,
    disputeNote: null,
    acknowledgementVersion: 2,
    acknowledgementText: 'Received.',
    recordedBy: { id: 'tina', name: 'Tina' },
    lines: [],
    ...overrides,
  };
}

export function buildPpeFile(
  employee: Partial<Employee> = {},
  overrides: Partial<PpeFile> = {},
): PpeFile {
  return {
    employee: {
      id: 'joao',
      companyId: 'acme',
      unitId: 'plant',
      name: 'João da Silva',
      registrationNo: '001',
      jobTitle: 'Welder',
      phone: null,
      hireDate: null,
      status: 'active',
      userId: null,
      badgeCode: null,
      createdAt: NOW,
      ...employee,
    },
    linesInUse: [],
    unconfirmedDeliveries: [],
    lastSizes: {},
    ...overrides,
  };
}

export function buildSnapshotPage(overrides: Partial<SnapshotPage> = {}): SnapshotPage {
  return {
    cursor: '1',
    hasMore: false,
    isReset: false,
    serverTime: NOW,
    ppeFiles: [],
    removedEmployeeIds: [],
    ...overrides,
  };
}

export function buildDeliveryInput(overrides: Partial<DeliveryInput> = {}): DeliveryInput {
  return {
    id: 'delivery',
    employeeId: 'joao',
    deliveredAt: NOW,
    confirmMethod: 'onsite',
    lines: [{ id: 'new-line', ppeItemId: 'gloves', quantity: 2 }],
    ...overrides,
  };
}

export function buildReturnInput(overrides: Partial<ReturnInput> = {}): ReturnInput {
  return {
    id: 'return',
    lineId: 'line',
    quantity: 1,
    reason: 'worn',
    returnedAt: NOW,
    ...overrides,
  };
}
