package export

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"slices"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
)

// File is the ZIP of a completed export.
type File struct {
	// Name is in the company's language.
	Name      string
	ByteCount int
	Content   io.ReadCloser
}

// ListExports returns a page of exports, newest first. Admin only.
func (s *Service) ListExports(ctx context.Context, actor model.Actor, params apitypes.ListAuditExportsParams) (apitypes.AuditExportList, error) {
	if err := actor.RequireAdmin(); err != nil {
		return apitypes.AuditExportList{}, err
	}
	db, pageSize := s.DB.WithContext(ctx), database.GetPageSize(params.Limit)
	query := db.Where("company_id = ?", actor.CompanyID).Order("change_sequence DESC").Limit(pageSize + 1)
	if params.Cursor != nil {
		after, err := database.DecodeKeyset[int64](*params.Cursor)
		if err != nil {
			return apitypes.AuditExportList{}, err
		}
		query = query.Where("change_sequence < ?", after.SortKey)
	}
	var rows []model.AuditExport
	if err := query.Find(&rows).Error; err != nil {
		return apitypes.AuditExportList{}, fmt.Errorf("list exports: %w", err)
	}
	rows, nextCursor := database.TrimPage(rows, pageSize, func(row model.AuditExport) database.Keyset[int64] {
		return database.Keyset[int64]{SortKey: row.ChangeSequence, ID: row.ID}
	})
	items, err := s.convertToAPI(db, actor, rows)
	return apitypes.AuditExportList{Items: items, NextCursor: nextCursor}, err
}

// GetExport returns an export with its progress. Admin only.
func (s *Service) GetExport(ctx context.Context, actor model.Actor, exportID string) (apitypes.AuditExport, error) {
	row, err := s.getAuthorizedRow(ctx, actor, exportID)
	if err != nil {
		return apitypes.AuditExport{}, err
	}
	items, err := s.convertToAPI(s.DB.WithContext(ctx), actor, []model.AuditExport{row})
	if err != nil {
		return apitypes.AuditExport{}, err
	}
	return items[0], nil
}

// OpenFile opens the ZIP of an export; the caller closes its Content. Admin only. An export that
// is not completed answers 409, and one that is expired or whose file is missing 410.
func (s *Service) OpenFile(ctx context.Context, actor model.Actor, exportID string) (File, error) {
	row, err := s.getAuthorizedRow(ctx, actor, exportID)
	if err != nil {
		return File{}, err
	}
	if row.State != apitypes.AuditExportStateCompleted {
		return File{}, apperror.Conflict("export_not_completed")
	}
	expiredError := apperror.New(http.StatusGone, "export_expired")
	if row.GetState(s.Clock.Now()) == apitypes.AuditExportStateExpired {
		return File{}, expiredError
	}
	content, err := s.Files.OpenExport(row.GetStoredName())
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, expiredError
	}
	if err != nil {
		return File{}, err
	}
	name := i18n.Translate(actor.Company.Locale, "export_archive_name",
		map[string]any{"FromDate": row.Scope.FromDate, "ToDate": row.Scope.ToDate})
	return File{Name: name + ".zip", ByteCount: *row.ByteCount, Content: content}, nil
}

func (s *Service) getAuthorizedRow(ctx context.Context, actor model.Actor, exportID string) (model.AuditExport, error) {
	if err := actor.RequireAdmin(); err != nil {
		return model.AuditExport{}, err
	}
	return database.GetCompanyRow[model.AuditExport](s.DB.WithContext(ctx), actor.CompanyID, exportID, apperror.NotFound())
}

func (s *Service) convertToAPI(db *gorm.DB, actor model.Actor, rows []model.AuditExport) ([]apitypes.AuditExport, error) {
	userIDs := make([]string, len(rows))
	for index, row := range rows {
		userIDs[index] = row.ByUserID
	}
	userNames, userErr := database.LoadUserNames(db, actor, userIDs)
	names, scopeErr := loadScopeNames(db, actor.CompanyID, rows...)
	if err := errors.Join(userErr, scopeErr); err != nil {
		return nil, err
	}
	items := make([]apitypes.AuditExport, len(rows))
	for index, row := range rows {
		items[index] = apitypes.AuditExport{
			ID: row.ID, State: row.GetState(s.Clock.Now()), ProgressPercent: row.ProgressPercent,
			UnitNames: names.listUnitNames(row.Scope), EmployeeName: names.getEmployeeName(row.Scope),
			FromDate: row.Scope.FromDate, ToDate: row.Scope.ToDate,
			EmployeeCount: row.EmployeeCount, ByteCount: row.ByteCount, Sha256: row.FileHash,
			RequestedBy: userNames.GetReference(row.ByUserID),
			CreatedAt:   row.CreatedAt, CompletedAt: row.CompletedAt, ExpiresAt: row.ExpiresAt,
		}
	}
	return items, nil
}

// scopeNames holds the current names of the units and employees that some scopes refer to, by id.
type scopeNames struct {
	units, employees map[string]string
}

func loadScopeNames(db *gorm.DB, companyID string, rows ...model.AuditExport) (scopeNames, error) {
	var unitIDs, employeeIDs []string
	for _, row := range rows {
		unitIDs = append(unitIDs, listUnitIDs(row.Scope)...)
		if row.Scope.EmployeeID != nil {
			employeeIDs = append(employeeIDs, *row.Scope.EmployeeID)
		}
	}
	units, unitErr := database.FindCompanyRows[model.Unit](db, companyID, slices.Compact(slices.Sorted(slices.Values(unitIDs))))
	employees, employeeErr := database.FindCompanyRows[model.Employee](db, companyID, employeeIDs)
	names := scopeNames{units: map[string]string{}, employees: map[string]string{}}
	for _, unit := range units {
		names.units[unit.ID] = unit.Name
	}
	for _, employee := range employees {
		names.employees[employee.ID] = employee.Name
	}
	return names, errors.Join(unitErr, employeeErr)
}

func (n scopeNames) listUnitNames(scope apitypes.AuditScopeInput) []string {
	names := []string{}
	for _, unitID := range listUnitIDs(scope) {
		names = append(names, n.units[unitID])
	}
	slices.Sort(names)
	return names
}

func (n scopeNames) getEmployeeName(scope apitypes.AuditScopeInput) *string {
	if scope.EmployeeID == nil {
		return nil
	}
	return new(n.employees[*scope.EmployeeID])
}

func listUnitIDs(scope apitypes.AuditScopeInput) []string {
	if scope.UnitIds == nil {
		return nil
	}
	return slices.Compact(slices.Sorted(slices.Values(*scope.UnitIds)))
}
