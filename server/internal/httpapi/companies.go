package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListCompanies(c fiber.Ctx, params apitypes.ListCompaniesParams) error {
	page, err := h.companies.ListCompanies(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) CreateCompany(c fiber.Ctx) error {
	input, err := bindBody[apitypes.CompanyInput](c)
	if err != nil {
		return err
	}
	company, isCreated, err := h.companies.CreateCompany(c.Context(), getActor(c), input)
	return sendIdempotentResult(c, isCreated, company, err)
}

func (h *handlers) GetCompany(c fiber.Ctx, _ string) error {
	company, err := h.companies.GetCompany(c.Context(), getActor(c))
	return sendJSON(c, fiber.StatusOK, company, err)
}

func (h *handlers) UpdateCompany(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.CompanyPatch](c)
	if err != nil {
		return err
	}
	company, err := h.companies.UpdateCompany(c.Context(), getActor(c), input)
	return sendJSON(c, fiber.StatusOK, company, err)
}

func (h *handlers) CreateUnit(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.UnitInput](c)
	if err != nil {
		return err
	}
	unit, err := h.companies.CreateUnit(c.Context(), getActor(c), input)
	return sendJSON(c, fiber.StatusCreated, unit, err)
}

func (h *handlers) UpdateUnit(c fiber.Ctx, _, unitID string) error {
	input, err := bindBody[apitypes.UnitPatch](c)
	if err != nil {
		return err
	}
	unit, err := h.companies.UpdateUnit(c.Context(), getActor(c), unitID, input)
	return sendJSON(c, fiber.StatusOK, unit, err)
}
