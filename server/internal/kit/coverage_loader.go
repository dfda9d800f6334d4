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
// is nil, ordered by employee id, in at most five queries. The caller checks permissions and that
// the unit exists.
func LoadCoverage(db *gorm.DB, companyID string, unitID *string, today civil.Date) ([]EmployeeCoverage, error) {
	kitsByTitleKey, err := loadKitsByTitleKey(db, companyID)
	if err != nil {
		return nil, err
	}
	var employees []model.Employee
	err = filterActiveEmployees(db, companyID, unitID).Select("id", "job_title", "last_sizes").Order("id").Find(&employees).Error
	if err != nil {
		return nil, fmt.Errorf("read active employees: %w", err)
	}
	linesByEmployeeID, err := loadLinesInUse(filterActiveEmployees(db, companyID, unitID))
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

func loadKitsByTitleKey(db *gorm.DB, companyID string) (map[string]*apitypes.Kit, error) {
	kits, err := LoadAllKits(db, companyID)
	kitsByTitleKey := map[string]*apitypes.Kit{}
	for _, kit := range kits {
		for _, jobTitle := range kit.JobTitles {
			kitsByTitleKey[model.NormalizeSearchText(jobTitle)] = &kit
		}
	}
	return kitsByTitleKey, err
}

func filterActiveEmployees(db *gorm.DB, companyID string, unitID *string) *gorm.DB {
	query := db.Table("employees").Where("employees.company_id = ? AND employees.status = 'active'", companyID)
	if unitID != nil {
		query = query.Where("employees.unit_id = ?", *unitID)
	}
	return query
}

// loadLinesInUse returns the lines of the employees of employeeQuery, by employee id.
func loadLinesInUse(employeeQuery *gorm.DB) (map[string][]LineInUse, error) {
	rows, err := employeeQuery.
		Select("line.employee_id, line.ppe_item_id, line.due_replace_date, disputed.id IS NOT NULL").
		Joins(`STRAIGHT_JOIN delivery_lines line FORCE INDEX (delivery_lines_employee)
			ON line.company_id = employees.company_id AND line.employee_id = employees.id AND line.state = 'in_use'`).
		Joins(`LEFT JOIN deliveries disputed FORCE INDEX (deliveries_confirmation)
			ON disputed.company_id = line.company_id AND disputed.confirm_state = 'disputed'
				AND disputed.employee_id = line.employee_id AND disputed.id = line.delivery_id`).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	linesByEmployeeID := map[string][]LineInUse{}
	for rows.Next() {
		var employeeID string
		var line LineInUse
		if err := rows.Scan(&employeeID, &line.PpeItemID, &line.DueReplaceDate, &line.IsDisputed); err != nil {
			return nil, err
		}
		linesByEmployeeID[employeeID] = append(linesByEmployeeID[employeeID], line)
	}
	return linesByEmployeeID, rows.Err()
}
