import type { Forecast, ForecastItem, ForecastSize } from './types';

export const FORECAST_PERIODS = ['30', '60', '90'] as const;
/** The length of the period in days. */
export type ForecastPeriod = (typeof FORECAST_PERIODS)[number];

export const DEMAND_KINDS = ['overdue', 'due', 'kitGap'] as const;
export type DemandKind = (typeof DEMAND_KINDS)[number];
export type Demand = Record<DemandKind | 'total', number>;

export interface ItemDemand extends Omit<ForecastItem, 'sizes'> {
  demand: Demand;
  sizes: { size: string | null; quantity: number }[];
}

export interface ForecastSummary {
  demand: Demand;
  /** Ordered by descending total quantity. */
  items: ItemDemand[];
}

function sumDemand(sizes: ForecastSize[], period: ForecastPeriod): Demand {
  const sumField = (field: Exclude<keyof ForecastSize, 'size'>) =>
    sizes.reduce((sum, size) => sum + size[field], 0);
  const overdue = sumField('overdueQuantity');
  const due = sumField(`dueQuantity${period}Days`);
  const kitGap = sumField('kitGapQuantity');
  return { overdue, due, kitGap, total: overdue + due + kitGap };
}

/** Totals `forecast` for `period`, without the items and sizes that have no demand in it. */
export function summarizeForecast(forecast: Forecast, period: ForecastPeriod): ForecastSummary {
  const items = forecast.items
    .map(item => ({
      ...item,
      demand: sumDemand(item.sizes, period),
      sizes: item.sizes
        .map(entry => ({ size: entry.size, quantity: sumDemand([entry], period).total }))
        .filter(({ quantity }) => quantity > 0),
    }))
    .filter(item => item.demand.total > 0)
    .sort((left, right) => right.demand.total - left.demand.total);
  return {
    items,
    demand: sumDemand(
      forecast.items.flatMap(item => item.sizes),
      period,
    ),
  };
}
