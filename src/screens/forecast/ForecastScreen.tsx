import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  ErrorState,
  ListSkeleton,
  ProgressBar,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { addCalendarDays } from '../../domain/dates';
import {
  FORECAST_PERIODS,
  summarizeForecast,
  type ForecastPeriod,
  type ItemDemand,
} from '../../domain/forecast';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefresh } from '../../hooks/useRefresh';
import type { StaffScreenProps } from '../../navigation/types';
import {
  selectActiveScope,
  selectActiveUnit,
  selectIsOffline,
  selectToday,
  useAppSelector,
} from '../../store';
import { useGetForecastQuery } from '../../store/api';
import { joinDetails } from '../../utils/joinDetails';
import { ForecastChart } from './ForecastChart';
import { ForecastItemRow } from './ForecastItemRow';
import { ForecastTotal } from './ForecastTotal';

const getItemId = (item: ItemDemand) => item.ppeItemId;
const renderItem = (item: ItemDemand) => <ForecastItemRow item={item} />;

export function ForecastScreen({ navigation }: StaffScreenProps<'Forecast'>) {
  const { t } = useTranslation(['forecast', 'companies', 'common']);
  const { formatShortDate } = useFormatters();
  const { onRefresh } = useRefresh();
  const { shareFile, progress } = useFileSharing();
  const scope = useAppSelector(selectActiveScope);
  const unitName = useAppSelector(selectActiveUnit)?.name ?? t('companies:allUnits');
  const isOffline = useAppSelector(selectIsOffline);
  const today = useAppSelector(selectToday);
  const [period, setPeriod] = useState<ForecastPeriod>('30');
  const unitId = scope?.unitId ?? undefined;
  const { currentData: forecast, isError } = useGetForecastQuery(
    scope ? { companyId: scope.companyId, unitId } : skipToken,
  );
  const summary = useMemo(
    () => forecast && summarizeForecast(forecast, period),
    [forecast, period],
  );
  const items = summary?.items ?? [];

  function renderEmptyState() {
    if (forecast) {
      return (
        <EmptyState
          icon="chart-bar"
          satelliteIcons={['hard-hat', 'calendar-check-outline']}
          tone="success"
          title={t('empty.title')}
          message={t('empty.message', { period })}
        />
      );
    }
    return isError ? (
      <ErrorState
        title={t('loadFailed')}
        message={isOffline ? t('notCached') : undefined}
        onRetry={onRefresh}
      />
    ) : (
      <ListSkeleton />
    );
  }

  const header = forecast && summary && items.length > 0 && (
    <>
      {forecast.date < today && (
        <Banner
          tone="warning"
          icon="history"
          message={t('calculatedOn', { date: formatShortDate(forecast.date, today) })}
        />
      )}
      <ForecastTotal
        demand={summary.demand}
        overline={joinDetails(
          unitName,
          t('neededBy', {
            date: formatShortDate(addCalendarDays(forecast.date, Number(period)), today),
          }),
        )}
      />
      <ForecastChart items={items} />
      <Text variant="caption" color="textSecondary">
        {t('method')}
      </Text>
    </>
  );

  const footer = scope && forecast && forecast.items.length > 0 && (
    <>
      {progress !== null && <ProgressBar progress={progress} />}
      <Button
        size="large"
        icon="share-variant-outline"
        label={t(isOffline ? 'shareOffline' : 'share')}
        disabled={isOffline}
        onPress={() =>
          shareFile({
            url: `/companies/${scope.companyId}/forecast.xlsx`,
            params: { unitId },
            title: t('fileTitle', { date: today, unitName }),
            extension: 'xlsx',
          })
        }
      />
    </>
  );

  const staleBanner = forecast && isError && !isOffline && (
    <Banner
      tone="danger"
      message={t('refreshFailed')}
      action={{ label: t('common:actions.retry'), onPress: onRefresh }}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      banner={staleBanner || <SyncBanner />}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('period')}
          options={FORECAST_PERIODS.map(value => ({
            value,
            label: t('periodDays', { period: value }),
          }))}
          value={period}
          onChange={setPeriod}
        />
      }
      footer={footer}
    >
      <CardList
        testID="forecast-list"
        header={header}
        sections={[
          {
            key: 'items',
            title: t('listTitle'),
            detail: t('common:itemCount', { count: items.length }),
            items,
          },
        ]}
        getItemKey={getItemId}
        renderItem={renderItem}
        empty={renderEmptyState()}
        onRefresh={onRefresh}
      />
    </Screen>
  );
}
