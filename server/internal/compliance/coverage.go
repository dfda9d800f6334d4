package compliance

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/database"
	"gearproof/server/internal/kit"
	"gearproof/server/internal/model"
)

// loadCoverages sets employeeCount and coverages.
func (f *finder) loadCoverages(today civil.Date) error {
	var employeeIDs []string
	if err := f.scope.SelectEmployees(f.db).Pluck("employee.id", &employeeIDs).Error; err != nil {
		return fmt.Errorf("read employees in scope: %w", err)
	}
	slices.Sort(employeeIDs)
	coverages, err := kit.LoadCoverage(f.db, f.scope.Company.ID, nil, today)
	f.employeeCount = len(employeeIDs)
	f.coverages = slices.DeleteFunc(coverages, func(coverage kit.EmployeeCoverage) bool {
		_, isInScope := slices.BinarySearch(employeeIDs, coverage.EmployeeID)
		return !isInScope
	})
	return err
}

func (f *finder) getMissingEntriesByEmployeeID() map[string][]apitypes.KitEntry {
	entriesByEmployeeID := map[string][]apitypes.KitEntry{}
	for _, coverage := range f.coverages {
		if len(coverage.MissingEntries) > 0 {
			entriesByEmployeeID[coverage.EmployeeID] = coverage.MissingEntries
		}
	}
	return entriesByEmployeeID
}

// listMissingPpe returns one finding for each employee with a kit gap, ordered by name.
func (f *finder) listMissingPpe(cursor *string, pageSize int) ([]apitypes.ComplianceFinding, *string, error) {
	entriesByEmployeeID := f.getMissingEntriesByEmployeeID()
	query, err := database.ApplyNameCursor(f.db.Select("id", "name", "unit_id"), cursor, pageSize)
	if err != nil {
		return nil, nil, err
	}
	employees, err := database.FindCompanyRows[model.Employee](query, f.scope.Company.ID, slices.Collect(maps.Keys(entriesByEmployeeID)))
	if err != nil {
		return nil, nil, err
	}
	employees, nextCursor := database.TrimPage(employees, pageSize, func(employee model.Employee) database.Keyset[string] {
		return database.Keyset[string]{SortKey: employee.Name, ID: employee.ID}
	})
	var items []model.PpeItem
	if err := f.db.Select("id", "name").Where("company_id = ?", f.scope.Company.ID).Find(&items).Error; err != nil {
		return nil, nil, fmt.Errorf("read item names: %w", err)
	}
	namesByItemID := make(map[string]string, len(items))
	for _, item := range items {
		namesByItemID[item.ID] = item.Name
	}
	findings := make([]apitypes.ComplianceFinding, len(employees))
	for index, employee := range employees {
		var itemNames []string
		for _, entry := range entriesByEmployeeID[employee.ID] {
			itemNames = append(itemNames, namesByItemID[entry.PpeItemID])
		}
		findings[index] = apitypes.ComplianceFinding{
			ID: employee.ID, Kind: apitypes.ComplianceFindingKindMissingPpe, Subject: strings.Join(itemNames, ", "),
			EmployeeID: &employee.ID, EmployeeName: &employee.Name, UnitID: &employee.UnitID,
		}
	}
	return findings, nextCursor, nil
}
