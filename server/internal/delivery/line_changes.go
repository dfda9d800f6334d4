package delivery

import (
	"cmp"
	"fmt"
	"slices"

	"gorm.io/gorm/clause"

	"gearproof/server/internal/alert"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// Each clause turns an insert of stored rows into one update of all of them.
var (
	updateLineState = clause.OnConflict{DoUpdates: clause.AssignmentColumns(
		[]string{"remaining_quantity", "state", "closed_at", "close_reason", "replaced_by_line_id"},
	)}
	updateVoidColumns = clause.OnConflict{DoUpdates: clause.AssignmentColumns(model.VoidColumns)}
)

// lineChanges collects the lines and returns of one write, so that the number of statements does
// not depend on the number of lines.
type lineChanges struct {
	newLines      []model.DeliveryLine
	updatedLines  []model.DeliveryLine
	newReturns    []model.PpeReturn
	voidedReturns []model.PpeReturn
	// itemsByID holds the item of each new and updated line.
	itemsByID map[string]model.PpeItem
}

// newLineUpdates returns the changes of a write that only updates lines.
func newLineUpdates(tx *auditlog.Transaction, lines ...model.DeliveryLine) (lineChanges, error) {
	items, err := database.FindCompanyRows[model.PpeItem](tx.DB, tx.Company.ID, getItemIDs(lines))
	itemsByID := make(map[string]model.PpeItem, len(items))
	for _, item := range items {
		itemsByID[item.ID] = item
	}
	return lineChanges{updatedLines: lines, itemsByID: itemsByID}, err
}

// store writes the rows and recomputes their alerts. A reused line or return id is a 409 error.
func (c *lineChanges) store(tx *auditlog.Transaction) (err error) {
	if len(c.newLines) > 0 {
		err = tx.DB.Create(&c.newLines).Error
	}
	if err == nil && len(c.updatedLines) > 0 {
		err = tx.DB.Clauses(updateLineState).Create(&c.updatedLines).Error
	}
	if err == nil && len(c.newReturns) > 0 {
		err = tx.DB.Create(&c.newReturns).Error
	}
	if err == nil && len(c.voidedReturns) > 0 {
		err = tx.DB.Clauses(updateVoidColumns).Create(&c.voidedReturns).Error
	}
	if database.IsDuplicateKey(err) {
		return apperror.Conflict("id_conflict")
	}
	if err != nil {
		return fmt.Errorf("store lines and returns: %w", err)
	}
	return alert.RecomputeLines(tx, slices.Concat(c.newLines, c.updatedLines), c.itemsByID)
}

func (c *lineChanges) getAuditRows() []model.AuditRow {
	var rows []model.AuditRow
	for _, line := range slices.Concat(c.newLines, c.updatedLines) {
		rows = append(rows, line.GetAuditRow())
	}
	for _, ppeReturn := range slices.Concat(c.newReturns, c.voidedReturns) {
		rows = append(rows, ppeReturn.GetAuditRow())
	}
	return rows
}

func getItemIDs(lines []model.DeliveryLine) []string {
	itemIDs := make([]string, len(lines))
	for index, line := range lines {
		itemIDs[index] = line.PpeItemID
	}
	return itemIDs
}

// loadItemsForJobTitle returns the items by id, each with the interval that the kit of jobTitle
// sets for it in place of its own.
func loadItemsForJobTitle(tx *auditlog.Transaction, itemIDs []string, jobTitle string) (map[string]model.PpeItem, error) {
	var rows []struct {
		model.PpeItem

		KitIntervalDays *int
	}
	err := tx.DB.Raw(`SELECT item.*, kit_item.replace_interval_days AS kit_interval_days
		FROM ppe_items item
		LEFT JOIN kit_job_titles title ON title.company_id = item.company_id AND title.title_key = ?
		LEFT JOIN kit_items kit_item
			ON kit_item.company_id = item.company_id AND kit_item.kit_id = title.kit_id AND kit_item.ppe_item_id = item.id
		WHERE item.company_id = ? AND item.id IN ?`, model.NormalizeSearchText(jobTitle), tx.Company.ID, itemIDs).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read items: %w", err)
	}
	itemsByID := make(map[string]model.PpeItem, len(rows))
	for _, row := range rows {
		row.ReplaceIntervalDays = cmp.Or(row.KitIntervalDays, row.ReplaceIntervalDays)
		itemsByID[row.ID] = row.PpeItem
	}
	return itemsByID, nil
}

// storeLastSizes stores employee.LastSizes and marks the employee as changed.
func storeLastSizes(tx *auditlog.Transaction, employee *model.Employee) error {
	employee.ChangeSequence = tx.Sequence
	if err := tx.DB.Select("change_sequence", "last_sizes").Updates(employee).Error; err != nil {
		return fmt.Errorf("update employee %s: %w", employee.ID, err)
	}
	return nil
}
