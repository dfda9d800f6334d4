// Package company manages companies, their units and their invitations.
package company

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
	"gearproof/server/internal/onetimecode"
)

// Service implements the company operations.
type Service struct {
	DB      *gorm.DB
	Clock   model.Clock
	CodeKey onetimecode.Key
}

type memberCompany struct {
	model.Company

	Role       apitypes.Role
	EmployeeID *string
}

// GetCompany returns the actor's company. Any member may call it.
func (s Service) GetCompany(ctx context.Context, actor model.Actor) (apitypes.Company, error) {
	unitsByCompanyID, err := listUnits(ctx, s.DB, []string{actor.CompanyID})
	if err != nil {
		return apitypes.Company{}, err
	}
	return actor.Company.ToAPI(unitsByCompanyID[actor.CompanyID], actor.Role, actor.EmployeeID), nil
}

// ListCompanies returns the companies of which the actor is a member, by name.
func (s Service) ListCompanies(ctx context.Context, actor model.Actor, params apitypes.ListCompaniesParams) (apitypes.CompanyList, error) {
	pageSize := database.GetPageSize(params.Limit)
	query := s.DB.WithContext(ctx).Table("memberships").
		Select("companies.*, memberships.role, memberships.employee_id").
		Joins("JOIN companies ON companies.id = memberships.company_id").
		Where("memberships.user_id = ?", actor.UserID).Order("companies.name, companies.id").Limit(pageSize + 1)
	if params.Cursor != nil {
		after, err := database.DecodeKeyset[string](*params.Cursor)
		if err != nil {
			return apitypes.CompanyList{}, err
		}
		query = query.Where("(companies.name, companies.id) > (?, ?)", after.SortKey, after.ID)
	}
	var rows []memberCompany
	if err := query.Find(&rows).Error; err != nil {
		return apitypes.CompanyList{}, fmt.Errorf("list companies: %w", err)
	}
	rows, nextCursor := database.TrimPage(rows, pageSize, func(row memberCompany) database.Keyset[string] {
		return database.Keyset[string]{SortKey: row.Name, ID: row.ID}
	})

	companyIDs := make([]string, len(rows))
	for index, row := range rows {
		companyIDs[index] = row.ID
	}
	unitsByCompanyID, err := listUnits(ctx, s.DB, companyIDs)
	if err != nil {
		return apitypes.CompanyList{}, err
	}
	items := make([]apitypes.Company, len(rows))
	for index, row := range rows {
		items[index] = row.ToAPI(unitsByCompanyID[row.ID], row.Role, row.EmployeeID)
	}
	return apitypes.CompanyList{Items: items, NextCursor: nextCursor}, nil
}

func listUnits(ctx context.Context, db *gorm.DB, companyIDs []string) (map[string][]model.Unit, error) {
	units, err := gorm.G[model.Unit](db).Where("company_id IN ?", companyIDs).Order("company_id, name").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list units: %w", err)
	}
	unitsByCompanyID := make(map[string][]model.Unit, len(companyIDs))
	for _, unit := range units {
		unitsByCompanyID[unit.CompanyID] = append(unitsByCompanyID[unit.CompanyID], unit)
	}
	return unitsByCompanyID, nil
}
