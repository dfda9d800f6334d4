package notification

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

const (
	retentionPeriod = 90 * 24 * time.Hour
	deleteBatchSize = 1000
)

// Service reads and updates the caller's inbox.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
}

// ListNotifications returns one page of the actor's notifications, newest first, and the unread
// count of the whole inbox.
func (s *Service) ListNotifications(
	ctx context.Context, actor model.Actor, params apitypes.ListNotificationsParams,
) (apitypes.NotificationList, error) {
	pageSize := database.GetPageSize(params.Limit)
	query := s.filterVisible(ctx, actor, "notifications_inbox").
		Select(`notification.id, notification.kind, notification.company_id, notification.employee_id,
			notification.delivery_id, notification.new_alert_count, notification.overdue_alert_count,
			notification.created_at, notification.read_at,
			company.name AS company_name, employee.name AS employee_name, employee.unit_id`).
		Joins("STRAIGHT_JOIN companies company ON company.id = notification.company_id").
		Joins("LEFT JOIN employees employee ON employee.company_id = notification.company_id AND employee.id = notification.employee_id").
		Order("notification.created_at DESC, notification.id DESC").Limit(pageSize + 1)
	if params.Cursor != nil {
		after, err := database.DecodeKeyset[time.Time](*params.Cursor)
		if err != nil {
			return apitypes.NotificationList{}, err
		}
		query = query.Where("notification.created_at < ? OR (notification.created_at = ? AND notification.id < ?)",
			after.SortKey, after.SortKey, after.ID)
	}
	items := []apitypes.Notification{}
	if err := query.Scan(&items).Error; err != nil {
		return apitypes.NotificationList{}, fmt.Errorf("list notifications: %w", err)
	}
	items, nextCursor := database.TrimPage(items, pageSize, func(item apitypes.Notification) database.Keyset[time.Time] {
		return database.Keyset[time.Time]{SortKey: item.CreatedAt, ID: item.ID}
	})

	var unreadCount int64
	err := s.filterVisible(ctx, actor, "notifications_unread").Where("notification.read_at IS NULL").Count(&unreadCount).Error
	if err != nil {
		return apitypes.NotificationList{}, fmt.Errorf("count unread notifications: %w", err)
	}
	return apitypes.NotificationList{Items: items, NextCursor: nextCursor, UnreadCount: int(unreadCount)}, nil
}

// filterVisible selects the actor's notifications that the current membership permits: a request
// or reminder to confirm needs the link to that employee and a delivery that is not voided, and any
// other kind needs a staff role.
func (s *Service) filterVisible(ctx context.Context, actor model.Actor, indexName string) *gorm.DB {
	return s.DB.WithContext(ctx).Table("notifications AS notification FORCE INDEX ("+indexName+")").
		Joins(`STRAIGHT_JOIN memberships membership
			ON membership.company_id = notification.company_id AND membership.user_id = notification.user_id`).
		Where("notification.user_id = ?", actor.UserID).
		Where(`IF(notification.kind IN ('delivery_pending', 'delivery_reminder'),
			membership.employee_id = notification.employee_id AND (SELECT delivery.voided_at FROM deliveries delivery
				WHERE delivery.company_id = notification.company_id AND delivery.id = notification.delivery_id) IS NULL,
			` + isStaff + `)`)
}

// MarkNotificationsRead marks the actor's notifications in input.NotificationIds, or all of them
// when it is nil. It ignores an unknown id and keeps the time of an earlier read.
func (s *Service) MarkNotificationsRead(ctx context.Context, actor model.Actor, input apitypes.NotificationReadInput) error {
	// READ COMMITTED takes no gap lock, which would block a company's transaction at its insert.
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		query := tx.Table("notifications").Where("user_id = ? AND read_at IS NULL", actor.UserID)
		if input.NotificationIds != nil {
			query = query.Where("id IN ?", *input.NotificationIds)
		}
		return query.Update("read_at", s.Clock.Now()).Error
	})
	if err != nil {
		return fmt.Errorf("mark notifications read: %w", err)
	}
	return nil
}

// DeleteExpiredRows deletes the notifications that are older than retentionPeriod at now.
func DeleteExpiredRows(ctx context.Context, db *gorm.DB, now time.Time) error {
	for {
		result := db.WithContext(ctx).Exec("DELETE FROM notifications WHERE created_at < ? ORDER BY created_at LIMIT ?",
			now.Add(-retentionPeriod), deleteBatchSize)
		if result.Error != nil {
			return fmt.Errorf("delete expired notifications: %w", result.Error)
		}
		if result.RowsAffected < deleteBatchSize {
			return nil
		}
	}
}
