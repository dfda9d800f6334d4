// Package timeline merges the deliveries, returns, status changes and assignment changes of an
// employee into one history.
package timeline

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/delivery"
	"gearproof/server/internal/model"
)

// Service reads timelines.
type Service struct {
	DB *gorm.DB
}

// pageQuery selects, from any one table, the rows that can belong to a page.
type pageQuery struct {
	db         *gorm.DB
	companyID  string
	employeeID string
	before     *database.Keyset[time.Time]
	pageSize   int
}

// candidates holds the newest rows of each table. A page is the newest of them all.
type candidates struct {
	deliveries        []model.Delivery
	returns           []model.PpeReturn
	statusChanges     []model.StatusChange
	assignmentChanges []model.AssignmentChange
}

// ListEntries returns one page of an employee's history, newest first. Staff, or that employee.
func (s *Service) ListEntries(
	ctx context.Context, actor model.Actor, employeeID string, params apitypes.ListTimelineEntriesParams,
) (result apitypes.TimelineEntryList, err error) {
	if err := actor.RequireEmployeeAccess(employeeID); err != nil {
		return result, err
	}
	db := s.DB.WithContext(ctx)
	query := pageQuery{db: db, companyID: actor.CompanyID, employeeID: employeeID, pageSize: database.GetPageSize(params.Limit)}
	if params.Cursor != nil {
		before, err := database.DecodeKeyset[time.Time](*params.Cursor)
		if err != nil {
			return result, err
		}
		query.before = &before
	}
	if _, err := database.GetCompanyRow[model.Employee](db, actor.CompanyID, employeeID, apperror.NotFound()); err != nil {
		return result, err
	}
	rows, err := query.findCandidates()
	if err != nil {
		return result, err
	}
	entries, err := rows.toEntries(db, actor)
	if err != nil {
		return result, err
	}
	slices.SortFunc(entries, func(left, right apitypes.TimelineEntry) int {
		return cmp.Or(right.At.Compare(left.At), strings.Compare(right.ID, left.ID))
	})
	result.Items, result.NextCursor = database.TrimPage(entries, query.pageSize,
		func(entry apitypes.TimelineEntry) database.Keyset[time.Time] {
			return database.Keyset[time.Time]{SortKey: entry.At, ID: entry.ID}
		})
	return result, nil
}

func (q pageQuery) findCandidates() (rows candidates, err error) {
	err = errors.Join(
		q.orderBy("delivered_at").Find(&rows.deliveries).Error,
		q.orderBy("returned_at").Where("replacement_delivery_id IS NULL").Find(&rows.returns).Error,
		q.orderBy("timeline_at").Find(&rows.statusChanges).Error,
		q.orderBy("recorded_at").Find(&rows.assignmentChanges).Error,
	)
	if err != nil {
		return rows, fmt.Errorf("read history of employee %s: %w", q.employeeID, err)
	}
	return rows, nil
}

func (q pageQuery) orderBy(timeColumn string) *gorm.DB {
	query := q.db.Where("company_id = ? AND employee_id = ?", q.companyID, q.employeeID).
		Order(timeColumn + " DESC, id DESC").Limit(q.pageSize + 1)
	if q.before == nil {
		return query
	}
	return query.Where(timeColumn+" < ? OR ("+timeColumn+" = ? AND id < ?)", q.before.SortKey, q.before.SortKey, q.before.ID)
}

func (c candidates) getUserIDs() (userIDs []string) {
	for _, row := range c.returns {
		userIDs = append(userIDs, row.GetUserIDs()...)
	}
	for _, row := range c.statusChanges {
		userIDs = append(userIDs, row.GetUserIDs()...)
	}
	for _, row := range c.assignmentChanges {
		userIDs = append(userIDs, row.ByUserID)
	}
	return userIDs
}

func (c candidates) toEntries(db *gorm.DB, actor model.Actor) ([]apitypes.TimelineEntry, error) {
	deliveries, err := delivery.ExpandDeliveries(db, actor, c.deliveries)
	if err != nil {
		return nil, err
	}
	names, err := database.LoadUserNames(db, actor, c.getUserIDs())
	if err != nil {
		return nil, err
	}
	entries := []apitypes.TimelineEntry{}
	for _, row := range deliveries {
		entries = append(entries, apitypes.TimelineEntry{
			ID: row.ID, At: row.DeliveredAt, Kind: apitypes.TimelineEntryKindDelivery, Delivery: &row,
		})
	}
	for _, row := range c.returns {
		entries = append(entries, apitypes.TimelineEntry{
			ID: row.ID, At: row.ReturnedAt, Kind: apitypes.TimelineEntryKindReturn, PpeReturn: new(row.ToAPI(names)),
		})
	}
	for _, row := range c.statusChanges {
		entries = append(entries, apitypes.TimelineEntry{
			ID: row.ID, At: row.TimelineAt, Kind: apitypes.TimelineEntryKindStatusChange, StatusChange: new(row.ToAPI(names)),
		})
	}
	for _, row := range c.assignmentChanges {
		entries = append(entries, apitypes.TimelineEntry{
			ID: row.ID, At: row.RecordedAt, Kind: apitypes.TimelineEntryKindAssignmentChange,
			AssignmentChange: new(row.ToAPI(names)),
		})
	}
	return entries, nil
}
