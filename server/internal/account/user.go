package account

import (
	"context"
	"fmt"
	"time"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/mail"
	"gearproof/server/internal/model"
)

const (
	minPasswordLength = 10
	// maxPasswordByteCount is the input size of bcrypt.
	maxPasswordByteCount = 72
)

// UserInput describes a new account.
type UserInput struct {
	Email    string
	Name     string
	Password string
	Locale   apitypes.Locale
}

// CreateUser creates an account without an e-mail code, for the operator's command line.
func CreateUser(ctx context.Context, db *gorm.DB, now time.Time, bcryptCost int, input UserInput) (model.User, error) {
	user, err := buildUser(input, now, bcryptCost)
	if err != nil {
		return user, err
	}
	return user, insertUser(db.WithContext(ctx), user)
}

// buildUser validates input and hashes its password. It is slow, so call it outside a transaction.
func buildUser(input UserInput, now time.Time, bcryptCost int) (model.User, error) {
	email, err := mail.NormalizeAddress("email", input.Email)
	if err != nil {
		return model.User{}, err
	}
	name, err := model.TrimRequiredText("name", input.Name)
	if err != nil {
		return model.User{}, err
	}
	if utf8.RuneCountInString(input.Password) < minPasswordLength {
		return model.User{}, apperror.InvalidField("password", "password_too_short").WithData(map[string]any{"Limit": minPasswordLength})
	}
	if len(input.Password) > maxPasswordByteCount {
		return model.User{}, apperror.InvalidField("password", "password_too_long").WithData(map[string]any{"Limit": maxPasswordByteCount})
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(input.Password), bcryptCost)
	if err != nil {
		return model.User{}, fmt.Errorf("hash password: %w", err)
	}
	return model.User{
		ID: model.NewID(), Email: email, Name: name, PasswordHash: string(passwordHash), Locale: input.Locale, CreatedAt: now,
	}, nil
}

func insertUser(db *gorm.DB, user model.User) error {
	err := db.Create(&user).Error
	if database.IsDuplicateKey(err) {
		return apperror.InvalidField("email", "email_already_registered")
	}
	if err != nil {
		return fmt.Errorf("insert user: %w", err)
	}
	return nil
}
