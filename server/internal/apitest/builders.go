package apitest

import (
	"net/http"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"gearproof/server/internal/account"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

// Password is the password of every account that a builder creates.
const Password = "correct horse battery"

// Company is a company in São Paulo with the locale en and one unit.
type Company struct {
	ID string
	// Path is /companies/{companyId}.
	Path   string
	UnitID string
	Admin  *Client

	server *Server
}

// NewCompanyInput returns a valid request body for creating a company.
func NewCompanyInput() apitypes.CompanyInput {
	return apitypes.CompanyInput{
		Name: "Acme Metal", TaxID: "12.345.678/0001-95", TimeZone: "America/Sao_Paulo", Country: "BR",
		Locale: apitypes.LocaleEn, UnitNames: []string{"Plant 1"},
	}
}

// CreateUser returns the client of a new registered user, Ana Admin, who has no company.
func (s *Server) CreateUser() *Client {
	s.t.Helper()
	user, err := account.CreateUser(s.t.Context(), s.DB, s.Clock.Now(), bcrypt.MinCost,
		account.UserInput{Email: NewEmail(), Name: "Ana Admin", Password: Password, Locale: apitypes.LocaleEn})
	require.NoError(s.t, err)
	client := s.NewAnonymousClient()
	client.Email, client.UserID = user.Email, user.ID
	return client
}

// CreateCompany returns a new company with a new admin.
func (s *Server) CreateCompany() *Company {
	s.t.Helper()
	input := NewCompanyInput()
	return s.CreateCompanyFor(s.CreateUser(), input.Name, input.TimeZone)
}

// CreateCompanyFor returns a new company of admin.
func (s *Server) CreateCompanyFor(admin *Client, name, timeZone string) *Company {
	s.t.Helper()
	input := NewCompanyInput()
	input.Name, input.TimeZone = name, timeZone
	created := Decode[apitypes.Company](admin.Post("/companies", input), http.StatusCreated)
	return &Company{ID: created.ID, Path: "/companies/" + created.ID, UnitID: created.Units[0].ID, Admin: admin, server: s}
}

// CreateTechnician invites a new technician, Tiago Technician, and returns their client.
func (c *Company) CreateTechnician() *Client {
	c.server.t.Helper()
	return c.createMember("Tiago Technician", apitypes.RoleTechnician, nil)
}

// CreateEmployee adds an active employee named name, hired on 2020-01-01, to the first unit.
func (c *Company) CreateEmployee(name string) apitypes.Employee {
	c.server.t.Helper()
	return Decode[apitypes.Employee](c.Admin.Post(c.Path+"/employees", Object{
		"name": name, "registrationNo": model.NewID(), "jobTitle": "Welder", "unitId": c.UnitID, "hireDate": "2020-01-01",
	}), http.StatusCreated)
}

// CreateEmployeeAccount invites the employee with employeeID and returns the client of their account.
func (c *Company) CreateEmployeeAccount(employeeID string) *Client {
	c.server.t.Helper()
	return c.createMember("Eva Employee", apitypes.RoleEmployee, &employeeID)
}

func (c *Company) createMember(name string, role apitypes.Role, employeeID *string) *Client {
	c.server.t.Helper()
	email := NewEmail()
	c.Admin.Post(c.Path+"/invitations", apitypes.InvitationInput{Email: email, Role: role, EmployeeID: employeeID}).
		RequireStatus(http.StatusCreated)
	client := c.server.NewAnonymousClient()
	client.Post("/auth/invitation-acceptances", apitypes.InvitationAcceptanceInput{
		Email: email, Code: c.server.GetMailedCode(email), Name: &name, Password: Password,
	}).RequireStatus(http.StatusOK)
	client.Email = email
	client.UserID = Decode[apitypes.User](client.Get("/me"), http.StatusOK).ID
	return client
}
