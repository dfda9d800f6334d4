package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

func TestCreateReturn_ClosesLineWhenNothingIsLeft(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves(object{"quantity": 3})

	f.CreateReturn(line.ID, 1)
	assert.Equal(t, 2, f.GetPpeFile(f.employee.ID).LinesInUse[0].RemainingQuantity)
	f.CreateReturn(line.ID, 2)

	closed := f.reloadLine(line)
	assert.Equal(t, apitypes.LineStateReturned, closed.State)
	assert.Equal(t, new(apitypes.ReturnReasonWorn), closed.CloseReason)
	assert.Equal(t, &apitest.StartTime, closed.ClosedAt)
	assert.Empty(t, f.GetPpeFile(f.employee.ID).LinesInUse)
}

func TestCreateReturn_RejectsInvalidField(t *testing.T) {
	f := newFixture(t)
	input := f.server.NewReturnInput(f.deliverGloves(object{"quantity": 2}).ID, 1)
	for _, testCase := range []struct {
		path            string
		value           any
		expectedMessage string
	}{
		{"quantity", 3, "Only 2 left in use"},
		{"returnedAt", "2027-03-01T14:59:59Z", "The return can't be dated before its delivery"},
		{"returnedAt", "2027-03-02T15:00:01Z", "The date can't be in the future"},
		{"lineId", model.NewID(), "This item was not found in the employee's PPE file"},
	} {
		f.Admin.Post(f.Path+"/returns", apitest.Merge(input, object{testCase.path: testCase.value})).
			RequireFieldError(testCase.path, testCase.expectedMessage)
	}
}

func TestCreateReturn_NamesWhoClosedTheLine(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves()
	f.CreateReturn(line.ID, 1)

	refusal := f.CreateTechnician().Post(f.Path+"/returns", f.server.NewReturnInput(line.ID, 1)).
		RequireError(http.StatusUnprocessableEntity, "line_closed")

	assert.Equal(t, "Ana Admin already recorded the return or replacement of Gloves on 1 Mar 2027, 12:00.", refusal.Message)
}

func TestCreateReturn_NeverExceedsQuantityUnderConcurrency(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves(object{"quantity": 3})

	countsByStatus := sendConcurrently(8, func() apitest.Response {
		return f.Admin.Post(f.Path+"/returns", f.server.NewReturnInput(line.ID, 1))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusUnprocessableEntity: 5}, countsByStatus)
}

func TestCreateReturn_DropsConditionOfLostItem(t *testing.T) {
	f := newFixture(t)

	response := f.Admin.Post(f.Path+"/returns", apitest.Merge(f.server.NewReturnInput(f.deliverGloves().ID, 1), object{"reason": "lost"}))

	assert.Nil(t, apitest.Decode[apitypes.PpeReturn](response, http.StatusCreated).Condition)
}

func TestCreateReturn_AcceptsTerminatedEmployee(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves()
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-01")

	assert.Equal(t, line.ID, f.CreateReturn(line.ID, 1).LineID)
}
