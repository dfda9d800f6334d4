package export

import (
	"context"
	"errors"
	"slices"

	"gearproof/server/internal/spreadsheet"
)

const (
	workbookBatchSize = 100

	narrowWidth, mediumWidth, wideWidth, idWidth = 13, 20, 32, 38
)

// workbookWriter fills the three tables of the workbook.
type workbookWriter struct {
	*builder

	lines, returns, statusChanges *table
}

func (b *builder) addWorkbook(context.Context) error {
	workbook, err := spreadsheet.NewWorkbook()
	if err != nil {
		return err
	}
	defer workbook.Close()
	writer := workbookWriter{
		builder:       b,
		lines:         b.createTable(workbook, "export_lines_sheet", lineColumns),
		returns:       b.createTable(workbook, "export_returns_sheet", returnColumns),
		statusChanges: b.createTable(workbook, "export_status_changes_sheet", b.listStatusChangeColumns()),
	}
	if err := errors.Join(writer.lines.addSheet(), writer.returns.addSheet(), writer.statusChanges.addSheet()); err != nil {
		return err
	}
	doneCount := 0
	for employees := range slices.Chunk(b.employees, workbookBatchSize) {
		if err := writer.appendEmployees(employees); err != nil {
			return err
		}
		doneCount += len(employees)
		b.reportProgress(doneCount, len(b.employees))
	}
	return b.archive.addFile(b.translate("export_workbook_name"), ".xlsx", workbook.Write)
}

// createTable puts the employee's columns before columns, whose titles are message ids.
func (b *builder) createTable(workbook *spreadsheet.Workbook, nameID string, columns []spreadsheet.Column) *table {
	translated := slices.Concat(employeeColumns, columns)
	for index, column := range translated {
		translated[index].Title = b.translate(column.Title)
	}
	return &table{workbook: workbook, name: b.translate(nameID), columns: translated, maxSheetRowCount: maxSheetRowCount}
}

func (w workbookWriter) appendEmployees(employees []employeeSummary) error {
	records, err := w.loadRecords(listEmployeeIDs(employees))
	if err != nil {
		return err
	}
	for _, employee := range employees {
		employeeCells := []any{employee.Name, employee.RegistrationNo}
		for _, line := range records.lines[employee.ID] {
			w.deliveredItemIDs[line.PpeItemID] = true
			err = errors.Join(err, w.lines.appendRow(slices.Concat(employeeCells, w.getLineCells(line))...))
		}
		for _, ppeReturn := range records.returns[employee.ID] {
			err = errors.Join(err, w.returns.appendRow(slices.Concat(employeeCells, w.getReturnCells(ppeReturn))...))
		}
		for _, change := range records.statusChanges[employee.ID] {
			err = errors.Join(err, w.statusChanges.appendRow(slices.Concat(employeeCells, w.getStatusChangeCells(change))...))
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// recordBatch holds the rows of the workbook by employee id, oldest first.
type recordBatch struct {
	lines         map[string][]lineRecord
	returns       map[string][]returnRecord
	statusChanges map[string][]statusChangeRecord
}

// loadRecords reads the records of the period. Of a revised delivery it reads the current lines.
func (b *builder) loadRecords(employeeIDs []string) (recordBatch, error) {
	var (
		lines         []lineRecord
		returns       []returnRecord
		statusChanges []statusChangeRecord
	)
	companyID, scope := b.scope.Company.ID, b.scope
	err := errors.Join(
		b.db.Raw(`SELECT line.*, delivery.unit_name, delivery.job_title, delivery.recorded_at, delivery.confirm_state,
				delivery.confirm_channel, delivery.confirmed_at, users.name AS user_name
			FROM deliveries delivery FORCE INDEX (deliveries_timeline)
			STRAIGHT_JOIN delivery_lines line FORCE INDEX (delivery_lines_delivery)
				ON line.company_id = delivery.company_id AND line.delivery_id = delivery.id AND line.revision = delivery.revision
			STRAIGHT_JOIN users ON users.id = delivery.by_user_id
			WHERE delivery.company_id = ? AND delivery.employee_id IN ? AND delivery.delivered_at < ?
				AND (delivery.delivered_at >= ? OR line.state = 'in_use' OR line.closed_at >= ?)
			ORDER BY delivery.delivered_at, delivery.id, line.line_index`,
			companyID, employeeIDs, scope.EndTime, scope.StartTime, scope.StartTime).Scan(&lines).Error,
		b.db.Raw(`SELECT ppe_return.*, users.name AS user_name
			FROM ppe_returns ppe_return STRAIGHT_JOIN users ON users.id = ppe_return.by_user_id
			WHERE ppe_return.company_id = ? AND ppe_return.employee_id IN ? AND returned_at >= ? AND returned_at < ?
			ORDER BY returned_at, ppe_return.id`, companyID, employeeIDs, scope.StartTime, scope.EndTime).Scan(&returns).Error,
		b.db.Raw(`SELECT status_change.*, users.name AS user_name
			FROM status_changes status_change STRAIGHT_JOIN users ON users.id = status_change.by_user_id
			WHERE status_change.company_id = ? AND status_change.employee_id IN ? AND effective_date BETWEEN ? AND ?
			ORDER BY effective_date, change_sequence`, companyID, employeeIDs, scope.FromDate, scope.ToDate).Scan(&statusChanges).Error,
	)
	return recordBatch{
		lines:         groupByEmployee(lines, func(record lineRecord) string { return record.EmployeeID }),
		returns:       groupByEmployee(returns, func(record returnRecord) string { return record.EmployeeID }),
		statusChanges: groupByEmployee(statusChanges, func(record statusChangeRecord) string { return record.EmployeeID }),
	}, err
}

func groupByEmployee[R any](records []R, getEmployeeID func(R) string) map[string][]R {
	groups := map[string][]R{}
	for _, record := range records {
		employeeID := getEmployeeID(record)
		groups[employeeID] = append(groups[employeeID], record)
	}
	return groups
}
