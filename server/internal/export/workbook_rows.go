package export

import (
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
	"gearproof/server/internal/spreadsheet"
)

// The titles of these columns are message ids.
var (
	employeeColumns = []spreadsheet.Column{{Title: "export_employee", Width: wideWidth}, {Title: "export_registration_no", Width: narrowWidth}}
	lineColumns     = []spreadsheet.Column{
		{Title: "export_unit", Width: mediumWidth}, {Title: "export_job_title", Width: mediumWidth},
		{Title: "export_delivered_on", Width: narrowWidth}, {Title: "export_item", Width: wideWidth},
		{Title: "export_size", Width: narrowWidth}, {Title: "export_certificate", Width: narrowWidth},
		{Title: "export_lot", Width: narrowWidth}, {Title: "export_quantity", Width: narrowWidth},
		{Title: "export_due_on", Width: narrowWidth}, {Title: "export_state", Width: narrowWidth},
		{Title: "export_closed_on", Width: narrowWidth}, {Title: "export_confirmation", Width: mediumWidth},
		{Title: "export_channel", Width: mediumWidth}, {Title: "export_confirmed_on", Width: narrowWidth},
		{Title: "export_recorded_on", Width: narrowWidth}, {Title: "export_recorded_by", Width: mediumWidth},
		{Title: "export_line_id", Width: idWidth},
	}
	returnColumns = []spreadsheet.Column{
		{Title: "export_returned_on", Width: narrowWidth}, {Title: "export_item", Width: wideWidth},
		{Title: "export_quantity", Width: narrowWidth}, {Title: "export_reason", Width: narrowWidth},
		{Title: "export_condition", Width: narrowWidth}, {Title: "export_state", Width: narrowWidth},
		{Title: "export_recorded_on", Width: narrowWidth}, {Title: "export_recorded_by", Width: mediumWidth},
		{Title: "export_line_id", Width: idWidth},
	}
)

type lineRecord struct {
	model.DeliveryLine

	UnitName, JobTitle, UserName string
	RecordedAt                   time.Time
	ConfirmState                 apitypes.ConfirmState
	ConfirmChannel               *apitypes.ConfirmChannel
	ConfirmedAt                  *time.Time
}

type returnRecord struct {
	model.PpeReturn

	UserName string
}

type statusChangeRecord struct {
	model.StatusChange

	UserName string
}

func (b *builder) getLineCells(line lineRecord) []any {
	return []any{
		line.UnitName, line.JobTitle, b.getDateCell(&line.DeliveredAt), line.ItemName, getCell(line.Size), line.CertificateNo,
		getCell(line.Lot), line.Quantity, getCell(line.DueReplaceDate), getLabelCell(b, &line.State), b.getDateCell(line.ClosedAt),
		getLabelCell(b, &line.ConfirmState), getLabelCell(b, line.ConfirmChannel), b.getDateCell(line.ConfirmedAt),
		b.getDateCell(&line.RecordedAt), line.UserName, line.ID,
	}
}

func (b *builder) getReturnCells(record returnRecord) []any {
	state := apitypes.LineStateReturned
	if record.VoidedAt != nil {
		state = model.LineStateVoided
	} else if record.ReplacementLineID != nil {
		state = apitypes.LineStateReplaced
	}
	return []any{
		b.getDateCell(&record.ReturnedAt), record.ItemName, record.Quantity, getLabelCell(b, &record.Reason),
		getLabelCell(b, record.ItemCondition), getLabelCell(b, &state), b.getDateCell(&record.RecordedAt), record.UserName, record.LineID,
	}
}

func (b *builder) listStatusChangeColumns() []spreadsheet.Column {
	columns := []spreadsheet.Column{
		{Title: "export_effective_on", Width: narrowWidth}, {Title: "export_from_status", Width: narrowWidth},
		{Title: "export_to_status", Width: narrowWidth}, {Title: "export_state", Width: narrowWidth},
		{Title: "export_recorded_on", Width: narrowWidth}, {Title: "export_recorded_by", Width: mediumWidth},
	}
	if b.includeStatusReasons {
		columns = append(columns, spreadsheet.Column{Title: "export_reason", Width: wideWidth})
	}
	return columns
}

func (b *builder) getStatusChangeCells(change statusChangeRecord) []any {
	cells := []any{
		change.EffectiveDate, getLabelCell(b, &change.FromStatus), getLabelCell(b, &change.ToStatus), getLabelCell(b, &change.State),
		b.getDateCell(&change.RecordedAt), change.UserName,
	}
	if b.includeStatusReasons {
		cells = append(cells, change.Reason)
	}
	return cells
}

// getDateCell returns the date of instant in the company's time zone.
func (b *builder) getDateCell(instant *time.Time) any {
	if instant == nil {
		return nil
	}
	return b.scope.Company.GetToday(*instant)
}

// getLabelCell returns the text of an enum value in the company's language.
func getLabelCell[E ~string](b *builder, value *E) any {
	if value == nil {
		return nil
	}
	return b.translate("export_value_" + string(*value))
}
