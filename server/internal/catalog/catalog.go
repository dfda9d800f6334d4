// Package catalog maintains the PPE items of a company.
package catalog

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/alert"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// Service reads and writes catalog items.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
}

// ListItems returns one page of items ordered by name, archived ones included. Staff only.
func (s *Service) ListItems(
	ctx context.Context, actor model.Actor, params apitypes.ListPpeItemsParams,
) (apitypes.PpeItemList, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.PpeItemList{}, err
	}
	pageSize := database.GetPageSize(params.Limit)
	query, err := database.ApplyNameCursor(s.DB.WithContext(ctx), params.Cursor, pageSize)
	if err != nil {
		return apitypes.PpeItemList{}, err
	}
	items, err := findItems(query, actor.CompanyID)
	if err != nil {
		return apitypes.PpeItemList{}, err
	}
	items, nextCursor := database.TrimPage(items, pageSize, func(item apitypes.PpeItem) database.Keyset[string] {
		return database.Keyset[string]{SortKey: item.Name, ID: item.ID}
	})
	return apitypes.PpeItemList{Items: items, NextCursor: nextCursor}, nil
}

// LoadAllItems returns the whole catalog ordered by name. The caller checks permissions.
func LoadAllItems(db *gorm.DB, companyID string) ([]apitypes.PpeItem, error) {
	return findItems(db.Order("name, id"), companyID)
}

// CreateItem adds an item. isCreated is false when the same request already stored input.ID; any
// other request with that id is a 409 error. Admin only.
func (s *Service) CreateItem(
	ctx context.Context, actor model.Actor, input apitypes.PpeItemInput,
) (result apitypes.PpeItem, isCreated bool, err error) {
	if err := actor.RequireAdmin(); err != nil {
		return result, false, err
	}
	requestHash, err := model.HashRequest(input)
	if err != nil {
		return result, false, err
	}
	item := model.PpeItem{CompanyID: actor.CompanyID, ID: *cmp.Or(input.ID, new(model.NewID())), RequestHash: &requestHash}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		stored, err := database.FindCompanyRows[model.PpeItem](tx.DB, actor.CompanyID, []string{item.ID})
		if err != nil {
			return err
		}
		if len(stored) > 0 {
			item = stored[0]
			return model.CheckRequestHash(item.RequestHash, requestHash)
		}
		isCreated, item.CreatedAt = true, tx.Now
		if err := applyInput(&item, input, tx.Now); err != nil {
			return err
		}
		if err := tx.DB.Create(&item).Error; err != nil {
			return fmt.Errorf("insert item: %w", err)
		}
		recordChange(tx, "create", item.ID, item.ToAPI())
		return nil
	})
	return item.ToAPI(), isCreated, err
}

// UpdateItem replaces the fields of an item and recomputes its alerts. Lines keep the item data
// with which they were delivered. Admin only.
func (s *Service) UpdateItem(
	ctx context.Context, actor model.Actor, itemID string, input apitypes.PpeItemInput,
) (apitypes.PpeItem, error) {
	if err := actor.RequireAdmin(); err != nil {
		return apitypes.PpeItem{}, err
	}
	var item model.PpeItem
	err := auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) (err error) {
		item, err = database.GetCompanyRow[model.PpeItem](tx.DB, actor.CompanyID, itemID, apperror.NotFound())
		if err != nil {
			return err
		}
		before := item.ToAPI()
		if err := applyInput(&item, input, tx.Now); err != nil {
			return err
		}
		if err := tx.DB.Select("*").Updates(&item).Error; err != nil {
			return fmt.Errorf("update item %s: %w", itemID, err)
		}
		recordChange(tx, "update", item.ID, auditlog.Change{Before: before, After: item.ToAPI()})
		return alert.RecomputeItem(tx, item.ID)
	})
	return item.ToAPI(), err
}

func findItems(query *gorm.DB, companyID string) ([]apitypes.PpeItem, error) {
	var rows []model.PpeItem
	if err := query.Where("company_id = ?", companyID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list items: %w", err)
	}
	items := make([]apitypes.PpeItem, len(rows))
	for index, row := range rows {
		items[index] = row.ToAPI()
	}
	return items, nil
}

func applyInput(item *model.PpeItem, input apitypes.PpeItemInput, now time.Time) (err error) {
	if item.Name, err = model.TrimRequiredText("name", input.Name); err != nil {
		return err
	}
	if item.Sizes, err = normalizeSizes(input.Sizes); err != nil {
		return err
	}
	item.Category = input.Category
	item.CertificateNo = strings.TrimSpace(input.CertificateNo)
	item.CertificateExpiry = input.CertificateExpiry
	item.ReplaceIntervalDays = input.ReplaceIntervalDays
	item.AlertLeadDays = input.AlertLeadDays
	item.Manufacturer = model.TrimOptionalText(input.Manufacturer)
	item.Disposable = input.Disposable != nil && *input.Disposable
	// An omitted archived flag keeps the current state, so that an edit cannot restore an item by accident.
	if input.Archived != nil && !*input.Archived {
		item.ArchivedAt = nil
	} else if input.Archived != nil && item.ArchivedAt == nil {
		item.ArchivedAt = &now
	}
	return nil
}

// normalizeSizes trims sizes and drops repetitions, keeping the order.
func normalizeSizes(sizes *[]string) ([]string, error) {
	normalized := []string{}
	if sizes == nil {
		return normalized, nil
	}
	for index, size := range *sizes {
		trimmed, err := model.TrimRequiredText(fmt.Sprintf("sizes.%d", index), size)
		if err != nil {
			return nil, err
		}
		if !slices.Contains(normalized, trimmed) {
			normalized = append(normalized, trimmed)
		}
	}
	return normalized, nil
}

func recordChange(tx *auditlog.Transaction, action, itemID string, itemData any) {
	tx.Record(auditlog.Entry{Action: action, Entity: "ppe_item", EntityID: itemID, Payload: map[string]any{"item": itemData}})
	tx.MarkReferenceDataChanged()
}
