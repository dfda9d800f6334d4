package employee

import (
	"fmt"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// applyFields validates input and copies it to employee, with the derived columns.
func applyFields(tx *auditlog.Transaction, employee *model.Employee, input apitypes.EmployeeUpdate) (err error) {
	if employee.Name, err = model.TrimRequiredText("name", input.Name); err != nil {
		return err
	}
	if employee.RegistrationNo, err = model.TrimRequiredText("registrationNo", input.RegistrationNo); err != nil {
		return err
	}
	if employee.JobTitle, err = model.TrimRequiredText("jobTitle", input.JobTitle); err != nil {
		return err
	}
	if input.Phone = model.TrimOptionalText(input.Phone); input.Phone != nil {
		number, err := phonenumbers.Parse(*input.Phone, tx.Company.Country)
		if err != nil || !phonenumbers.IsValidNumber(number) {
			return apperror.InvalidField("phone", "invalid_phone")
		}
		input.Phone = new(phonenumbers.Format(number, phonenumbers.E164))
	}
	employee.Phone, employee.UnitID, employee.HireDate = input.Phone, input.UnitID, input.HireDate
	if err := applyRegistrationKey(tx, employee); err != nil {
		return err
	}
	employee.SearchText = model.BuildSearchText(employee.Name, employee.RegistrationNo)
	employee.ChangeSequence = tx.Sequence
	return applyBadgeCode(tx, employee, model.TrimOptionalText(input.BadgeCode))
}

// applyRegistrationKey refuses a new registration number that equals another employee's badge code
// regardless of case, because a scan matches badge codes first.
func applyRegistrationKey(tx *auditlog.Transaction, employee *model.Employee) error {
	registrationKey := strings.ToLower(employee.RegistrationNo)
	if registrationKey == employee.RegistrationKey {
		return nil
	}
	employee.RegistrationKey = registrationKey
	return checkCodeUnused(tx, employee.ID, "LOWER(badge_code) = ?", registrationKey,
		apperror.InvalidField("registrationNo", "registration_no_is_badge_code"))
}

// applyBadgeCode refuses a new badge code that a scan would match to another employee. It checks
// uniqueness with a query, so that a duplicate key error always refers to the registration number.
func applyBadgeCode(tx *auditlog.Transaction, employee *model.Employee, badgeCode *string) error {
	isUnchanged := model.AreValuesEqual(badgeCode, employee.BadgeCode)
	employee.BadgeCode = badgeCode
	if badgeCode == nil || isUnchanged {
		return nil
	}
	err := checkCodeUnused(tx, employee.ID, "badge_code = ?", *badgeCode, apperror.InvalidField("badgeCode", "duplicate_badge_code"))
	if err != nil {
		return err
	}
	return checkCodeUnused(tx, employee.ID, "registration_key = ?", strings.ToLower(*badgeCode),
		apperror.InvalidField("badgeCode", "badge_code_is_registration_no"))
}

// checkCodeUnused returns conflictErr when an employee other than employeeID matches the SQL
// condition, whose only parameter is code.
func checkCodeUnused(tx *auditlog.Transaction, employeeID, condition, code string, conflictErr error) error {
	var employeeCount int64
	err := tx.DB.Model(&model.Employee{}).Where("company_id = ? AND id <> ?", tx.Company.ID, employeeID).
		Where(condition, code).Count(&employeeCount).Error
	if err != nil {
		return fmt.Errorf("count employees where %s: %w", condition, err)
	}
	if employeeCount > 0 {
		return conflictErr
	}
	return nil
}

func getUnit(tx *auditlog.Transaction, unitID string) (model.Unit, error) {
	return database.GetCompanyRow[model.Unit](tx.DB, tx.Company.ID, unitID, apperror.InvalidField("unitId", "unit_not_found"))
}

// getAssignableUnit returns the unit that an employee joins, and refuses an archived one.
func getAssignableUnit(tx *auditlog.Transaction, unitID string) (model.Unit, error) {
	unit, err := getUnit(tx, unitID)
	if err == nil && unit.Archived {
		return unit, apperror.InvalidField("unitId", "unit_archived")
	}
	return unit, err
}

func newDuplicateRegistrationError() error {
	return apperror.InvalidField("registrationNo", "duplicate_registration_no")
}
