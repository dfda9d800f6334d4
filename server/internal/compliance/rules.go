package compliance

import (
	"time"

	"gearproof/server/internal/apitypes"
)

// kinds is the order of the counts and of the summary's tables.
var kinds = []apitypes.ComplianceFindingKind{
	apitypes.ComplianceFindingKindMissingPpe,
	apitypes.ComplianceFindingKindOverdueReplacement,
	apitypes.ComplianceFindingKindLateReplacement,
	apitypes.ComplianceFindingKindUnconfirmedDelivery,
	apitypes.ComplianceFindingKindDisputedDelivery,
	apitypes.ComplianceFindingKindNotReturned,
	apitypes.ComplianceFindingKindExpiredCertificate,
	apitypes.ComplianceFindingKindMissingCertificate,
	apitypes.ComplianceFindingKindExpiredDocument,
}

// rule is the SQL definition of one kind of finding, shared by its count and its pages.
type rule struct {
	// source holds the FROM and WHERE clauses.
	source string
	// id and date are the expressions that order the findings.
	id, date string
	// columns selects the other fields of apitypes.ComplianceFinding from table, for one page only,
	// so that source can be read from an index.
	table, columns string
}

const (
	lineTable   = "delivery_lines line"
	lineColumns = "line.employee_id, line.delivery_id, line.ppe_item_id, line.item_name AS subject"

	// The join order is fixed so that closed lines, which are the majority, are never read.
	fromLinesInUse = `FROM ppe_items item
		STRAIGHT_JOIN delivery_lines line FORCE INDEX (delivery_lines_item)
			ON line.company_id = item.company_id AND line.ppe_item_id = item.id AND line.state = 'in_use'
		WHERE item.company_id = @companyID`

	fromLinesOfTerminatedEmployees = `FROM employees employee
		STRAIGHT_JOIN delivery_lines line FORCE INDEX (delivery_lines_employee)
			ON line.company_id = employee.company_id AND line.employee_id = employee.id AND line.state = 'in_use'
		STRAIGHT_JOIN ppe_items item ON item.company_id = line.company_id AND item.id = line.ppe_item_id
		WHERE employee.company_id = @companyID AND employee.status = 'terminated'`

	terminatedEmployeeIDs = `(SELECT id FROM employees WHERE company_id = @companyID AND status = 'terminated')`

	terminationDate = `(SELECT MAX(effective_date) FROM status_changes FORCE INDEX (status_changes_timeline)
		WHERE company_id = line.company_id AND employee_id = line.employee_id AND state = 'applied' AND to_status = 'terminated')`

	wasEmployedOnDueDate = `COALESCE((SELECT to_status FROM status_changes FORCE INDEX (status_changes_timeline)
		WHERE company_id = line.company_id AND employee_id = line.employee_id AND state = 'applied'
			AND effective_date <= line.due_replace_date
		ORDER BY effective_date DESC, change_sequence DESC LIMIT 1), 'active') <> 'terminated'`

	isDeliveredInPeriod = "line.delivered_at >= @startTime AND line.delivered_at < @endTime AND line.state <> 'voided'"
)

// buildRules returns the rule of each kind but missing_ppe, which package kit decides.
func buildRules(scope Scope, now time.Time) map[apitypes.ComplianceFindingKind]rule {
	isLineSelected := scope.getEmployeeFilter("line.employee_id")
	fromLines := "FROM delivery_lines line WHERE line.company_id = @companyID AND " + isLineSelected
	closingDate := scope.buildLocalDate("line.closed_at", now)
	return map[apitypes.ComplianceFindingKind]rule{
		apitypes.ComplianceFindingKindOverdueReplacement: {
			source: fromLinesInUse + " AND line.due_replace_date < @today AND " + isLineSelected +
				" AND line.employee_id NOT IN " + terminatedEmployeeIDs,
			id: "line.id", date: "line.due_replace_date",
			table: lineTable, columns: lineColumns + ", DATEDIFF(@today, line.due_replace_date) AS late_day_count",
		},
		// A voided line has no closed_at, since its returns are voided first.
		apitypes.ComplianceFindingKindLateReplacement: {
			source: fromLines + " AND line.closed_at >= @startTime AND line.closed_at < @endTime AND line.due_replace_date < " + closingDate +
				" AND " + wasEmployedOnDueDate,
			id: "line.id", date: "line.due_replace_date",
			table: lineTable, columns: lineColumns + ", DATEDIFF(" + closingDate + ", line.due_replace_date) AS late_day_count",
		},
		apitypes.ComplianceFindingKindUnconfirmedDelivery: buildDeliveryRule(scope, apitypes.ConfirmStatePending, now),
		apitypes.ComplianceFindingKindDisputedDelivery:    buildDeliveryRule(scope, apitypes.ConfirmStateDisputed, now),
		apitypes.ComplianceFindingKindNotReturned: {
			source: fromLinesOfTerminatedEmployees + " AND NOT item.disposable AND " + scope.getEmployeeFilter("employee.id"),
			id:     "line.id", date: terminationDate, table: lineTable, columns: lineColumns,
		},
		apitypes.ComplianceFindingKindExpiredCertificate: {
			source: "FROM ppe_items item WHERE item.company_id = @companyID AND item.certificate_expiry < @today AND (SELECT 1 " +
				fromLines + " AND line.ppe_item_id = item.id AND line.state = 'in_use' LIMIT 1) IS NOT NULL",
			id: "item.id", date: "item.certificate_expiry",
			table: "ppe_items item", columns: "NULL AS employee_id, item.id AS ppe_item_id, item.name AS subject",
		},
		apitypes.ComplianceFindingKindMissingCertificate: {
			source: fromLines + " AND line.certificate_no = '' AND " + isDeliveredInPeriod,
			id:     "line.id", date: scope.buildLocalDate("line.delivered_at", now), table: lineTable, columns: lineColumns,
		},
		apitypes.ComplianceFindingKindExpiredDocument: {
			source: `FROM documents document WHERE document.company_id = @companyID AND NOT document.archived
				AND document.expiry_date < @today AND ` + buildDocumentFilter(scope) +
				" AND (document.employee_id IS NULL OR document.employee_id NOT IN " + terminatedEmployeeIDs + ")",
			id: "document.id", date: "document.expiry_date",
			table:   "documents document",
			columns: "document.employee_id, document.ppe_item_id, document.id AS document_id, document.title AS subject",
		},
	}
}

// buildDeliveryRule leaves the subject to addDeliverySubjects. A prior record has a confirm_state of its own.
func buildDeliveryRule(scope Scope, state apitypes.ConfirmState, now time.Time) rule {
	return rule{
		source: "FROM deliveries delivery FORCE INDEX (deliveries_confirmation) WHERE delivery.confirm_state = '" + string(state) +
			"' AND " + buildDeliveryFilter(scope),
		id: "delivery.id", date: scope.buildLocalDate("delivery.delivered_at", now),
		table: "deliveries delivery", columns: "delivery.employee_id, delivery.id AS delivery_id",
	}
}

func buildDeliveryFilter(scope Scope) string {
	return `delivery.company_id = @companyID AND delivery.voided_at IS NULL
		AND delivery.delivered_at >= @startTime AND delivery.delivered_at < @endTime AND ` + scope.getEmployeeFilter("delivery.employee_id")
}

// buildDocumentFilter selects the documents of the company and the catalog, and those of the units
// and employees in scope.
func buildDocumentFilter(scope Scope) string {
	isUnitSelected := "TRUE"
	if scope.Employee != nil {
		isUnitSelected = "document.unit_id = (SELECT unit_id FROM employees WHERE company_id = @companyID AND id = @employeeID)"
	} else if len(scope.Units) > 0 {
		isUnitSelected = "document.unit_id IN @unitIDs"
	}
	return "(document.unit_id IS NULL OR " + isUnitSelected + ") AND (document.employee_id IS NULL OR EXISTS (@documentOwner))"
}
