export interface SignedDeliveryBatch {
  employeeId: string;
  ppeItemId: string;
  count: number;
}

declare global {
  interface Window {
    /** What end-to-end tests call in the browser preview. */
    gearproofTestHooks: {
      /** Resolves to the ids of the queued deliveries, in order. */
      enqueueSignedDeliveries(batch: SignedDeliveryBatch): Promise<string[]>;
    };
  }
}
