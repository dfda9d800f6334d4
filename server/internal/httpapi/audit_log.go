package httpapi

import (
	"time"

	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

// verificationStepDuration is far below requestTimeout, and short enough for a progress bar.
const verificationStepDuration = 2 * time.Second

func (h *handlers) ListAuditEntries(c fiber.Ctx, _ string, params apitypes.ListAuditEntriesParams) error {
	entries, err := h.auditTrail.ListEntries(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, entries, err)
}

func (h *handlers) ListAuditUsers(c fiber.Ctx, _ string) error {
	users, err := h.auditTrail.ListUsers(c.Context(), getActor(c))
	return sendJSON(c, fiber.StatusOK, users, err)
}

func (h *handlers) VerifyAuditLog(c fiber.Ctx, _ string, params apitypes.VerifyAuditLogParams) error {
	verification, err := h.verifier.VerifyStep(c.Context(), getActor(c), params.Cursor)
	return sendJSON(c, fiber.StatusOK, verification, err)
}
