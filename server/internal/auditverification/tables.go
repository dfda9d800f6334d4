package auditverification

import (
	"errors"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

type auditedRow interface {
	GetAuditRow() model.AuditRow
}

// recordTypes has the Table of every model.AuditRow.
var recordTypes = map[string]apitypes.AuditRecordType{
	"deliveries":         apitypes.AuditRecordTypeDelivery,
	"delivery_lines":     apitypes.AuditRecordTypeDeliveryLine,
	"delivery_revisions": apitypes.AuditRecordTypeDeliveryRevision,
	"ppe_returns":        apitypes.AuditRecordTypeReturn,
	"status_changes":     apitypes.AuditRecordTypeStatusChange,
	"documents":          apitypes.AuditRecordTypeDocument,
	"document_versions":  apitypes.AuditRecordTypeDocumentVersion,
}

var (
	employeeOwners = ownerKind{
		table: "employees", batchSize: 100, entryCondition: "entity <> 'document'",
		getTarget: getEmployeeTarget, loadRecords: loadEmployeeRecords,
	}
	// The batch is small because each version of a document can have 20 MB to hash.
	documentOwners = ownerKind{
		table: "documents", batchSize: 20, entryCondition: "entity = 'document'",
		getTarget: getDocumentTarget, loadRecords: loadDocumentRecords,
	}
)

func getEmployeeTarget(employeeID string) apitypes.AuditTarget {
	return apitypes.AuditTarget{EmployeeID: &employeeID}
}

func getDeliveryTarget(employeeID, deliveryID string) apitypes.AuditTarget {
	return apitypes.AuditTarget{EmployeeID: &employeeID, DeliveryID: &deliveryID}
}

func getDocumentTarget(documentID string) apitypes.AuditTarget {
	return apitypes.AuditTarget{DocumentID: &documentID}
}

func loadEmployeeRecords(tx *gorm.DB, owners ownerRange) (records []storedRecord, err error) {
	query := owners.applyTo(tx, "employee_id").Session(&gorm.Session{})
	revisionQuery := tx.Where("company_id = ? AND delivery_id IN (?)", owners.companyID, query.Table("deliveries").Select("id"))
	employeeIDsByDeliveryID := map[string]string{}
	err = errors.Join(
		appendRecords(&records, query, func(row *model.Delivery) storedRecord {
			employeeIDsByDeliveryID[row.ID] = row.EmployeeID
			return storedRecord{target: getDeliveryTarget(row.EmployeeID, row.ID), fileHash: row.SignatureHash}
		}),
		appendRecords(&records, query, func(row *model.DeliveryLine) storedRecord {
			return storedRecord{target: getDeliveryTarget(row.EmployeeID, row.DeliveryID)}
		}),
		appendRecords(&records, revisionQuery, func(row *model.DeliveryRevision) storedRecord {
			return storedRecord{target: getDeliveryTarget(employeeIDsByDeliveryID[row.DeliveryID], row.DeliveryID)}
		}),
		appendRecords(&records, query, func(row *model.PpeReturn) storedRecord {
			return storedRecord{target: getEmployeeTarget(row.EmployeeID)}
		}),
		appendRecords(&records, query, func(row *model.StatusChange) storedRecord {
			return storedRecord{target: getEmployeeTarget(row.EmployeeID)}
		}),
	)
	return records, err
}

func loadDocumentRecords(tx *gorm.DB, owners ownerRange) (records []storedRecord, err error) {
	err = errors.Join(
		appendRecords(&records, owners.applyTo(tx, "id"), func(row *model.Document) storedRecord {
			return storedRecord{target: getDocumentTarget(row.ID)}
		}),
		appendRecords(&records, owners.applyTo(tx, "document_id"), func(row *model.DocumentVersion) storedRecord {
			return storedRecord{target: getDocumentTarget(row.DocumentID), fileHash: &row.FileHash}
		}),
	)
	return records, err
}
