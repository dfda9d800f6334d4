package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func TestReplacement_ClosesOldLineAndOpensAnotherItem(t *testing.T) {
	f := newFixture(t)
	oldLine := f.deliverGloves(object{"quantity": 2})
	input := apitest.Merge(apitest.NewReplacementInput(oldLine), object{"ppeItemId": f.CreateItem(object{"name": "Mittens"}).ID})

	newLine := f.CreateDelivery(f.employee.ID, input).Lines[0]

	closed := f.reloadLine(oldLine)
	assert.Equal(t, apitypes.LineStateReplaced, closed.State)
	assert.Equal(t, &newLine.ID, closed.ReplacedByLineID)
	assert.Equal(t, 2, newLine.ReplacedReturn.Quantity)
	linesInUse := f.GetPpeFile(f.employee.ID).LinesInUse
	require.Len(t, linesInUse, 1)
	assert.Equal(t, "Mittens", linesInUse[0].ItemName)
}

func TestReplacement_ReturnsAtMostTheRemainingQuantity(t *testing.T) {
	f := newFixture(t)
	oldLine := f.deliverGloves(object{"quantity": 3})
	newInput := func() object { return apitest.NewReplacementInput(oldLine, object{"quantity": 2}) }

	lines := f.CreateDelivery(f.employee.ID, newInput(), newInput(), newInput()).Lines

	assert.Equal(t, 2, lines[0].ReplacedReturn.Quantity)
	assert.Equal(t, 1, lines[1].ReplacedReturn.Quantity)
	assert.Nil(t, lines[2].ReplacedReturn)
}

func TestReplacement_BecomesPlainDeliveryWhenLineIsClosed(t *testing.T) {
	f := newFixture(t)
	oldLine := f.deliverGloves()
	f.CreateReturn(oldLine.ID, 1)

	newLine := f.CreateDelivery(f.employee.ID, apitest.NewReplacementInput(oldLine)).Lines[0]

	assert.Nil(t, newLine.ReplacedReturn)
	assert.Equal(t, apitypes.LineStateReturned, f.reloadLine(oldLine).State)
}

func TestReplacement_RejectsLineOfAnotherEmployee(t *testing.T) {
	f := newFixture(t)

	f.postDelivery(f.server.NewDeliveryInput(f.CreateEmployee("Maria").ID, apitest.NewReplacementInput(f.deliverGloves()))).
		RequireFieldError("lines.0.replacedLine.lineId", "This item was not found in the employee's PPE file")
}

func TestReplacement_RejectsDateBeforeOldDelivery(t *testing.T) {
	f := newFixture(t)
	lines := []object{apitest.NewReplacementInput(f.deliverGloves())}

	f.postDelivery(f.newInput(object{"deliveredAt": "2027-02-28T15:00:00Z", "lines": lines})).
		RequireError(http.StatusUnprocessableEntity, "replacement_before_delivery")
}
