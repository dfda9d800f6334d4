// Package employee maintains employees and their status, and reads their PPE files.
package employee

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
	"gearproof/server/internal/onetimecode"
)

const listColumns = "company_id, id, unit_id, name, registration_no, job_title, badge_code, phone, hire_date, status, user_id, created_at"

// Service reads and writes employees.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
	// CodeKey hashes invitation codes.
	CodeKey onetimecode.Key
}

// ListEmployees returns one page of matching employees ordered by name. Staff only.
func (s *Service) ListEmployees(
	ctx context.Context, actor model.Actor, params apitypes.ListEmployeesParams,
) (apitypes.EmployeeList, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.EmployeeList{}, err
	}
	pageSize := database.GetPageSize(params.Limit)
	query, err := database.ApplyNameCursor(filterEmployees(s.DB.WithContext(ctx), actor.CompanyID, params), params.Cursor, pageSize)
	if err != nil {
		return apitypes.EmployeeList{}, err
	}
	var rows []model.Employee
	if err := query.Select(listColumns).Find(&rows).Error; err != nil {
		return apitypes.EmployeeList{}, fmt.Errorf("list employees: %w", err)
	}
	rows, nextCursor := database.TrimPage(rows, pageSize, func(row model.Employee) database.Keyset[string] {
		return database.Keyset[string]{SortKey: row.Name, ID: row.ID}
	})
	items := make([]apitypes.Employee, len(rows))
	for index := range rows {
		items[index] = rows[index].ToAPI()
	}
	return apitypes.EmployeeList{Items: items, NextCursor: nextCursor}, nil
}

// filterEmployees names the index because the optimiser prefers the primary key, which sorts the
// whole company for each page. Only a search scans it, since any row may match.
func filterEmployees(db *gorm.DB, companyID string, params apitypes.ListEmployeesParams) *gorm.DB {
	query := db.Where("company_id = ?", companyID)
	indexName := "employees_name"
	if params.Status != nil {
		query, indexName = query.Where("status = ?", *params.Status), "employees_status_name"
	}
	if params.UnitID != nil {
		query, indexName = query.Where("unit_id = ?", *params.UnitID), "employees_unit_name"
	}
	if params.Query != nil {
		for _, word := range model.SplitSearchQuery(*params.Query) {
			query, indexName = query.Where("LOCATE(CAST(? AS BINARY), search_text) > 0", word), "PRIMARY"
		}
	}
	return query.Table("employees FORCE INDEX (" + indexName + ")")
}
