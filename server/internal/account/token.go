package account

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
)

const (
	accessAudience      = "access"
	refreshAudience     = "refresh"
	accessTokenLifetime = 15 * time.Minute
	// sessionLifetime restarts at every refresh.
	sessionLifetime = 90 * 24 * time.Hour
)

type tokenClaims struct {
	jwt.RegisteredClaims

	SessionID string `json:"sid"`
	// Generation counts the refreshes of the session, from 1.
	Generation int64 `json:"gen"`
}

func (s *Service) signTokenPair(sessionID string, generation int64) (apitypes.TokenPair, error) {
	signToken := func(audience string, lifetime time.Duration) (string, error) {
		return jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
			RegisteredClaims: jwt.RegisteredClaims{
				Audience: jwt.ClaimStrings{audience}, ExpiresAt: jwt.NewNumericDate(s.clock.Now().Add(lifetime)),
			},
			SessionID: sessionID, Generation: generation,
		}).SignedString(s.settings.Secret)
	}
	accessToken, err := signToken(accessAudience, accessTokenLifetime)
	if err != nil {
		return apitypes.TokenPair{}, fmt.Errorf("sign access token: %w", err)
	}
	refreshToken, err := signToken(refreshAudience, sessionLifetime)
	if err != nil {
		return apitypes.TokenPair{}, fmt.Errorf("sign refresh token: %w", err)
	}
	return apitypes.TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, nil
}

// parseToken returns a 401 error unless token is authentic, unexpired and meant for audience.
func (s *Service) parseToken(token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.settings.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithAudience(audience),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock))
	if err != nil {
		return claims, apperror.Unauthorized()
	}
	return claims, nil
}
