package apitest

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/export"
	"gearproof/server/internal/model"
)

// NewExportInput returns the request body of an export of the whole company for 2027.
func NewExportInput(scopeOverrides ...Object) Object {
	return Object{"id": model.NewID(), "scope": Merge(Object{"fromDate": "2027-01-01", "toDate": "2027-12-31"}, scopeOverrides...)}
}

// NewExportService returns the export worker of one replica. No worker runs by itself in a test.
func (s *Server) NewExportService() *export.Service {
	return &export.Service{DB: s.DB, Clock: s.Clock, Files: s.Files, PublicURL: PublicURL}
}

// QueueExport requests an export.
func (c *Company) QueueExport(input Object) apitypes.AuditExport {
	c.server.t.Helper()
	return Decode[apitypes.AuditExport](c.Admin.Post(c.Path+"/exports", input), http.StatusCreated)
}

// BuildExport builds the export with exportID when it is due.
func (c *Company) BuildExport(exportID string) {
	c.server.t.Helper()
	require.NoError(c.server.t, c.server.NewExportService().ProcessExport(c.server.t.Context(), c.ID, exportID))
}
