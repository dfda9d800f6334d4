package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

func TestCreateDelivery_CalculatesDueDateFromLocalDate(t *testing.T) {
	f := newFixture(t)

	response := f.postDelivery(f.newInput(object{"deliveredAt": "2027-03-01T22:30:00-03:00"}))

	assert.Equal(t, "2027-03-31", apitest.Decode[apitypes.Delivery](response, http.StatusCreated).Lines[0].DueReplaceDate.String())
}

func TestCreateDelivery_RespondsWithTheStoredRecord(t *testing.T) {
	f := newFixture(t)
	lines := []object{
		apitest.NewLineInput(f.glovesID, object{"size": "M", "lot": "L-7", "productExpiry": "2027-03-10", "quantity": 3}),
		apitest.NewReplacementInput(f.deliverGloves(), object{"condition": "unusable"}),
	}

	created := apitest.Decode[apitypes.Delivery](f.postSignedDelivery(f.server.NewSignatureImage(),
		object{"lines": lines, "lat": -23.55052, "lng": -46.633308, "deliveredAt": "2027-03-01T12:00:00.9996-03:00"}), http.StatusCreated)

	assert.Equal(t, f.getDelivery(created.ID), created)
	assert.Nil(t, created.LocationNote)
}

func TestCreateDelivery_ListsOnlineDeliveryAsPending(t *testing.T) {
	f := newFixture(t)

	delivery := f.CreateDelivery(f.employee.ID, apitest.NewLineInput(f.glovesID), apitest.NewLineInput(f.glovesID, object{"quantity": 2}))

	assert.Equal(t, []apitypes.UnconfirmedDelivery{{
		ID: delivery.ID, DeliveredAt: apitest.StartTime, ConfirmState: "pending", Revision: 1, AcknowledgementVersion: 1,
		AcknowledgementText: delivery.Acknowledgement.Text,
		RecordedBy:          apitypes.UserReference{ID: f.Admin.UserID, Name: "Ana Admin"},
		Lines: []apitypes.DeliveredItem{
			{ID: delivery.Lines[0].ID, PpeItemID: f.glovesID, ItemName: "Gloves", CertificateNo: "12345", Quantity: 1},
			{ID: delivery.Lines[1].ID, PpeItemID: f.glovesID, ItemName: "Gloves", CertificateNo: "12345", Quantity: 2},
		},
	}}, f.GetPpeFile(f.employee.ID).UnconfirmedDeliveries)
}

func TestCreateDelivery_NotesMissingLocationInRequestLanguage(t *testing.T) {
	f := newFixture(t)

	delivery := apitest.Decode[apitypes.Delivery](f.postDelivery(f.newInput(object{"lat": nil, "lng": nil})), http.StatusCreated)
	f.Admin.Header.Set("Accept-Language", "pt-BR")

	assert.Equal(t, new("Location not captured"), delivery.LocationNote)
	assert.Equal(t, new("Localização não registrada"), f.getDelivery(delivery.ID).LocationNote)
}

func TestCreateDelivery_RejectsTerminatedEmployee(t *testing.T) {
	f := newFixture(t)
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-01")

	refusal := f.postDelivery(f.newInput()).RequireError(http.StatusUnprocessableEntity, "employee_terminated")

	assert.Equal(t, "Employee is terminated", refusal.Message)
}

func TestCreateDelivery_AcceptsEmployeeOnLeave(t *testing.T) {
	f := newFixture(t)
	f.CreateStatusChange(f.employee.ID, "on_leave", "2027-03-01")

	f.postDelivery(f.newInput()).RequireStatus(http.StatusCreated)
}

func TestCreateDelivery_RejectsInvalidFieldAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	withLine := func(override object) object {
		return object{"lines": []object{apitest.NewLineInput(f.glovesID, override)}}
	}
	for _, testCase := range []struct {
		override              object
		path, expectedMessage string
	}{
		{withLine(object{"quantity": 0}), "lines.0.quantity", "Enter a number from 1 to 99"},
		{withLine(object{"quantity": 100}), "lines.0.quantity", "Enter a number from 1 to 99"},
		{withLine(object{"ppeItemId": model.NewID()}), "lines.0.ppeItemId", "This item is not in the catalog"},
		{object{"employeeId": model.NewID()}, "employeeId", "This employee was not found"},
		{object{"deliveredAt": "2027-03-02T15:00:01Z"}, "deliveredAt", "The date can't be in the future"},
		{object{"acknowledgementVersion": 2}, "acknowledgementVersion", "This value is not valid"},
		{object{"lat": 10}, "lng", "This field is required"},
		{object{"confirmMethod": "onsite"}, "signature", "Ask the employee to sign"},
	} {
		f.postDelivery(f.newInput(testCase.override)).RequireFieldError(testCase.path, testCase.expectedMessage)
	}
	assert.Empty(t, f.ListTimelineEntries(f.employee.ID))
}

func TestCreateDelivery_AcceptsArchivedItemOnlyBeforeArchiving(t *testing.T) {
	f := newFixture(t)
	f.UpdateItem(f.glovesID, object{"archived": true})

	f.postDelivery(f.newInput()).RequireFieldError("lines.0.ppeItemId", "Gloves is archived and can't be delivered")
	f.postDelivery(f.newInput(object{"deliveredAt": "2027-03-01T14:59:00Z"})).RequireStatus(http.StatusCreated)
}

func TestCreateDelivery_StoresDisplayedNameAndCertificate(t *testing.T) {
	f := newFixture(t)

	line := f.reloadLine(f.deliverGloves(object{"itemName": "Nitrile gloves", "certificateNo": ""}))

	assert.Equal(t, "Nitrile gloves", line.ItemName)
	assert.Empty(t, line.CertificateNo)
}

func TestCreateDelivery_IsUnchangedByLaterEdits(t *testing.T) {
	f := newFixture(t)
	delivery := f.CreateDelivery(f.employee.ID, apitest.NewLineInput(f.glovesID))

	f.UpdateItem(f.glovesID, object{"name": "Boots", "category": "feet", "certificateNo": "9", "replaceIntervalDays": 5})
	f.UpdateEmployee(f.employee, object{"jobTitle": "Foreman", "unitId": f.CreateUnit("Plant 2")}).RequireStatus(http.StatusOK)

	assert.Equal(t, delivery, f.getDelivery(delivery.ID))
}

func TestCreateDelivery_DefaultsToSizeOfLatestDelivery(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves(object{"size": "L"})
	f.postDelivery(f.newInput(object{
		"deliveredAt": "2027-01-01T12:00:00Z", "lines": []object{apitest.NewLineInput(f.glovesID, object{"size": "S"})},
	})).RequireStatus(http.StatusCreated)

	assert.Equal(t, new("L"), f.deliverGloves().Size)
}

func TestGetDelivery_AllowsOnlyItsOwnEmployee(t *testing.T) {
	f := newFixture(t)
	path := f.Path + "/deliveries/" + f.deliverGloves().DeliveryID

	f.CreateEmployeeAccount(f.employee.ID).Get(path).RequireStatus(http.StatusOK)
	f.CreateEmployeeAccount(f.CreateEmployee("Maria").ID).Get(path).RequireError(http.StatusForbidden, "forbidden")
}
