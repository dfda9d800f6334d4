package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/spreadsheet"
)

func (h *handlers) GetForecast(c fiber.Ctx, _ string, params apitypes.GetForecastParams) error {
	forecast, err := h.forecasts.GetForecast(c.Context(), getActor(c), params.UnitID)
	return sendJSON(c, fiber.StatusOK, forecast, err)
}

func (h *handlers) GetForecastWorkbook(c fiber.Ctx, _ string, params apitypes.GetForecastWorkbookParams) error {
	if err := h.forecasts.WriteWorkbook(c.Context(), getActor(c), params.UnitID, c); err != nil {
		return err
	}
	c.Attachment("forecast.xlsx")
	c.Set(fiber.HeaderContentType, spreadsheet.ContentType)
	return nil
}
