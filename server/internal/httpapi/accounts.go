package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) CreateRegistrationCode(c fiber.Ctx) error {
	input, err := bindBody[apitypes.EmailInput](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, h.accounts.CreateRegistrationCode(c.Context(), getClient(c), input))
}

func (h *handlers) RegisterUser(c fiber.Ctx) error {
	input, err := bindBody[apitypes.RegistrationInput](c)
	if err != nil {
		return err
	}
	tokens, err := h.accounts.Register(c.Context(), getClient(c), input)
	return sendJSON(c, fiber.StatusCreated, tokens, err)
}

func (h *handlers) LogIn(c fiber.Ctx) error {
	input, err := bindBody[apitypes.LoginInput](c)
	if err != nil {
		return err
	}
	tokens, err := h.accounts.LogIn(c.Context(), getClient(c), input)
	return sendJSON(c, fiber.StatusOK, tokens, err)
}

func (h *handlers) RefreshTokens(c fiber.Ctx) error {
	input, err := bindBody[apitypes.RefreshTokenInput](c)
	if err != nil {
		return err
	}
	tokens, err := h.accounts.RefreshTokens(c.Context(), input)
	return sendJSON(c, fiber.StatusOK, tokens, err)
}

func (h *handlers) LogOut(c fiber.Ctx) error {
	input, err := bindBody[apitypes.RefreshTokenInput](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, h.accounts.LogOut(c.Context(), input))
}

func (h *handlers) AcceptInvitation(c fiber.Ctx) error {
	input, err := bindBody[apitypes.InvitationAcceptanceInput](c)
	if err != nil {
		return err
	}
	tokens, err := h.accounts.AcceptInvitation(c.Context(), getClient(c), input)
	return sendJSON(c, fiber.StatusOK, tokens, err)
}

func (h *handlers) GetCurrentUser(c fiber.Ctx) error {
	user, err := h.accounts.GetCurrentUser(c.Context(), getActor(c))
	return sendJSON(c, fiber.StatusOK, user, err)
}

func (h *handlers) UpdateCurrentUser(c fiber.Ctx) error {
	patch, err := bindBody[apitypes.UserPatch](c)
	if err != nil {
		return err
	}
	user, err := h.accounts.UpdateCurrentUser(c.Context(), getActor(c), patch)
	return sendJSON(c, fiber.StatusOK, user, err)
}
