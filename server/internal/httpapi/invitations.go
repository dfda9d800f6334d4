package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListInvitations(c fiber.Ctx, _ string, params apitypes.ListInvitationsParams) error {
	page, err := h.companies.ListInvitations(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) CreateInvitation(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.InvitationInput](c)
	if err != nil {
		return err
	}
	invitation, err := h.companies.CreateInvitation(c.Context(), getActor(c), input)
	return sendJSON(c, fiber.StatusCreated, invitation, err)
}

func (h *handlers) ResendInvitation(c fiber.Ctx, _, invitationID string) error {
	invitation, err := h.companies.ResendInvitation(c.Context(), getActor(c), invitationID)
	return sendJSON(c, fiber.StatusOK, invitation, err)
}

func (h *handlers) RevokeInvitation(c fiber.Ctx, _, invitationID string) error {
	return sendNoContent(c, h.companies.RevokeInvitation(c.Context(), getActor(c), invitationID))
}
