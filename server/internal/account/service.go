// Package account registers users, signs them in and authenticates their requests.
package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"sync"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
	"gearproof/server/internal/onetimecode"
)

// DefaultBcryptCost is the cost for production.
const DefaultBcryptCost = 11

// Settings configures a Service.
type Settings struct {
	// Secret signs tokens and keys the hashes of one-time codes.
	Secret        []byte
	BcryptCost    int
	SignupEnabled bool
}

// Service implements the account operations.
type Service struct {
	db       *gorm.DB
	clock    model.Clock
	settings Settings
	codeKey  onetimecode.Key
	// getDummyHash returns the hash compared for an unknown address, so that it takes equally long.
	getDummyHash func() ([]byte, error)
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock model.Clock, settings Settings) *Service {
	return &Service{
		db: db, clock: clock, settings: settings, codeKey: settings.Secret,
		getDummyHash: sync.OnceValues(func() ([]byte, error) {
			return bcrypt.GenerateFromPassword([]byte(rand.Text()), settings.BcryptCost)
		}),
	}
}

// GetCurrentUser returns the actor's account.
func (s *Service) GetCurrentUser(ctx context.Context, actor model.Actor) (apitypes.User, error) {
	var user apitypes.User
	err := s.db.WithContext(ctx).Table("users").
		Select("id, email, name, locale, is_digest_enabled, "+model.CanCreateCompanySQL+" AS can_create_company").
		Where("id = ?", actor.UserID).Take(&user).Error
	if err != nil {
		return user, fmt.Errorf("read user %s: %w", actor.UserID, err)
	}
	return user, nil
}

// UpdateCurrentUser changes the fields that patch sets, and returns the actor's account.
func (s *Service) UpdateCurrentUser(ctx context.Context, actor model.Actor, patch apitypes.UserPatch) (apitypes.User, error) {
	err := s.db.WithContext(ctx).Exec(
		"UPDATE users SET locale = COALESCE(?, locale), is_digest_enabled = COALESCE(?, is_digest_enabled) WHERE id = ?",
		patch.Locale, patch.IsDigestEnabled, actor.UserID).Error
	if err != nil {
		return apitypes.User{}, fmt.Errorf("update user %s: %w", actor.UserID, err)
	}
	return s.GetCurrentUser(ctx, actor)
}

// DeleteExpiredRows deletes the sessions, one-time codes and throttle counters that expired before now.
func DeleteExpiredRows(ctx context.Context, db *gorm.DB, now time.Time) error {
	for _, row := range []any{&model.Session{}, &model.OneTimeCode{}, &model.ThrottleCounter{}} {
		err := database.RunTransaction(ctx, db, func(tx *gorm.DB) error {
			return tx.Where("expires_at < ?", now).Delete(row).Error
		})
		if err != nil {
			return fmt.Errorf("delete expired rows of %T: %w", row, err)
		}
	}
	return nil
}

// findUser returns the zero value when email has no account.
func (s *Service) findUser(ctx context.Context, email string) (model.User, error) {
	var user model.User
	if err := s.db.WithContext(ctx).Where("email = ?", email).Find(&user).Error; err != nil {
		return user, fmt.Errorf("find user by address: %w", err)
	}
	return user, nil
}
