package delivery

import (
	"context"
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// VoidDelivery voids a delivery with the returns of its replacements, which puts the replaced
// lines back in use. It is refused while one of its lines has a return. Staff only.
func (s *Service) VoidDelivery(
	ctx context.Context, actor model.Actor, deliveryID string, input apitypes.VoidInput,
) (result apitypes.Delivery, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, err
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		delivery, err := getDelivery(tx.DB, actor, deliveryID)
		if err != nil {
			return err
		}
		if err := delivery.Void(actor.UserID, tx.Now, input.Reason); err != nil {
			return err
		}
		details, err := loadDeliveryDetails(tx.DB, actor, []model.Delivery{delivery})
		if err != nil {
			return err
		}
		if err := storeVoidedDelivery(tx, delivery, details); err != nil {
			return err
		}
		result = details.toAPI([]model.Delivery{delivery}, actor.Locale)[0]
		return nil
	})
	return result, err
}

// VoidReturn voids a return that is not part of a replacement, which puts its quantity back in
// use. Staff only.
func (s *Service) VoidReturn(
	ctx context.Context, actor model.Actor, returnID string, input apitypes.VoidInput,
) (result apitypes.PpeReturn, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, err
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		ppeReturn, err := database.GetCompanyRow[model.PpeReturn](tx.DB, actor.CompanyID, returnID, apperror.NotFound())
		if err != nil {
			return err
		}
		if ppeReturn.ReplacementDeliveryID != nil {
			return apperror.Unprocessable("return_part_of_replacement")
		}
		if err := ppeReturn.Void(actor.UserID, tx.Now, input.Reason); err != nil {
			return err
		}
		rows, err := storeVoidedRows(tx, []model.PpeReturn{ppeReturn}, nil)
		if err != nil {
			return err
		}
		recordReturnEntry(tx, "void", ppeReturn, rows)
		if err := tx.MarkEmployeeChanged(ppeReturn.EmployeeID); err != nil {
			return err
		}
		names, err := database.LoadUserNames(tx.DB, actor, ppeReturn.GetUserIDs())
		result = ppeReturn.ToAPI(names)
		return err
	})
	return result, err
}

// voidContent voids the current lines and replacement returns of one delivery, in details and in
// the database, and returns the audit rows of everything that changed.
func voidContent(tx *auditlog.Transaction, details deliveryDetails, reason string) ([]model.AuditRow, error) {
	for index, line := range details.lines {
		if line.RemainingQuantity < line.Quantity {
			return nil, apperror.Unprocessable("delivery_has_returns")
		}
		details.lines[index].State = model.LineStateVoided
	}
	for index := range details.returns {
		if err := details.returns[index].Void(tx.Actor.UserID, tx.Now, reason); err != nil {
			return nil, err
		}
	}
	return storeVoidedRows(tx, details.returns, details.lines)
}

func storeVoidedDelivery(tx *auditlog.Transaction, delivery model.Delivery, details deliveryDetails) error {
	rows, err := voidContent(tx, details, *delivery.VoidReason)
	if err != nil {
		return err
	}
	if err := tx.DB.Select(model.VoidColumns).Updates(&delivery).Error; err != nil {
		return fmt.Errorf("void delivery %s: %w", delivery.ID, err)
	}
	tx.Record(auditlog.Entry{
		Action: "void", Entity: "delivery", EntityID: delivery.ID, Rows: append(rows, delivery.GetAuditRow()),
		Payload: map[string]any{"employeeId": delivery.EmployeeID, "lines": describeLines(details.lines)},
	})
	return rebuildLastSizes(tx, delivery.EmployeeID)
}

// storeVoidedRows stores voided returns and lines, puts the quantities of the returns back in
// use, and returns the audit rows of everything that changed.
func storeVoidedRows(
	tx *auditlog.Transaction, voidedReturns []model.PpeReturn, voidedLines []model.DeliveryLine,
) ([]model.AuditRow, error) {
	var returnedLineIDs []string
	for _, ppeReturn := range voidedReturns {
		returnedLineIDs = append(returnedLineIDs, ppeReturn.LineID)
	}
	returnedLines, err := database.FindCompanyRows[model.DeliveryLine](tx.DB, tx.Company.ID, returnedLineIDs)
	if err != nil {
		return nil, err
	}
	for _, ppeReturn := range voidedReturns {
		findLine(returnedLines, ppeReturn.LineID).RevertReturn(ppeReturn)
	}
	changes, err := newLineUpdates(tx, append(returnedLines, voidedLines...)...)
	if err != nil {
		return nil, err
	}
	changes.voidedReturns = voidedReturns
	return changes.getAuditRows(), changes.store(tx)
}

func rebuildLastSizes(tx *auditlog.Transaction, employeeID string) error {
	var lines []model.DeliveryLine
	err := tx.DB.Select("ppe_item_id", "size", "delivered_at").
		Where("company_id = ? AND employee_id = ? AND state <> ? AND size IS NOT NULL",
			tx.Company.ID, employeeID, model.LineStateVoided).
		Order("line_index").Find(&lines).Error
	if err != nil {
		return fmt.Errorf("read sizes of employee %s: %w", employeeID, err)
	}
	employee := model.Employee{CompanyID: tx.Company.ID, ID: employeeID}
	employee.RecordSizes(lines)
	return storeLastSizes(tx, &employee)
}
