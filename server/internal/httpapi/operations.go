package httpapi

import (
	"errors"

	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apperror"
)

func (h *handlers) GetHealth(c fiber.Ctx) error {
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) GetReadiness(c fiber.Ctx) error {
	err := errors.Join(h.dependencies.DB.WithContext(c.Context()).Exec("DO 1").Error, h.dependencies.Files.CheckWritable())
	if err != nil {
		return errors.Join(apperror.New(fiber.StatusServiceUnavailable, "service_unavailable"), err)
	}
	return c.SendStatus(fiber.StatusNoContent)
}
