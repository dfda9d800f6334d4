package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func TestCreateDelivery_StoresOneOfTenConcurrentSubmissions(t *testing.T) {
	f := newFixture(t)
	body := f.server.NewSignedDeliveryBody(f.newInput(object{"confirmMethod": "onsite"}), f.server.NewSignatureImage())

	countsByStatus := sendConcurrently(10, func() apitest.Response { return f.postDelivery(body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 9}, countsByStatus)
	assert.Len(t, f.ListTimelineEntries(f.employee.ID), 1)
}

func TestCreateDelivery_AnswersRepetitionBeforeEvaluatingRules(t *testing.T) {
	f := newFixture(t)
	input := f.newInput()
	created := apitest.Decode[apitypes.Delivery](f.postDelivery(input), http.StatusCreated)
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-01")
	f.Admin.Patch(f.Path, object{"archived": true}).RequireStatus(http.StatusOK)

	assert.Equal(t, created, apitest.Decode[apitypes.Delivery](f.postDelivery(input), http.StatusOK))
}

func TestCreateDelivery_RejectsReusedIDAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves(object{"quantity": 2})
	ppeReturn := f.CreateReturn(line.ID, 1)
	repeatedLine := apitest.NewLineInput(f.glovesID)

	for _, override := range []object{
		{"id": line.DeliveryID},
		{"lines": []object{apitest.NewLineInput(f.glovesID, object{"id": line.ID})}},
		{"lines": []object{repeatedLine, repeatedLine}},
		{"lines": []object{apitest.NewReplacementInput(line, object{"returnId": ppeReturn.ID})}},
	} {
		f.postDelivery(f.newInput(override)).RequireError(http.StatusConflict, "id_conflict")
	}
	assert.Len(t, f.ListTimelineEntries(f.employee.ID), 2)
	assert.Equal(t, 1, f.reloadLine(line).RemainingQuantity)
}

func TestCreateReturn_StoresOneOfTenConcurrentSubmissions(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves(object{"quantity": 3})
	input := f.server.NewReturnInput(line.ID, 1)

	countsByStatus := sendConcurrently(10, func() apitest.Response { return f.Admin.Post(f.Path+"/returns", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 9}, countsByStatus)
	assert.Equal(t, 2, f.reloadLine(line).RemainingQuantity)
}

func TestCreateReturn_RejectsReusedID(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves(object{"quantity": 5})
	replacement := f.CreateDelivery(f.employee.ID, apitest.NewReplacementInput(line, object{"quantity": 1}))

	for _, returnID := range []string{f.CreateReturn(line.ID, 1).ID, replacement.Lines[0].ReplacedReturn.ID} {
		f.Admin.Post(f.Path+"/returns", apitest.Merge(f.server.NewReturnInput(line.ID, 2), object{"id": returnID})).
			RequireError(http.StatusConflict, "id_conflict")
	}
}
