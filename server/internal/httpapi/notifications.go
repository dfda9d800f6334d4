package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListNotifications(c fiber.Ctx, params apitypes.ListNotificationsParams) error {
	page, err := h.inbox.ListNotifications(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) MarkNotificationsRead(c fiber.Ctx) error {
	input, err := bindBody[apitypes.NotificationReadInput](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, h.inbox.MarkNotificationsRead(c.Context(), getActor(c), input))
}
