package kit

import (
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
)

// EmployeeCoverage is the coverage of one active employee.
type EmployeeCoverage struct {
	Coverage

	EmployeeID string
	// LastSizes holds the last delivered sizes by item id.
	LastSizes map[string]model.LastSize
}

// LoadCoverage returns the coverage of each active employee of unitID, or of the company when it
// is nil, ordered by employee id, in at most six queries. The caller checks permissions and that
// the unit exists.
func LoadCoverage(db *gorm.DB, companyID string, unitID *string, today civil.Date) ([]EmployeeCoverage, error) {
	kitsByTitleKey, err := LoadKitsByTitleKey(db, companyID)
	if err != nil {
		return nil, err
	}
	var employees []model.Employee
	query := db.Select("id", "job_title", "last_sizes").Where("company_id = ? AND status = 'active'", companyID)
	if unitID != nil {
		query = query.Where("unit_id = ?", *unitID)
	} else {
		query = query.Table("employees FORCE INDEX (PRIMARY)")
	}
	if err := query.Order("id").Find(&employees).Error; err != nil {
		return nil, fmt.Errorf("read active employees: %w", err)
	}
	linesByEmployeeID, err := loadLinesInUse(db, companyID)
	if err != nil {
		return nil, fmt.Errorf("read lines in use: %w", err)
	}
	coverages := make([]EmployeeCoverage, len(employees))
	for index, employee := range employees {
		kit := kitsByTitleKey[model.NormalizeSearchText(employee.JobTitle)]
		coverages[index] = EmployeeCoverage{
			Coverage:   CalculateCoverage(kit, linesByEmployeeID[employee.ID], today),
			EmployeeID: employee.ID, LastSizes: employee.LastSizes,
		}
	}
	return coverages, nil
}

// LoadKitsByTitleKey returns the kits of the company by normalized job title.
func LoadKitsByTitleKey(db *gorm.DB, companyID string) (map[string]*apitypes.Kit, error) {
	kits, err := LoadAllKits(db, companyID)
	kitsByTitleKey := map[string]*apitypes.Kit{}
	for _, kit := range kits {
		for _, jobTitle := range kit.JobTitles {
			kitsByTitleKey[model.NormalizeSearchText(jobTitle)] = &kit
		}
	}
	return kitsByTitleKey, err
}

func findDisputedLineIDs(db *gorm.DB, companyID string) (map[string]bool, error) {
	var lineIDs []string
	err := db.Raw(`SELECT line.id FROM deliveries delivery FORCE INDEX (deliveries_confirmation)
		STRAIGHT_JOIN delivery_lines line FORCE INDEX (delivery_lines_delivery)
			ON line.company_id = delivery.company_id AND line.delivery_id = delivery.id
		WHERE delivery.company_id = ? AND delivery.confirm_state = 'disputed'`, companyID).Scan(&lineIDs).Error
	isDisputed := make(map[string]bool, len(lineIDs))
	for _, lineID := range lineIDs {
		isDisputed[lineID] = true
	}
	return isDisputed, err
}

// loadLinesInUse returns the lines of the whole company by employee id, from the covering index
// delivery_lines_item. A filter by unit would cost a lookup of the employee for each line.
func loadLinesInUse(db *gorm.DB, companyID string) (map[string][]LineInUse, error) {
	isDisputed, err := findDisputedLineIDs(db, companyID)
	if err != nil {
		return nil, err
	}
	rows, err := db.Raw(`SELECT line.id, line.employee_id, line.ppe_item_id, line.due_replace_date FROM ppe_items item
		STRAIGHT_JOIN delivery_lines line FORCE INDEX (delivery_lines_item)
			ON line.company_id = item.company_id AND line.ppe_item_id = item.id AND line.state = 'in_use'
		WHERE item.company_id = ?`, companyID).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	linesByEmployeeID := map[string][]LineInUse{}
	for rows.Next() {
		var lineID, employeeID string
		var line LineInUse
		if err := rows.Scan(&lineID, &employeeID, &line.PpeItemID, &line.DueReplaceDate); err != nil {
			return nil, err
		}
		line.IsDisputed = isDisputed[lineID]
		linesByEmployeeID[employeeID] = append(linesByEmployeeID[employeeID], line)
	}
	return linesByEmployeeID, rows.Err()
}
