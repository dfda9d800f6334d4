package audittrail_test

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

func listEntries(company *apitest.Company, rawQuery string) apitypes.AuditEntryList {
	return apitest.Decode[apitypes.AuditEntryList](company.Admin.Get(company.Path+"/audit-log?"+rawQuery), http.StatusOK)
}

func listDescriptions(company *apitest.Company, rawQuery string) (descriptions []string) {
	for _, entry := range listEntries(company, rawQuery).Items {
		descriptions = append(descriptions, entry.Description)
	}
	return descriptions
}

func TestListEntries_DescribesDeliveryWithItsTarget(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employee, item := company.CreateEmployee("João Pereira"), company.CreateItem()
	company.Admin.Header.Set("X-Device", "Pixel 8")
	delivery := company.CreateDelivery(employee.ID, apitest.NewLineInput(item.ID, apitest.Object{"quantity": 2}))

	assert.Equal(t, apitypes.AuditEntry{
		Sequence: 6, At: apitest.StartTime, Device: "Pixel 8", Entity: "delivery", EntityID: delivery.ID, Action: "create",
		User:        &apitypes.UserReference{ID: company.Admin.UserID, Name: "Ana Admin"},
		Description: "Ana Admin delivered 2 items to João Pereira",
		Target:      apitypes.AuditTarget{EmployeeID: &employee.ID, DeliveryID: &delivery.ID},
	}, listEntries(company, "").Items[0])
}

func TestListEntries_UsesCurrentNames(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	company.UpdateEmployee(company.CreateEmployee("Joao"), apitest.Object{"name": "João {{.User}}"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Ana Admin edited the details of João {{.User}}", "Ana Admin added the employee João {{.User}}"},
		listDescriptions(company, "entity=employee"))
}

func TestListEntries_PagesNewestFirst(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	firstPage := listEntries(company, "limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listEntries(company, "limit=2&cursor="+*firstPage.NextCursor)

	var sequences []int64
	for _, entry := range append(firstPage.Items, lastPage.Items...) {
		sequences = append(sequences, entry.Sequence)
	}
	assert.Equal(t, []int64{3, 2, 1}, sequences)
	assert.Nil(t, lastPage.NextCursor)
}

func TestListEntries_FiltersByUser(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	technician := company.CreateTechnician()

	assert.Equal(t, []string{"Tiago Technician accepted an invitation as a technician"}, listDescriptions(company, "userId="+technician.UserID))
}

func TestListEntries_FiltersByDateInCompanyTimeZone(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	midnight := time.Date(2027, time.March, 2, 3, 0, 0, 0, time.UTC)
	for index, offset := range []time.Duration{-time.Millisecond, 0, 24*time.Hour - time.Millisecond, 24 * time.Hour} {
		server.SetTime(midnight.Add(offset))
		company.CreateUnit(string(rune('A' + index)))
	}

	assert.Equal(t, []string{"Ana Admin added the unit C", "Ana Admin added the unit B"},
		listDescriptions(company, "fromDate=2027-03-02&toDate=2027-03-02"))
}

func TestListUsers_ReturnsEachAuthorOnceByName(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	technician := company.CreateTechnician()

	assert.Equal(t, []apitypes.UserReference{{ID: company.Admin.UserID, Name: "Ana Admin"}, {ID: technician.UserID, Name: "Tiago Technician"}},
		apitest.Decode[apitypes.AuditUserList](company.Admin.Get(company.Path+"/audit-log/users"), http.StatusOK).Items)
}

func TestAuditLog_RefusesTechnician(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	technician := company.CreateTechnician()

	for _, path := range []string{"/audit-log", "/audit-log/users", "/audit-log/verification"} {
		technician.Get(company.Path+path).RequireError(http.StatusForbidden, "forbidden")
	}
}
