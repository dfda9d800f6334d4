package export_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/export"
	"gearproof/server/internal/model"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a company and the export worker of its server.
type fixture struct {
	*apitest.Company

	t       *testing.T
	server  *apitest.Server
	service *export.Service
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	return fixture{Company: server.CreateCompany(), t: t, server: server, service: server.NewExportService()}
}

func (f fixture) postExport(scopeOverrides ...object) apitest.Response {
	f.t.Helper()
	return f.Admin.Post(f.Path+"/exports", apitest.NewExportInput(scopeOverrides...))
}

func (f fixture) getExport(exportID string) apitypes.AuditExport {
	f.t.Helper()
	return apitest.Decode[apitypes.AuditExport](f.Admin.Get(f.Path+"/exports/"+exportID), http.StatusOK)
}

func (f fixture) download(exportID string) apitest.Response {
	f.t.Helper()
	return f.Admin.Get(f.Path + "/exports/" + exportID + "/file")
}

// buildArchive returns the files of the export for input, by path.
func (f fixture) buildArchive(input object) map[string][]byte {
	f.t.Helper()
	exportID := f.QueueExport(input).ID
	f.BuildExport(exportID)
	response := f.download(exportID)
	response.RequireStatus(http.StatusOK)
	reader, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(f.t, err)
	files := map[string][]byte{}
	for _, file := range reader.File {
		files[file.Name], err = fs.ReadFile(reader, file.Name)
		require.NoError(f.t, err)
	}
	return files
}

func (f fixture) createEmployee(name, registrationNo, unitID string) string {
	f.t.Helper()
	return apitest.Decode[apitypes.Employee](f.Admin.Post(f.Path+"/employees", object{
		"name": name, "registrationNo": registrationNo, "jobTitle": "Welder", "unitId": unitID, "hireDate": "2020-01-01",
	}), http.StatusCreated).ID
}

func (f fixture) deliverAt(employeeID, ppeItemID, deliveredAt string) apitypes.Delivery {
	f.t.Helper()
	input := apitest.Merge(f.server.NewDeliveryInput(employeeID, apitest.NewLineInput(ppeItemID)), object{"deliveredAt": deliveredAt})
	return apitest.Decode[apitypes.Delivery](f.Admin.Post(f.Path+"/deliveries", input), http.StatusCreated)
}

func (f fixture) returnAt(lineID, returnedAt string) {
	f.t.Helper()
	f.Admin.Post(f.Path+"/returns", apitest.Merge(f.server.NewReturnInput(lineID, 1), object{"returnedAt": returnedAt})).
		RequireStatus(http.StatusCreated)
}

// readColumn returns the cells under title in a sheet of Records.xlsx.
func (f fixture) readColumn(files map[string][]byte, sheet, title string) []string {
	f.t.Helper()
	workbook, err := excelize.OpenReader(bytes.NewReader(files["Records.xlsx"]), excelize.Options{ShortDatePattern: "yyyy-mm-dd"})
	require.NoError(f.t, err)
	defer workbook.Close()
	columns, err := workbook.GetCols(sheet)
	require.NoError(f.t, err)
	for _, column := range columns {
		if column[0] == title {
			return column[1:]
		}
	}
	return nil
}

func (f fixture) readHead() model.AuditHead {
	f.t.Helper()
	var head model.AuditHead
	require.NoError(f.t, f.server.DB.Take(&head, "company_id = ?", f.ID).Error)
	return head
}

func listPaths(files map[string][]byte, prefix string) []string {
	var paths []string
	for path := range files {
		if strings.HasPrefix(path, prefix) {
			paths = append(paths, path)
		}
	}
	return paths
}
