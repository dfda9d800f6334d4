package export

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"slices"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

const documentBatchSize = 200

// addDocuments adds every version of the documents in scope that are not archived. The period
// does not apply, since a document is often uploaded long after the time that it proves.
func (b *builder) addDocuments(ctx context.Context) error {
	var documents []model.Document
	err := b.db.Select("id", "title", "owner_kind", "unit_id", "employee_id", "ppe_item_id").
		Where("company_id = ? AND archived = FALSE", b.scope.Company.ID).Order("created_at, id").Find(&documents).Error
	if err != nil {
		return fmt.Errorf("read documents: %w", err)
	}
	var items []model.PpeItem
	if err := b.db.Select("id", "name").Where("company_id = ?", b.scope.Company.ID).Find(&items).Error; err != nil {
		return fmt.Errorf("read item names: %w", err)
	}
	itemNames := make(map[string]string, len(items))
	for _, item := range items {
		itemNames[item.ID] = sanitizeFileName(item.Name)
	}
	var documentIDs []string
	stemsByID := map[string]string{}
	for _, document := range documents {
		if ownerName, isInScope := b.getDocumentOwner(document, itemNames); isInScope {
			documentIDs = append(documentIDs, document.ID)
			stemsByID[document.ID] = path.Join(b.translate("export_documents_directory"),
				b.translate("export_owner_"+string(document.OwnerKind)), ownerName, sanitizeFileName(document.Title))
		}
	}
	doneCount := 0
	for batch := range slices.Chunk(documentIDs, documentBatchSize) {
		var versions []model.DocumentVersion
		err := b.db.Where("company_id = ? AND document_id IN ?", b.scope.Company.ID, batch).Order("document_id, number").Find(&versions).Error
		if err != nil {
			return fmt.Errorf("read document versions: %w", err)
		}
		for _, version := range versions {
			stem := fmt.Sprintf("%s - v%d", stemsByID[version.DocumentID], version.Number)
			if err := b.addDocumentVersion(ctx, stem, version); err != nil {
				return fmt.Errorf("add document version %s: %w", version.ID, err)
			}
		}
		doneCount += len(batch)
		b.reportProgress(doneCount, len(documentIDs))
	}
	return nil
}

// getDocumentOwner returns the directory name of the owner, which is empty for the company.
func (b *builder) getDocumentOwner(document model.Document, itemNames map[string]string) (name string, isInScope bool) {
	switch document.OwnerKind {
	case apitypes.DocumentOwnerKindUnit:
		isEmployeeUnit := b.scope.Employee != nil && b.scope.Employee.UnitID == *document.UnitID
		return sanitizeFileName(b.unitNames[*document.UnitID]),
			b.isWholeCompany() || isEmployeeUnit || slices.Contains(b.scope.GetUnitIDs(), *document.UnitID)
	case apitypes.DocumentOwnerKindEmployee:
		name, isInScope = b.employeeFileNames[*document.EmployeeID]
		return name, isInScope
	case apitypes.DocumentOwnerKindPpeItem:
		return itemNames[*document.PpeItemID], b.isWholeCompany() || b.deliveredItemIDs[*document.PpeItemID]
	default:
		return "", true
	}
}

// addDocumentVersion leaves a missing or altered file to the README, so that one lost file does not prevent
// every export of the company.
func (b *builder) addDocumentVersion(ctx context.Context, stem string, version model.DocumentVersion) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	file, err := b.service.Files.OpenFile(version.CompanyID, version.FileHash)
	if errors.Is(err, fs.ErrNotExist) {
		b.missingPaths = append(b.missingPaths, stem+version.GetExtension())
		return nil
	}
	if err != nil {
		return err
	}
	defer file.Close()
	return b.archive.addFile(stem, version.GetExtension(), func(output io.Writer) error {
		digest := sha256.New()
		_, err := io.Copy(io.MultiWriter(output, digest), file)
		if hex.EncodeToString(digest.Sum(nil)) != version.FileHash {
			b.alteredPaths = append(b.alteredPaths, stem+version.GetExtension())
		}
		return err
	})
}
