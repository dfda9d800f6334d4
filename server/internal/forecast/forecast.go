// Package forecast calculates the quantities of PPE that a company needs in the next 90 days.
package forecast

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/kit"
	"gearproof/server/internal/model"
)

const maxDayCount = 90

// Service calculates forecasts.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
}

// demand holds quantities by item id and size. The size of a line without one is empty.
type demand map[string]map[string]*apitypes.ForecastSize

// GetForecast returns the demand of unitID, or of the company when it is nil. Staff only.
func (s *Service) GetForecast(ctx context.Context, actor model.Actor, unitID *string) (apitypes.Forecast, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.Forecast{}, err
	}
	db, today := s.DB.WithContext(ctx), actor.Company.GetToday(s.Clock.Now())
	var items []model.PpeItem
	if err := db.Where("company_id = ?", actor.CompanyID).Order("name, id").Find(&items).Error; err != nil {
		return apitypes.Forecast{}, fmt.Errorf("read catalog: %w", err)
	}
	coverages, err := kit.LoadCoverage(db, actor.CompanyID, unitID, today)
	if err != nil {
		return apitypes.Forecast{}, err
	}
	calculator := newCalculator(items, coverages)
	if err := calculator.addReplacements(db, actor.CompanyID, unitID, today); err != nil {
		return apitypes.Forecast{}, err
	}
	calculator.addKitGaps()
	forecast := apitypes.Forecast{Date: today, Items: []apitypes.ForecastItem{}}
	for _, item := range items {
		if sizes := calculator.quantities.listSizes(item); len(sizes) > 0 {
			forecast.Items = append(forecast.Items, apitypes.ForecastItem{
				PpeItemID: item.ID, Name: item.Name, Category: item.Category, CertificateNo: item.CertificateNo,
				HasSizes: len(item.Sizes) > 0 || sizes[0].Size != nil, Sizes: sizes,
			})
		}
	}
	return forecast, nil
}

func (d demand) getOrCreateSize(ppeItemID, size string) *apitypes.ForecastSize {
	if d[ppeItemID] == nil {
		d[ppeItemID] = map[string]*apitypes.ForecastSize{}
	}
	if d[ppeItemID][size] == nil {
		d[ppeItemID][size] = &apitypes.ForecastSize{}
		if size != "" {
			d[ppeItemID][size].Size = &size
		}
	}
	return d[ppeItemID][size]
}

// listSizes returns the catalog's sizes in its order, then any other size, then the unknown size.
func (d demand) listSizes(item model.PpeItem) []apitypes.ForecastSize {
	getRank := func(size apitypes.ForecastSize) int {
		if size.Size == nil {
			return len(item.Sizes) + 1
		}
		if index := slices.Index(item.Sizes, *size.Size); index >= 0 {
			return index
		}
		return len(item.Sizes)
	}
	var sizes []apitypes.ForecastSize
	for _, name := range slices.Sorted(maps.Keys(d[item.ID])) {
		sizes = append(sizes, *d[item.ID][name])
	}
	slices.SortStableFunc(sizes, func(left, right apitypes.ForecastSize) int {
		return cmp.Compare(getRank(left), getRank(right))
	})
	return sizes
}
