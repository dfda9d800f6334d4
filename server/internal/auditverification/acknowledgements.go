package auditverification

import (
	"encoding/json"
	"fmt"
	"strconv"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

// verifyAcknowledgements compares the text of each version with the textHash of its entry.
func (v *verification) verifyAcknowledgements(tx *gorm.DB) error {
	var entries []model.AuditEntry
	err := tx.Select("sequence", "payload").
		Where("company_id = ? AND entity = ?", v.companyID, apitypes.AuditEntityAcknowledgement).Order("sequence").Find(&entries).Error
	if err != nil {
		return fmt.Errorf("read audit entries of acknowledgements: %w", err)
	}
	logged := map[recordKey]loggedRecord{}
	for _, entry := range entries {
		var payload struct {
			Version  int
			TextHash string
		}
		if json.Unmarshal([]byte(entry.Payload), &payload) != nil {
			v.reportProblem(newEntryProblem(apitypes.AuditProblemKindEntryModified, entry.Sequence))
			continue
		}
		logged[getAcknowledgementKey(payload.Version)] = loggedRecord{hash: payload.TextHash, sequence: entry.Sequence}
	}
	var acknowledgements []model.Acknowledgement
	if err := tx.Where("company_id = ?", v.companyID).Order("version").Find(&acknowledgements).Error; err != nil {
		return fmt.Errorf("read acknowledgements: %w", err)
	}
	stored := make([]storedRecord, len(acknowledgements))
	for index, row := range acknowledgements {
		stored[index] = storedRecord{recordKey: getAcknowledgementKey(row.Version), hash: model.HashBytes([]byte(row.Text))}
	}
	v.Stage++
	return v.compareRecords(stored, logged)
}

func getAcknowledgementKey(version int) recordKey {
	return recordKey{apitypes.AuditRecordTypeAcknowledgement, strconv.Itoa(version)}
}
