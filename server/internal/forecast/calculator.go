package forecast

import (
	"cmp"
	"slices"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/kit"
	"gearproof/server/internal/model"
)

// calculator accumulates the demand. It selects items as suggestDeliveryLines does in the app.
type calculator struct {
	quantities            demand
	unarchivedItemsByID   map[string]*model.PpeItem
	coveragesByEmployeeID map[string]kit.EmployeeCoverage
	// replacedGaps holds the kit gaps that the replacement of a disputed overdue line satisfies.
	replacedGaps map[gapKey]bool
}

type gapKey struct {
	employeeID, entryItemID string
}

func newCalculator(items []model.PpeItem, coverages []kit.EmployeeCoverage) calculator {
	c := calculator{
		quantities: demand{}, unarchivedItemsByID: map[string]*model.PpeItem{},
		coveragesByEmployeeID: map[string]kit.EmployeeCoverage{}, replacedGaps: map[gapKey]bool{},
	}
	for index, item := range items {
		if item.ArchivedAt == nil {
			c.unarchivedItemsByID[item.ID] = &items[index]
		}
	}
	for _, coverage := range coverages {
		if len(coverage.MissingEntries) > 0 {
			c.coveragesByEmployeeID[coverage.EmployeeID] = coverage
		}
	}
	return c
}

// addKitGaps counts each gap as delivered today. It must run after addReplacements, which sets replacedGaps.
func (c calculator) addKitGaps() {
	for employeeID, coverage := range c.coveragesByEmployeeID {
		for _, entry := range coverage.MissingEntries {
			item := c.choosePreferredItem(entry, coverage.LastSizes)
			if item == nil || c.replacedGaps[gapKey{employeeID, entry.PpeItemID}] {
				continue
			}
			size := c.quantities.getOrCreateSize(item.ID, coverage.LastSizes[item.ID].Size)
			size.KitGapQuantity += entry.Quantity
			if intervalDays := getIntervalDays(&entry, item); intervalDays > 0 {
				addDueQuantities(size, entry.Quantity, intervalDays, intervalDays)
			}
		}
	}
}

// choosePreferredItem returns the first unarchived item of entry that is in lastSizes, or else the
// first unarchived one. It returns nil when all are archived.
func (c calculator) choosePreferredItem(entry apitypes.KitEntry, lastSizes map[string]model.LastSize) *model.PpeItem {
	var firstItem *model.PpeItem
	for _, itemID := range kit.GetEntryItemIDs(entry) {
		item := c.unarchivedItemsByID[itemID]
		if _, hasLastSize := lastSizes[itemID]; hasLastSize && item != nil {
			return item
		}
		firstItem = cmp.Or(firstItem, item)
	}
	return firstItem
}

// findEntry returns the entry that has ppeItemID as its item or as an alternative, or nil.
func findEntry(entries []apitypes.KitEntry, ppeItemID string) *apitypes.KitEntry {
	for index, entry := range entries {
		if entry.PpeItemID == ppeItemID || slices.Contains(entry.AlternativePpeItemIds, ppeItemID) {
			return &entries[index]
		}
	}
	return nil
}

// getIntervalDays returns the interval of entry, which may be nil, or else of item, or else 0.
func getIntervalDays(entry *apitypes.KitEntry, item *model.PpeItem) int {
	if entry != nil && entry.ReplaceIntervalDays != nil {
		return *entry.ReplaceIntervalDays
	}
	if item.ReplaceIntervalDays != nil {
		return *item.ReplaceIntervalDays
	}
	return 0
}

// addDueQuantities adds quantity for each due date of a line and its successors in each period.
// The successor of an overdue line, whose daysUntilDue is negative, is delivered today.
func addDueQuantities(size *apitypes.ForecastSize, quantity, daysUntilDue, intervalDays int) {
	countDueDates := func(dayCount int) int {
		if daysUntilDue > dayCount {
			return 0
		}
		dueDateCount := 0
		if daysUntilDue >= 0 {
			dueDateCount = 1
		}
		if intervalDays > 0 {
			dueDateCount += (dayCount - max(daysUntilDue, 0)) / intervalDays
		}
		return dueDateCount
	}
	size.DueQuantity30Days += quantity * countDueDates(30)
	size.DueQuantity60Days += quantity * countDueDates(60)
	size.DueQuantity90Days += quantity * countDueDates(maxDayCount)
}
