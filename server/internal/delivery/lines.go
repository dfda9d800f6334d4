package delivery

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// storeLines stores the lines of a new revision, their replacements and the employee's last sizes.
func storeLines(
	tx *auditlog.Transaction, delivery model.Delivery, employee model.Employee, inputs []apitypes.DeliveryLineInput,
) (lineChanges, error) {
	changes, err := buildLineChanges(tx, delivery, employee, inputs)
	if err != nil {
		return changes, err
	}
	if err := changes.store(tx); err != nil {
		return changes, err
	}
	employee.RecordSizes(changes.newLines)
	return changes, storeLastSizes(tx, &employee)
}

// buildLineChanges builds the lines of a new revision and closes the lines that they replace.
func buildLineChanges(
	tx *auditlog.Transaction, delivery model.Delivery, employee model.Employee, inputs []apitypes.DeliveryLineInput,
) (changes lineChanges, err error) {
	var itemIDs, replacedLineIDs []string
	for _, input := range inputs {
		itemIDs = append(itemIDs, input.PpeItemID)
		if input.ReplacedLine != nil {
			replacedLineIDs = append(replacedLineIDs, input.ReplacedLine.LineID)
		}
	}
	replacedLines, err := database.FindCompanyRows[model.DeliveryLine](tx.DB, tx.Company.ID, replacedLineIDs)
	if err != nil {
		return changes, err
	}
	itemIDs = append(itemIDs, getItemIDs(replacedLines)...)
	if changes.itemsByID, err = loadItemsForJobTitle(tx, itemIDs, delivery.JobTitle); err != nil {
		return changes, err
	}
	// A line that another phone closed meanwhile makes the signed replacement a plain delivery.
	for _, line := range replacedLines {
		if line.EmployeeID == employee.ID && line.State == apitypes.LineStateInUse {
			changes.updatedLines = append(changes.updatedLines, line)
		}
	}
	for index, input := range inputs {
		line, err := buildLine(tx, delivery, changes.itemsByID, index, input)
		if err != nil {
			return changes, err
		}
		if lastSize, hasLastSize := employee.LastSizes[line.PpeItemID]; input.Size == nil && hasLastSize {
			line.Size = &lastSize.Size
		}
		changes.newLines = append(changes.newLines, line)
		if input.ReplacedLine == nil {
			continue
		}
		if delivery.IsPriorRecord() {
			return changes, apperror.InvalidField(getLinePath(index, "replacedLine"), "prior_record_replacement")
		}
		if oldLine := findLine(replacedLines, input.ReplacedLine.LineID); oldLine == nil || oldLine.EmployeeID != employee.ID {
			return changes, apperror.InvalidField(getLinePath(index, "replacedLine.lineId"), "line_not_found")
		}
		if err := changes.replaceLine(tx, line, *input.ReplacedLine); err != nil {
			return changes, err
		}
	}
	return changes, nil
}

func buildLine(
	tx *auditlog.Transaction, delivery model.Delivery, itemsByID map[string]model.PpeItem,
	index int, input apitypes.DeliveryLineInput,
) (model.DeliveryLine, error) {
	item, isFound := itemsByID[input.PpeItemID]
	if !isFound {
		return model.DeliveryLine{}, apperror.InvalidField(getLinePath(index, "ppeItemId"), "ppe_item_not_found")
	}
	if item.ArchivedAt != nil && !delivery.DeliveredAt.Before(*item.ArchivedAt) && !delivery.IsPriorRecord() {
		return model.DeliveryLine{}, apperror.InvalidField(getLinePath(index, "ppeItemId"), "ppe_item_archived").
			WithData(map[string]any{"ItemName": item.Name})
	}
	return model.DeliveryLine{
		CompanyID: delivery.CompanyID, ID: input.ID, DeliveryID: delivery.ID, Revision: delivery.Revision, LineIndex: index,
		EmployeeID: delivery.EmployeeID, DeliveredAt: delivery.DeliveredAt, PpeItemID: item.ID, Category: item.Category,
		ItemName:      *cmp.Or(model.TrimOptionalText(input.ItemName), &item.Name),
		CertificateNo: strings.TrimSpace(*cmp.Or(input.CertificateNo, &item.CertificateNo)),
		Quantity:      input.Quantity, RemainingQuantity: input.Quantity, State: apitypes.LineStateInUse,
		Size: model.TrimOptionalText(input.Size), Lot: model.TrimOptionalText(input.Lot), ProductExpiry: input.ProductExpiry,
		DueReplaceDate: model.CalculateDueDate(
			delivery.DeliveredAt, tx.Company.GetLocation(), item.ReplaceIntervalDays, input.ProductExpiry),
	}, nil
}

// replaceLine returns at most the remaining quantity of the line that newLine replaces.
func (c *lineChanges) replaceLine(tx *auditlog.Transaction, newLine model.DeliveryLine, input apitypes.ReplacedLineInput) error {
	oldLine := findLine(c.updatedLines, input.LineID)
	if oldLine == nil || oldLine.State != apitypes.LineStateInUse {
		return nil
	}
	if newLine.DeliveredAt.Before(oldLine.DeliveredAt) {
		return apperror.InvalidField("deliveredAt", "replacement_before_delivery")
	}
	ppeReturn := buildReturn(tx, *oldLine, apitypes.ReturnInput{
		ID: input.ReturnID, Reason: input.Reason, Condition: input.Condition, ReturnedAt: newLine.DeliveredAt,
		Quantity: min(*cmp.Or(input.Quantity, &oldLine.RemainingQuantity), oldLine.RemainingQuantity),
	})
	ppeReturn.ReplacementDeliveryID, ppeReturn.ReplacementLineID = &newLine.DeliveryID, &newLine.ID
	oldLine.ApplyReturn(ppeReturn)
	c.newReturns = append(c.newReturns, ppeReturn)
	return nil
}

func findLine(lines []model.DeliveryLine, lineID string) *model.DeliveryLine {
	index := slices.IndexFunc(lines, func(line model.DeliveryLine) bool { return line.ID == lineID })
	if index < 0 {
		return nil
	}
	return &lines[index]
}

func getLinePath(index int, field string) string {
	return fmt.Sprintf("lines.%d.%s", index, field)
}

// describeLines returns the audit payload of lines.
func describeLines(lines []model.DeliveryLine) []map[string]any {
	descriptions := make([]map[string]any, len(lines))
	for index, line := range lines {
		descriptions[index] = map[string]any{
			"id": line.ID, "ppeItemId": line.PpeItemID, "itemName": line.ItemName, "certificateNo": line.CertificateNo,
			"quantity": line.Quantity, "dueReplaceDate": line.DueReplaceDate,
		}
	}
	return descriptions
}
