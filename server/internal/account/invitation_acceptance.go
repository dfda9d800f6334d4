package account

import (
	"context"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/invitation"
	"gearproof/server/internal/mail"
	"gearproof/server/internal/model"
)

// AcceptInvitation joins the company of an invitation code and signs in. An address with an
// account supplies its password; any other supplies a name and a new password. The code is checked
// first, so that only its holder learns which case applies.
func (s *Service) AcceptInvitation(
	ctx context.Context, client model.Client, input apitypes.InvitationAcceptanceInput,
) (apitypes.TokenPair, error) {
	email, err := mail.NormalizeAddress("email", input.Email)
	if err != nil {
		return apitypes.TokenPair{}, err
	}
	var pending model.Invitation
	err = s.runThrottled(ctx, getCodeGuessLimits(client), func() (err error) {
		pending, err = invitation.FindByCode(ctx, s.db, s.codeKey, s.clock.Now(), email, input.Code)
		return err
	})
	if err != nil {
		return apitypes.TokenPair{}, err
	}

	user, err := s.findUser(ctx, email)
	if err != nil {
		return apitypes.TokenPair{}, err
	}
	isNewUser := user.ID == ""
	if isNewUser {
		user, err = s.buildInvitedUser(client, input)
	} else {
		err = s.verifyPassword(ctx, client, email, user, input.Password)
	}
	if err != nil {
		return apitypes.TokenPair{}, err
	}

	actor := model.Actor{Client: client, UserID: user.ID, UserName: user.Name, CompanyID: pending.CompanyID}
	err = auditlog.RunCompanyTransaction(ctx, s.db, s.clock, actor, func(tx *auditlog.Transaction) error {
		if isNewUser {
			if err := insertUser(tx.DB, user); err != nil {
				return err
			}
		}
		return invitation.Accept(tx, pending)
	})
	if err != nil {
		return apitypes.TokenPair{}, err
	}
	return s.createSession(ctx, client, user.ID)
}

func (s *Service) buildInvitedUser(client model.Client, input apitypes.InvitationAcceptanceInput) (model.User, error) {
	userInput := UserInput{Email: input.Email, Password: input.Password, Locale: client.Locale}
	if input.Name != nil {
		userInput.Name = *input.Name
	}
	user, err := buildUser(userInput, s.clock.Now(), s.settings.BcryptCost)
	user.IsInvited = true
	return user, err
}
