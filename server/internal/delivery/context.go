package delivery

import (
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

// deliveryContext is what a delivery needs besides its items, read in one round trip. UnitName and
// JobTitle are those that held at the time of the delivery.
type deliveryContext struct {
	model.Employee

	UnitName            string
	AcknowledgementText *string
	// StoredRequestHash is set when the id of the delivery is already stored.
	StoredRequestHash *string
}

// loadDeliveryContext uses the ID, EmployeeID, DeliveredAt and AcknowledgementVersion of delivery.
func loadDeliveryContext(tx *auditlog.Transaction, delivery model.Delivery) (deliveryContext, error) {
	var current deliveryContext
	// The outer joins keep the row, and with it StoredRequestHash, when the employee does not exist.
	err := tx.DB.Raw(`SELECT employee.company_id, employee.id, employee.status, employee.last_sizes,
			COALESCE(next_assignment.from_job_title, employee.job_title) AS job_title,
			COALESCE(next_assignment.from_unit_name, unit.name) AS unit_name,
			acknowledgement.text AS acknowledgement_text, delivery.request_hash AS stored_request_hash
		FROM companies company
		LEFT JOIN employees employee ON employee.company_id = company.id AND employee.id = @employeeID
		LEFT JOIN units unit ON unit.company_id = company.id AND unit.id = employee.unit_id
		LEFT JOIN (
			SELECT from_job_title, from_unit_name FROM assignment_changes
			WHERE company_id = @companyID AND employee_id = @employeeID AND recorded_at > @deliveredAt
			ORDER BY recorded_at, change_sequence LIMIT 1
		) next_assignment ON TRUE
		LEFT JOIN acknowledgements acknowledgement ON acknowledgement.company_id = company.id AND acknowledgement.version = @version
		LEFT JOIN deliveries delivery ON delivery.company_id = company.id AND delivery.id = @deliveryID
		WHERE company.id = @companyID`,
		map[string]any{
			"companyID": tx.Company.ID, "employeeID": delivery.EmployeeID, "deliveryID": delivery.ID,
			"deliveredAt": delivery.DeliveredAt, "version": delivery.AcknowledgementVersion,
		}).Scan(&current).Error
	if err != nil {
		return current, fmt.Errorf("read employee %s: %w", delivery.EmployeeID, err)
	}
	return current, nil
}

func (c deliveryContext) validate() error {
	switch {
	case c.ID == "":
		return apperror.InvalidField("employeeId", "employee_not_found")
	case c.AcknowledgementText == nil:
		return apperror.InvalidField("acknowledgementVersion", "field_invalid")
	}
	return nil
}

// checkBeforeTermination refuses the delivery of a terminated employee, unless isRequested is set
// and it was made and signed while the termination was not yet both recorded and in effect.
func checkBeforeTermination(tx *auditlog.Transaction, delivery model.Delivery, isRequested bool) error {
	refusal := apperror.Unprocessable("employee_terminated")
	if delivery.SignatureHash == nil {
		return refusal
	}
	var termination model.StatusChange
	err := tx.DB.Where("company_id = ? AND employee_id = ? AND state = 'applied'", delivery.CompanyID, delivery.EmployeeID).
		Order("change_sequence DESC").Limit(1).Find(&termination).Error
	if err != nil {
		return fmt.Errorf("read termination of employee %s: %w", delivery.EmployeeID, err)
	}
	cutoff := termination.RecordedAt
	if effectiveAt := termination.EffectiveDate.GetStartTime(tx.Company.GetLocation()); effectiveAt.After(cutoff) {
		cutoff = effectiveAt
	}
	if !delivery.ConfirmedAt.Before(cutoff) || !delivery.DeliveredAt.Before(cutoff) {
		return refusal
	}
	if !isRequested {
		refusal.Recovery = string(apitypes.APIErrorRecoveryBeforeTermination)
		return refusal
	}
	return nil
}

// describeDelivery returns the audit payload of the content of a delivery.
func describeDelivery(delivery model.Delivery, current deliveryContext, lines []model.DeliveryLine) map[string]any {
	return map[string]any{
		"employeeId": delivery.EmployeeID, "deliveredAt": delivery.DeliveredAt, "revision": delivery.Revision,
		"confirmMethod": delivery.ConfirmMethod, "signatureHash": delivery.SignatureHash,
		"isBeforeTermination":    delivery.IsBeforeTermination,
		"acknowledgementVersion": delivery.AcknowledgementVersion,
		"acknowledgementHash":    model.HashBytes([]byte(*current.AcknowledgementText)),
		"lines":                  describeLines(lines),
	}
}
