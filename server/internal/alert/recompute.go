// Package alert decides which replacement, certificate and document alerts are open, and lists them.
package alert

import (
	"fmt"
	"slices"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
)

// An alert whose date changed must be resolved before its successor is opened.
var (
	replacementStatements = []string{resolveReplacementAlerts, openReplacementAlerts}
	certificateStatements = []string{resolveCertificateAlerts, openCertificateAlerts}
	documentStatements    = []string{resolveDocumentAlerts, openDocumentAlerts}
)

// RecomputeCompany brings every alert of the company up to date. It reads the lead days, time
// zone and archived flag from tx.Company, so assign an edited company to it first.
func RecomputeCompany(tx *auditlog.Transaction) error {
	return recompute(tx, "TRUE", nil, slices.Concat(replacementStatements, certificateStatements, documentStatements)...)
}

// RecomputeItem brings the alerts of one catalog item and of its lines up to date.
func RecomputeItem(tx *auditlog.Transaction, ppeItemID string) error {
	return recompute(tx, "item.id IN @ids", []string{ppeItemID}, slices.Concat(replacementStatements, certificateStatements)...)
}

// RecomputeEmployee brings the alerts of one employee's lines and documents up to date after a status change.
func RecomputeEmployee(tx *auditlog.Transaction, employeeID string) error {
	return recompute(tx, "employee.id IN @ids", []string{employeeID}, slices.Concat(replacementStatements, documentStatements)...)
}

// RecomputeDocument brings the alert of one document up to date.
func RecomputeDocument(tx *auditlog.Transaction, documentID string) error {
	return recompute(tx, "document.id IN @ids", []string{documentID}, documentStatements...)
}

// RecomputeLines brings the alerts of lines, as just stored, and of their items up to date.
// It skips each statement that cannot change a row: a date beyond the lead days has no alert,
// a line in use can only open one, and any other line can only resolve one.
func RecomputeLines(tx *auditlog.Transaction, lines []model.DeliveryLine, itemsByID map[string]model.PpeItem) error {
	idsByStatement := map[string][]string{}
	for _, line := range lines {
		lineStatement, itemStatement := resolveReplacementAlerts, resolveCertificateAlerts
		if line.State == apitypes.LineStateInUse {
			lineStatement, itemStatement = openReplacementAlerts, openCertificateAlerts
		}
		item := itemsByID[line.PpeItemID]
		if isWithinLeadDays(tx, item, line.DueReplaceDate) {
			idsByStatement[lineStatement] = append(idsByStatement[lineStatement], line.ID)
		}
		if isWithinLeadDays(tx, item, item.CertificateExpiry) {
			idsByStatement[itemStatement] = append(idsByStatement[itemStatement], item.ID)
		}
	}
	for statement, ids := range idsByStatement {
		filter := "item.id IN @ids"
		if statement == resolveReplacementAlerts || statement == openReplacementAlerts {
			filter = "line.id IN @ids"
		}
		if err := recompute(tx, filter, ids, statement); err != nil {
			return err
		}
	}
	return nil
}

// MoveEmployeeAlerts assigns the alerts of an employee to the employee's new unit.
func MoveEmployeeAlerts(tx *auditlog.Transaction, employeeID, unitID string) error {
	err := tx.DB.Exec("UPDATE alerts SET unit_id = ? WHERE company_id = ? AND employee_id = ?",
		unitID, tx.Company.ID, employeeID).Error
	if err != nil {
		return fmt.Errorf("move alerts of employee %s: %w", employeeID, err)
	}
	return nil
}

func isWithinLeadDays(tx *auditlog.Transaction, item model.PpeItem, date *civil.Date) bool {
	leadDays := tx.Company.AlertLeadDays
	if item.AlertLeadDays != nil {
		leadDays = *item.AlertLeadDays
	}
	return date != nil && !date.After(tx.Company.GetToday(tx.Now).AddDays(leadDays))
}

// recompute runs statements on the rows that match filter, an SQL condition that may use @ids.
func recompute(tx *auditlog.Transaction, filter string, ids []string, statements ...string) error {
	parameters := map[string]any{
		"companyID": tx.Company.ID, "isArchived": tx.Company.Archived, "leadDays": tx.Company.AlertLeadDays,
		"today": tx.Company.GetToday(tx.Now), "now": tx.Now, "ids": ids,
	}
	for _, statement := range statements {
		if err := tx.DB.Exec(statement+filter, parameters).Error; err != nil {
			return fmt.Errorf("recompute alerts where %s: %w", filter, err)
		}
	}
	return nil
}
