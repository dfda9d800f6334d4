// Package snapshot serves the feed from which a phone keeps its offline copy of a unit.
package snapshot

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/catalog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/employee"
	"gearproof/server/internal/kit"
	"gearproof/server/internal/model"
)

// maxAllUnitsEmployeeCount bounds the size of a phone's copy without a unit.
const maxAllUnitsEmployeeCount = 5000

// Service reads the feed.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
}

// GetPage returns the changes after params.Cursor, read from one consistent view of the database.
// A cursor of another unit or of another history restarts the feed. Staff only.
func (s *Service) GetPage(
	ctx context.Context, actor model.Actor, params apitypes.GetSnapshotParams,
) (page apitypes.SnapshotPage, err error) {
	if err := actor.RequireStaff(); err != nil {
		return page, err
	}
	var after cursor
	if params.Cursor != nil {
		if after, err = database.DecodeKeyset[feedState](*params.Cursor); err != nil {
			return page, err
		}
	}
	err = s.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		page, err = readPage(db, actor, params, after)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	page.ServerTime = s.Clock.Now()
	return page, err
}

func readPage(
	db *gorm.DB, actor model.Actor, params apitypes.GetSnapshotParams, after cursor,
) (page apitypes.SnapshotPage, err error) {
	var head model.AuditHead
	if err := db.Where("company_id = ?", actor.CompanyID).Take(&head).Error; err != nil {
		return page, fmt.Errorf("read audit head: %w", err)
	}
	next := cursor{SortKey: getFeedState(actor, head, params.UnitID), ID: uuid.Max.String()}
	isResumed, err := canResume(db, actor.CompanyID, after.SortKey, next.SortKey)
	if err != nil {
		return page, err
	}
	if !isResumed {
		page.IsReset, after = true, cursor{}
		if err := checkScope(db, actor.CompanyID, params.UnitID); err != nil {
			return page, err
		}
	}

	pageSize := database.GetPageSize(params.Limit)
	employees, err := findChangedEmployees(db, actor.CompanyID, params.UnitID, after, pageSize+1)
	if err != nil {
		return page, err
	}
	if page.HasMore = len(employees) > pageSize; page.HasMore {
		employees = employees[:pageSize]
		next.SortKey.ChangeSequence, next.ID = employees[pageSize-1].ChangeSequence, employees[pageSize-1].ID
	}
	page.Cursor = database.EncodeCursor(next)
	if page.PpeFiles, err = employee.LoadPpeFiles(db, actor.CompanyID, employees); err != nil {
		return page, err
	}

	page.RemovedEmployeeIds = []string{}
	if isResumed && params.UnitID != nil {
		if page.RemovedEmployeeIds, err = findRemovedEmployeeIDs(db, actor.CompanyID, after.SortKey, next.SortKey); err != nil {
			return page, err
		}
	}
	isMembershipChanged := after.SortKey.Role != next.SortKey.Role || after.SortKey.EmployeeID != next.SortKey.EmployeeID
	if page.IsReset || isMembershipChanged || head.ReferenceDataSequence > after.SortKey.HeadSequence {
		page.ReferenceData, err = loadReferenceData(db, actor)
	}
	return page, err
}

func checkScope(db *gorm.DB, companyID string, unitID *string) error {
	if unitID != nil {
		_, err := database.GetCompanyRow[model.Unit](db, companyID, *unitID, apperror.NotFound())
		return err
	}
	var employeeCount int64
	if err := db.Model(&model.Employee{}).Where("company_id = ?", companyID).Count(&employeeCount).Error; err != nil {
		return fmt.Errorf("count employees: %w", err)
	}
	if employeeCount > maxAllUnitsEmployeeCount {
		return apperror.InvalidField("unitId", "unit_required").WithData(map[string]any{"Limit": maxAllUnitsEmployeeCount})
	}
	return nil
}

func findChangedEmployees(db *gorm.DB, companyID string, unitID *string, after cursor, limit int) ([]model.Employee, error) {
	query, indexName := db.Where("company_id = ?", companyID), "employees_feed"
	if unitID != nil {
		query, indexName = query.Where("unit_id = ?", *unitID), "employees_unit_feed"
	}
	sequence := after.SortKey.ChangeSequence
	var employees []model.Employee
	err := query.Table("employees FORCE INDEX ("+indexName+")").
		Where("change_sequence > ? OR (change_sequence = ? AND id > ?)", sequence, sequence, after.ID).
		Order("change_sequence, id").Limit(limit).Find(&employees).Error
	if err != nil {
		return nil, fmt.Errorf("read changed employees: %w", err)
	}
	return employees, nil
}

// findRemovedEmployeeIDs returns the employees who left the unit between two positions and are not back.
func findRemovedEmployeeIDs(db *gorm.DB, companyID string, previous, next feedState) ([]string, error) {
	employeeIDs := []string{}
	err := db.Raw(`SELECT DISTINCT employee.id
		FROM assignment_changes assignment
		STRAIGHT_JOIN employees employee ON employee.company_id = assignment.company_id AND employee.id = assignment.employee_id
		WHERE assignment.company_id = ? AND assignment.from_unit_id = ? AND employee.unit_id <> assignment.from_unit_id
			AND assignment.change_sequence > ? AND assignment.change_sequence <= ?`,
		companyID, next.UnitID, previous.ChangeSequence, next.ChangeSequence).Scan(&employeeIDs).Error
	if err != nil {
		return nil, fmt.Errorf("read employees who left unit %s: %w", next.UnitID, err)
	}
	return employeeIDs, nil
}

// loadReferenceData reads the company again because actor.Company is older than the view of db.
func loadReferenceData(db *gorm.DB, actor model.Actor) (*apitypes.SnapshotReferenceData, error) {
	var company model.Company
	if err := db.Where("id = ?", actor.CompanyID).Take(&company).Error; err != nil {
		return nil, fmt.Errorf("read company: %w", err)
	}
	var units []model.Unit
	var acknowledgement model.Acknowledgement
	items, itemsError := catalog.LoadAllItems(db, company.ID)
	kits, kitsError := kit.LoadAllKits(db, company.ID)
	err := errors.Join(itemsError, kitsError,
		db.Where("company_id = ?", company.ID).Order("name").Find(&units).Error,
		db.Where("company_id = ? AND version = ?", company.ID, company.AcknowledgementVersion).Take(&acknowledgement).Error,
	)
	if err != nil {
		return nil, fmt.Errorf("read reference data: %w", err)
	}
	return &apitypes.SnapshotReferenceData{
		Company: company.ToAPI(units, actor.Role, actor.EmployeeID), PpeItems: items, Kits: kits,
		Acknowledgement: acknowledgement.ToAPI(),
	}, nil
}
