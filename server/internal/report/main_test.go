package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/pdftest"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

type fixture struct {
	*apitest.Company

	t        *testing.T
	server   *apitest.Server
	employee apitypes.Employee
	itemID   string
}

// newFixture sets the clock to 22:30 on 1 March in São Paulo, which is 2 March in UTC.
func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	server.SetTime(time.Date(2027, time.March, 2, 1, 30, 0, 0, time.UTC))
	company := server.CreateCompany()
	return fixture{
		Company: company, t: t, server: server, employee: company.CreateEmployee("João Silva"),
		itemID: company.CreateItem(object{"replaceIntervalDays": 30}).ID,
	}
}

func (f fixture) newLine(overrides ...object) object {
	return apitest.NewLineInput(f.itemID, overrides...)
}

func (f fixture) createDelivery(overrides object) apitypes.Delivery {
	input := apitest.Merge(f.server.NewDeliveryInput(f.employee.ID, f.newLine()), overrides)
	return apitest.Decode[apitypes.Delivery](f.Admin.Post(f.Path+"/deliveries", input), http.StatusCreated)
}

func (f fixture) createSignedDelivery(overrides ...object) apitypes.Delivery {
	input := apitest.Merge(f.server.NewDeliveryInput(f.employee.ID, f.newLine()), append(overrides, object{"confirmMethod": "onsite"})...)
	body := f.server.NewSignedDeliveryBody(input, f.server.NewSignatureImage())
	return apitest.Decode[apitypes.Delivery](f.Admin.Post(f.Path+"/deliveries", body), http.StatusCreated)
}

func (f fixture) downloadPDF(path string) []byte {
	response := f.Admin.Get(f.Path + path)
	response.RequireStatus(http.StatusOK)
	return response.Body
}

func (f fixture) getPpeFilePath() string {
	return "/employees/" + f.employee.ID + "/ppe-file.pdf"
}

func (f fixture) readPpeFile() string {
	return pdftest.ReadText(f.t, f.downloadPDF(f.getPpeFilePath()))
}

func (f fixture) executeSQL(statement string) {
	require.NoError(f.t, f.server.DB.Exec(statement, f.ID).Error)
}
