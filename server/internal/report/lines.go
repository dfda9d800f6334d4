package report

import (
	"strconv"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
	"gearproof/server/internal/pdf"
)

func (r *renderer) getLines(deliveryID string, revision int) []model.DeliveryLine {
	var lines []model.DeliveryLine
	for _, line := range r.records.linesByDeliveryID[deliveryID] {
		if line.Revision == revision {
			lines = append(lines, line)
		}
	}
	return lines
}

// getLineColumns returns the columns of buildLineCells.
func (r *renderer) getLineColumns() []pdf.Column {
	return []pdf.Column{
		r.newColumn("item", 112), r.newColumn("size", 36), r.newColumn("certificate", 54), r.newColumn("lot", 58),
		r.newColumn("quantity", 28), r.newColumn("due_date", 62), r.newColumn("state", 74), r.newColumn("returns", 96),
	}
}

func (r *renderer) buildLineCells(delivery model.Delivery, line model.DeliveryLine) []pdf.Cell {
	isVoided := delivery.VoidedAt != nil
	itemCell := pdf.Cell{strikeIf(isVoided, newStrong(line.ItemName))}
	if replaced, ok := r.records.returnsByNewLineID[line.ID]; ok {
		itemCell = append(itemCell, newCaption(r.translate("replaces", map[string]any{"Item": replaced.ItemName})))
	}
	cells := []pdf.Cell{itemCell}
	for _, value := range []string{
		getValue(line.Size), line.CertificateNo, getValue(line.Lot), strconv.Itoa(line.Quantity), r.formatDate(line.DueReplaceDate),
	} {
		cells = append(cells, pdf.Cell{strikeIf(isVoided && value != "" && value != emptyValue, newBody(getTextOrDash(value)))})
	}
	return append(cells, r.buildStateCell(delivery, line), r.buildReturnsCell(line))
}

func (r *renderer) buildStateCell(delivery model.Delivery, line model.DeliveryLine) pdf.Cell {
	if delivery.VoidedAt != nil {
		return pdf.Cell{pdf.Badge{Label: r.getLabel("line_voided"), Tone: pdf.ToneNeutral, IsSolid: true}}
	}
	badge := pdf.Badge{Label: r.getLabel("line_" + string(line.State)), Tone: pdf.ToneNeutral}
	if line.State != apitypes.LineStateInUse {
		return pdf.Cell{badge}
	}
	badge.Tone = pdf.TonePrimary
	cell := pdf.Cell{badge}
	isOverdue := line.DueReplaceDate != nil && line.DueReplaceDate.Before(r.today)
	switch {
	case r.Employee.Status == apitypes.EmployeeStatusTerminated && !r.records.disposableItemIDs[line.PpeItemID]:
		cell = pdf.Cell{pdf.Badge{Label: r.getLabel("line_not_returned"), Tone: pdf.ToneDanger}}
	case r.Employee.Status != apitypes.EmployeeStatusTerminated && isOverdue:
		cell = append(cell, pdf.Badge{Label: r.getLabel("line_overdue"), Tone: pdf.ToneDanger})
	}
	if line.RemainingQuantity < line.Quantity {
		cell = append(cell, newCaption(r.translate("remaining", map[string]any{"Remaining": line.RemainingQuantity, "Quantity": line.Quantity})))
	}
	return cell
}

func (r *renderer) buildReturnsCell(line model.DeliveryLine) pdf.Cell {
	returns := r.records.returnsByLineID[line.ID]
	if len(returns) == 0 {
		return pdf.Cell{newBody(emptyValue)}
	}
	var cell pdf.Cell
	for _, ppeReturn := range returns {
		messageName, isVoided := "returned", ppeReturn.VoidedAt != nil
		if ppeReturn.ReplacementLineID != nil {
			messageName = "replaced"
		}
		summary := r.translate(messageName, map[string]any{"Quantity": ppeReturn.Quantity, "Date": r.formatLocalDate(ppeReturn.ReturnedAt)})
		cell = append(cell, strikeIf(isVoided, newBody(summary)), strikeIf(isVoided, newCaption(r.getLabel("reason_"+string(ppeReturn.Reason)))))
		if ppeReturn.ItemCondition != nil {
			cell = append(cell, strikeIf(isVoided, newCaption(r.getLabel("condition_"+string(*ppeReturn.ItemCondition)))))
		}
		cell = append(cell,
			newCaption(r.describeRecordedDate(ppeReturn.ReturnedAt, ppeReturn.RecordedAt)),
			newCaption(appendReason(r.describeVoiding(ppeReturn.Authorship), ppeReturn.VoidReason)))
	}
	return cell
}
