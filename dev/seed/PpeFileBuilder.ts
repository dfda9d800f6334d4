import { randomUUID } from 'node:crypto';
import type {
  Delivery,
  DeliveryInput,
  DeliveryLine,
  DeliveryLineInput,
  Employee,
  EmployeeStatus,
  PpeReturn,
  ReturnReason,
} from '../../src/domain/types';
import type { ApiClient } from './ApiClient';
import type { ItemKey, SeededCatalog } from './catalog';
import { getCalendarDate, getShiftTimestamp } from './dates';
import { renderSignature } from './renderSignature';

const PLANT_COORDINATES = { lat: -23.6629, lng: -46.5383 };

interface DeliveryOptions {
  isPending?: boolean;
  hasLocation?: boolean;
  replacementReason?: ReturnReason;
}

/** Records one employee's history through the API. Day offsets are relative to today. */
export class PpeFileBuilder {
  private readonly linesInUse = new Map<ItemKey, DeliveryLine>();
  private signaturePng?: Buffer;

  constructor(
    private readonly companyApi: ApiClient,
    readonly catalog: SeededCatalog,
    readonly employee: Employee,
  ) {}

  /** Delivers the items; each replaces the line of the same item that is in use. */
  async deliverItems(
    dayOffset: number,
    itemKeys: ItemKey[],
    { isPending = false, hasLocation = true, replacementReason = 'expired' }: DeliveryOptions = {},
  ): Promise<Delivery> {
    const deliveredAt = getShiftTimestamp(dayOffset, Number(this.employee.registrationNo) % 240);
    const input: DeliveryInput = {
      id: randomUUID(),
      employeeId: this.employee.id,
      deliveredAt,
      confirmMethod: isPending ? 'online' : 'onsite',
      ...(hasLocation && PLANT_COORDINATES),
      lines: itemKeys.map(itemKey => this.createLineInput(itemKey, replacementReason)),
    };
    this.signaturePng ??= await renderSignature(this.employee.name);
    const delivery = isPending
      ? await this.companyApi.post<Delivery>('/deliveries', input)
      : await this.companyApi.postSignedDelivery(
          { ...input, signedAt: deliveredAt },
          this.signaturePng,
        );
    for (const itemKey of itemKeys) {
      const line = delivery.lines.find(({ ppeItemId }) => ppeItemId === this.catalog[itemKey].id);
      if (line) {
        this.linesInUse.set(itemKey, line);
      }
    }
    return delivery;
  }

  /** Enters an item that the employee received before the company kept records here. */
  addPriorRecord(dayOffset: number, itemKey: ItemKey): Promise<Delivery> {
    const input: DeliveryInput = {
      id: randomUUID(),
      employeeId: this.employee.id,
      deliveredAt: getShiftTimestamp(dayOffset, 0),
      confirmMethod: 'prior_record',
      lines: [this.createLineInput(itemKey, 'expired')],
    };
    return this.companyApi.post('/deliveries', input);
  }

  /** Returns `quantity` of the item's line in use, by default all of it. */
  returnItem(
    dayOffset: number,
    itemKey: ItemKey,
    reason: ReturnReason,
    quantity?: number,
  ): Promise<PpeReturn> {
    const line = this.linesInUse.get(itemKey);
    if (!line) {
      throw new Error(`Employee ${this.employee.registrationNo} has no line of ${itemKey}`);
    }
    if (quantity === undefined) {
      this.linesInUse.delete(itemKey);
    }
    return this.companyApi.post('/returns', {
      id: randomUUID(),
      lineId: line.id,
      quantity: quantity ?? line.quantity,
      reason,
      condition: 'worn',
      returnedAt: getShiftTimestamp(dayOffset, 300),
    });
  }

  changeStatus(dayOffset: number, to: EmployeeStatus, reason: string): Promise<void> {
    return this.companyApi.post(`/employees/${this.employee.id}/status-changes`, {
      to,
      effectiveDate: getCalendarDate(dayOffset),
      reason,
    });
  }

  voidDelivery(delivery: Delivery, reason: string): Promise<void> {
    return this.companyApi.post(`/deliveries/${delivery.id}/void`, { reason });
  }

  private createLineInput(itemKey: ItemKey, reason: ReturnReason): DeliveryLineInput {
    const item = this.catalog[itemKey];
    const previousLine = this.linesInUse.get(itemKey);
    return {
      id: randomUUID(),
      ppeItemId: item.id,
      quantity: item.usualQuantity,
      size: item.sizes[Number(this.employee.registrationNo) % item.sizes.length],
      replacedLine: previousLine && {
        returnId: randomUUID(),
        lineId: previousLine.id,
        reason,
        condition: reason === 'damaged' ? 'unusable' : 'worn',
      },
    };
  }
}
