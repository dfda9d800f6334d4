package invitation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

type fixture struct {
	*apitest.Company

	server *apitest.Server
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	return fixture{server.CreateCompany(), server}
}

func (f fixture) inviteStaff(email string, role apitypes.Role) apitest.Response {
	return f.Admin.Post(f.Path+"/invitations", apitypes.InvitationInput{Email: email, Role: role})
}

func (f fixture) inviteEmployee(email, employeeID string) apitest.Response {
	return f.Admin.Post(f.Path+"/invitations", apitypes.InvitationInput{Email: email, Role: apitypes.RoleEmployee, EmployeeID: &employeeID})
}

// getAcceptance returns a valid acceptance of the invitation that response created or resent.
func (f fixture) getAcceptance(response apitest.Response, expectedStatus int) (apitypes.InvitationAcceptanceInput, string) {
	invitation := apitest.Decode[apitypes.Invitation](response, expectedStatus)
	return apitypes.InvitationAcceptanceInput{
		Email: invitation.Email, Code: f.server.GetMailedCode(invitation.Email), Name: new("Bia Costa"), Password: apitest.Password,
	}, f.Path + "/invitations/" + invitation.ID
}

func (f fixture) inviteNewTechnician() (acceptance apitypes.InvitationAcceptanceInput, invitationPath string) {
	return f.getAcceptance(f.inviteStaff(apitest.NewEmail(), apitypes.RoleTechnician), http.StatusCreated)
}

func (f fixture) sendAcceptance(input apitypes.InvitationAcceptanceInput) apitest.Response {
	return f.server.NewAnonymousClient().Post("/auth/invitation-acceptances", input)
}

func (f fixture) acceptCreated(response apitest.Response) {
	acceptance, _ := f.getAcceptance(response, http.StatusCreated)
	f.sendAcceptance(acceptance).RequireStatus(http.StatusOK)
}

func (f fixture) getCompanyAs(client *apitest.Client) apitypes.Company {
	return apitest.Decode[apitypes.Company](client.Get(f.Path), http.StatusOK)
}

func (f fixture) listInvitationsAs(client *apitest.Client) []apitypes.Invitation {
	return apitest.Decode[apitypes.InvitationList](client.Get(f.Path+"/invitations"), http.StatusOK).Items
}

func TestIssue_RefusesExistingStaffMember(t *testing.T) {
	f := newFixture(t)

	f.inviteStaff(f.Admin.Email, apitypes.RoleTechnician).RequireError(http.StatusUnprocessableEntity, "already_member")
}

func TestIssue_RequiresEmployeeIDExactlyForRoleEmployee(t *testing.T) {
	f := newFixture(t)

	f.inviteStaff(apitest.NewEmail(), apitypes.RoleEmployee).RequireFieldError("employeeId", "This field is required")
	f.Admin.Post(f.Path+"/invitations", apitypes.InvitationInput{Email: apitest.NewEmail(), Role: apitypes.RoleAdmin, EmployeeID: &f.UnitID}).
		RequireFieldError("employeeId", "This field is not accepted")
}

func TestIssue_RefusesAddressOfAnotherEmployee(t *testing.T) {
	f := newFixture(t)
	invitedEmail := apitest.NewEmail()
	f.inviteEmployee(invitedEmail, f.CreateEmployee("Invited").ID).RequireStatus(http.StatusCreated)
	linkedEmail := f.CreateEmployeeAccount(f.CreateEmployee("Linked").ID).Email

	for _, email := range []string{invitedEmail, linkedEmail} {
		f.inviteEmployee(email, f.CreateEmployee("Other").ID).RequireFieldError("email", "Another employee already uses this e-mail address")
	}
}

func TestIssue_RefusesLinkedEmployee(t *testing.T) {
	f := newFixture(t)
	employeeID := f.CreateEmployee("João").ID
	f.CreateEmployeeAccount(employeeID)

	f.inviteEmployee(apitest.NewEmail(), employeeID).RequireError(http.StatusUnprocessableEntity, "employee_already_linked")
}

func TestIssue_ReplacesEarlierInvitationOfEmployee(t *testing.T) {
	f := newFixture(t)
	employeeID := f.CreateEmployee("João").ID
	mistyped, _ := f.getAcceptance(f.inviteEmployee(apitest.NewEmail(), employeeID), http.StatusCreated)

	f.inviteEmployee(apitest.NewEmail(), employeeID).RequireStatus(http.StatusCreated)

	assert.Len(t, f.listInvitationsAs(f.Admin), 1)
	f.sendAcceptance(mistyped).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestIssue_KeepsCompanyNameAsTextInMail(t *testing.T) {
	f := newFixture(t)
	f.Admin.Patch(f.Path, apitest.Object{"name": "<b>Acme</b>\r\nMetal", "locale": "pt-BR"}).RequireStatus(http.StatusOK)

	acceptance, _ := f.inviteNewTechnician()

	message := f.server.ListMail(acceptance.Email)[0]
	assert.Equal(t, "Convite de <b>Acme</b> Metal para o Gearproof", message.Subject)
	assert.Contains(t, message.HTMLBody, "&lt;b&gt;Acme")
	assert.NotContains(t, message.HTMLBody, "<b>")
}

func TestTechnician_ManagesEmployeeInvitationsOnly(t *testing.T) {
	f := newFixture(t)
	technician := f.CreateTechnician()
	_, staffInvitationPath := f.inviteNewTechnician()
	employeeID := f.CreateEmployee("João").ID

	technician.Post(f.Path+"/invitations", apitypes.InvitationInput{Email: apitest.NewEmail(), Role: apitypes.RoleAdmin}).RequireStatus(http.StatusForbidden)
	technician.Post(staffInvitationPath+"/resend", nil).RequireStatus(http.StatusForbidden)
	technician.Post(staffInvitationPath+"/revoke", nil).RequireStatus(http.StatusForbidden)
	technician.Post(f.Path+"/invitations", apitypes.InvitationInput{Email: apitest.NewEmail(), Role: apitypes.RoleEmployee, EmployeeID: &employeeID}).
		RequireStatus(http.StatusCreated)

	visible := f.listInvitationsAs(technician)
	require.Len(t, visible, 1)
	assert.Equal(t, &employeeID, visible[0].EmployeeID)
}

func TestResend_RenewsExpiredInvitation(t *testing.T) {
	f := newFixture(t)
	expired, invitationPath := f.inviteNewTechnician()
	f.server.AdvanceTime(7 * 24 * time.Hour)
	f.sendAcceptance(expired).RequireError(http.StatusUnprocessableEntity, "invalid_code")

	renewed, _ := f.getAcceptance(f.Admin.Post(invitationPath+"/resend", nil), http.StatusOK)

	f.sendAcceptance(renewed).RequireStatus(http.StatusOK)
}

func TestResend_IsLimitedPerAddress(t *testing.T) {
	f := newFixture(t)
	_, invitationPath := f.inviteNewTechnician()
	for range 4 {
		f.Admin.Post(invitationPath+"/resend", nil).RequireStatus(http.StatusOK)
	}

	f.Admin.Post(invitationPath+"/resend", nil).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestRevoke_InvalidatesCode(t *testing.T) {
	f := newFixture(t)
	acceptance, invitationPath := f.inviteNewTechnician()

	f.Admin.Post(invitationPath+"/revoke", nil).RequireStatus(http.StatusNoContent)

	f.sendAcceptance(acceptance).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}
