package account

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/model"
)

// LogIn opens a session. An unknown address and a wrong password get the same error,
// invalid_credentials, after the same work.
func (s *Service) LogIn(ctx context.Context, client model.Client, input apitypes.LoginInput) (apitypes.TokenPair, error) {
	email := strings.ToLower(strings.TrimSpace(input.Email))
	user, err := s.findUser(ctx, email)
	if err != nil {
		return apitypes.TokenPair{}, err
	}
	if err := s.verifyPassword(ctx, client, email, user, input.Password); err != nil {
		return apitypes.TokenPair{}, err
	}
	return s.createSession(ctx, client, user.ID)
}

// verifyPassword takes the zero user for an unknown email.
func (s *Service) verifyPassword(ctx context.Context, client model.Client, email string, user model.User, password string) error {
	return s.runThrottled(ctx, getLoginLimits(client, email), func() error {
		hash, err := s.getDummyHash()
		if err != nil {
			return fmt.Errorf("hash dummy password: %w", err)
		}
		if user.ID != "" {
			hash = []byte(user.PasswordHash)
		}
		// bcrypt ignores the bytes past its input size, so a longer password could match.
		isMatch := bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil && len(password) <= maxPasswordByteCount
		if !isMatch || user.ID == "" {
			return apperror.New(http.StatusUnauthorized, "invalid_credentials")
		}
		return nil
	})
}
