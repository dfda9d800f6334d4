// Package filecleanup removes the stored files that no row refers to.
package filecleanup

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/model"
)

const quarantinePeriod = 30 * 24 * time.Hour

// selectReferencedHashes must cover every column that names a file in the store.
const selectReferencedHashes = `
	SELECT signature_hash FROM deliveries WHERE company_id = @companyID AND signature_hash IS NOT NULL
	UNION ALL
	SELECT file_hash FROM document_versions WHERE company_id = @companyID`

// Service cleans the file store.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
	Files *filestore.Store
}

// DeleteUnreferencedFiles quarantines the files last written before writtenBefore that no row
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
	err := db.Raw(selectReferencedHashes, map[string]any{"companyID": companyID}).Scan(&hashes).Error
	if err != nil {
		return fmt.Errorf("read referenced file hashes: %w", err)
	}
	for _, hash := range hashes {
		delete(filesByName, hash)
	}
	return nil
}
