package account

import (
	"context"

	"gearproof/server/internal/model"
)

// GetAccessGrant returns the user, session and expiry of accessToken. It returns a 401 error for
// an invalid token or a revoked session.
func (s *Service) GetAccessGrant(ctx context.Context, accessToken string) (model.AccessGrant, error) {
	claims, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return model.AccessGrant{}, err
	}
	actor, err := s.Authenticate(ctx, model.Client{}, accessToken, nil)
	if err != nil {
		return model.AccessGrant{}, err
	}
	return model.AccessGrant{UserID: actor.UserID, SessionID: claims.SessionID, ExpiresAt: claims.ExpiresAt.Time}, nil
}
