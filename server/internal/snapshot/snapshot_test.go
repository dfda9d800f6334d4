package snapshot_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// replica keeps a copy of one unit from pages of two employees, as a phone does.
type replica struct {
	company   *apitest.Company
	unitID    string
	cursor    string
	filesByID map[string]apitypes.PpeFile
}

func newReplica(company *apitest.Company) *replica {
	return &replica{company: company, unitID: company.UnitID}
}

func (r *replica) pullPage() apitypes.SnapshotPage {
	path := r.company.Path + "/snapshot?limit=2&unitId=" + r.unitID
	if r.cursor != "" {
		path += "&cursor=" + r.cursor
	}
	page := apitest.Decode[apitypes.SnapshotPage](r.company.Admin.Get(path), http.StatusOK)
	if page.IsReset {
		r.filesByID = map[string]apitypes.PpeFile{}
	}
	for _, file := range page.PpeFiles {
		r.filesByID[file.Employee.ID] = file
	}
	for _, employeeID := range page.RemovedEmployeeIds {
		delete(r.filesByID, employeeID)
	}
	r.cursor = page.Cursor
	return page
}

func (r *replica) pullAll() *replica {
	for hasMore := true; hasMore; {
		hasMore = r.pullPage().HasMore
	}
	return r
}

func TestGetPage_SendsNothingWithoutChanges(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	company.CreateEmployee("Maria")
	client := newReplica(company).pullAll()
	cursor := client.cursor

	assert.Equal(t, apitypes.SnapshotPage{
		Cursor: cursor, ServerTime: apitest.StartTime, PpeFiles: []apitypes.PpeFile{}, RemovedEmployeeIds: []string{},
	}, client.pullPage())
}

func TestGetPage_SendsReferenceDataOncePerChange(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	for range 3 {
		company.CreateEmployee("Maria")
	}
	item := company.CreateItem()
	client := newReplica(company)

	assert.Equal(t, []apitypes.PpeItem{item}, client.pullPage().ReferenceData.PpeItems)
	assert.Nil(t, client.pullPage().ReferenceData)
	company.UpdateItem(item.ID, object{"name": "Mittens"})
	assert.Equal(t, "Mittens", client.pullPage().ReferenceData.PpeItems[0].Name)
}

func TestGetPage_ResendsKitsAfterKitChange(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	entry := apitest.NewKitEntry(company.CreateItem().ID)
	client := newReplica(company).pullAll()

	kit := company.CreateKit("Welder", entry)

	assert.Equal(t, []apitypes.Kit{kit}, client.pullPage().ReferenceData.Kits)
}

func TestGetPage_ResendsOnlyTheEmployeeOfEachWrite(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	company.CreateEmployee("Bruno")
	employee, itemID := company.CreateEmployee("Maria"), company.CreateItem().ID
	client := newReplica(company).pullAll()
	assertResent := func(operation string) {
		assert.Equal(t, []apitypes.PpeFile{company.GetPpeFile(employee.ID)}, client.pullPage().PpeFiles, operation)
	}

	delivery := company.CreateDelivery(employee.ID, apitest.NewLineInput(itemID, object{"size": "M"}))
	assertResent("delivery")
	ppeReturn := company.CreateReturn(delivery.Lines[0].ID, 1)
	assertResent("return")
	company.PostVoid("/returns/" + ppeReturn.ID).RequireStatus(http.StatusOK)
	assertResent("voided return")
	company.PostVoid("/deliveries/" + delivery.ID).RequireStatus(http.StatusOK)
	assertResent("voided delivery")
	company.CreateStatusChange(employee.ID, "on_leave", "2027-03-01")
	assertResent("status change")
	company.UpdateEmployee(employee, object{"name": "Maria Lima"}).RequireStatus(http.StatusOK)
	assertResent("edit")
}

func TestGetPage_RemovesOnlyEmployeesWhoAreStillElsewhere(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	moved, movedBack := company.CreateEmployee("Maria"), company.CreateEmployee("Bruno")
	toOtherUnit := object{"unitId": company.CreateUnit("Plant 2")}
	client := newReplica(company).pullAll()

	company.UpdateEmployee(moved, toOtherUnit).RequireStatus(http.StatusOK)
	company.UpdateEmployee(movedBack, toOtherUnit).RequireStatus(http.StatusOK)
	company.UpdateEmployee(movedBack, nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{moved.ID}, client.pullPage().RemovedEmployeeIds)
}

func TestGetPage_PagesThroughEqualChangeSequences(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	for range 5 {
		company.CreateEmployee("Maria")
	}
	require.NoError(t, server.DB.Exec("UPDATE employees SET change_sequence = 2 WHERE company_id = ?", company.ID).Error)

	assert.Len(t, newReplica(company).pullAll().filesByID, 5)
}

func TestGetPage_ConvergesUnderConcurrentWrites(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	itemID, unitIDs := company.CreateItem().ID, []string{company.UnitID, company.CreateUnit("Plant 2")}
	client := newReplica(company)
	employees := make([]apitypes.Employee, 8)
	var writers sync.WaitGroup
	for index := range employees {
		writers.Go(func() {
			employees[index] = company.CreateEmployee("Maria")
			for step := range 4 {
				company.CreateDelivery(employees[index].ID, apitest.NewLineInput(itemID))
				company.UpdateEmployee(employees[index], object{"unitId": unitIDs[(index+step+1)%2]}).RequireStatus(http.StatusOK)
			}
		})
	}
	done := make(chan struct{})
	go func() { writers.Wait(); close(done) }()

	for isWriting := true; isWriting; {
		select {
		case <-done:
			isWriting = false
		default:
			client.pullPage()
		}
	}

	expected := map[string]apitypes.PpeFile{}
	for index := 0; index < len(employees); index += 2 {
		expected[employees[index].ID] = company.GetPpeFile(employees[index].ID)
	}
	assert.Equal(t, expected, client.pullAll().filesByID)
}

func TestGetPage_ResetsAfterDatabaseRestore(t *testing.T) {
	for name, writeCountAfterRestore := range map[string]int{"head behind cursor": 0, "head at cursor": 1, "head past cursor": 2} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			company := server.CreateCompany()
			var backupHead model.AuditHead
			require.NoError(t, server.DB.Where("company_id = ?", company.ID).Take(&backupHead).Error)
			company.CreateEmployee("Maria")
			client := newReplica(company).pullAll()

			require.NoError(t, server.DB.Exec("DELETE FROM employees WHERE company_id = ?", company.ID).Error)
			require.NoError(t, server.DB.Exec("DELETE FROM audit_entries WHERE company_id = ? AND sequence > ?", company.ID, backupHead.Sequence).Error)
			require.NoError(t, server.DB.Updates(&backupHead).Error)
			for range writeCountAfterRestore {
				company.CreateEmployee("Bruno")
			}

			assert.True(t, client.pullPage().IsReset)
			assert.Len(t, client.filesByID, writeCountAfterRestore)
		})
	}
}

func TestGetPage_ResetsForCursorOfAnotherUnit(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	client := newReplica(company).pullAll()

	client.unitID = company.CreateUnit("Plant 2")

	assert.True(t, client.pullPage().IsReset)
}

func TestGetPage_RequiresUnitAboveEmployeeLimit(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	employees := make([]model.Employee, 5000)
	for index := range employees {
		employees[index] = model.Employee{
			CompanyID: company.ID, ID: model.NewID(), UnitID: company.UnitID, RegistrationKey: model.NewID(),
			Status: apitypes.EmployeeStatusActive, CreatedAt: apitest.StartTime,
		}
	}
	require.NoError(t, server.DB.CreateInBatches(employees, 1000).Error)
	company.Admin.Get(company.Path + "/snapshot").RequireStatus(http.StatusOK)

	company.CreateEmployee("Maria")

	company.Admin.Get(company.Path+"/snapshot").RequireFieldError("unitId", "Choose a unit: this company has more than 5000 employees")
}
