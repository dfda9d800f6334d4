package delivery

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/model"
)

const quarantinePeriod = 30 * 24 * time.Hour

// storeSignature validates upload, writes it to the file store and returns its hash. The
// transaction that refers to the hash must call checkSignatureStored.
func (s *Service) storeSignature(companyID string, upload []byte) (*string, error) {
	if len(upload) == 0 {
		return nil, apperror.InvalidField("signature", "signature_blank")
	}
	signature, err := normalizeSignature(upload)
	if err != nil {
		return nil, err
	}
	hash, err := s.Files.WriteFile(companyID, signature)
	if err != nil {
		return nil, fmt.Errorf("store signature: %w", err)
	}
	return &hash, nil
}

// checkSignatureStored fails the request, which the client then repeats, if DeleteUnreferencedFiles
// removed the file after storeSignature. Both hold the company's lock, so no row refers to a removed file.
func (s *Service) checkSignatureStored(tx *auditlog.Transaction, hash *string) error {
	if hash == nil {
		return nil
	}
	return s.Files.CheckExists(tx.Company.ID, *hash)
}

// DeleteUnreferencedFiles quarantines the files last written before writtenBefore that no delivery
// refers to, and deletes those whose quarantine has ended. A refused or interrupted request leaves
// such a file, and an erasure cannot find it.
func (s *Service) DeleteUnreferencedFiles(ctx context.Context, writtenBefore time.Time) error {
	var companyIDs []string
	if err := s.DB.WithContext(ctx).Model(&model.Company{}).Pluck("id", &companyIDs).Error; err != nil {
		return fmt.Errorf("list companies: %w", err)
	}
	var failures []error
	for _, companyID := range companyIDs {
		if err := s.deleteCompanyFiles(ctx, companyID, writtenBefore); err != nil {
			failures = append(failures, fmt.Errorf("company %s: %w", companyID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) deleteCompanyFiles(ctx context.Context, companyID string, writtenBefore time.Time) error {
	if err := s.Files.DeleteQuarantinedFiles(companyID, writtenBefore.Add(-quarantinePeriod)); err != nil {
		return err
	}
	files, err := s.Files.ListFiles(companyID, writtenBefore)
	if err != nil || len(files) == 0 {
		return err
	}
	// The first pass needs no lock, and usually leaves nothing.
	if err := dropReferencedFiles(s.DB.WithContext(ctx), companyID, files); err != nil || len(files) == 0 {
		return err
	}
	return auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, model.NewSystemActor(companyID), func(tx *auditlog.Transaction) error {
		if err := dropReferencedFiles(tx.DB, companyID, files); err != nil {
			return err
		}
		return s.Files.QuarantineFiles(slices.Collect(maps.Values(files)))
	})
}

func dropReferencedFiles(db *gorm.DB, companyID string, filesByName map[string]filestore.File) error {
	var hashes []string
	err := db.Model(&model.Delivery{}).Where("company_id = ? AND signature_hash IS NOT NULL", companyID).
		Pluck("signature_hash", &hashes).Error
	if err != nil {
		return fmt.Errorf("read signature hashes: %w", err)
	}
	for _, hash := range hashes {
		delete(filesByName, hash)
	}
	return nil
}
