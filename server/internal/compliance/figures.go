package compliance

import (
	"fmt"
	"time"

	"gearproof/server/internal/kit"
)

// monthlyDeliveries counts the deliveries of one calendar month, without prior records.
type monthlyDeliveries struct {
	// MonthIndex is 12 × year + month − 1.
	MonthIndex                    int
	DeliveryCount, ConfirmedCount int
}

// figures holds the totals that the summary shows beside the findings.
type figures struct {
	employeeCount                 int
	deliveryCount, confirmedCount int
	countsByCoverageState         map[kit.CoverageState]int
	// months is in ascending order and omits a month without deliveries.
	months []monthlyDeliveries
}

func (f *finder) loadFigures(now time.Time) (figures, error) {
	result := figures{employeeCount: f.employeeCount, countsByCoverageState: map[kit.CoverageState]int{}}
	for _, coverage := range f.coverages {
		result.countsByCoverageState[coverage.State]++
	}
	date := f.scope.buildLocalDate("delivery.delivered_at", now)
	err := f.db.Raw("SELECT 12 * YEAR("+date+") + MONTH("+date+`) - 1 AS month_index,
			COUNT(*) AS delivery_count, SUM(delivery.confirm_state = 'confirmed') AS confirmed_count
		FROM deliveries delivery WHERE delivery.confirm_method <> 'prior_record' AND `+buildDeliveryFilter(f.scope)+`
		GROUP BY month_index ORDER BY month_index`, f.arguments).Scan(&result.months).Error
	if err != nil {
		return result, fmt.Errorf("count deliveries by month: %w", err)
	}
	for _, month := range result.months {
		result.deliveryCount += month.DeliveryCount
		result.confirmedCount += month.ConfirmedCount
	}
	return result, nil
}
