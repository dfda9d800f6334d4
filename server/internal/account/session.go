package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/model"
)

// RefreshTokens exchanges a refresh token for the next generation. A token stays valid until its
// successor is presented, so a lost response can be repeated. An older token proves that a copy
// exists, and revokes the session.
func (s *Service) RefreshTokens(ctx context.Context, input apitypes.RefreshTokenInput) (apitypes.TokenPair, error) {
	claims, err := s.parseToken(input.RefreshToken, refreshAudience)
	if err != nil {
		return apitypes.TokenPair{}, err
	}
	result := s.db.WithContext(ctx).Exec("UPDATE sessions SET used_generation = ?, expires_at = ? WHERE id = ? AND used_generation <= ?",
		claims.Generation, s.clock.Now().Add(sessionLifetime), claims.SessionID, claims.Generation)
	if result.Error != nil {
		return apitypes.TokenPair{}, fmt.Errorf("rotate session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		if err := s.deleteSession(ctx, claims.SessionID); err != nil {
			return apitypes.TokenPair{}, err
		}
		return apitypes.TokenPair{}, apperror.Unauthorized()
	}
	return s.signTokenPair(claims.SessionID, claims.Generation+1)
}

// LogOut revokes the session of a refresh token. Repeating it succeeds.
func (s *Service) LogOut(ctx context.Context, input apitypes.RefreshTokenInput) error {
	claims, err := s.parseToken(input.RefreshToken, refreshAudience)
	if err != nil {
		return err
	}
	return s.deleteSession(ctx, claims.SessionID)
}

type authenticatedRow struct {
	model.Company

	UserID     string
	UserName   string
	Role       apitypes.Role
	EmployeeID *string
}

// Authenticate resolves accessToken to an actor in one query. It returns a 401 error for an
// invalid token or a revoked session. With a companyID it returns a 403 error unless the user is a
// member of that company.
func (s *Service) Authenticate(ctx context.Context, client model.Client, accessToken string, companyID *string) (model.Actor, error) {
	claims, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return model.Actor{}, err
	}
	// Comparing arbitrary text with an ASCII column is a SQL error.
	var validCompanyID *string
	if companyID != nil && uuid.Validate(*companyID) == nil {
		validCompanyID = companyID
	}
	var row authenticatedRow
	err = s.db.WithContext(ctx).Raw(`
		SELECT users.id AS user_id, users.name AS user_name, memberships.role, memberships.employee_id, companies.*
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		LEFT JOIN memberships ON memberships.company_id = ? AND memberships.user_id = users.id
		LEFT JOIN companies ON companies.id = memberships.company_id
		WHERE sessions.id = ?`, validCompanyID, claims.SessionID).Find(&row).Error
	switch {
	case err != nil:
		return model.Actor{}, fmt.Errorf("read session and membership: %w", err)
	case row.UserID == "":
		return model.Actor{}, apperror.Unauthorized()
	case companyID != nil && row.ID == "":
		return model.Actor{}, apperror.Forbidden()
	}
	return model.Actor{
		Client: client, UserID: row.UserID, UserName: row.UserName,
		CompanyID: row.ID, Role: row.Role, EmployeeID: row.EmployeeID, Company: row.Company,
	}, nil
}

func (s *Service) createSession(ctx context.Context, client model.Client, userID string) (apitypes.TokenPair, error) {
	now := s.clock.Now()
	session := model.Session{ID: model.NewID(), UserID: userID, Device: client.Device, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return apitypes.TokenPair{}, fmt.Errorf("insert session: %w", err)
	}
	return s.signTokenPair(session.ID, 1)
}

func (s *Service) deleteSession(ctx context.Context, sessionID string) error {
	if err := s.db.WithContext(ctx).Where("id = ?", sessionID).Delete(&model.Session{}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}
