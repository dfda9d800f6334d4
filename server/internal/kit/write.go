package kit

import (
	"cmp"
	"context"
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// CreateKit adds a kit and moves its job titles from their previous kits. isCreated is false when
// the same request already stored input.ID; any other request with that id is a 409 error. Admin only.
func (s *Service) CreateKit(
	ctx context.Context, actor model.Actor, input apitypes.KitInput,
) (result apitypes.Kit, isCreated bool, err error) {
	if err := actor.RequireAdmin(); err != nil {
		return result, false, err
	}
	requestHash, err := model.HashRequest(input)
	if err != nil {
		return result, false, err
	}
	row := model.Kit{CompanyID: actor.CompanyID, ID: *cmp.Or(input.ID, new(model.NewID())), RequestHash: &requestHash}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		stored, err := database.FindCompanyRows[model.Kit](tx.DB, actor.CompanyID, []string{row.ID})
		if err != nil {
			return err
		}
		if len(stored) > 0 {
			if err := model.CheckRequestHash(stored[0].RequestHash, requestHash); err != nil {
				return err
			}
			result, err = getKit(tx.DB, stored[0])
			return err
		}
		isCreated, row.CreatedAt = true, tx.Now
		if err := applyInput(&row, input); err != nil {
			return err
		}
		if err := tx.DB.Create(&row).Error; err != nil {
			return fmt.Errorf("insert kit: %w", err)
		}
		if result, err = storeContent(tx, row, input); err != nil {
			return err
		}
		recordChange(tx, "create", row.ID, describeKit(result))
		return nil
	})
	return result, isCreated, err
}

// UpdateKit replaces the fields of a kit. Archiving releases its job titles. Lines keep the due
// date with which they were delivered. Admin only.
func (s *Service) UpdateKit(
	ctx context.Context, actor model.Actor, kitID string, input apitypes.KitInput,
) (result apitypes.Kit, err error) {
	if err := actor.RequireAdmin(); err != nil {
		return result, err
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		row, err := database.GetCompanyRow[model.Kit](tx.DB, actor.CompanyID, kitID, apperror.NotFound())
		if err != nil {
			return err
		}
		before, err := getKit(tx.DB, row)
		if err != nil {
			return err
		}
		if err := applyInput(&row, input); err != nil {
			return err
		}
		if err := tx.DB.Select("name", "archived").Updates(&row).Error; err != nil {
			return fmt.Errorf("update kit %s: %w", kitID, err)
		}
		if result, err = storeContent(tx, row, input); err != nil {
			return err
		}
		recordChange(tx, "update", kitID, auditlog.Change{Before: describeKit(before), After: describeKit(result)})
		return nil
	})
	return result, err
}

func applyInput(row *model.Kit, input apitypes.KitInput) (err error) {
	// An omitted archived flag keeps the current state, so that an edit cannot restore a kit by accident.
	row.Archived = *cmp.Or(input.Archived, &row.Archived)
	row.Name, err = model.TrimRequiredText("name", input.Name)
	return err
}

// storeContent replaces the entries and job titles of a stored kit, and returns the kit.
func storeContent(tx *auditlog.Transaction, row model.Kit, input apitypes.KitInput) (apitypes.Kit, error) {
	if row.Archived {
		input.JobTitles = nil
	}
	if err := replaceEntries(tx, row.ID, input.Entries); err != nil {
		return apitypes.Kit{}, err
	}
	if err := replaceJobTitles(tx, row.ID, input.JobTitles); err != nil {
		return apitypes.Kit{}, err
	}
	return getKit(tx.DB, row)
}

// describeKit returns the audit payload of kit, without its name and job titles, which are free text.
func describeKit(kit apitypes.Kit) map[string]any {
	return map[string]any{"entries": kit.Entries, "jobTitleCount": len(kit.JobTitles), "archived": kit.Archived}
}

func recordChange(tx *auditlog.Transaction, action, kitID string, kitData any) {
	tx.Record(auditlog.Entry{Action: action, Entity: "kit", EntityID: kitID, Payload: map[string]any{"kit": kitData}})
	tx.MarkReferenceDataChanged()
}
