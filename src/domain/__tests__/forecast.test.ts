import { summarizeForecast } from '../forecast';
import type { Forecast, ForecastItem, ForecastSize } from '../types';

function buildItem(name: string, sizes: Partial<ForecastSize>[]): ForecastItem {
  const emptySize = {
    size: null,
    overdueQuantity: 0,
    kitGapQuantity: 0,
    dueQuantity30Days: 0,
    dueQuantity60Days: 0,
    dueQuantity90Days: 0,
  };
  return {
    ppeItemId: name,
    name,
    category: 'other',
    certificateNo: '',
    hasSizes: true,
    sizes: sizes.map(size => ({ ...emptySize, ...size })),
  };
}

const forecast: Forecast = {
  date: '2027-03-01',
  items: [
    buildItem('Boots', [{ size: '40', dueQuantity90Days: 20 }]),
    buildItem('Apron', [{ kitGapQuantity: 1 }]),
    buildItem('Gloves', [
      { size: 'M', overdueQuantity: 2, dueQuantity30Days: 3, dueQuantity90Days: 9 },
      { size: 'L', dueQuantity90Days: 1 },
    ]),
  ],
};

it('totals the overdue, due and kit gap quantities of the period', () => {
  expect(summarizeForecast(forecast, '90').demand).toEqual({
    overdue: 2,
    due: 30,
    kitGap: 1,
    total: 33,
  });
});

it('lists only the items and sizes with demand, largest first', () => {
  expect(summarizeForecast(forecast, '30').items).toMatchObject([
    { name: 'Gloves', sizes: [{ size: 'M', quantity: 5 }] },
    { name: 'Apron', sizes: [{ size: null, quantity: 1 }] },
  ]);
});
