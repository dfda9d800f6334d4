package document

import (
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

// ownerReference is a field of the input that names the owner of a document.
type ownerReference struct {
	kind         apitypes.DocumentOwnerKind
	field, table string
	id           *string
}

// listOwners returns the owner fields that are set in document.
func listOwners(document model.Document) []ownerReference {
	var owners []ownerReference
	for _, owner := range []ownerReference{
		{apitypes.DocumentOwnerKindUnit, "unitId", "units", document.UnitID},
		{apitypes.DocumentOwnerKindEmployee, "employeeId", "employees", document.EmployeeID},
		{apitypes.DocumentOwnerKindPpeItem, "ppeItemId", "ppe_items", document.PpeItemID},
	} {
		if owner.id != nil {
			owners = append(owners, owner)
		}
	}
	return owners
}

func buildDocument(companyID string, input apitypes.DocumentInput) (model.Document, error) {
	document := model.Document{
		CompanyID: companyID, ID: input.ID, Type: input.Type, OwnerKind: apitypes.DocumentOwnerKindCompany,
		UnitID: input.UnitID, EmployeeID: input.EmployeeID, PpeItemID: input.PpeItemID, ExpiryDate: input.ExpiryDate,
	}
	for index, owner := range listOwners(document) {
		if index > 0 {
			return document, apperror.InvalidField(owner.field, "document_multiple_owners")
		}
		document.OwnerKind = owner.kind
	}
	err := setTitle(&document, input.Title)
	return document, err
}

func setTitle(document *model.Document, title string) (err error) {
	document.Title, err = model.TrimRequiredText("title", title)
	document.SearchText = model.NormalizeSearchText(title)
	return err
}

// checkOwnerExists accepts an archived or terminated owner, whose paper file may be scanned later.
func checkOwnerExists(tx *auditlog.Transaction, document model.Document) error {
	for _, owner := range listOwners(document) {
		var rowCount int64
		if err := tx.DB.Table(owner.table).Where("company_id = ? AND id = ?", tx.Company.ID, *owner.id).Count(&rowCount).Error; err != nil {
			return fmt.Errorf("find owner %s in %s: %w", *owner.id, owner.table, err)
		}
		if rowCount == 0 {
			return apperror.InvalidField(owner.field, "document_owner_not_found")
		}
	}
	return nil
}
