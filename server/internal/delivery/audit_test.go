package delivery_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

func TestAuditLog_HoldsTheHashOfEachStoredRow(t *testing.T) {
	f := newFixture(t)
	oldLine := f.deliverGloves(object{"quantity": 3, "size": "M", "productExpiry": "2027-03-20"})
	f.PostVoid("/returns/" + f.CreateReturn(oldLine.ID, 1).ID).RequireStatus(http.StatusOK)
	f.PostVoid("/deliveries/" + f.CreateDelivery(f.employee.ID, apitest.NewReplacementInput(oldLine)).ID).RequireStatus(http.StatusOK)
	f.postSignedDelivery(f.server.NewSignatureImage(), object{
		"lines": []object{apitest.NewReplacementInput(oldLine)}, "lat": -23.55052, "lng": -46.633308,
	}).RequireStatus(http.StatusCreated)
	pending := f.CreateDelivery(f.employee.ID, apitest.NewLineInput(f.glovesID))
	f.postToLink(f.createLinkPath(pending.ID)+"/dispute", []byte("Too small")).RequireStatus(http.StatusOK)
	f.reviseDelivery(pending, apitest.NewLineInput(f.glovesID))
	f.postToLink(f.createLinkPath(pending.ID)+"/signature", f.server.NewSignatureImage()).RequireStatus(http.StatusOK)
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-04-01")
	f.CreateStatusChange(f.employee.ID, "on_leave", "2027-03-01")

	storedHashes := map[string]string{}
	addRowHashes[*model.Delivery](t, f, storedHashes)
	addRowHashes[*model.DeliveryLine](t, f, storedHashes)
	addRowHashes[*model.DeliveryRevision](t, f, storedHashes)
	addRowHashes[*model.PpeReturn](t, f, storedHashes)
	addRowHashes[*model.StatusChange](t, f, storedHashes)

	var entries []model.AuditEntry
	require.NoError(t, f.server.DB.Where("company_id = ?", f.ID).Order("sequence").Find(&entries).Error)
	loggedHashes := map[string]string{}
	for _, entry := range entries {
		var rows []struct{ ID, Hash string }
		require.NoError(t, json.Unmarshal([]byte(entry.RowHashes), &rows))
		for _, row := range rows {
			loggedHashes[row.ID] = row.Hash
		}
		assert.NotRegexp(t, "João|Recorded by mistake|Requested by HR|Too small", entry.Payload)
	}
	assert.Len(t, storedHashes, 15)
	assert.Equal(t, storedHashes, loggedHashes)
}

func addRowHashes[R interface{ GetAuditRow() model.AuditRow }](t *testing.T, f fixture, hashesByID map[string]string) {
	t.Helper()
	var rows []R
	require.NoError(t, f.server.DB.Where("company_id = ?", f.ID).Find(&rows).Error)
	for _, row := range rows {
		hash, err := auditlog.HashRow(row.GetAuditRow())
		require.NoError(t, err)
		hashesByID[row.GetAuditRow().ID] = hash
	}
}
