package delivery_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/employee"
	"gearproof/server/internal/model"
)

func (f fixture) postDeliverySignedAt(signedAt time.Time, overrides ...object) apitest.Response {
	return f.postSignedDelivery(f.server.NewSignatureImage(), apitest.Merge(object{"deliveredAt": signedAt, "signedAt": signedAt}, overrides...))
}

func TestLateDelivery_KeepsEmptySize(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves(object{"size": "L"})

	assert.Nil(t, f.deliverGloves(object{"size": ""}).Size)
}

func TestLateDelivery_StoresAssignmentThatHeldAtDelivery(t *testing.T) {
	f := newFixture(t)
	for _, assignment := range [][2]string{{"Plant 2", "Foreman"}, {"Plant 3", "Manager"}} {
		f.server.AdvanceTime(time.Hour)
		f.UpdateEmployee(f.employee, object{"unitId": f.CreateUnit(assignment[0]), "jobTitle": assignment[1]}).RequireStatus(http.StatusOK)
	}

	for offset, expected := range map[time.Duration][2]string{
		0: {"Plant 1", "Welder"}, 90 * time.Minute: {"Plant 2", "Foreman"}, 2 * time.Hour: {"Plant 3", "Manager"},
	} {
		delivery := apitest.Decode[apitypes.Delivery](f.postDeliverySignedAt(apitest.StartTime.Add(offset)), http.StatusCreated)
		assert.Equal(t, expected, [2]string{delivery.UnitName, delivery.JobTitle})
	}
}

func TestLateDelivery_StoresCertificateAndAcknowledgementThatWereSigned(t *testing.T) {
	f := newFixture(t)
	signedText := f.getDelivery(f.deliverGloves().DeliveryID).Acknowledgement
	f.UpdateItem(f.glovesID, object{"certificateNo": "99999"})
	// A change of the company's language starts a new version of the acknowledgement.
	f.Admin.Patch(f.Path, object{"locale": "pt-BR"}).RequireStatus(http.StatusOK)
	require.Equal(t, 2, f.getDelivery(f.deliverGloves().DeliveryID).Acknowledgement.Version)

	delivery := apitest.Decode[apitypes.Delivery](f.postDeliverySignedAt(apitest.StartTime, object{
		"acknowledgementVersion": 1, "lines": []object{apitest.NewLineInput(f.glovesID, object{"certificateNo": "12345"})},
	}), http.StatusCreated)

	assert.Equal(t, signedText, delivery.Acknowledgement)
	assert.Equal(t, "12345", delivery.Lines[0].CertificateNo)
}

func TestLateDelivery_ClosesLineOnceWhenTwoPhonesReplaceIt(t *testing.T) {
	f := newFixture(t)
	oldLine := f.deliverGloves()

	countsByStatus := sendConcurrently(2, func() apitest.Response {
		return f.postDeliverySignedAt(apitest.StartTime, object{"lines": []object{apitest.NewReplacementInput(oldLine)}})
	})

	var returnCount int64
	require.NoError(t, f.server.DB.Model(&model.PpeReturn{}).Where("company_id = ?", f.ID).Count(&returnCount).Error)
	assert.Equal(t, map[int]int{http.StatusCreated: 2}, countsByStatus)
	assert.Equal(t, int64(1), returnCount)
	assert.Len(t, f.GetPpeFile(f.employee.ID).LinesInUse, 2)
}

func TestLateDelivery_OffersRecoveryWhenSignedBeforeTermination(t *testing.T) {
	f := newFixture(t)
	f.server.AdvanceTime(time.Hour)
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-01")

	refusal := f.postDeliverySignedAt(apitest.StartTime).RequireError(http.StatusUnprocessableEntity, "employee_terminated")
	assert.Equal(t, new(apitypes.APIErrorRecoveryBeforeTermination), refusal.Recovery)

	delivery := apitest.Decode[apitypes.Delivery](f.postDeliverySignedAt(apitest.StartTime, object{"isBeforeTermination": true}), http.StatusCreated)
	var entry model.AuditEntry
	require.NoError(t, f.server.DB.Where("company_id = ? AND entity_id = ?", f.ID, delivery.ID).Take(&entry).Error)
	assert.True(t, delivery.IsBeforeTermination)
	assert.Contains(t, entry.Payload, `"isBeforeTermination":true`)
}

func TestLateDelivery_RejectsRecoveryUnlessSignedBeforeTermination(t *testing.T) {
	f := newFixture(t)
	f.server.AdvanceTime(time.Hour)
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-01")
	recovery := object{"isBeforeTermination": true, "deliveredAt": apitest.StartTime}

	for _, response := range []apitest.Response{
		f.postDelivery(f.newInput(recovery)), f.postDeliverySignedAt(f.server.Clock(), recovery), f.postDeliverySignedAt(f.server.Clock()),
	} {
		assert.Nil(t, response.RequireError(http.StatusUnprocessableEntity, "employee_terminated").Recovery)
	}
}

func TestLateDelivery_AcceptsRecoveryUntilScheduledTerminationTookEffect(t *testing.T) {
	f := newFixture(t)
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-05")
	effectiveAt := time.Date(2027, time.March, 5, 3, 0, 0, 0, time.UTC)
	f.server.SetTime(effectiveAt.Add(12 * time.Hour))
	employees := employee.Service{DB: f.server.DB, Clock: f.server.Clock}
	require.NoError(t, employees.ApplyScheduledStatusChanges(t.Context(), f.ID))
	recovery := object{"isBeforeTermination": true}

	f.postDeliverySignedAt(effectiveAt, recovery).RequireError(http.StatusUnprocessableEntity, "employee_terminated")
	f.postDeliverySignedAt(effectiveAt.Add(-time.Minute), recovery).RequireStatus(http.StatusCreated)
}
