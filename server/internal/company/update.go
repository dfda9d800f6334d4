package company

import (
	"context"
	"fmt"

	"gearproof/server/internal/alert"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

// UpdateCompany edits, archives or restores the actor's company. It requires an admin. An archived
// company accepts only a patch that restores it.
func (s Service) UpdateCompany(ctx context.Context, actor model.Actor, patch apitypes.CompanyPatch) (apitypes.Company, error) {
	if err := actor.RequireAdmin(); err != nil {
		return apitypes.Company{}, err
	}
	err := auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		updated, err := normalizeCompany(applyPatch(tx.Company, patch))
		if err != nil {
			return err
		}
		actor.Company = updated
		if updated == tx.Company {
			return nil
		}
		if updated.Archived && tx.Company.Archived {
			return apperror.Unprocessable("company_archived")
		}
		return storeUpdate(tx, updated)
	}, auditlog.AllowArchived)
	if err != nil {
		return apitypes.Company{}, err
	}
	return s.GetCompany(ctx, actor)
}

func applyPatch(company model.Company, patch apitypes.CompanyPatch) model.Company {
	assignIfPresent(&company.Name, patch.Name)
	assignIfPresent(&company.TaxID, patch.TaxID)
	assignIfPresent(&company.TimeZone, patch.TimeZone)
	assignIfPresent(&company.Country, patch.Country)
	assignIfPresent(&company.Locale, patch.Locale)
	assignIfPresent(&company.AlertLeadDays, patch.AlertLeadDays)
	assignIfPresent(&company.Archived, patch.Archived)
	return company
}

func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

func storeUpdate(tx *auditlog.Transaction, updated model.Company) error {
	previous := tx.Company
	tx.Record(auditlog.Entry{Action: "update", Entity: "company", EntityID: updated.ID, Payload: map[string]any{
		"settings":       auditlog.Change{Before: getAuditedSettings(previous), After: getAuditedSettings(updated)},
		"isNameChanged":  updated.Name != previous.Name,
		"isTaxIdChanged": updated.TaxID != previous.TaxID,
	}})
	tx.MarkReferenceDataChanged()

	// Employees sign in the language of the company; past deliveries keep their version.
	if updated.Locale != previous.Locale {
		var err error
		if updated.AcknowledgementVersion, err = translateAcknowledgement(tx, updated.Locale); err != nil {
			return err
		}
	}
	if err := tx.DB.Select("*").Omit("id").Updates(&updated).Error; err != nil {
		return fmt.Errorf("update company: %w", err)
	}
	tx.Company = updated

	if updated.AlertLeadDays == previous.AlertLeadDays && updated.TimeZone == previous.TimeZone && updated.Archived == previous.Archived {
		return nil
	}
	return alert.RecomputeCompany(tx)
}
