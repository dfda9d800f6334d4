package auditverification_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

func TestVerify_NamesLineWithEditedQuantity(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE delivery_lines SET quantity = 4 WHERE id = ?", f.line.ID)

	assert.Equal(t, &apitypes.AuditProblem{
		Kind: "record_modified", RecordType: "delivery_line", RecordID: f.line.ID, Sequence: new(int64(6)),
		Description: "An item delivered to João Pereira was changed outside Gearproof.",
		Target:      apitypes.AuditTarget{EmployeeID: &f.delivery.EmployeeID, DeliveryID: &f.delivery.ID},
	}, verifyCompany(f.Company).Problem)
}

func TestVerify_NamesDeliveryWithEditedDate(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE deliveries SET delivered_at = '2027-02-01' WHERE id = ?", f.delivery.ID)

	f.requireProblem("record_modified", "delivery", f.delivery.ID)
}

func TestVerify_NamesDeliveryMovedToAnotherEmployee(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE deliveries SET employee_id = ? WHERE id = ?", f.CreateEmployee("Maria").ID, f.delivery.ID)

	f.requireProblem("record_modified", "delivery", f.delivery.ID)
}

func TestVerify_NamesLineRestoredToAnEarlierLoggedState(t *testing.T) {
	f := newFixture(t)
	f.CreateReturn(f.line.ID, 1)
	f.executeSQL("UPDATE delivery_lines SET remaining_quantity = 3 WHERE id = ?", f.line.ID)

	assert.Equal(t, new(int64(7)), f.requireProblem("record_modified", "delivery_line", f.line.ID).Sequence)
}

func TestVerify_NamesDeletedReturn(t *testing.T) {
	f := newFixture(t)
	returnID := f.CreateReturn(f.line.ID, 1).ID
	f.executeSQL("DELETE FROM ppe_returns WHERE id = ?", returnID)

	f.requireProblem("record_deleted", "return", returnID)
}

func TestVerify_NamesDeliveryDeletedWithItsEmployee(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("DELETE FROM delivery_lines WHERE id = ?", f.line.ID)
	f.executeSQL("DELETE FROM deliveries WHERE id = ?", f.delivery.ID)
	f.executeSQL("DELETE FROM employees WHERE id = ?", f.delivery.EmployeeID)

	f.requireProblem("record_deleted", "delivery", f.delivery.ID)
}

func TestVerify_NamesInsertedLine(t *testing.T) {
	f := newFixture(t)
	var line model.DeliveryLine
	require.NoError(t, f.server.DB.Take(&line, "company_id = ?", f.ID).Error)
	line.ID = model.NewID()
	require.NoError(t, f.server.DB.Create(&line).Error)

	assert.Nil(t, f.requireProblem("record_inserted", "delivery_line", line.ID).Sequence)
}

func TestVerify_NamesEarliestOfSeveralBadRecords(t *testing.T) {
	f := newFixture(t)
	change := f.CreateStatusChange(f.delivery.EmployeeID, "terminated", "2027-04-01")
	laterDelivery := f.CreateDelivery(f.delivery.EmployeeID, apitest.NewLineInput(f.line.PpeItemID))
	f.executeSQL("UPDATE deliveries SET confirm_state = 'confirmed' WHERE id = ?", laterDelivery.ID)
	f.executeSQL("UPDATE status_changes SET effective_date = '2027-04-02' WHERE id = ?", change.ID)

	f.requireProblem("record_modified", "status_change", change.ID)
}

func TestVerify_NamesDeliveryWithSwappedSignatureFile(t *testing.T) {
	f := newFixture(t)
	var delivery model.Delivery
	require.NoError(t, f.server.DB.Take(&delivery, "company_id = ?", f.ID).Error)
	require.NoError(t, os.WriteFile(f.getFilePath(*delivery.SignatureHash), []byte("another signature"), 0o600))

	f.requireProblem("file_modified", "delivery", f.delivery.ID)
}

func TestVerify_NamesVersionWithMissingDocumentFile(t *testing.T) {
	f := newFixture(t)
	document := f.CreateDocument()
	require.NoError(t, os.Remove(f.getFilePath(document.Versions[0].Sha256)))

	assert.Equal(t, "A version of the document Fire drill has lost its file.",
		f.requireProblem("file_missing", "document_version", document.Versions[0].ID).Description)
}

func TestVerify_NamesDocumentWithEditedExpiryDate(t *testing.T) {
	f := newFixture(t)
	document := f.CreateDocument()
	f.executeSQL("UPDATE documents SET expiry_date = '2030-01-01' WHERE id = ?", document.ID)

	f.requireProblem("record_modified", "document", document.ID)
}

func TestVerify_NamesEditedAcknowledgement(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE acknowledgements SET text = 'I waive my rights.' WHERE version = 1")

	f.requireProblem("record_modified", "acknowledgement", "1")
}
