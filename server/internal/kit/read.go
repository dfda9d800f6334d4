// Package kit maintains the PPE that job titles require, and calculates who lacks it.
package kit

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// Service reads and writes kits.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
}

// ListKits returns one page of kits ordered by name, archived ones included. Staff only.
func (s *Service) ListKits(ctx context.Context, actor model.Actor, params apitypes.ListKitsParams) (apitypes.KitList, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.KitList{}, err
	}
	db, pageSize := s.DB.WithContext(ctx), database.GetPageSize(params.Limit)
	query, err := database.ApplyNameCursor(db, params.Cursor, pageSize)
	if err != nil {
		return apitypes.KitList{}, err
	}
	kits, err := findKits(db, query, actor.CompanyID)
	if err != nil {
		return apitypes.KitList{}, err
	}
	kits, nextCursor := database.TrimPage(kits, pageSize, func(kit apitypes.Kit) database.Keyset[string] {
		return database.Keyset[string]{SortKey: kit.Name, ID: kit.ID}
	})
	return apitypes.KitList{Items: kits, NextCursor: nextCursor}, nil
}

// LoadAllKits returns every kit ordered by name, in at most three queries. The caller checks permissions.
func LoadAllKits(db *gorm.DB, companyID string) ([]apitypes.Kit, error) {
	return findKits(db, db.Order("name, id"), companyID)
}

func getKit(db *gorm.DB, row model.Kit) (apitypes.Kit, error) {
	kits, err := expandKits(db, row.CompanyID, []model.Kit{row})
	if err != nil {
		return apitypes.Kit{}, err
	}
	return kits[0], nil
}

// findKits selects the kits with query, and reads their entries and job titles with db.
func findKits(db, query *gorm.DB, companyID string) ([]apitypes.Kit, error) {
	var rows []model.Kit
	if err := query.Where("company_id = ?", companyID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list kits: %w", err)
	}
	return expandKits(db, companyID, rows)
}

func expandKits(db *gorm.DB, companyID string, rows []model.Kit) ([]apitypes.Kit, error) {
	kits := make([]apitypes.Kit, len(rows))
	if len(rows) == 0 {
		return kits, nil
	}
	kitIDs := make([]string, len(rows))
	kitsByID := make(map[string]*apitypes.Kit, len(rows))
	for index, row := range rows {
		kits[index] = apitypes.Kit{
			ID: row.ID, Name: row.Name, Archived: row.Archived, JobTitles: []string{}, Entries: []apitypes.KitEntry{},
		}
		kitIDs[index], kitsByID[row.ID] = row.ID, &kits[index]
	}
	var jobTitles []model.KitJobTitle
	var items []model.KitItem
	err := errors.Join(
		db.Where("company_id = ? AND kit_id IN ?", companyID, kitIDs).Order("title_key").Find(&jobTitles).Error,
		db.Where("company_id = ? AND kit_id IN ?", companyID, kitIDs).Order("entry_index, item_index").Find(&items).Error,
	)
	if err != nil {
		return nil, fmt.Errorf("read job titles and items of kits: %w", err)
	}
	for _, jobTitle := range jobTitles {
		kit := kitsByID[jobTitle.KitID]
		kit.JobTitles = append(kit.JobTitles, jobTitle.Name)
	}
	for _, item := range items {
		addItem(kitsByID[item.KitID], item)
	}
	return kits, nil
}

// addItem requires the items of a kit to be added in the order of EntryIndex and ItemIndex.
func addItem(kit *apitypes.Kit, item model.KitItem) {
	if item.ItemIndex > 0 {
		entry := &kit.Entries[item.EntryIndex]
		entry.AlternativePpeItemIds = append(entry.AlternativePpeItemIds, item.PpeItemID)
		return
	}
	kit.Entries = append(kit.Entries, apitypes.KitEntry{
		PpeItemID: item.PpeItemID, AlternativePpeItemIds: []string{},
		Quantity: item.Quantity, ReplaceIntervalDays: item.ReplaceIntervalDays,
	})
}
