package compliance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
)

func parseDate(t *testing.T, text string) *civil.Date {
	t.Helper()
	date, err := civil.ParseDate(text)
	require.NoError(t, err)
	return &date
}

func TestMissingPpe_NamesTheKitGapsOfAnEmployee(t *testing.T) {
	f := newFixture(t)
	f.CreateKit("Welder", apitest.NewKitEntry(f.CreateItem(object{"name": "Mask"}).ID), apitest.NewKitEntry(f.glovesID),
		apitest.NewKitEntry(f.CreateItem(object{"name": "Boots"}).ID))
	f.deliverGloves("2027-03-01T10:00:00Z")

	assert.Equal(t, []string{"Mask, Boots"}, f.listSubjects("missing_ppe"))
}

func TestOverdueReplacement_StartsTheDayAfterTheDueDate(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves("2027-02-19T15:00:00Z")
	delivery := f.deliverGloves("2027-02-18T15:00:00Z")

	assert.Equal(t, []apitypes.ComplianceFinding{{
		ID: delivery.Lines[0].ID, Kind: "overdue_replacement", EmployeeID: &f.employeeID, EmployeeName: new("João"), UnitID: &f.UnitID,
		DeliveryID: &delivery.ID, PpeItemID: &f.glovesID, Subject: "Gloves", Date: parseDate(t, "2027-02-28"), LateDayCount: new(1),
	}}, f.listFindings("overdue_replacement"))
}

func TestLateReplacement_CountsDaysInTheCompanyTimeZone(t *testing.T) {
	f := newFixture(t)
	for _, replacedAt := range []string{"2027-02-12T01:30:00Z", "2027-02-15T01:30:00Z"} {
		f.deliver(replacedAt, apitest.NewReplacementInput(f.deliverGloves("2027-02-01T15:00:00Z").Lines[0]))
	}

	findings := f.listFindings("late_replacement")

	require.Len(t, findings, 1)
	assert.Equal(t, new(3), findings[0].LateDayCount)
}

func TestLateReplacement_ExcludesLineThatFellDueAfterTermination(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves("2027-02-01T15:00:00Z").Lines[0]
	f.CreateStatusChange(f.employeeID, "terminated", "2027-02-05")
	f.CreateReturn(line.ID, 1)

	assert.Empty(t, f.listFindings("late_replacement"))
}

func TestUnconfirmedDelivery_IncludesEmployeeWhoLeftTheUnitLater(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves("2027-02-01T15:00:00Z")
	f.UpdateEmployee(f.GetPpeFile(f.employeeID).Employee, object{"unitId": f.CreateUnit("Plant 2")})
	f.scope = object{"unitIds": []string{f.UnitID}, "fromDate": "2027-02-01", "toDate": "2027-02-28"}

	assert.Len(t, f.listFindings("unconfirmed_delivery"), 1)
}

func TestLateReplacement_ExcludesLineClosedOutsideThePeriod(t *testing.T) {
	f := newFixture(t)
	f.deliver("2026-12-20T15:00:00Z", apitest.NewReplacementInput(f.deliverGloves("2026-12-01T15:00:00Z").Lines[0]))

	assert.Empty(t, f.listFindings("late_replacement"))
}

func TestUnconfirmedDelivery_BoundsThePeriodInTheCompanyTimeZone(t *testing.T) {
	f := newFixture(t)
	f.scope = object{"fromDate": "2027-02-10", "toDate": "2027-02-10"}
	for _, deliveredAt := range []string{"2027-02-10T02:59:59Z", "2027-02-10T03:00:00Z", "2027-02-11T02:59:59Z", "2027-02-11T03:00:00Z"} {
		f.deliverGloves(deliveredAt)
	}

	findings := f.listFindings("unconfirmed_delivery")

	require.Len(t, findings, 2)
	assert.Equal(t, []string{"2027-02-10", "2027-02-10"}, []string{findings[0].Date.String(), findings[1].Date.String()})
}

func TestUnconfirmedDelivery_ExcludesPriorRecord(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves("2027-02-25T15:00:00Z", object{"confirmMethod": "prior_record"})

	assert.Empty(t, f.getNonZeroCounts())
}

func TestDisputedDelivery_NamesItsItems(t *testing.T) {
	f := newFixture(t)
	delivery := f.CreateDelivery(f.employeeID, apitest.NewLineInput(f.glovesID), apitest.NewLineInput(f.CreateItem(object{"name": "Boots"}).ID))
	f.CreateEmployeeAccount(f.employeeID).
		Post(f.Path+"/deliveries/"+delivery.ID+"/dispute", object{"revision": 1, "note": "Too small"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Gloves, Boots"}, f.listSubjects("disputed_delivery"))
	assert.Empty(t, f.listFindings("unconfirmed_delivery"))
}

func TestNotReturned_ReplacesOverdueAndExcludesDisposables(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves("2027-02-01T15:00:00Z")
	f.deliver("2027-02-01T15:00:00Z", apitest.NewLineInput(f.CreateItem(object{"name": "Ear plugs", "disposable": true}).ID))
	f.CreateStatusChange(f.employeeID, "terminated", "2027-02-20")

	findings := f.listFindings("not_returned")

	require.Len(t, findings, 1)
	assert.Equal(t, "Gloves", findings[0].Subject)
	assert.Equal(t, parseDate(t, "2027-02-20"), findings[0].Date)
	assert.Empty(t, f.listFindings("overdue_replacement"))
}

func TestExpiredCertificate_ListsAnItemInUseOnce(t *testing.T) {
	f := newFixture(t)
	f.CreateItem(object{"name": "Unused", "certificateExpiry": "2027-02-28"})
	expiredID := f.CreateItem(object{"name": "Expired", "certificateExpiry": "2027-02-28"}).ID
	for _, itemID := range []string{expiredID, expiredID, f.CreateItem(object{"certificateExpiry": "2027-03-01"}).ID} {
		f.CreateDelivery(f.employeeID, apitest.NewLineInput(itemID))
	}

	assert.Equal(t, []string{"Expired"}, f.listSubjects("expired_certificate"))
}

func TestMissingCertificate_ReadsTheCertificateOfTheLine(t *testing.T) {
	f := newFixture(t)
	uniformID := f.CreateItem(object{"name": "Uniform", "certificateNo": ""}).ID
	f.deliver("2026-12-01T15:00:00Z", apitest.NewLineInput(uniformID))
	f.CreateDelivery(f.employeeID, apitest.NewLineInput(uniformID), apitest.NewLineInput(f.glovesID))
	f.UpdateItem(uniformID, object{"name": "Uniform", "certificateNo": "9"})

	assert.Equal(t, []string{"Uniform"}, f.listSubjects("missing_certificate"))
}

func TestExpiredDocument_ExcludesArchivedValidAndOutOfScopeDocuments(t *testing.T) {
	f := newFixture(t)
	expiryDate, otherUnitID := parseDate(t, "2027-02-28"), f.CreateUnit("Plant 2")
	maria := apitest.Decode[apitypes.Employee](f.Admin.Post(f.Path+"/employees", object{
		"name": "Maria", "registrationNo": "2", "jobTitle": "Welder", "unitId": otherUnitID, "hireDate": "2020-01-01",
	}), http.StatusCreated)
	for _, document := range []model.Document{
		{Title: "Company", OwnerKind: "company", ExpiryDate: expiryDate},
		{Title: "Unit", OwnerKind: "unit", UnitID: &f.UnitID, ExpiryDate: expiryDate},
		{Title: "Employee", OwnerKind: "employee", EmployeeID: &f.employeeID, ExpiryDate: expiryDate},
		{Title: "Other unit", OwnerKind: "unit", UnitID: &otherUnitID, ExpiryDate: expiryDate},
		{Title: "Other employee", OwnerKind: "employee", EmployeeID: &maria.ID, ExpiryDate: expiryDate},
		{Title: "Archived", OwnerKind: "company", ExpiryDate: expiryDate, Archived: true},
		{Title: "Valid", OwnerKind: "company", ExpiryDate: parseDate(t, "2027-03-01")},
	} {
		f.createDocument(document)
	}
	period := f.scope

	for _, selection := range []object{{"unitIds": []string{f.UnitID}}, {"employeeId": f.employeeID}} {
		f.scope = apitest.Merge(period, selection)

		assert.ElementsMatch(t, []string{"Company", "Unit", "Employee"}, f.listSubjects("expired_document"))
	}
}

func TestSearchFindings_ExcludesVoidedDelivery(t *testing.T) {
	f := newFixture(t)
	itemID := f.CreateItem(object{"certificateNo": "", "certificateExpiry": "2027-01-01", "replaceIntervalDays": 5}).ID
	delivery := f.deliver("2027-02-01T15:00:00Z", apitest.NewLineInput(itemID))
	require.Len(t, f.getNonZeroCounts(), 4)

	f.PostVoid("/deliveries/" + delivery.ID).RequireStatus(http.StatusOK)

	assert.Empty(t, f.getNonZeroCounts())
}
