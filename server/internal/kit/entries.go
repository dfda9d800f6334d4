package kit

import (
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// GetEntryItemIDs returns the item of entry, followed by its alternatives.
func GetEntryItemIDs(entry apitypes.KitEntry) []string {
	return append([]string{entry.PpeItemID}, entry.AlternativePpeItemIds...)
}

func replaceEntries(tx *auditlog.Transaction, kitID string, entries []apitypes.KitEntry) error {
	var rows []model.KitItem
	for entryIndex, entry := range entries {
		for itemIndex, itemID := range GetEntryItemIDs(entry) {
			rows = append(rows, model.KitItem{
				CompanyID: tx.Company.ID, KitID: kitID, PpeItemID: itemID, EntryIndex: entryIndex, ItemIndex: itemIndex,
				Quantity: entry.Quantity, ReplaceIntervalDays: entry.ReplaceIntervalDays,
			})
		}
	}
	if err := validateItems(tx, rows); err != nil {
		return err
	}
	err := tx.DB.Where("company_id = ? AND kit_id = ?", tx.Company.ID, kitID).Delete(&model.KitItem{}).Error
	if err == nil && len(rows) > 0 {
		err = tx.DB.Create(&rows).Error
	}
	if err != nil {
		return fmt.Errorf("replace entries of kit %s: %w", kitID, err)
	}
	return nil
}

// validateItems accepts an archived item, because the lines in use of that item still satisfy an entry.
func validateItems(tx *auditlog.Transaction, rows []model.KitItem) error {
	itemIDs := make([]string, len(rows))
	for index, row := range rows {
		itemIDs[index] = row.PpeItemID
	}
	items, err := database.FindCompanyRows[model.PpeItem](tx.DB, tx.Company.ID, itemIDs)
	if err != nil {
		return err
	}
	namesByItemID := make(map[string]string, len(items))
	for _, item := range items {
		namesByItemID[item.ID] = item.Name
	}
	isListed := make(map[string]bool, len(rows))
	for _, row := range rows {
		itemName, isFound := namesByItemID[row.PpeItemID]
		if !isFound {
			return apperror.InvalidField(getItemPath(row), "ppe_item_not_found")
		}
		if isListed[row.PpeItemID] {
			return apperror.InvalidField(getItemPath(row), "duplicate_kit_item").WithData(map[string]any{"ItemName": itemName})
		}
		isListed[row.PpeItemID] = true
	}
	return nil
}

func getItemPath(row model.KitItem) string {
	if row.ItemIndex == 0 {
		return fmt.Sprintf("entries.%d.ppeItemId", row.EntryIndex)
	}
	return fmt.Sprintf("entries.%d.alternativePpeItemIds.%d", row.EntryIndex, row.ItemIndex-1)
}
