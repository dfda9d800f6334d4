package dailyjob

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/database"
	"gearproof/server/internal/mail"
	"gearproof/server/internal/model"
)

// staffMembership is a staff role of a user in a company that is not archived.
type staffMembership struct {
	Company model.Company `gorm:"embedded;embeddedPrefix:company_"`
	// LastSequence is the change sequence of the company's newest daily event.
	LastSequence    int64
	JoinedAt        time.Time
	UserID          string
	Email           string
	Locale          apitypes.Locale
	IsDigestEnabled bool
}

// recipient holds the memberships of one user, and is never empty.
type recipient []staffMembership

// getLocalTime returns now in the westernmost time zone of the recipient's companies, whose run is
// the last one of a date.
func (r recipient) getLocalTime(now time.Time) time.Time {
	getOffset := func(membership staffMembership) int {
		_, offset := now.In(membership.Company.GetLocation()).Zone()
		return offset
	}
	westernmost := slices.MinFunc(r, func(left, right staffMembership) int { return cmp.Compare(getOffset(left), getOffset(right)) })
	return now.In(westernmost.Company.GetLocation())
}

// listUnprocessed returns the memberships with events after cursor, or none when today's digest was sent.
func (r recipient) listUnprocessed(cursor model.DigestCursor, today civil.Date) []staffMembership {
	if cursor.LastSentDate != nil && !cursor.LastSentDate.Before(today) {
		return nil
	}
	return slices.DeleteFunc(slices.Clone(r), func(membership staffMembership) bool {
		return membership.LastSequence <= cursor.Sequences[membership.Company.ID]
	})
}

// queueDigests queues the digest of each recipient for whom isReady holds. It continues after a failure.
func (s *Service) queueDigests(ctx context.Context, now time.Time, isReady func(recipient) bool) error {
	recipientsByID, err := s.loadRecipients(ctx)
	if err != nil {
		return err
	}
	cursors, err := gorm.G[model.DigestCursor](s.DB).Find(ctx)
	if err != nil {
		return fmt.Errorf("read digest cursors: %w", err)
	}
	cursorsByUserID := map[string]model.DigestCursor{}
	for _, cursor := range cursors {
		cursorsByUserID[cursor.UserID] = cursor
	}
	var failures []error
	for userID, user := range recipientsByID {
		today := civil.DateOf(user.getLocalTime(now))
		if len(user.listUnprocessed(cursorsByUserID[userID], today)) == 0 || !isReady(user) {
			continue
		}
		if err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return queueDigest(tx, user, now, today) }); err != nil {
			failures = append(failures, fmt.Errorf("digest of user %s: %w", userID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) loadRecipients(ctx context.Context) (map[string]recipient, error) {
	var memberships []staffMembership
	err := s.DB.WithContext(ctx).Raw(`SELECT company.id AS company_id, company.name AS company_name,
			company.time_zone AS company_time_zone, COALESCE(newest.change_sequence, 0) AS last_sequence,
			membership.created_at AS joined_at, membership.user_id, users.email, users.locale, users.is_digest_enabled
		FROM memberships membership
		JOIN companies company ON company.id = membership.company_id
		JOIN users ON users.id = membership.user_id
		LEFT JOIN (SELECT company_id, MAX(change_sequence) AS change_sequence FROM daily_events GROUP BY company_id) newest
			ON newest.company_id = company.id
		WHERE membership.role IN ('admin', 'technician') AND NOT company.archived
		ORDER BY company.name, company.id`).Scan(&memberships).Error
	if err != nil {
		return nil, fmt.Errorf("list digest recipients: %w", err)
	}
	recipientsByID := map[string]recipient{}
	for _, membership := range memberships {
		recipientsByID[membership.UserID] = append(recipientsByID[membership.UserID], membership)
	}
	return recipientsByID, nil
}

// queueDigest commits the mail and the cursor together under the cursor's lock, so neither a crash
// nor a second replica repeats or loses an event. The cursor also advances while the digest is
// disabled, so that enabling it sends no backlog.
func queueDigest(tx *gorm.DB, user recipient, now time.Time, today civil.Date) error {
	cursor, err := lockCursor(tx, user[0].UserID)
	if err != nil {
		return err
	}
	var reports []companyReport
	for _, membership := range user.listUnprocessed(cursor, today) {
		if membership.IsDigestEnabled {
			report, err := loadReport(tx, membership, cursor.Sequences[membership.Company.ID], now)
			if err != nil {
				return err
			}
			if len(report.eventsByKind) > 0 {
				reports = append(reports, report)
			}
		}
		cursor.Sequences[membership.Company.ID] = membership.LastSequence
	}
	if len(reports) > 0 {
		cursor.LastSentDate = &today
		if err := mail.Enqueue(tx, now, buildDigestMessage(user[0].Email, user[0].Locale, reports, now, today)); err != nil {
			return err
		}
	}
	if err := tx.Updates(&cursor).Error; err != nil {
		return fmt.Errorf("update digest cursor: %w", err)
	}
	return nil
}

func lockCursor(tx *gorm.DB, userID string) (cursor model.DigestCursor, err error) {
	// The statement locks the row exclusively, whether it inserts it or finds it.
	err = tx.Exec("INSERT INTO digest_cursors (user_id, sequences) VALUES (?, '{}') ON DUPLICATE KEY UPDATE user_id = user_id", userID).Error
	if err == nil {
		err = tx.Where("user_id = ?", userID).Take(&cursor).Error
	}
	if err != nil {
		return cursor, fmt.Errorf("lock digest cursor: %w", err)
	}
	return cursor, nil
}
