package dailyjob_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
)

func listDigests(server *apitest.Server, client *apitest.Client) []model.QueuedMail {
	return slices.DeleteFunc(server.ListMail(client.Email), func(message model.QueuedMail) bool {
		return !strings.Contains(message.TextBody, "\n== ")
	})
}

// listDigestSections returns the text between the body and the footer of each digest, oldest first.
func (f fixture) listDigestSections(client *apitest.Client) (sections []string) {
	for _, message := range listDigests(f.server, client) {
		paragraphs := strings.Split(message.TextBody, "\n\n")
		sections = append(sections, strings.Join(paragraphs[1:len(paragraphs)-2], "\n"))
	}
	return sections
}

// addCompany adds a company of the fixture's admin, with a line whose alert is open at once.
func (f fixture) addCompany(name, timeZone string) *apitest.Company {
	company := f.server.CreateCompanyFor(f.Admin, name, timeZone)
	company.CreateDelivery(company.CreateEmployee("Noa").ID,
		apitest.NewLineInput(company.CreateItem().ID, object{"productExpiry": "2027-03-20"}))
	return company
}

const mariaDueSection = "== Acme Metal ==\nReplacements due soon: 1\n  - Maria: Gloves, due 1 Apr 2027"

func TestDigest_GoesToStaffOnlyOnDaysWithNews(t *testing.T) {
	f := newFixture(t)
	technician, account := f.CreateTechnician(), f.CreateEmployeeAccount(f.employeeID)

	f.runOnDates("2027-03-02", "2027-03-03", "2027-03-04")

	assert.Equal(t, []string{mariaDueSection}, f.listDigestSections(f.Admin))
	assert.Equal(t, []string{mariaDueSection}, f.listDigestSections(technician))
	assert.Empty(t, f.listDigestSections(account))
}

func TestDigest_ListsEveryKindByUrgency(t *testing.T) {
	f := newFixture(t)
	itemID := f.CreateItem(object{"name": "Boots", "certificateExpiry": "2027-03-25"}).ID
	for day := 5; day >= 2; day-- {
		f.CreateDelivery(f.CreateEmployee(fmt.Sprint("Worker ", day)).ID,
			apitest.NewLineInput(itemID, object{"productExpiry": fmt.Sprint("2027-03-0", day)}))
	}
	f.setTime("2027-03-05T12:00:00-03:00")
	brunoID := f.CreateEmployee("Bruno").ID
	delivery := f.CreateDelivery(brunoID, apitest.NewLineInput(f.CreateItem(object{"name": "Mask", "certificateExpiry": "2027-03-07"}).ID))
	f.CreateEmployeeAccount(brunoID).Post(f.Path+"/deliveries/"+delivery.ID+"/dispute", object{"revision": 1, "note": "Torn"}).
		RequireStatus(http.StatusOK)
	f.CreateStatusChange(f.employeeID, "terminated", "2027-03-06")

	f.runOnDates("2027-03-08")

	sections := f.listDigestSections(f.Admin)
	require.Len(t, sections, 1)
	assert.Regexp(t, `^== Acme Metal ==
Replacements now overdue: 4
  - Worker 2: Boots, was due 2 Mar 2027
  - Worker 3: Boots, was due 3 Mar 2027
  - Worker 4: Boots, was due 4 Mar 2027
  and 1 more
Problems reported: 1
  - Bruno: Reported on 5 Mar 2027
Certificates expired: 1
  - Mask: Certificate 12345 expired 7 Mar 2027
Replacements due soon: 1
  - Maria: Gloves, not returned
Certificates expiring: 1
  - Boots: Certificate 12345 expires 25 Mar 2027
Unconfirmed for 7 days or more: 5
(  - .*: Waiting since 1 Mar 2027\n){3}  and 2 more
Status changes applied: 1
  - Maria: Terminated as of 6 Mar 2027$`, sections[0])
}

func TestDigest_ReportsScheduledChangeThatOnlyTheJobCancelled(t *testing.T) {
	f := newFixture(t)
	changesPath := "/employees/" + f.employeeID + "/status-changes/"
	f.PostVoid(changesPath + f.CreateStatusChange(f.employeeID, "terminated", "2027-03-02").ID).RequireStatus(http.StatusOK)
	leave := f.CreateStatusChange(f.employeeID, "on_leave", "2027-03-01")
	f.CreateStatusChange(f.employeeID, "active", "2027-03-02")
	f.PostVoid(changesPath + leave.ID).RequireStatus(http.StatusOK)

	f.runOnDates("2027-03-02")

	assert.Contains(t, f.listDigestSections(f.Admin)[0],
		"Status changes not applied: 1\n  - Maria: “Active”, scheduled for 2 Mar 2027, was no longer valid\n")
}

func TestDigest_UsesTheLocaleOfTheAccount(t *testing.T) {
	f := newFixture(t)
	f.Admin.Patch("/me", object{"locale": "pt-BR"}).RequireStatus(http.StatusOK)

	f.runOnDates("2027-03-02")

	assert.Equal(t, "Seu resumo de EPIs de 02/03/2027", listDigests(f.server, f.Admin)[0].Subject)
	assert.Equal(t, []string{"== Acme Metal ==\nTrocas a vencer: 1\n  - Maria: Gloves, vence em 01/04/2027"}, f.listDigestSections(f.Admin))
}

func TestDigest_EscapesUserText(t *testing.T) {
	f := newFixture(t)
	f.addCompany(`<a href="x">Acme</a>`, "America/Sao_Paulo")

	f.runOnDates("2027-03-02")

	assert.Contains(t, listDigests(f.server, f.Admin)[0].HTMLBody, "&lt;a href=&#34;x&#34;&gt;Acme&lt;/a&gt;")
}

func TestDigest_SendsNothingWhileDisabledAndNoBacklogAfterwards(t *testing.T) {
	f := newFixture(t)
	f.Admin.Patch("/me", object{"isDigestEnabled": false}).RequireStatus(http.StatusOK)
	f.runOnDates("2027-03-02")
	f.Admin.Patch("/me", object{"isDigestEnabled": true}).RequireStatus(http.StatusOK)

	f.runOnDates("2027-03-03", "2027-03-08")

	assert.Equal(t, []string{"== Acme Metal ==\nUnconfirmed for 7 days or more: 1\n  - Maria: Waiting since 1 Mar 2027"},
		f.listDigestSections(f.Admin))
}

func TestDigest_OmitsEventsFromBeforeTheMembership(t *testing.T) {
	f := newFixture(t)
	f.runOnDates("2027-03-02")
	f.setTime("2027-03-02T10:00:00-03:00")
	technician := f.CreateTechnician()

	f.runOnDates("2027-03-03")

	assert.Empty(t, f.listDigestSections(technician))
}

func TestDigest_CoversEveryTimeZoneAfterTheWesternmostRun(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-03-02T07:00:00-05:00")
	f.addCompany("Kiwi Steel", "Pacific/Auckland")
	f.addCompany("Hudson Works", "America/New_York")

	f.runDueAt("2027-03-03T05:55:00-05:00")
	require.Empty(t, f.listDigestSections(f.Admin))
	f.runDueAt("2027-03-03T06:00:00-05:00")

	const noaList = " ==\nReplacements due soon: 1\n  - Noa: Gloves, due 20 Mar 2027"
	assert.Equal(t, []string{mariaDueSection + "\n== Hudson Works" + noaList + "\n== Kiwi Steel" + noaList}, f.listDigestSections(f.Admin))
}

func TestDigest_HasOnlyCountsBeyondFiveCompanies(t *testing.T) {
	f := newFixture(t)
	for index := range 5 {
		f.addCompany(fmt.Sprint("Client ", index), "America/Sao_Paulo")
	}

	f.runOnDates("2027-03-02")

	assert.Regexp(t, `Noa: [^\n]*\n== Client 4 ==\nReplacements due soon: 1$`, f.listDigestSections(f.Admin)[0])
}

func TestDigest_DefersLaterNewsToTheNextDay(t *testing.T) {
	f := newFixture(t)
	f.runOnDates("2027-03-02")
	f.addCompany("Client", "America/Sao_Paulo")

	require.NoError(t, f.job.RunAll(t.Context()))
	require.Len(t, f.listDigestSections(f.Admin), 1)
	f.runOnDates("2027-03-03")

	assert.Equal(t, []string{mariaDueSection, "== Client ==\nReplacements due soon: 1\n  - Noa: Gloves, due 20 Mar 2027"},
		f.listDigestSections(f.Admin))
}

func TestDigest_OmitsAlertResolvedBeforeSending(t *testing.T) {
	f := newFixture(t)
	f.server.CreateCompanyFor(f.Admin, "Hudson Works", "America/New_York")
	f.runOnDates("2027-03-02")
	f.CreateReturn(f.ListAlerts("")[0].RefID, 1)

	f.runDueAt("2027-03-02T06:00:00-05:00")

	assert.Empty(t, f.listDigestSections(f.Admin))
}

func TestDigest_WaitsForTheRunOfAnotherReplica(t *testing.T) {
	f := newFixture(t)
	companyID := f.addCompany("Client", "America/Sao_Paulo").ID
	f.setTime("2027-03-02T06:00:00-03:00")
	now := f.server.Clock.Now()
	require.NoError(t, f.server.DB.Create(&model.DailyRun{CompanyID: companyID, LocalDate: civil.DateOf(now), ClaimedAt: now}).Error)

	f.runDueAt("2027-03-02T06:01:00-03:00")
	require.Empty(t, f.listDigestSections(f.Admin))
	f.runDueAt("2027-03-02T06:06:00-03:00")

	assert.Contains(t, f.listDigestSections(f.Admin)[0], "== Client ==")
}

func TestDigest_IsSentOnceAfterInterruptedTransaction(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-03-02T06:00:00-03:00")
	require.ErrorIs(t, f.newFailingJob("UPDATE digest_cursors").RunDue(t.Context()), assert.AnError)

	f.runDueAt("2027-03-02T06:05:00-03:00")

	assert.Equal(t, []string{mariaDueSection}, f.listDigestSections(f.Admin))
}
