// Package throttle limits attempts with counters in the database, so a limit holds across replicas.
package throttle

import (
	"database/sql"
	"fmt"
	"math"
	"net/http"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apperror"
	"gearproof/server/internal/model"
)

// Limit allows MaxCount attempts for Key in a Window that starts at the first attempt.
// Only the hash of Key is stored.
type Limit struct {
	Key      string
	MaxCount int
	Window   time.Duration
}

// CountAttempt counts one attempt against each limit in order. It stops with a 429 error at the
// first exceeded limit, so list the narrowest first: its refusals then spare the wider ones.
func CountAttempt(db *gorm.DB, now time.Time, limits ...Limit) error {
	for _, limit := range limits {
		keyHash := limit.hashKey()
		err := db.Exec(`INSERT INTO throttle_counters (key_hash, attempt_count, expires_at) VALUES (@key, 1, @expiry)
			ON DUPLICATE KEY UPDATE
				attempt_count = IF(expires_at <= @now, 1, attempt_count + 1),
				expires_at = IF(expires_at <= @now, @expiry, expires_at)`,
			sql.Named("key", keyHash), sql.Named("now", now), sql.Named("expiry", now.Add(limit.Window))).Error
		if err != nil {
			return fmt.Errorf("increment throttle counter: %w", err)
		}
		var counter model.ThrottleCounter
		if err := db.Where("key_hash = ?", keyHash).Find(&counter).Error; err != nil {
			return fmt.Errorf("read throttle counter: %w", err)
		}
		if counter.AttemptCount > limit.MaxCount {
			minuteCount := int(math.Ceil(counter.ExpiresAt.Sub(now).Minutes()))
			return apperror.New(http.StatusTooManyRequests, "too_many_attempts").WithData(map[string]any{"Minutes": minuteCount})
		}
	}
	return nil
}

// UncountAttempt reverses CountAttempt after a success, for limits that apply to failures only.
// Counting first keeps concurrent attempts from passing a limit together.
func UncountAttempt(db *gorm.DB, limits ...Limit) error {
	keyHashes := make([]string, len(limits))
	for index, limit := range limits {
		keyHashes[index] = limit.hashKey()
	}
	err := db.Exec("UPDATE throttle_counters SET attempt_count = GREATEST(attempt_count - 1, 0) WHERE key_hash IN ?", keyHashes).Error
	if err != nil {
		return fmt.Errorf("decrement throttle counters: %w", err)
	}
	return nil
}

func (l Limit) hashKey() string {
	return model.HashBytes([]byte(l.Key))
}
