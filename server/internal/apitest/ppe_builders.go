package apitest

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"maps"
	"net/http"

	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

// Merge returns a copy of base with the properties of each override.
func Merge(base Object, overrides ...Object) Object {
	merged := maps.Clone(base)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// NewItemInput returns the request body of Gloves, an item without an interval or an expiry date.
func NewItemInput(overrides ...Object) Object {
	return Merge(Object{"name": "Gloves", "category": "hands", "certificateNo": "12345"}, overrides...)
}

// NewLineInput returns a delivery line with one unit of the item with ppeItemID.
func NewLineInput(ppeItemID string, overrides ...Object) Object {
	return Merge(Object{"id": model.NewID(), "ppeItemId": ppeItemID, "quantity": 1}, overrides...)
}

// NewReplacementInput returns a delivery line that replaces the worn oldLine with the same item.
func NewReplacementInput(oldLine apitypes.DeliveryLine, replacedLineOverrides ...Object) Object {
	return NewLineInput(oldLine.PpeItemID, Object{"replacedLine": Merge(
		Object{"returnId": model.NewID(), "lineId": oldLine.ID, "reason": "worn"}, replacedLineOverrides...)})
}

// NewDeliveryInput returns the request body of a delivery made now, to be confirmed online.
func (s *Server) NewDeliveryInput(employeeID string, lines ...Object) Object {
	return Object{"id": model.NewID(), "employeeId": employeeID, "deliveredAt": s.Clock(), "confirmMethod": "online", "lines": lines}
}

// NewReturnInput returns the request body of a return made now.
func (s *Server) NewReturnInput(lineID string, quantity int) Object {
	return Object{
		"id": model.NewID(), "lineId": lineID, "quantity": quantity, "reason": "worn", "condition": "worn", "returnedAt": s.Clock(),
	}
}

// NewSignatureImage returns a PNG with a black diagonal on a transparent background.
func (s *Server) NewSignatureImage() []byte {
	s.t.Helper()
	signature := image.NewNRGBA(image.Rect(0, 0, 300, 100))
	for offset := range 100 {
		signature.Set(offset, offset, color.Black)
	}
	return s.EncodePNG(signature)
}

// EncodePNG returns source as a PNG.
func (s *Server) EncodePNG(source image.Image) []byte {
	s.t.Helper()
	var encoded bytes.Buffer
	require.NoError(s.t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

// CreateUnit adds a unit and returns its id.
func (c *Company) CreateUnit(name string) string {
	c.server.t.Helper()
	return Decode[apitypes.Unit](c.Admin.Post(c.Path+"/units", Object{"name": name}), http.StatusCreated).ID
}

// CreateItem adds the item of NewItemInput.
func (c *Company) CreateItem(overrides ...Object) apitypes.PpeItem {
	c.server.t.Helper()
	return Decode[apitypes.PpeItem](c.Admin.Post(c.Path+"/ppe-items", NewItemInput(overrides...)), http.StatusCreated)
}

// UpdateItem replaces the item with ppeItemID by that of NewItemInput.
func (c *Company) UpdateItem(ppeItemID string, overrides ...Object) apitypes.PpeItem {
	c.server.t.Helper()
	return Decode[apitypes.PpeItem](c.Admin.Put(c.Path+"/ppe-items/"+ppeItemID, NewItemInput(overrides...)), http.StatusOK)
}

// UpdateEmployee sends the fields of employee with changes applied.
func (c *Company) UpdateEmployee(employee apitypes.Employee, changes Object) Response {
	c.server.t.Helper()
	return c.Admin.Put(c.Path+"/employees/"+employee.ID, Merge(Object{
		"name": employee.Name, "registrationNo": employee.RegistrationNo, "jobTitle": employee.JobTitle,
		"unitId": employee.UnitID, "hireDate": employee.HireDate, "phone": employee.Phone,
	}, changes))
}

// PostStatusChange requests a status change.
func (c *Company) PostStatusChange(employeeID, status, effectiveDate string) Response {
	c.server.t.Helper()
	return c.Admin.Post(c.Path+"/employees/"+employeeID+"/status-changes",
		Object{"to": status, "effectiveDate": effectiveDate, "reason": "Requested by HR"})
}

// CreateStatusChange applies or schedules a status change.
func (c *Company) CreateStatusChange(employeeID, status, effectiveDate string) apitypes.StatusChange {
	c.server.t.Helper()
	return Decode[apitypes.StatusChange](c.PostStatusChange(employeeID, status, effectiveDate), http.StatusCreated)
}

// CreateDelivery records the delivery of NewDeliveryInput.
func (c *Company) CreateDelivery(employeeID string, lines ...Object) apitypes.Delivery {
	c.server.t.Helper()
	response := c.Admin.Post(c.Path+"/deliveries", c.server.NewDeliveryInput(employeeID, lines...))
	return Decode[apitypes.Delivery](response, http.StatusCreated)
}

// CreateReturn records the return of NewReturnInput.
func (c *Company) CreateReturn(lineID string, quantity int) apitypes.PpeReturn {
	c.server.t.Helper()
	return Decode[apitypes.PpeReturn](c.Admin.Post(c.Path+"/returns", c.server.NewReturnInput(lineID, quantity)), http.StatusCreated)
}

// PostVoid requests the voiding of the record at recordPath, which is relative to the company.
func (c *Company) PostVoid(recordPath string) Response {
	c.server.t.Helper()
	return c.Admin.Post(c.Path+recordPath+"/void", Object{"reason": "Recorded by mistake"})
}

// GetPpeFile returns the PPE file of an employee.
func (c *Company) GetPpeFile(employeeID string) apitypes.PpeFile {
	c.server.t.Helper()
	return Decode[apitypes.PpeFile](c.Admin.Get(c.Path+"/employees/"+employeeID), http.StatusOK)
}

// ListTimelineEntries returns the first page of an employee's timeline.
func (c *Company) ListTimelineEntries(employeeID string) []apitypes.TimelineEntry {
	c.server.t.Helper()
	return Decode[apitypes.TimelineEntryList](c.Admin.Get(c.Path+"/employees/"+employeeID+"/timeline"), http.StatusOK).Items
}

// ListAlerts returns the first page of alerts for rawQuery, such as "kind=replacement_due".
func (c *Company) ListAlerts(rawQuery string) []apitypes.Alert {
	c.server.t.Helper()
	return Decode[apitypes.AlertList](c.Admin.Get(c.Path+"/alerts?"+rawQuery), http.StatusOK).Items
}
