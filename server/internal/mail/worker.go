package mail

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/model"
)

const (
	pollInterval = 500 * time.Millisecond
	batchSize    = 50
	// leaseDuration exceeds the SMTP timeouts. After it, a message claimed by a replica that
	// crashed is due again.
	leaseDuration     = time.Minute
	initialRetryDelay = 5 * time.Second
	maxBackoffShift   = 6
)

// Worker sends queued mail at least once. Each replica runs one.
type Worker struct {
	DB    *gorm.DB
	Clock model.Clock
	Send  Sender
}

// Run polls the queue until ctx is cancelled.
func (w Worker) Run(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := w.SendDueMail(ctx); err != nil && ctx.Err() == nil {
				slog.Error("process mail queue", "error", err)
			}
		}
	}
}

// SendDueMail sends one batch. A sent or expired message is deleted, since its body may hold a
// code. A failed one is retried with exponential backoff.
func (w Worker) SendDueMail(ctx context.Context) error {
	due, err := gorm.G[model.QueuedMail](w.DB).Where("next_attempt_at <= ?", w.Clock.Now()).
		Order("next_attempt_at").Limit(batchSize).Find(ctx)
	if err != nil {
		return fmt.Errorf("list due mail: %w", err)
	}
	for _, message := range due {
		if err := w.sendMessage(ctx, message); err != nil {
			return fmt.Errorf("process mail %s: %w", message.ID, err)
		}
	}
	return nil
}

func (w Worker) sendMessage(ctx context.Context, message model.QueuedMail) error {
	now := w.Clock.Now()
	// The compare-and-set on attempt_count gives the message to exactly one replica.
	claim := w.DB.WithContext(ctx).Exec(
		"UPDATE queued_mails SET attempt_count = attempt_count + 1, next_attempt_at = ? WHERE id = ? AND attempt_count = ?",
		now.Add(leaseDuration), message.ID, message.AttemptCount)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	// The outcome is stored during shutdown too; otherwise the message would be sent twice.
	db := w.DB.WithContext(context.WithoutCancel(ctx))
	if !message.ExpiresAt.After(now) {
		slog.Warn("discard expired mail", "mailId", message.ID, "attemptCount", message.AttemptCount)
	} else if err := w.Send(message); err != nil {
		slog.Warn("send mail", "mailId", message.ID, "error", strings.ReplaceAll(err.Error(), message.Recipient, "[recipient]"))
		retryDelay := initialRetryDelay << min(message.AttemptCount, maxBackoffShift)
		return db.Exec("UPDATE queued_mails SET next_attempt_at = ? WHERE id = ?", w.Clock.Now().Add(retryDelay), message.ID).Error
	}
	return db.Exec("DELETE FROM queued_mails WHERE id = ?", message.ID).Error
}
