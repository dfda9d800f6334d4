package apitest

import (
	"net/http"
	"strings"
	"time"

	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/dailyjob"
	"gearproof/server/internal/model"
)

// RunEveryWrite performs each kind of write that the audit log records. A new kind belongs here,
// so that the tests of its sentence and of verification cover it. It runs the daily job, so the
// test needs NewSerialServer.
func (c *Company) RunEveryWrite() {
	c.server.t.Helper()
	employee := c.CreateEmployee("João Pereira")
	c.UpdateEmployee(employee, Object{"jobTitle": "Painter"}).RequireStatus(http.StatusOK)
	itemID := c.CreateItem().ID
	c.UpdateItem(itemID, Object{"replaceIntervalDays": 2})

	c.runSettingsWrites(itemID)
	c.runInvitationWrites()
	c.runDeliveryWrites(employee.ID, itemID)
	c.runConfirmationWrites(employee.ID, itemID)
	c.runDocumentWrites(employee.ID)
	c.runStatusWrites(employee.ID, itemID)
}

func (c *Company) runSettingsWrites(itemID string) {
	c.Admin.Patch(c.Path, Object{"name": "Acme Steel"}).RequireStatus(http.StatusOK)
	c.Admin.Patch(c.Path+"/units/"+c.CreateUnit("Plant 2"), Object{"name": "Warehouse"}).RequireStatus(http.StatusOK)
	kitInput := Merge(NewKitInput("Mason", NewKitEntry(itemID)), Object{"name": "Masonry"})
	c.Admin.Put(c.Path+"/kits/"+c.CreateKit("Mason").ID, kitInput).RequireStatus(http.StatusOK)
	c.Admin.Post(c.Path+"/acknowledgements", Object{"text": "I received the PPE."}).RequireStatus(http.StatusCreated)
}

func (c *Company) runInvitationWrites() {
	response := c.Admin.Post(c.Path+"/invitations", Object{"email": NewEmail(), "role": "technician"})
	path := c.Path + "/invitations/" + Decode[apitypes.Invitation](response, http.StatusCreated).ID
	c.server.AdvanceTime(time.Minute)
	c.Admin.Post(path+"/resend", nil).RequireStatus(http.StatusOK)
	c.Admin.Post(path+"/revoke", nil).RequireStatus(http.StatusNoContent)
}

func (c *Company) runDeliveryWrites(employeeID, itemID string) {
	line := c.CreateDelivery(employeeID, NewLineInput(itemID, Object{"quantity": 3, "size": "M", "productExpiry": "2027-03-20"})).Lines[0]
	c.PostVoid("/returns/" + c.CreateReturn(line.ID, 2).ID).RequireStatus(http.StatusOK)
	c.CreateReturn(line.ID, 1)
	c.PostVoid("/deliveries/" + c.CreateDelivery(employeeID, NewReplacementInput(line)).ID).RequireStatus(http.StatusOK)
	signed := c.CreateSignedDelivery(employeeID, NewReplacementInput(line), Object{"lat": -23.55052, "lng": -46.633308})
	c.CreateReturn(signed.Lines[0].ID, 1)
	priorRecord := Merge(c.server.NewDeliveryInput(employeeID, NewLineInput(itemID)),
		Object{"confirmMethod": "prior_record", "deliveredAt": "2027-01-01T15:00:00.123456Z"})
	c.Admin.Post(c.Path+"/deliveries", priorRecord).RequireStatus(http.StatusCreated)
}

func (c *Company) runConfirmationWrites(employeeID, itemID string) {
	account := c.CreateEmployeeAccount(employeeID)
	oldLine := c.CreateDelivery(employeeID, NewLineInput(itemID)).Lines[0]
	path := c.Path + "/deliveries/" + c.CreateDelivery(employeeID, NewReplacementInput(oldLine)).ID
	reviseDelivery := func(revision int, line Object) {
		c.Admin.Post(path+"/revisions", Object{"revision": revision, "deliveredAt": c.server.Clock(), "lines": []Object{line}}).
			RequireStatus(http.StatusOK)
	}
	postToLink := func(suffix string, content []byte) {
		link := Decode[apitypes.ConfirmationLink](c.Admin.Post(path+"/confirmation-links", nil), http.StatusCreated)
		c.server.NewAnonymousClient().Post(strings.TrimPrefix(link.URL, PublicURL)+suffix, RawBody{Content: content}).
			RequireStatus(http.StatusOK)
	}
	account.Post(path+"/dispute", Object{"revision": 1, "note": "Too small"}).RequireStatus(http.StatusOK)
	reviseDelivery(1, NewReplacementInput(oldLine))
	postToLink("/dispute", []byte("Not a replacement"))
	reviseDelivery(2, NewLineInput(itemID))
	postToLink("/signature", c.server.NewSignatureImage())

	account.Post(c.Path+"/deliveries/"+oldLine.DeliveryID+"/confirmation", Object{"revision": 1}).RequireStatus(http.StatusOK)
	signature := c.server.NewSignedBody("confirmation", Object{"revision": 1, "signedAt": c.server.Clock()}, c.server.NewSignatureImage())
	c.Admin.Post(c.Path+"/deliveries/"+c.CreateDelivery(employeeID, NewLineInput(itemID)).ID+"/signature", signature).
		RequireStatus(http.StatusOK)
}

func (c *Company) runDocumentWrites(employeeID string) {
	document := c.CreateDocument(Object{"employeeId": employeeID})
	c.PostDocumentVersion(document.ID, Object{"id": model.NewID(), "expiryDate": "2027-03-02"}, c.server.NewSignatureImage()).
		RequireStatus(http.StatusCreated)
	c.UpdateDocument(document, Object{"archived": true})
	c.Admin.Post(c.Path+"/exports", Object{"id": model.NewID(), "scope": Object{"fromDate": "2027-01-01", "toDate": "2027-03-01"}}).
		RequireStatus(http.StatusCreated)
}

func (c *Company) runStatusWrites(employeeID, itemID string) {
	c.CreateStatusChange(employeeID, "terminated", "2027-04-01")
	leave := c.CreateStatusChange(employeeID, "on_leave", "2027-03-01")
	c.PostVoid("/employees/" + employeeID + "/status-changes/" + leave.ID).RequireStatus(http.StatusOK)
	c.CreateStatusChange(employeeID, "terminated", "2027-03-05")

	signedAt := c.server.Clock()
	c.server.AdvanceTime(5 * 24 * time.Hour)
	job := dailyjob.Service{DB: c.server.DB, Clock: c.server.Clock}
	require.NoError(c.server.t, job.RunAll(c.server.t.Context()))
	c.CreateSignedDelivery(employeeID, NewLineInput(itemID), Object{"deliveredAt": signedAt, "signedAt": signedAt, "isBeforeTermination": true})
}

// CreateSignedDelivery records a delivery of line that was signed on site with NewSignatureImage.
func (c *Company) CreateSignedDelivery(employeeID string, line Object, overrides ...Object) apitypes.Delivery {
	c.server.t.Helper()
	input := Merge(Merge(c.server.NewDeliveryInput(employeeID, line), Object{"confirmMethod": "onsite"}), overrides...)
	response := c.Admin.Post(c.Path+"/deliveries", c.server.NewSignedDeliveryBody(input, c.server.NewSignatureImage()))
	return Decode[apitypes.Delivery](response, http.StatusCreated)
}
