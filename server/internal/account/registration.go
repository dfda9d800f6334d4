package account

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/mail"
	"gearproof/server/internal/model"
	"gearproof/server/internal/onetimecode"
	"gearproof/server/internal/throttle"
)

const (
	registrationPurpose = "registration"
	codeLifetime        = 15 * time.Minute
)

// CreateRegistrationCode e-mails a code, which replaces any earlier one. A registered address
// gets a notice in its place, after the same queries, so the caller learns nothing.
func (s *Service) CreateRegistrationCode(ctx context.Context, client model.Client, input apitypes.EmailInput) error {
	email, err := s.normalizeSignupAddress(input.Email)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	if err := throttle.CountAttempt(s.db.WithContext(ctx), now, getCodeRequestLimits(client, email)...); err != nil {
		return err
	}
	user, err := s.findUser(ctx, email)
	if err != nil {
		return err
	}
	code, codeHash, err := s.codeKey.GenerateCode(email)
	if err != nil {
		return err
	}
	message := mail.Message{Recipient: email, Locale: client.Locale, Kind: "registration", Code: code, ExpiresAt: now.Add(codeLifetime)}
	if user.ID != "" {
		message.Locale, message.Kind, message.Code = user.Locale, "already_registered", ""
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.OneTimeCode{
			Email: email, Purpose: registrationPurpose, CodeHash: codeHash, ExpiresAt: message.ExpiresAt,
		}).Error
		if err != nil {
			return fmt.Errorf("store registration code: %w", err)
		}
		return mail.Enqueue(tx, now, message)
	})
}

// Register creates an account for the holder of a registration code and signs it in.
func (s *Service) Register(ctx context.Context, client model.Client, input apitypes.RegistrationInput) (apitypes.TokenPair, error) {
	email, err := s.normalizeSignupAddress(input.Email)
	if err != nil {
		return apitypes.TokenPair{}, err
	}
	var code model.OneTimeCode
	err = s.runThrottled(ctx, getCodeGuessLimits(client), func() (err error) {
		code, err = s.verifyCode(ctx, email, registrationPurpose, input.Code)
		return err
	})
	if err != nil {
		return apitypes.TokenPair{}, err
	}
	user, err := buildUser(UserInput{Email: email, Name: input.Name, Password: input.Password, Locale: client.Locale},
		s.clock.Now(), s.settings.BcryptCost)
	if err != nil {
		return apitypes.TokenPair{}, err
	}
	err = database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := tx.Delete(&code).Error; err != nil {
			return fmt.Errorf("delete registration code: %w", err)
		}
		return insertUser(tx, user)
	})
	if err != nil {
		return apitypes.TokenPair{}, err
	}
	return s.createSession(ctx, client, user.ID)
}

func (s *Service) normalizeSignupAddress(text string) (string, error) {
	if !s.settings.SignupEnabled {
		return "", apperror.New(http.StatusForbidden, "signup_disabled")
	}
	return mail.NormalizeAddress("email", text)
}

// verifyCode counts a wrong guess under the row lock, so concurrent guesses share the limit.
func (s *Service) verifyCode(ctx context.Context, email, purpose, guess string) (model.OneTimeCode, error) {
	var code model.OneTimeCode
	isValid := false
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Where("email = ? AND purpose = ? AND expires_at > ? AND attempt_count < ?",
				email, purpose, s.clock.Now(), onetimecode.MaxAttemptCount).Find(&code)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if isValid = s.codeKey.VerifyCode(email, guess, code.CodeHash); isValid {
			return nil
		}
		return tx.Model(&code).Update("attempt_count", code.AttemptCount+1).Error
	})
	if err != nil {
		return code, fmt.Errorf("check %s code: %w", purpose, err)
	}
	if !isValid {
		return code, onetimecode.NewInvalidCodeError()
	}
	return code, nil
}
