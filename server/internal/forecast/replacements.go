package forecast

import (
	"cmp"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
)

// dueLine is a line in use that is overdue or falls due within maxDayCount days.
type dueLine struct {
	ppeItemID, size, jobTitle string
	quantity                  int
	// daysUntilDue is negative for an overdue line.
	daysUntilDue int
	// intervalDays is 0 for an item without a replacement interval.
	intervalDays int
}

type kitIntervalKey struct {
	titleKey, ppeItemID string
}

// countDueDates returns how often the line and its successors fall due from today through
// dayCount days later. The successor of an overdue line is delivered today.
func (l dueLine) countDueDates(dayCount int) int {
	if l.daysUntilDue > dayCount {
		return 0
	}
	dueDateCount := 0
	if l.daysUntilDue >= 0 {
		dueDateCount = 1
	}
	if l.intervalDays > 0 {
		dueDateCount += (dayCount - max(l.daysUntilDue, 0)) / l.intervalDays
	}
	return dueDateCount
}

func (d demand) addLine(line dueLine) {
	size := d.getOrCreateSize(line.ppeItemID, line.size)
	if line.daysUntilDue < 0 {
		size.OverdueQuantity += line.quantity
	}
	size.DueQuantity30Days += line.quantity * line.countDueDates(30)
	size.DueQuantity60Days += line.quantity * line.countDueDates(60)
	size.DueQuantity90Days += line.quantity * line.countDueDates(maxDayCount)
}

// addReplacements streams the lines instead of grouping them in SQL: few share an item, size, due
// date and job title, so a temporary table would cost more than it saves.
func (d demand) addReplacements(db *gorm.DB, companyID string, unitID *string, today civil.Date) error {
	kitIntervals, err := loadKitIntervals(db, companyID)
	if err != nil {
		return err
	}
	query := db.Table("employees").
		Select(`line.ppe_item_id, COALESCE(line.size, ''), employees.job_title, line.remaining_quantity,
			DATEDIFF(line.due_replace_date, ?), COALESCE(item.replace_interval_days, 0)`, today).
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
	titleKeys := map[string]string{}
	for rows.Next() {
		var line dueLine
		err := rows.Scan(&line.ppeItemID, &line.size, &line.jobTitle, &line.quantity, &line.daysUntilDue, &line.intervalDays)
		if err != nil {
			return fmt.Errorf("scan due line: %w", err)
		}
		if _, isCached := titleKeys[line.jobTitle]; !isCached {
			titleKeys[line.jobTitle] = model.NormalizeSearchText(line.jobTitle)
		}
		line.intervalDays = cmp.Or(kitIntervals[kitIntervalKey{titleKeys[line.jobTitle], line.ppeItemID}], line.intervalDays)
		d.addLine(line)
	}
	return rows.Err()
}

// loadKitIntervals returns the replacement intervals with which kits override those of items.
func loadKitIntervals(db *gorm.DB, companyID string) (map[kitIntervalKey]int, error) {
	var rows []struct {
		TitleKey, PpeItemID string
		ReplaceIntervalDays int
	}
	err := db.Raw(`SELECT title.title_key, item.ppe_item_id, item.replace_interval_days
		FROM kit_items item
		JOIN kit_job_titles title ON title.company_id = item.company_id AND title.kit_id = item.kit_id
		WHERE item.company_id = ? AND item.replace_interval_days IS NOT NULL`, companyID).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read replacement intervals of kits: %w", err)
	}
	intervals := make(map[kitIntervalKey]int, len(rows))
	for _, row := range rows {
		intervals[kitIntervalKey{row.TitleKey, row.PpeItemID}] = row.ReplaceIntervalDays
	}
	return intervals, nil
}
