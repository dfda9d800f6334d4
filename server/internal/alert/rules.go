package alert

// The three conditions are the only definition of when an alert is open. Each is used by one
// statement that opens the missing alerts and one that resolves the obsolete ones. A statement
// ends in AND, to which recompute appends the filter of its scope.
const (
	lastAlertedDate = `CAST(@today AS DATE) + INTERVAL COALESCE(item.alert_lead_days, @leadDays) DAY`

	// A disposable item is never expected back, so it raises no alert after a termination.
	isReplacementDue = `NOT @isArchived AND line.state = 'in_use' AND line.due_replace_date <= ` + lastAlertedDate + `
		AND NOT (item.disposable AND employee.status = 'terminated')`

	isCertificateExpiring = `NOT @isArchived AND item.certificate_expiry <= ` + lastAlertedDate + `
		AND (SELECT 1 FROM delivery_lines line
			WHERE line.company_id = item.company_id AND line.ppe_item_id = item.id AND line.state = 'in_use'
			LIMIT 1) IS NOT NULL`

	isDocumentExpiring = `NOT @isArchived AND document.archived = FALSE
		AND document.expiry_date <= CAST(@today AS DATE) + INTERVAL @leadDays DAY
		AND NOT (employee.status <=> 'terminated')`

	documentEmployee = `employees employee ON employee.company_id = document.company_id AND employee.id = document.employee_id`

	openItemAlert = `alerts alert ON alert.company_id = item.company_id AND alert.kind = 'certificate_expiry'
		AND alert.is_open = TRUE AND alert.ref_id = item.id`

	insertAlerts = `INSERT INTO alerts
		(company_id, id, kind, ref_id, ppe_item_id, employee_id, unit_id, due_date, state, created_at) `

	setResolved = ` SET alert.state = 'resolved', alert.resolved_at = @now `

	openReplacementAlerts = insertAlerts + `
		SELECT line.company_id, UUID(), 'replacement_due', line.id, item.id, employee.id, employee.unit_id,
			line.due_replace_date, 'open', @now
		FROM delivery_lines line
		JOIN ppe_items item ON item.company_id = line.company_id AND item.id = line.ppe_item_id
		JOIN employees employee ON employee.company_id = line.company_id AND employee.id = line.employee_id
		LEFT JOIN alerts alert ON alert.company_id = line.company_id AND alert.kind = 'replacement_due'
			AND alert.is_open = TRUE AND alert.ref_id = line.id
		WHERE line.company_id = @companyID AND alert.id IS NULL AND ` + isReplacementDue + ` AND `

	// The join order is fixed because the optimiser otherwise starts from every line ever delivered.
	resolveReplacementAlerts = `UPDATE alerts alert
		STRAIGHT_JOIN delivery_lines line ON line.company_id = alert.company_id AND line.id = alert.ref_id
		STRAIGHT_JOIN ppe_items item ON item.company_id = alert.company_id AND item.id = alert.ppe_item_id
		STRAIGHT_JOIN employees employee ON employee.company_id = alert.company_id AND employee.id = alert.employee_id
		` + setResolved + `
		WHERE alert.company_id = @companyID AND alert.kind = 'replacement_due' AND alert.is_open = TRUE
			AND (alert.due_date = line.due_replace_date AND ` + isReplacementDue + `) IS NOT TRUE AND `

	openCertificateAlerts = insertAlerts + `
		SELECT item.company_id, UUID(), 'certificate_expiry', item.id, item.id, NULL, NULL,
			item.certificate_expiry, 'open', @now
		FROM ppe_items item LEFT JOIN ` + openItemAlert + `
		WHERE item.company_id = @companyID AND alert.id IS NULL AND ` + isCertificateExpiring + ` AND `

	resolveCertificateAlerts = `UPDATE ppe_items item JOIN ` + openItemAlert + setResolved + `
		WHERE item.company_id = @companyID
			AND (alert.due_date = item.certificate_expiry AND ` + isCertificateExpiring + `) IS NOT TRUE AND `

	openDocumentAlerts = insertAlerts + `
		SELECT document.company_id, UUID(), 'document_expiry', document.id, NULL, employee.id,
			COALESCE(employee.unit_id, document.unit_id), document.expiry_date, 'open', @now
		FROM documents document
		LEFT JOIN ` + documentEmployee + `
		LEFT JOIN alerts alert ON alert.company_id = document.company_id AND alert.kind = 'document_expiry'
			AND alert.is_open = TRUE AND alert.ref_id = document.id
		WHERE document.company_id = @companyID AND alert.id IS NULL AND ` + isDocumentExpiring + ` AND `

	resolveDocumentAlerts = `UPDATE alerts alert
		JOIN documents document ON document.company_id = alert.company_id AND document.id = alert.ref_id
		LEFT JOIN ` + documentEmployee + setResolved + `
		WHERE alert.company_id = @companyID AND alert.kind = 'document_expiry' AND alert.is_open = TRUE
			AND (alert.due_date = document.expiry_date AND ` + isDocumentExpiring + `) IS NOT TRUE AND `
)
