package document

import (
	"context"
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// CreateDocument stores a document with content as its first version. A repeated request returns
// the stored document with isCreated false; the same id with other content is a 409 error.
func (s *Service) CreateDocument(
	ctx context.Context, actor model.Actor, input apitypes.DocumentInput, content []byte,
) (result apitypes.Document, isCreated bool, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, false, err
	}
	document, err := buildDocument(actor.CompanyID, input)
	if err != nil {
		return result, false, err
	}
	version, err := s.storeFile(actor.CompanyID, content)
	if err != nil {
		return result, false, err
	}
	if document.RequestHash, err = model.HashRequest(input, version.FileHash); err != nil {
		return result, false, err
	}
	version.ID, version.DocumentID, version.Number, version.RequestHash = model.NewID(), document.ID, 1, document.RequestHash

	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		if isStored, err := checkRepeatedRequest(tx, "documents", document.ID, document.RequestHash); err != nil || isStored {
			return err
		}
		if err := checkOwnerExists(tx, document); err != nil {
			return err
		}
		isCreated, document.CreatedAt = true, tx.Now
		if err := tx.DB.Create(&document).Error; err != nil {
			return fmt.Errorf("insert document: %w", err)
		}
		return s.insertVersion(tx, "create", document, version)
	})
	if err != nil {
		return result, false, err
	}
	result, err = s.GetDocument(ctx, actor, document.ID)
	return result, isCreated, err
}

// CreateVersion adds content as the current version of a document that is not archived, and
// replaces its expiry date. It is idempotent by input.ID, as CreateDocument is.
func (s *Service) CreateVersion(
	ctx context.Context, actor model.Actor, documentID string, input apitypes.DocumentVersionInput, content []byte,
) (result apitypes.Document, isCreated bool, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, false, err
	}
	version, err := s.storeFile(actor.CompanyID, content)
	if err != nil {
		return result, false, err
	}
	version.ID, version.DocumentID = input.ID, documentID
	if version.RequestHash, err = model.HashRequest(documentID, input, version.FileHash); err != nil {
		return result, false, err
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		document, err := database.GetCompanyRow[model.Document](tx.DB, actor.CompanyID, documentID, apperror.NotFound())
		if err != nil {
			return err
		}
		if isStored, err := checkRepeatedRequest(tx, "document_versions", version.ID, version.RequestHash); err != nil || isStored {
			return err
		}
		if document.Archived {
			return apperror.Unprocessable("document_archived")
		}
		err = tx.DB.Raw("SELECT MAX(number) + 1 FROM document_versions WHERE company_id = ? AND document_id = ?",
			actor.CompanyID, documentID).Scan(&version.Number).Error
		if err != nil {
			return fmt.Errorf("read next version number of document %s: %w", documentID, err)
		}
		isCreated, document.ExpiryDate = true, input.ExpiryDate
		if err := tx.DB.Select("expiry_date").Updates(&document).Error; err != nil {
			return fmt.Errorf("update expiry date of document %s: %w", documentID, err)
		}
		return s.insertVersion(tx, "add_version", document, version)
	})
	if err != nil {
		return result, false, err
	}
	result, err = s.GetDocument(ctx, actor, documentID)
	return result, isCreated, err
}

// checkRepeatedRequest reports whether table has id, and returns a 409 error if another request stored it.
func checkRepeatedRequest(tx *auditlog.Transaction, table, id, requestHash string) (isStored bool, err error) {
	var storedHashes []string
	err = tx.DB.Table(table).Where("company_id = ? AND id = ?", tx.Company.ID, id).Pluck("request_hash", &storedHashes).Error
	if err != nil {
		return false, fmt.Errorf("read request hash of %s %s: %w", table, id, err)
	}
	if len(storedHashes) == 0 {
		return false, nil
	}
	return true, model.CheckRequestHash(&storedHashes[0], requestHash)
}

func (s *Service) insertVersion(tx *auditlog.Transaction, action string, document model.Document, version model.DocumentVersion) error {
	// The file cleanup also holds the company's lock, so no row refers to a file that it removed.
	if err := s.Files.CheckExists(tx.Company.ID, version.FileHash); err != nil {
		return err
	}
	version.UploadedAt, version.UploadedByUserID = tx.Now, tx.Actor.UserID
	if err := tx.DB.Create(&version).Error; err != nil {
		return fmt.Errorf("insert document version: %w", err)
	}
	return recordChange(tx, action, document, map[string]any{
		"type": document.Type, "expiryDate": document.ExpiryDate,
		"versionId": version.ID, "versionNumber": version.Number, "fileHash": version.FileHash,
	}, version.GetAuditRow())
}
