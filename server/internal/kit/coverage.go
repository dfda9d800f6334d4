package kit

import (
	"slices"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
)

// CoverageState says whether an employee has the PPE that their job title requires.
type CoverageState string

// The values of CoverageState.
const (
	CoverageEquipped   CoverageState = "equipped"
	CoverageUnequipped CoverageState = "unequipped"
	CoverageNoKit      CoverageState = "no_kit"
)

// LineInUse is what the coverage rule needs to know about a line in use.
type LineInUse struct {
	PpeItemID      string
	DueReplaceDate *civil.Date
	IsDisputed     bool
}

// Coverage is the result of CalculateCoverage.
type Coverage struct {
	State CoverageState
	// MissingEntries holds the kit gaps, in the order of the kit.
	MissingEntries []apitypes.KitEntry
	// OverdueCount counts every overdue line in use, also of an item outside the kit. It is 0 without a kit.
	OverdueCount int
}

// CalculateCoverage compares the lines of an employee with their kit, which is nil for a job title
// without one. Any undisputed line of an entry's item or alternative satisfies it, whatever its quantity.
func CalculateCoverage(kit *apitypes.Kit, lines []LineInUse, today civil.Date) Coverage {
	if kit == nil {
		return Coverage{State: CoverageNoKit}
	}
	coverage := Coverage{State: CoverageEquipped}
	for _, line := range lines {
		if line.DueReplaceDate != nil && line.DueReplaceDate.Before(today) {
			coverage.OverdueCount++
		}
	}
	for _, entry := range kit.Entries {
		if !isEntrySatisfied(entry, lines) {
			coverage.MissingEntries = append(coverage.MissingEntries, entry)
		}
	}
	if len(coverage.MissingEntries) > 0 || coverage.OverdueCount > 0 {
		coverage.State = CoverageUnequipped
	}
	return coverage
}

func isEntrySatisfied(entry apitypes.KitEntry, lines []LineInUse) bool {
	itemIDs := GetEntryItemIDs(entry)
	return slices.ContainsFunc(lines, func(line LineInUse) bool {
		return !line.IsDisputed && slices.Contains(itemIDs, line.PpeItemID)
	})
}
