// Package document keeps a company's library of PDFs and photos, with their versions.
package document

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/model"
)

// Service reads and writes documents. Every method requires staff.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
	Files *filestore.Store
}

type documentRow struct {
	model.Document

	OwnerID   string
	OwnerName string
}

// ListDocuments returns one page of matching documents, most recently added first. Each word of
// the query must occur in the title or in the name or registration number of the owning employee.
func (s *Service) ListDocuments(
	ctx context.Context, actor model.Actor, params apitypes.ListDocumentsParams,
) (apitypes.DocumentList, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.DocumentList{}, err
	}
	db, pageSize := s.DB.WithContext(ctx), database.GetPageSize(params.Limit)
	page := filterDocuments(db, actor.CompanyID, params).Order("created_at DESC, id DESC").Limit(pageSize + 1)
	if params.Cursor != nil {
		after, err := database.DecodeKeyset[time.Time](*params.Cursor)
		if err != nil {
			return apitypes.DocumentList{}, err
		}
		page = page.Where("created_at < ? OR (created_at = ? AND id < ?)", after.SortKey, after.SortKey, after.ID)
	}
	rows, err := loadRows(db, page)
	if err != nil {
		return apitypes.DocumentList{}, err
	}
	rows, nextCursor := database.TrimPage(rows, pageSize, func(row documentRow) database.Keyset[time.Time] {
		return database.Keyset[time.Time]{SortKey: row.CreatedAt, ID: row.ID}
	})
	items, err := buildDocuments(db, actor, rows)
	return apitypes.DocumentList{Items: items, NextCursor: nextCursor}, err
}

// GetDocument returns a document with its versions, or a 404 error.
func (s *Service) GetDocument(ctx context.Context, actor model.Actor, documentID string) (apitypes.Document, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.Document{}, err
	}
	db := s.DB.WithContext(ctx)
	rows, err := loadRows(db, db.Table("documents").Where("company_id = ? AND id = ?", actor.CompanyID, documentID))
	if err != nil {
		return apitypes.Document{}, err
	}
	if len(rows) == 0 {
		return apitypes.Document{}, apperror.NotFound()
	}
	documents, err := buildDocuments(db, actor, rows)
	if err != nil {
		return apitypes.Document{}, err
	}
	return documents[0], nil
}

func filterDocuments(db *gorm.DB, companyID string, params apitypes.ListDocumentsParams) *gorm.DB {
	query := db.Table("documents").Where("company_id = ? AND archived = ?", companyID, params.Archived != nil && *params.Archived)
	if params.Type != nil {
		query = query.Where("type = ?", *params.Type)
	}
	if params.OwnerKind != nil {
		query = query.Where("owner_kind = ?", *params.OwnerKind)
	}
	if params.UnitID != nil {
		query = query.Where("unit_id = ?", *params.UnitID)
	}
	if params.EmployeeID != nil {
		query = query.Where("employee_id = ?", *params.EmployeeID)
	}
	if params.PpeItemID != nil {
		query = query.Where("ppe_item_id = ?", *params.PpeItemID)
	}
	if params.Query != nil {
		for _, word := range model.SplitSearchQuery(*params.Query) {
			query = query.Where(`LOCATE(CAST(? AS BINARY), search_text) > 0 OR employee_id IN (
				SELECT employee.id FROM employees employee
				WHERE employee.company_id = ? AND LOCATE(CAST(? AS BINARY), employee.search_text) > 0)`, word, companyID, word)
		}
	}
	return query
}

// loadRows adds the owner to each row of documents, a subquery, and returns the newest first.
func loadRows(db, documents *gorm.DB) ([]documentRow, error) {
	var rows []documentRow
	err := db.Raw(`SELECT document.*, COALESCE(unit.id, employee.id, item.id, company.id) AS owner_id,
			COALESCE(unit.name, employee.name, item.name, company.name) AS owner_name
		FROM (?) document
		STRAIGHT_JOIN companies company ON company.id = document.company_id
		LEFT JOIN units unit ON unit.company_id = document.company_id AND unit.id = document.unit_id
		LEFT JOIN employees employee ON employee.company_id = document.company_id AND employee.id = document.employee_id
		LEFT JOIN ppe_items item ON item.company_id = document.company_id AND item.id = document.ppe_item_id
		ORDER BY document.created_at DESC, document.id DESC`, documents).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read documents: %w", err)
	}
	return rows, nil
}

func buildDocuments(db *gorm.DB, actor model.Actor, rows []documentRow) ([]apitypes.Document, error) {
	documentIDs := make([]string, len(rows))
	for index, row := range rows {
		documentIDs[index] = row.ID
	}
	versionsByDocumentID, err := loadVersions(db, actor, documentIDs)
	if err != nil {
		return nil, err
	}
	documents := make([]apitypes.Document, len(rows))
	for index, row := range rows {
		documents[index] = apitypes.Document{
			ID: row.ID, Title: row.Title, Type: row.Type, ExpiryDate: row.ExpiryDate, Archived: row.Archived,
			Owner:     apitypes.DocumentOwner{Kind: row.OwnerKind, ID: row.OwnerID, Name: row.OwnerName},
			CreatedAt: row.CreatedAt, Versions: versionsByDocumentID[row.ID],
		}
	}
	return documents, nil
}

func loadVersions(db *gorm.DB, actor model.Actor, documentIDs []string) (map[string][]apitypes.DocumentVersion, error) {
	var versions []model.DocumentVersion
	err := db.Where("company_id = ? AND document_id IN ?", actor.CompanyID, documentIDs).Order("number DESC").Find(&versions).Error
	if err != nil {
		return nil, fmt.Errorf("read document versions: %w", err)
	}
	userIDs := make([]string, len(versions))
	for index, version := range versions {
		userIDs[index] = version.UploadedByUserID
	}
	names, err := database.LoadUserNames(db, actor, userIDs)
	if err != nil {
		return nil, err
	}
	versionsByDocumentID := map[string][]apitypes.DocumentVersion{}
	for _, version := range versions {
		versionsByDocumentID[version.DocumentID] = append(versionsByDocumentID[version.DocumentID], version.ToAPI(names))
	}
	return versionsByDocumentID, nil
}
