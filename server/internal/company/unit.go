package company

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// CreateUnit adds a unit whose name is unique in the company. It requires an admin.
func (s Service) CreateUnit(ctx context.Context, actor model.Actor, input apitypes.UnitInput) (apitypes.Unit, error) {
	if err := actor.RequireAdmin(); err != nil {
		return apitypes.Unit{}, err
	}
	name, err := model.TrimRequiredText("name", input.Name)
	if err != nil {
		return apitypes.Unit{}, err
	}
	unit := model.Unit{CompanyID: actor.CompanyID, ID: model.NewID(), Name: name}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		return insertUnits(tx, []model.Unit{unit}, "name")
	})
	return unit.ToAPI(), err
}

// UpdateUnit renames, archives or restores a unit. It requires an admin. A unit with employees
// who are not terminated cannot be archived.
func (s Service) UpdateUnit(ctx context.Context, actor model.Actor, unitID string, patch apitypes.UnitPatch) (apitypes.Unit, error) {
	if err := actor.RequireAdmin(); err != nil {
		return apitypes.Unit{}, err
	}
	var unit model.Unit
	err := auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		previous, err := getCompanyRow[model.Unit](ctx, tx, unitID)
		if err != nil {
			return err
		}
		unit = previous
		assignIfPresent(&unit.Name, patch.Name)
		assignIfPresent(&unit.Archived, patch.Archived)
		if unit.Name, err = model.TrimRequiredText("name", unit.Name); err != nil || unit == previous {
			return err
		}
		if unit.Archived && !previous.Archived {
			if err := requireNoCurrentEmployees(tx, unitID); err != nil {
				return err
			}
		}
		tx.Record(auditlog.Entry{Action: "update", Entity: "unit", EntityID: unitID, Payload: map[string]any{
			"archived": auditlog.Change{Before: previous.Archived, After: unit.Archived}, "isNameChanged": unit.Name != previous.Name,
		}})
		tx.MarkReferenceDataChanged()
		return mapUnitWriteError(tx.DB.Select("name", "archived").Updates(&unit).Error, "name")
	})
	return unit.ToAPI(), err
}

func insertUnits(tx *auditlog.Transaction, units []model.Unit, nameField string) error {
	for _, unit := range units {
		tx.Record(auditlog.Entry{Action: "create", Entity: "unit", EntityID: unit.ID})
	}
	tx.MarkReferenceDataChanged()
	return mapUnitWriteError(tx.DB.Create(&units).Error, nameField)
}

func mapUnitWriteError(err error, nameField string) error {
	if database.IsDuplicateKey(err) {
		return apperror.InvalidField(nameField, "duplicate_unit_name")
	}
	if err != nil {
		return fmt.Errorf("store unit: %w", err)
	}
	return nil
}

func requireNoCurrentEmployees(tx *auditlog.Transaction, unitID string) error {
	var employeeCount int64
	err := tx.DB.Table("employees").
		Where("company_id = ? AND unit_id = ? AND status <> ?", tx.Company.ID, unitID, apitypes.EmployeeStatusTerminated).
		Count(&employeeCount).Error
	if err != nil {
		return fmt.Errorf("count employees of unit: %w", err)
	}
	if employeeCount > 0 {
		return apperror.InvalidField("archived", "unit_has_employees")
	}
	return nil
}

// getCompanyRow returns the row with id in the company of tx, or a 404 error.
func getCompanyRow[R model.Unit | model.Invitation](ctx context.Context, tx *auditlog.Transaction, id string) (R, error) {
	row, err := gorm.G[R](tx.DB).Where("company_id = ? AND id = ?", tx.Company.ID, id).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound()
	}
	if err != nil {
		return row, fmt.Errorf("read %T %s: %w", row, id, err)
	}
	return row, nil
}
