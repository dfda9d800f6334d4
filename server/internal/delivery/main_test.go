package delivery_test

import (
	"net/http"
	"sync"
	"testing"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/httpapi"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a company with one employee and Gloves, which are due 30 days after delivery.
type fixture struct {
	*apitest.Company

	server   *apitest.Server
	employee apitypes.Employee
	glovesID string
}

func newFixture(t *testing.T, options ...func(*httpapi.Dependencies)) fixture {
	t.Helper()
	server := apitest.NewServer(t, options...)
	company := server.CreateCompany()
	return fixture{
		Company: company, server: server, employee: company.CreateEmployee("João Silva"),
		glovesID: company.CreateItem(object{"replaceIntervalDays": 30}).ID,
	}
}

// newInput returns a delivery of one pair of gloves.
func (f fixture) newInput(overrides ...object) object {
	return apitest.Merge(f.server.NewDeliveryInput(f.employee.ID, apitest.NewLineInput(f.glovesID)), overrides...)
}

func (f fixture) postDelivery(body any) apitest.Response {
	return f.Admin.Post(f.Path+"/deliveries", body)
}

func (f fixture) postSignedDelivery(signature []byte, overrides ...object) apitest.Response {
	input := apitest.Merge(f.newInput(overrides...), object{"confirmMethod": "onsite"})
	return f.postDelivery(f.server.NewSignedDeliveryBody(input, signature))
}

func (f fixture) deliverGloves(overrides ...object) apitypes.DeliveryLine {
	return f.CreateDelivery(f.employee.ID, apitest.NewLineInput(f.glovesID, overrides...)).Lines[0]
}

func (f fixture) getDelivery(deliveryID string) apitypes.Delivery {
	return apitest.Decode[apitypes.Delivery](f.Admin.Get(f.Path+"/deliveries/"+deliveryID), http.StatusOK)
}

// reloadLine requires line to be the first of its delivery.
func (f fixture) reloadLine(line apitypes.DeliveryLine) apitypes.DeliveryLine {
	return f.getDelivery(line.DeliveryID).Lines[0]
}

// sendConcurrently calls send requestCount times at once and counts the responses by status.
func sendConcurrently(requestCount int, send func() apitest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send().Status })
	}
	group.Wait()
	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}
