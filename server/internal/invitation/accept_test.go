package invitation_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func TestAccept_CodeWorksOnce(t *testing.T) {
	f := newFixture(t)
	acceptance, _ := f.inviteNewTechnician()
	f.sendAcceptance(acceptance).RequireStatus(http.StatusOK)

	f.sendAcceptance(acceptance).RequireError(http.StatusUnprocessableEntity, "invalid_code")
	assert.Empty(t, f.listInvitationsAs(f.Admin))
}

func TestAccept_FiveConcurrentWrongGuessesExhaustOnlyThatInvitation(t *testing.T) {
	f := newFixture(t)
	acceptance, _ := f.inviteNewTechnician()
	otherAcceptance, _ := f.inviteNewTechnician()
	guess := acceptance
	guess.Code = apitest.GetDifferentCode(acceptance.Code)
	var guessers sync.WaitGroup
	for range 5 {
		guessers.Go(func() { assert.Equal(t, http.StatusUnprocessableEntity, f.sendAcceptance(guess).Status) })
	}
	guessers.Wait()

	f.sendAcceptance(acceptance).RequireError(http.StatusUnprocessableEntity, "invalid_code")
	f.sendAcceptance(otherAcceptance).RequireStatus(http.StatusOK)
}

func TestAccept_NewAccountNeedsNameAndLongPassword(t *testing.T) {
	f := newFixture(t)
	acceptance, _ := f.inviteNewTechnician()
	withoutName, withShortPassword := acceptance, acceptance
	withoutName.Name, withShortPassword.Password = nil, "123456789"

	f.sendAcceptance(withoutName).RequireFieldError("name", "This field is required")
	f.sendAcceptance(withShortPassword).RequireFieldError("password", "Use at least 10 characters")
}

func TestAccept_ExistingAccountNeedsItsPassword(t *testing.T) {
	f := newFixture(t)
	user := f.server.CreateUser()
	acceptance, _ := f.getAcceptance(f.inviteStaff(user.Email, apitypes.RoleTechnician), http.StatusCreated)
	withWrongPassword := acceptance
	withWrongPassword.Password = "another password"

	f.sendAcceptance(withWrongPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")
	user.Get(f.Path).RequireStatus(http.StatusForbidden)

	f.sendAcceptance(acceptance).RequireStatus(http.StatusOK)
	assert.Equal(t, apitypes.RoleTechnician, f.getCompanyAs(user).Role)
}

func TestAccept_EmployeeInvitationLinksStaffMemberAndKeepsRole(t *testing.T) {
	f := newFixture(t)
	employeeID := f.CreateEmployee("Ana").ID

	f.acceptCreated(f.inviteEmployee(f.Admin.Email, employeeID))

	company := f.getCompanyAs(f.Admin)
	assert.Equal(t, apitypes.RoleAdmin, company.Role)
	assert.Equal(t, &employeeID, company.EmployeeID)
}

func TestAccept_StaffInvitationPromotesEmployeeAndKeepsLink(t *testing.T) {
	f := newFixture(t)
	employeeID := f.CreateEmployee("Eva").ID
	member := f.CreateEmployeeAccount(employeeID)

	f.acceptCreated(f.inviteStaff(member.Email, apitypes.RoleAdmin))

	company := f.getCompanyAs(member)
	assert.Equal(t, apitypes.RoleAdmin, company.Role)
	assert.Equal(t, &employeeID, company.EmployeeID)
	assert.True(t, apitest.Decode[apitypes.User](member.Get("/me"), http.StatusOK).CanCreateCompany)
}

func TestAccept_PublishesLinkedEmployeeInSnapshot(t *testing.T) {
	f := newFixture(t)
	employeeID := f.CreateEmployee("Eva").ID
	cursor := apitest.Decode[apitypes.SnapshotPage](f.Admin.Get(f.Path+"/snapshot"), http.StatusOK).Cursor

	member := f.CreateEmployeeAccount(employeeID)

	page := apitest.Decode[apitypes.SnapshotPage](f.Admin.Get(f.Path+"/snapshot?cursor="+cursor), http.StatusOK)
	require.Len(t, page.PpeFiles, 1)
	assert.Equal(t, &member.UserID, page.PpeFiles[0].Employee.UserID)
}

func TestAccept_ArchivedCompanyCreatesNoAccount(t *testing.T) {
	f := newFixture(t)
	acceptance, _ := f.inviteNewTechnician()
	f.Admin.Patch(f.Path, apitest.Object{"archived": true}).RequireStatus(http.StatusOK)

	f.sendAcceptance(acceptance).RequireError(http.StatusUnprocessableEntity, "company_archived")

	f.server.NewAnonymousClient().Post("/auth/login", apitypes.LoginInput{Email: acceptance.Email, Password: acceptance.Password}).
		RequireStatus(http.StatusUnauthorized)
}
