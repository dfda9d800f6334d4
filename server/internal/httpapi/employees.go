package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListEmployees(c fiber.Ctx, _ string, params apitypes.ListEmployeesParams) error {
	page, err := h.employees.ListEmployees(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) CreateEmployee(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.EmployeeInput](c)
	if err != nil {
		return err
	}
	employee, isCreated, err := h.employees.CreateEmployee(c.Context(), getActor(c), input)
	return sendIdempotentResult(c, isCreated, employee, err)
}

func (h *handlers) GetEmployee(c fiber.Ctx, _, employeeID string) error {
	ppeFile, err := h.employees.GetPpeFile(c.Context(), getActor(c), employeeID)
	return sendJSON(c, fiber.StatusOK, ppeFile, err)
}

func (h *handlers) UpdateEmployee(c fiber.Ctx, _, employeeID string) error {
	input, err := bindBody[apitypes.EmployeeUpdate](c)
	if err != nil {
		return err
	}
	employee, err := h.employees.UpdateEmployee(c.Context(), getActor(c), employeeID, input)
	return sendJSON(c, fiber.StatusOK, employee, err)
}

func (h *handlers) ListTimelineEntries(c fiber.Ctx, _, employeeID string, params apitypes.ListTimelineEntriesParams) error {
	page, err := h.timelines.ListEntries(c.Context(), getActor(c), employeeID, params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) CreateStatusChange(c fiber.Ctx, _, employeeID string) error {
	input, err := bindBody[apitypes.StatusChangeInput](c)
	if err != nil {
		return err
	}
	change, err := h.employees.CreateStatusChange(c.Context(), getActor(c), employeeID, input)
	return sendJSON(c, fiber.StatusCreated, change, err)
}

func (h *handlers) VoidStatusChange(c fiber.Ctx, _, employeeID, changeID string) error {
	input, err := bindBody[apitypes.VoidInput](c)
	if err != nil {
		return err
	}
	change, err := h.employees.VoidStatusChange(c.Context(), getActor(c), employeeID, changeID, input)
	return sendJSON(c, fiber.StatusOK, change, err)
}
