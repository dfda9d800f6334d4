// Package audittrail lists a company's audit log as plain sentences.
package audittrail

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// Service reads the audit log.
type Service struct {
	DB *gorm.DB
}

// ListEntries returns one page of the entries that match params, newest first. Admins only.
func (s *Service) ListEntries(
	ctx context.Context, actor model.Actor, params apitypes.ListAuditEntriesParams,
) (result apitypes.AuditEntryList, err error) {
	if err := actor.RequireAdmin(); err != nil {
		return result, err
	}
	db := s.DB.WithContext(ctx)
	query := applyFilters(db.Omit("row_hashes").Where("company_id = ?", actor.CompanyID), actor.Company, params)
	if params.Cursor != nil {
		lastSequence, err := database.DecodeCursor[int64](*params.Cursor)
		if err != nil {
			return result, err
		}
		query = query.Where("sequence < ?", lastSequence)
	}
	pageSize := database.GetPageSize(params.Limit)
	var entries []model.AuditEntry
	if err := query.Order("sequence DESC").Limit(pageSize + 1).Find(&entries).Error; err != nil {
		return result, fmt.Errorf("read audit entries: %w", err)
	}
	if len(entries) > pageSize {
		entries = entries[:pageSize]
		result.NextCursor = new(database.EncodeCursor(entries[pageSize-1].Sequence))
	}
	result.Items, err = DescribeEntries(db, actor, entries)
	return result, err
}

// ListUsers returns the users who have an entry, by name, former members included. Admins only.
func (s *Service) ListUsers(ctx context.Context, actor model.Actor) (apitypes.AuditUserList, error) {
	result := apitypes.AuditUserList{Items: []apitypes.UserReference{}}
	if err := actor.RequireAdmin(); err != nil {
		return result, err
	}
	err := s.DB.WithContext(ctx).Raw(`SELECT users.id, users.name
		FROM (SELECT company_id, user_id FROM audit_entries WHERE company_id = ? GROUP BY company_id, user_id) authors
		JOIN users ON users.id = authors.user_id ORDER BY users.name, users.id`, actor.CompanyID).Scan(&result.Items).Error
	if err != nil {
		return result, fmt.Errorf("read users of audit entries: %w", err)
	}
	return result, nil
}

func applyFilters(query *gorm.DB, company model.Company, params apitypes.ListAuditEntriesParams) *gorm.DB {
	if params.UserID != nil {
		query = query.Where("user_id = ?", *params.UserID)
	}
	if params.Entity != nil {
		query = query.Where("entity = ?", *params.Entity)
	}
	if params.FromDate != nil {
		query = query.Where("at >= ?", params.FromDate.GetStartTime(company.GetLocation()))
	}
	if params.ToDate != nil {
		query = query.Where("at < ?", params.ToDate.AddDays(1).GetStartTime(company.GetLocation()))
	}
	return query
}
