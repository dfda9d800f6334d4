package httpapi_test

import (
	"net/http"
	"testing"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

type object = apitest.Object

// storedID stands in a body for the id of the tenant's record of this kind, a key of tenant.ids.
type storedID string

// generatedID stands in a body for an id that the client generates for a new record of this kind.
type generatedID string

type employeeAccess int

const (
	noAccess employeeAccess = iota
	ownRecordAccess
	memberAccess
)

// isolationCase describes a request that succeeds for the admin of a new tenant. A path or query
// parameter gets the id in tenant.ids under its own name.
type isolationCase struct {
	// body must have a storedID or a generatedID at every id field of the schema.
	body           object
	employeeAccess employeeAccess
	// isEmployeeOnly makes the request succeed for the tenant's employee and not for its admin.
	isEmployeeOnly bool
	// parameterKinds overrides the key of tenant.ids for a parameter.
	parameterKinds map[string]string
	// jsonPartName makes body a part of a multipart form that has a PNG as the part filePartName.
	jsonPartName, filePartName string
	// exclusivePaths lists the id fields of body that exclude each other. A request has the one
	// under test, or else the first.
	exclusivePaths []string
	// isExportBuilt builds the tenant's queued export before the request.
	isExportBuilt bool
}

var (
	employeeBody = object{"name": "Maria", "registrationNo": "7", "jobTitle": "Welder", "unitId": storedID("unitId"), "hireDate": "2020-01-01"}
	ppeItemBody  = object{"id": generatedID("ppeItemId"), "name": "Boots", "category": "feet", "certificateNo": "1"}
	lineBodies   = []object{{
		"id": generatedID("lineId"), "ppeItemId": storedID("ppeItemId"), "quantity": 1,
		"replacedLine": object{"returnId": generatedID("returnId"), "lineId": storedID("lineId"), "reason": "worn", "condition": "worn"},
	}}
	kitBody = object{"id": generatedID("kitId"), "name": "Welding", "jobTitles": []string{"Welder"}, "entries": []object{{
		"ppeItemId": storedID("ppeItemId"), "alternativePpeItemIds": []storedID{"alternativePpeItemId"},
		"quantity": 1, "replaceIntervalDays": nil,
	}}}
	scopeBody = object{
		"unitIds": []storedID{"unitId"}, "employeeId": storedID("employeeId"), "fromDate": "2027-01-01", "toDate": "2027-03-31",
	}
	scopePaths      = []string{"scope.unitIds.0", "scope.employeeId"}
	pendingDelivery = map[string]string{"deliveryId": "pendingDeliveryId"}
	voidBody        = object{"reason": "Mistake"}
)

// isolationCases needs an entry for every operationId under /companies/{companyId}.
var isolationCases = map[string]isolationCase{
	"getCompany":    {employeeAccess: memberAccess},
	"updateCompany": {body: object{"name": "Renamed"}},
	"createUnit":    {body: object{"name": "Plant 2"}},
	"updateUnit":    {body: object{"name": "Plant 2"}},

	"listAuditEntries": {},
	"listAuditUsers":   {},
	"verifyAuditLog":   {},

	"listInvitations":  {},
	"createInvitation": {body: object{"email": "invited@example.com", "role": "employee", "employeeId": storedID("employeeId")}},
	"resendInvitation": {},
	"revokeInvitation": {},

	"getSnapshot":   {},
	"listEmployees": {},
	"createEmployee": {body: object{
		"id": generatedID("employeeId"), "name": "Maria", "registrationNo": "7", "jobTitle": "Welder",
		"unitId": storedID("unitId"), "hireDate": "2020-01-01",
	}},
	"getEmployee":         {employeeAccess: ownRecordAccess},
	"updateEmployee":      {body: employeeBody},
	"listTimelineEntries": {employeeAccess: ownRecordAccess},
	"createStatusChange":  {body: object{"to": "active", "effectiveDate": "2027-03-01", "reason": "Returned"}},
	"voidStatusChange":    {body: voidBody},

	"listPpeItems":  {},
	"createPpeItem": {body: ppeItemBody},
	"updatePpeItem": {body: ppeItemBody},

	"listKits":      {},
	"createKit":     {body: kitBody},
	"updateKit":     {body: kitBody},
	"listJobTitles": {},

	"createDelivery": {body: object{
		"id": generatedID("deliveryId"), "employeeId": storedID("employeeId"), "deliveredAt": apitest.StartTime, "confirmMethod": "online",
		"lines": lineBodies,
	}},
	"getDelivery":           {employeeAccess: ownRecordAccess},
	"getDeliverySignature":  {employeeAccess: ownRecordAccess},
	"getDeliveryReceiptPdf": {employeeAccess: ownRecordAccess},
	"getPpeFilePdf":         {employeeAccess: ownRecordAccess},
	"voidDelivery":          {body: voidBody},
	"confirmDelivery": {
		body: object{"revision": 1}, parameterKinds: pendingDelivery, employeeAccess: ownRecordAccess, isEmployeeOnly: true,
	},
	"disputeDelivery": {
		body: object{"revision": 1, "note": "Too small"}, parameterKinds: pendingDelivery, employeeAccess: ownRecordAccess, isEmployeeOnly: true,
	},
	"signDelivery": {
		body: object{"revision": 1, "signedAt": apitest.StartTime}, parameterKinds: pendingDelivery,
		jsonPartName: "confirmation", filePartName: "signature",
	},
	"reviseDelivery":         {body: object{"revision": 1, "deliveredAt": apitest.StartTime, "lines": lineBodies}, parameterKinds: pendingDelivery},
	"createConfirmationLink": {parameterKinds: pendingDelivery},
	"createReturn": {body: object{
		"id": generatedID("returnId"), "lineId": storedID("lineId"), "quantity": 1, "reason": "lost", "returnedAt": apitest.StartTime,
	}},
	"voidReturn": {body: voidBody},

	"listAcknowledgements":  {},
	"createAcknowledgement": {body: object{"text": "I agree."}},

	"listDocuments": {},
	"createDocument": {
		body: object{
			"id": generatedID("documentId"), "title": "Fire drill", "type": "other",
			"employeeId": storedID("employeeId"), "unitId": storedID("unitId"), "ppeItemId": storedID("ppeItemId"),
		},
		exclusivePaths: []string{"employeeId", "unitId", "ppeItemId"}, jsonPartName: "document", filePartName: "file",
	},
	"getDocument":    {},
	"updateDocument": {body: object{"title": "Renamed", "type": "other", "expiryDate": nil, "archived": true}},
	"createDocumentVersion": {
		body: object{"id": generatedID("documentVersionId"), "expiryDate": nil}, jsonPartName: "version", filePartName: "file",
	},
	"getDocumentFile": {},

	"listAlerts":     {},
	"getAlertCounts": {},

	"getForecast":         {},
	"getForecastWorkbook": {},

	"searchComplianceFindings": {body: object{"scope": scopeBody, "kind": "unconfirmed_delivery"}, exclusivePaths: scopePaths},

	"listAuditExports":   {},
	"createAuditExport":  {body: object{"id": generatedID("exportId"), "scope": scopeBody}, exclusivePaths: scopePaths},
	"getAuditExport":     {},
	"getAuditExportFile": {isExportBuilt: true},
}

// tenant is a company with one record of each kind, all of one employee.
type tenant struct {
	*apitest.Company

	server *apitest.Server
	ids    map[string]string
}

func createTenant(t *testing.T, server *apitest.Server) tenant {
	t.Helper()
	company := server.CreateCompany()
	createRecord := func(path string, body any) string {
		return apitest.Decode[struct{ ID string }](company.Admin.Post(company.Path+path, body), http.StatusCreated).ID
	}
	ids := map[string]string{"companyId": company.ID, "unitId": company.UnitID, "employeeId": company.CreateEmployee("João").ID}
	ids["ppeItemId"] = createRecord("/ppe-items", object{"name": "Gloves", "category": "hands", "certificateNo": "2", "replaceIntervalDays": 10})
	ids["userId"] = company.Admin.UserID
	ids["alternativePpeItemId"] = company.CreateItem().ID
	ids["kitId"] = company.CreateKit("Welder", apitest.NewKitEntry(ids["ppeItemId"])).ID
	createDelivery := func(lineID string) string {
		return createRecord("/deliveries", server.NewSignedDeliveryBody(object{
			"id": model.NewID(), "employeeId": ids["employeeId"], "deliveredAt": apitest.StartTime, "confirmMethod": "onsite",
			"lines": []object{{"id": lineID, "ppeItemId": ids["ppeItemId"], "quantity": 3}},
		}, server.NewSignatureImage()))
	}
	// The return belongs to a second delivery, so that the first can be voided.
	ids["deliveryId"], ids["lineId"] = createDelivery(model.NewID()), model.NewID()
	createDelivery(ids["lineId"])
	ids["returnId"] = createRecord("/returns",
		object{"id": model.NewID(), "lineId": ids["lineId"], "quantity": 1, "reason": "lost", "returnedAt": apitest.StartTime})
	ids["pendingDeliveryId"] = company.CreateDelivery(ids["employeeId"], apitest.NewLineInput(ids["ppeItemId"])).ID
	document := company.CreateDocument(object{"employeeId": ids["employeeId"], "expiryDate": "2027-03-10"})
	ids["documentId"], ids["documentVersionId"] = document.ID, document.Versions[0].ID
	ids["statusChangeId"] = createRecord("/employees/"+ids["employeeId"]+"/status-changes",
		object{"to": "on_leave", "effectiveDate": "2027-03-01", "reason": "Leave"})
	ids["invitationId"] = createRecord("/invitations",
		object{"email": apitest.NewEmail(), "role": apitypes.RoleEmployee, "employeeId": company.CreateEmployee("Invited").ID})
	ids["exportId"] = company.QueueExport(apitest.NewExportInput()).ID
	return tenant{Company: company, server: server, ids: ids}
}
