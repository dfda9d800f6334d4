package company

import (
	"context"
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
)

// ListAcknowledgements returns one page of versions, newest first. It requires staff.
func (s Service) ListAcknowledgements(
	ctx context.Context, actor model.Actor, params apitypes.ListAcknowledgementsParams,
) (apitypes.AcknowledgementVersionList, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.AcknowledgementVersionList{}, err
	}
	pageSize := database.GetPageSize(params.Limit)
	query := s.DB.WithContext(ctx).Where("company_id = ?", actor.CompanyID).Order("version DESC").Limit(pageSize + 1)
	if params.Cursor != nil {
		after, err := database.DecodeKeyset[int](*params.Cursor)
		if err != nil {
			return apitypes.AcknowledgementVersionList{}, err
		}
		query = query.Where("version < ?", after.SortKey)
	}
	var rows []model.Acknowledgement
	if err := query.Find(&rows).Error; err != nil {
		return apitypes.AcknowledgementVersionList{}, fmt.Errorf("list acknowledgements: %w", err)
	}
	rows, nextCursor := database.TrimPage(rows, pageSize, func(row model.Acknowledgement) database.Keyset[int] {
		return database.Keyset[int]{SortKey: row.Version, ID: row.CompanyID}
	})
	items := make([]apitypes.AcknowledgementVersion, len(rows))
	for index, row := range rows {
		items[index] = apitypes.AcknowledgementVersion{Version: row.Version, Text: row.Text, CreatedAt: row.CreatedAt}
	}
	return apitypes.AcknowledgementVersionList{
		Items: items, NextCursor: nextCursor, DefaultText: getDefaultAcknowledgement(actor.Company.Locale),
	}, nil
}

// CreateAcknowledgement publishes the version that new deliveries use. It requires an admin. The
// text of the current version adds none, and returns that version with isCreated false.
func (s Service) CreateAcknowledgement(
	ctx context.Context, actor model.Actor, input apitypes.AcknowledgementInput,
) (result apitypes.Acknowledgement, isCreated bool, err error) {
	if err := actor.RequireAdmin(); err != nil {
		return result, false, err
	}
	if result.Text, err = model.TrimRequiredText("text", input.Text); err != nil {
		return result, false, err
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		result.Version = tx.Company.AcknowledgementVersion
		if currentText, err := getCurrentAcknowledgement(tx); err != nil || currentText == result.Text {
			return err
		}
		result.Version, isCreated = result.Version+1, true
		if err := insertAcknowledgement(tx, result.Version, result.Text); err != nil {
			return err
		}
		if err := tx.DB.Model(&tx.Company).Update("acknowledgement_version", result.Version).Error; err != nil {
			return fmt.Errorf("update acknowledgement version: %w", err)
		}
		return nil
	})
	return result, isCreated, err
}

// translateAcknowledgement publishes the default text of locale if the company uses the default of
// its previous one, and leaves an admin's own text. It returns the version that is then current.
func translateAcknowledgement(tx *auditlog.Transaction, locale apitypes.Locale) (int, error) {
	version := tx.Company.AcknowledgementVersion
	if currentText, err := getCurrentAcknowledgement(tx); err != nil || currentText != getDefaultAcknowledgement(tx.Company.Locale) {
		return version, err
	}
	return version + 1, insertAcknowledgement(tx, version+1, getDefaultAcknowledgement(locale))
}

func getDefaultAcknowledgement(locale apitypes.Locale) string {
	return i18n.Translate(locale, "default_acknowledgement", nil)
}

func getCurrentAcknowledgement(tx *auditlog.Transaction) (string, error) {
	var current model.Acknowledgement
	err := tx.DB.Where("company_id = ? AND version = ?", tx.Company.ID, tx.Company.AcknowledgementVersion).Take(&current).Error
	if err != nil {
		return "", fmt.Errorf("read current acknowledgement: %w", err)
	}
	return current.Text, nil
}

func insertAcknowledgement(tx *auditlog.Transaction, version int, text string) error {
	acknowledgement := model.Acknowledgement{CompanyID: tx.Company.ID, Version: version, Text: text, CreatedAt: tx.Now}
	if err := tx.DB.Create(&acknowledgement).Error; err != nil {
		return fmt.Errorf("insert acknowledgement: %w", err)
	}
	tx.Record(auditlog.Entry{
		Action: "create", Entity: "acknowledgement", EntityID: tx.Company.ID,
		Payload: map[string]any{"version": version, "textHash": model.HashBytes([]byte(text))},
	})
	tx.MarkReferenceDataChanged()
	return nil
}
