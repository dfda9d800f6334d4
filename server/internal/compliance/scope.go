// Package compliance lists what an auditor would find in a scope, and renders it as a summary PDF.
package compliance

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

const (
	// The status at the start of fromDate is the result of the last earlier change, or else the
	// origin of the first change, or else the current status.
	wasEmployed = `(employee.hire_date IS NULL OR employee.hire_date <= @toDate) AND COALESCE(
		(SELECT status_change.to_status ` + fromStatusChanges + ` AND status_change.effective_date < @fromDate
			ORDER BY status_change.effective_date DESC, status_change.change_sequence DESC LIMIT 1),
		(SELECT status_change.from_status ` + fromStatusChanges + `
			ORDER BY status_change.effective_date, status_change.change_sequence LIMIT 1),
		employee.status) <> 'terminated'`

	fromStatusChanges = `FROM status_changes status_change FORCE INDEX (status_changes_timeline)
		WHERE status_change.company_id = employee.company_id AND status_change.employee_id = employee.id
			AND status_change.state = 'applied'`

	// An employee who left a selected unit after the start of the period still belongs to it.
	isInSelectedUnit = `(employee.unit_id IN @unitIDs OR employee.id IN (SELECT employee_id FROM assignment_changes
		WHERE company_id = @companyID AND from_unit_id IN @unitIDs AND recorded_at >= @startTime))`

	// A rehire within the period is a record too.
	hasRecord = `EXISTS (SELECT 1 ` + fromStatusChanges + ` AND status_change.effective_date BETWEEN @fromDate AND @toDate LIMIT 1)
		OR (SELECT 1 FROM deliveries delivery
			WHERE delivery.company_id = employee.company_id AND delivery.employee_id = employee.id
				AND delivery.delivered_at >= @startTime AND delivery.delivered_at < @endTime LIMIT 1) IS NOT NULL
		OR (SELECT 1 FROM ppe_returns ppe_return
			WHERE ppe_return.company_id = employee.company_id AND ppe_return.employee_id = employee.id
				AND ppe_return.returned_at >= @startTime AND ppe_return.returned_at < @endTime LIMIT 1) IS NOT NULL`

	// A disposable item is never expected back, so it does not keep a terminated employee in scope.
	hasLineInUse = `(SELECT 1 FROM delivery_lines line
		JOIN ppe_items item ON item.company_id = line.company_id AND item.id = line.ppe_item_id
		WHERE line.company_id = employee.company_id AND line.employee_id = employee.id AND line.state = 'in_use'
			AND NOT (item.disposable AND employee.status = 'terminated') LIMIT 1) IS NOT NULL`
)

// Scope is a validated selection of employees and a period. LoadScope creates it. With neither
// Units nor Employee it selects the whole company.
type Scope struct {
	Company model.Company
	// Units is ordered by name.
	Units    []model.Unit
	Employee *model.Employee
	// FromDate and ToDate are inclusive.
	FromDate, ToDate civil.Date
	// StartTime (inclusive) and EndTime (exclusive) bound the period in the company's time zone, as UTC.
	StartTime, EndTime time.Time
}

// LoadScope validates input, which is the property "scope" of a request body. It returns a 422
// error at the field for units together with an employee, for an id that company does not have,
// and for a fromDate after toDate. The caller checks permissions.
func LoadScope(db *gorm.DB, company model.Company, input apitypes.AuditScopeInput) (Scope, error) {
	if input.UnitIds != nil && input.EmployeeID != nil {
		return Scope{}, apperror.InvalidField("scope.employeeId", "scope_units_and_employee")
	}
	if input.FromDate.After(input.ToDate) {
		return Scope{}, apperror.InvalidField("scope.toDate", "scope_period_reversed")
	}
	location := company.GetLocation()
	scope := Scope{
		Company: company, FromDate: input.FromDate, ToDate: input.ToDate,
		StartTime: input.FromDate.GetStartTime(location).UTC(), EndTime: input.ToDate.AddDays(1).GetStartTime(location).UTC(),
	}
	if input.EmployeeID != nil {
		employee, err := database.GetCompanyRow[model.Employee](db, company.ID, *input.EmployeeID,
			apperror.InvalidField("scope.employeeId", "employee_not_found"))
		scope.Employee = &employee
		return scope, err
	}
	if input.UnitIds == nil {
		return scope, nil
	}
	var err error
	if scope.Units, err = database.FindCompanyRows[model.Unit](db.Order("name"), company.ID, *input.UnitIds); err != nil {
		return Scope{}, err
	}
	storedIDs := scope.GetUnitIDs()
	for index, unitID := range *input.UnitIds {
		if !slices.Contains(storedIDs, unitID) {
			return Scope{}, apperror.InvalidField(fmt.Sprintf("scope.unitIds.%d", index), "unit_not_found")
		}
	}
	return scope, nil
}

// GetUnitIDs returns the ids of Units.
func (s Scope) GetUnitIDs() []string {
	unitIDs := make([]string, len(s.Units))
	for index, unit := range s.Units {
		unitIDs[index] = unit.ID
	}
	return unitIDs
}

// SelectEmployees returns a query of the employees in scope, on the table alias "employee": the
// selected employee, or those of the selected units who were employed at some time in the period,
// have a record in it, or still hold PPE. Add Select, Order and Limit, or use it as a subquery.
func (s Scope) SelectEmployees(db *gorm.DB) *gorm.DB {
	query := db.Table("employees employee").Where("employee.company_id = ?", s.Company.ID)
	if s.Employee != nil {
		return query.Where("employee.id = ?", s.Employee.ID)
	}
	if len(s.Units) > 0 {
		query = query.Where(isInSelectedUnit, s.getArguments())
	}
	return query.Where("("+wasEmployed+") OR "+hasRecord+" OR "+hasLineInUse, s.getArguments())
}

// getEmployeeFilter returns the condition that column holds the id of a selected employee. It
// ignores the period, since a record in the period or a line in use puts its employee in scope.
func (s Scope) getEmployeeFilter(column string) string {
	switch {
	case s.Employee != nil:
		return column + " = @employeeID"
	case len(s.Units) > 0:
		return column + " IN (SELECT employee.id FROM employees employee WHERE employee.company_id = @companyID AND " + isInSelectedUnit + ")"
	default:
		return "TRUE"
	}
}

// getArguments returns the named arguments of the scope's SQL conditions.
func (s Scope) getArguments() map[string]any {
	arguments := map[string]any{
		"companyID": s.Company.ID, "unitIDs": s.GetUnitIDs(),
		"fromDate": s.FromDate, "toDate": s.ToDate, "startTime": s.StartTime, "endTime": s.EndTime,
	}
	if s.Employee != nil {
		arguments["employeeID"] = s.Employee.ID
	}
	return arguments
}
