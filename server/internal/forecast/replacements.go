package forecast

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/kit"
	"gearproof/server/internal/model"
)

// dueLine is a line in use that is overdue or falls due within maxDayCount days.
type dueLine struct {
	employeeID, ppeItemID, size, jobTitle string
	quantity                              int
	// daysUntilDue is negative for an overdue line.
	daysUntilDue int
	// lastSizes is the employee's, and is read only for a line of an archived item.
	lastSizes map[string]model.LastSize
}

// addLine counts the replacements of line. entry is the kit entry of its item, or nil.
func (c calculator) addLine(line dueLine, entry *apitypes.KitEntry) {
	// A line of a missing entry is disputed. Either the line or the gap counts, never both.
	if gap := findEntry(c.coveragesByEmployeeID[line.employeeID].MissingEntries, line.ppeItemID); gap != nil {
		if line.daysUntilDue >= 0 {
			return
		}
		c.replacedGaps[gapKey{line.employeeID, gap.PpeItemID}] = true
	}
	item := c.unarchivedItemsByID[line.ppeItemID]
	if item == nil && entry != nil {
		item = c.choosePreferredItem(*entry, line.lastSizes)
	}
	if item == nil {
		return
	}
	if item.ID != line.ppeItemID {
		line.size = line.lastSizes[item.ID].Size
	}
	size := c.quantities.getOrCreateSize(item.ID, line.size)
	if line.daysUntilDue < 0 {
		size.OverdueQuantity += line.quantity
	}
	addDueQuantities(size, line.quantity, line.daysUntilDue, getIntervalDays(entry, item))
}

// addReplacements streams the lines instead of grouping them in SQL: few share an item, size, due
// date and job title, so a temporary table would cost more than it saves.
func (c calculator) addReplacements(db *gorm.DB, companyID string, unitID *string, today civil.Date) error {
	kitsByTitleKey, err := kit.LoadKitsByTitleKey(db, companyID)
	if err != nil {
		return err
	}
	query := db.Table("employees").
		Select(`employees.id, line.ppe_item_id, COALESCE(line.size, ''), employees.job_title, line.remaining_quantity,
			DATEDIFF(line.due_replace_date, ?), IF(item.archived_at IS NULL, NULL, employees.last_sizes)`, today).
		Joins(`STRAIGHT_JOIN delivery_lines line FORCE INDEX (delivery_lines_employee)
			ON line.company_id = employees.company_id AND line.employee_id = employees.id AND line.state = 'in_use'`).
		Joins("STRAIGHT_JOIN ppe_items item ON item.company_id = line.company_id AND item.id = line.ppe_item_id").
		Where("employees.company_id = ? AND employees.status <> 'terminated'", companyID).
		Where("line.due_replace_date <= ?", today.AddDays(maxDayCount))
	if unitID != nil {
		query = query.Where("employees.unit_id = ?", *unitID)
	}
	rows, err := query.Rows()
	if err != nil {
		return fmt.Errorf("read due lines: %w", err)
	}
	defer rows.Close()
	kitsByJobTitle := map[string]*apitypes.Kit{}
	for rows.Next() {
		var line dueLine
		var lastSizesJSON []byte
		err := rows.Scan(&line.employeeID, &line.ppeItemID, &line.size, &line.jobTitle, &line.quantity, &line.daysUntilDue, &lastSizesJSON)
		if err == nil && len(lastSizesJSON) > 0 {
			err = json.Unmarshal(lastSizesJSON, &line.lastSizes)
		}
		if err != nil {
			return fmt.Errorf("scan due line: %w", err)
		}
		if _, isCached := kitsByJobTitle[line.jobTitle]; !isCached {
			kitsByJobTitle[line.jobTitle] = kitsByTitleKey[model.NormalizeSearchText(line.jobTitle)]
		}
		var entry *apitypes.KitEntry
		if employeeKit := kitsByJobTitle[line.jobTitle]; employeeKit != nil {
			entry = findEntry(employeeKit.Entries, line.ppeItemID)
		}
		c.addLine(line, entry)
	}
	return rows.Err()
}
