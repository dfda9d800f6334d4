package report

import (
	"gearproof/server/internal/model"
	"gearproof/server/internal/pdf"
)

const receiptSignatureHeight = 90

// renderReceipt renders the only delivery of file, with the unit and job title of that delivery.
func (s *Service) renderReceipt(file PpeFile, head model.AuditHead) (File, error) {
	r, delivery := s.newRenderer(file, head, "receipt_title", false), file.deliveries[0]
	r.document.AddFields(3,
		r.newField("company", r.Company.Name), r.newField("tax_id", r.Company.TaxID), r.newField("unit", delivery.UnitName),
		r.newField("registration_no", r.Employee.RegistrationNo), r.newField("job_title", delivery.JobTitle),
		r.newField("recorded_by", r.records.userNames[delivery.ByUserID]),
		pdf.Field{Label: r.getLabel("delivery_date"), Value: pdf.Cell{
			pdf.Text{Value: r.formatLocalDate(delivery.DeliveredAt), Style: pdf.StyleValue},
			newCaption(r.describeRecordedDate(delivery.DeliveredAt, delivery.RecordedAt)),
		}},
		pdf.Field{Label: r.getLabel("delivery_id"), Value: newCaption(delivery.ID)},
	)
	r.document.AddHeading(r.getLabel("items"))
	var rows []pdf.Row
	for _, line := range r.getLines(delivery.ID, delivery.Revision) {
		rows = append(rows, pdf.Row{Cells: r.buildLineCells(delivery, line), Tone: getDeliveryTone(delivery)})
	}
	r.document.AddTable(r.getLineColumns(), rows)
	r.document.AddCard(r.buildDeliveryNotes(delivery)...)
	r.addAcknowledgements()
	r.document.AddHeading(r.getLabel("confirmation"))
	r.document.AddFields(2,
		pdf.Field{Value: r.buildConfirmationCell(delivery)},
		pdf.Field{Label: r.getLabel("signature"), Value: r.buildSignatureCell(delivery, receiptSignatureHeight)},
	)
	return r.document.RenderFile()
}
