package report

import (
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
	"gearproof/server/internal/pdf"
)

const tableSignatureHeight = 38

var tonesByStatus = map[apitypes.EmployeeStatus]pdf.Tone{
	apitypes.EmployeeStatusActive:     pdf.ToneSuccess,
	apitypes.EmployeeStatusOnLeave:    pdf.ToneWarning,
	apitypes.EmployeeStatusTerminated: pdf.ToneNeutral,
}

// RenderPpeFile renders file with head in its footer. It sends no query and is safe for concurrent
// use. The reasons of status changes may be medical, and need includeStatusReasons.
func (s *Service) RenderPpeFile(file PpeFile, head model.AuditHead, includeStatusReasons bool) (File, error) {
	r := s.newRenderer(file, head, "ppe_file_title", true)
	r.addEmployeeFields()
	r.addAcknowledgements()
	r.addDeliveries()
	r.addStatusHistory(includeStatusReasons)
	return r.document.RenderFile()
}

func (r *renderer) addEmployeeFields() {
	employee := r.Employee
	period := r.getLabel("period_all")
	if r.period != (Period{}) {
		period = r.formatPeriodBound("period_from", r.period.From) + r.formatPeriodBound("period_to", r.period.To)
	}
	r.document.AddFields(4,
		r.newField("company", r.Company.Name), r.newField("tax_id", r.Company.TaxID),
		r.newField("unit", r.records.unitNames[employee.UnitID]), r.newField("period", period),
		r.newField("registration_no", employee.RegistrationNo), r.newField("job_title", employee.JobTitle),
		r.newField("hire_date", r.formatDate(employee.HireDate)),
		pdf.Field{Label: r.getLabel("status"), Value: pdf.Badge{Label: r.getStatusLabel(employee.Status), Tone: tonesByStatus[employee.Status]}},
	)
}

func (r *renderer) formatPeriodBound(messageName string, date *civil.Date) string {
	if date == nil {
		return ""
	}
	return r.translate(messageName, map[string]any{"Date": r.formatDate(date)}) + " "
}

func (r *renderer) getStatusLabel(status apitypes.EmployeeStatus) string {
	return r.getLabel("status_" + string(status))
}

// addAcknowledgements prints each version that a printed row refers to.
func (r *renderer) addAcknowledgements() {
	isSignedByVersion := map[int]bool{}
	for _, delivery := range r.deliveries {
		if !delivery.IsPriorRecord() {
			version := delivery.AcknowledgementVersion
			isSignedByVersion[version] = isSignedByVersion[version] || delivery.ConfirmedAt != nil
		}
	}
	if len(isSignedByVersion) == 0 {
		return
	}
	r.document.AddHeading(r.getLabel("acknowledgement"))
	for _, acknowledgement := range r.records.acknowledgements {
		isSigned, isUsed := isSignedByVersion[acknowledgement.Version]
		if !isUsed {
			continue
		}
		title := r.translate("version", map[string]any{"Version": acknowledgement.Version})
		if !isSigned {
			title = joinParts(title, r.getLabel("not_signed"))
		}
		r.document.AddCard(newStrong(title), newBody(acknowledgement.Text))
	}
}

func (r *renderer) addDeliveries() {
	r.document.AddHeading(r.getLabel("deliveries"))
	if len(r.deliveries) == 0 {
		r.document.AddCard(newBody(r.getLabel("no_deliveries")))
		return
	}
	var rows []pdf.Row
	for _, delivery := range r.deliveries {
		dateCell := pdf.Cell{
			newStrong(r.formatLocalDate(delivery.DeliveredAt)), newCaption(r.describeRecordedDate(delivery.DeliveredAt, delivery.RecordedAt)),
		}
		confirmationCell, signatureCell := r.buildConfirmationCell(delivery), r.buildSignatureCell(delivery, tableSignatureHeight)
		for _, line := range r.getLines(delivery.ID, delivery.Revision) {
			cells := append([]pdf.Cell{dateCell}, r.buildLineCells(delivery, line)...)
			rows = append(rows, pdf.Row{Cells: append(cells, confirmationCell, signatureCell), Tone: getDeliveryTone(delivery)})
		}
		if len(rows) > 0 {
			lastRow := &rows[len(rows)-1]
			lastRow.Note = append(r.buildDeliveryNotes(delivery), newCaption(r.describeHandover(delivery)))
		}
	}
	columns := append([]pdf.Column{r.newColumn("date", 64)}, r.getLineColumns()...)
	r.document.AddTable(append(columns, r.newColumn("confirmation", 132), r.newColumn("signature", 74)), rows)
}

// describeHandover prints the delivery's own copies of the unit and job title.
func (r *renderer) describeHandover(delivery model.Delivery) string {
	return r.translate("handover", map[string]any{
		"Name": r.records.userNames[delivery.ByUserID], "Unit": delivery.UnitName, "JobTitle": delivery.JobTitle,
	})
}

func (r *renderer) addStatusHistory(includeReasons bool) {
	if len(r.statusChanges) == 0 {
		r.document.AddElements(newCaption(r.getLabel("no_status_changes")))
		return
	}
	r.document.AddHeading(r.getLabel("status_history"))
	columns := []pdf.Column{
		r.newColumn("effective_date", 1), r.newColumn("status_change", 2), r.newColumn("state", 2), r.newColumn("recorded_by", 2),
	}
	if includeReasons {
		columns = append(columns, r.newColumn("reason", 3))
	}
	rows := make([]pdf.Row, len(r.statusChanges))
	for index, change := range r.statusChanges {
		rows[index] = r.buildStatusRow(change, includeReasons)
	}
	r.document.AddTable(columns, rows)
	if !includeReasons {
		r.document.AddElements(newCaption(r.getLabel("reasons_omitted")))
	}
}

func (r *renderer) buildStatusRow(change model.StatusChange, includeReasons bool) pdf.Row {
	var row pdf.Row
	badge := pdf.Badge{Label: r.getLabel("change_" + string(change.State)), Tone: pdf.TonePrimary}
	isRevoked := change.State == apitypes.StatusChangeStateVoided || change.State == apitypes.StatusChangeStateCancelled
	if isRevoked {
		row.Tone, badge.Tone, badge.IsSolid = &pdf.ToneNeutral, pdf.ToneNeutral, true
	}
	voiding := r.describeVoiding(change.Authorship)
	if includeReasons {
		voiding = appendReason(voiding, change.VoidReason)
	}
	row.Cells = []pdf.Cell{
		{newStrong(r.formatDate(&change.EffectiveDate))},
		{strikeIf(isRevoked, newBody(r.getStatusLabel(change.FromStatus)+" → "+r.getStatusLabel(change.ToStatus)))},
		{badge, newCaption(voiding)},
		{newBody(joinParts(r.records.userNames[change.ByUserID], r.formatLocalDate(change.RecordedAt)))},
	}
	if includeReasons {
		row.Cells = append(row.Cells, pdf.Cell{newBody(change.Reason)})
	}
	return row
}
