package delivery

import (
	"context"
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
)

// CreateReturn records the return of part or all of a line, also from a terminated employee.
// isCreated is false when the same request already stored input.ID; any other request with that
// id is a 409 error. Staff only.
func (s *Service) CreateReturn(
	ctx context.Context, actor model.Actor, input apitypes.ReturnInput,
) (result apitypes.PpeReturn, isCreated bool, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, false, err
	}
	requestHash, err := model.HashRequest(input)
	if err != nil {
		return result, false, err
	}
	var ppeReturn model.PpeReturn
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		stored, err := database.FindCompanyRows[model.PpeReturn](tx.DB, actor.CompanyID, []string{input.ID})
		if err != nil {
			return err
		}
		if len(stored) > 0 {
			ppeReturn = stored[0]
			return model.CheckRequestHash(ppeReturn.RequestHash, requestHash)
		}
		isCreated = true
		ppeReturn, err = recordReturn(tx, input, requestHash)
		return err
	})
	if err != nil {
		return result, false, err
	}
	names, err := database.LoadUserNames(s.DB.WithContext(ctx), actor, ppeReturn.GetUserIDs())
	return ppeReturn.ToAPI(names), isCreated, err
}

func recordReturn(tx *auditlog.Transaction, input apitypes.ReturnInput, requestHash string) (ppeReturn model.PpeReturn, err error) {
	if input.ReturnedAt, err = normalizeClientTime("returnedAt", input.ReturnedAt, tx.Now); err != nil {
		return ppeReturn, err
	}
	line, err := database.GetCompanyRow[model.DeliveryLine](
		tx.DB, tx.Company.ID, input.LineID, apperror.InvalidField("lineId", "line_not_found"))
	if err != nil {
		return ppeReturn, err
	}
	if err := validateReturn(tx, line, input); err != nil {
		return ppeReturn, err
	}
	ppeReturn = buildReturn(tx, line, input)
	ppeReturn.RequestHash = &requestHash
	line.ApplyReturn(ppeReturn)
	changes, err := newLineUpdates(tx, line)
	if err != nil {
		return ppeReturn, err
	}
	changes.newReturns = []model.PpeReturn{ppeReturn}
	if err := changes.store(tx); err != nil {
		return ppeReturn, err
	}
	recordReturnEntry(tx, "create", ppeReturn, changes.getAuditRows())
	return ppeReturn, tx.MarkEmployeeChanged(line.EmployeeID)
}

func validateReturn(tx *auditlog.Transaction, line model.DeliveryLine, input apitypes.ReturnInput) error {
	switch {
	case line.State == model.LineStateVoided:
		return apperror.Unprocessable("line_voided")
	case line.State != apitypes.LineStateInUse:
		return describeClosedLine(tx, line)
	case input.Quantity > line.RemainingQuantity:
		return apperror.InvalidField("quantity", "quantity_exceeds_remaining").
			WithData(map[string]any{"RemainingQuantity": line.RemainingQuantity})
	case input.ReturnedAt.Before(line.DeliveredAt):
		return apperror.InvalidField("returnedAt", "return_before_delivery")
	}
	return nil
}

// describeClosedLine returns the refusal that says who closed line and when.
func describeClosedLine(tx *auditlog.Transaction, line model.DeliveryLine) error {
	var closingReturn model.PpeReturn
	err := tx.DB.Where("company_id = ? AND line_id = ? AND returned_at = ? AND voided_at IS NULL",
		line.CompanyID, line.ID, line.ClosedAt).Order("recorded_at DESC").Take(&closingReturn).Error
	if err != nil {
		return fmt.Errorf("read the return that closed line %s: %w", line.ID, err)
	}
	names, err := database.LoadUserNames(tx.DB, tx.Actor, closingReturn.GetUserIDs())
	if err != nil {
		return err
	}
	layout := i18n.Translate(tx.Actor.Locale, "date_time_layout", nil)
	return apperror.Unprocessable("line_closed").WithData(map[string]any{
		"ItemName": line.ItemName, "UserName": names[closingReturn.ByUserID],
		"ClosedAt": closingReturn.ReturnedAt.In(tx.Company.GetLocation()).Format(layout),
	})
}

func buildReturn(tx *auditlog.Transaction, line model.DeliveryLine, input apitypes.ReturnInput) model.PpeReturn {
	if input.Reason == apitypes.ReturnReasonLost {
		input.Condition = nil
	}
	return model.PpeReturn{
		CompanyID: line.CompanyID, ID: input.ID, EmployeeID: line.EmployeeID, LineID: line.ID,
		ItemName: line.ItemName, Category: line.Category, Quantity: input.Quantity, Reason: input.Reason,
		ItemCondition: input.Condition, ReturnedAt: input.ReturnedAt,
		Authorship: model.Authorship{ByUserID: tx.Actor.UserID, RecordedAt: tx.Now},
	}
}

func recordReturnEntry(tx *auditlog.Transaction, action string, ppeReturn model.PpeReturn, rows []model.AuditRow) {
	tx.Record(auditlog.Entry{Action: action, Entity: "return", EntityID: ppeReturn.ID, Rows: rows, Payload: map[string]any{
		"employeeId": ppeReturn.EmployeeID, "lineId": ppeReturn.LineID, "itemName": ppeReturn.ItemName,
		"quantity": ppeReturn.Quantity, "reason": ppeReturn.Reason, "condition": ppeReturn.ItemCondition,
		"returnedAt": ppeReturn.ReturnedAt,
	}})
}
