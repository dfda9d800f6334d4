package export

import (
	"context"
	"encoding/json"
	"fmt"
	"io"

	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
	"gearproof/server/internal/report"
)

const auditEntryBatchSize = 1000

// addAuditLog writes one line for each entry up to the current head. It runs after the other
// records were read, so the head covers all of them.
func (b *builder) addAuditLog(context.Context) (err error) {
	if b.head, err = report.GetChainHead(b.db, b.scope.Company.ID); err != nil {
		return err
	}
	return b.archive.addFile(b.translate("export_audit_log_name"), ".jsonl", func(output io.Writer) error {
		var previous model.AuditEntry
		for {
			var entries []model.AuditEntry
			err := b.db.Where("company_id = ? AND sequence > ? AND sequence <= ?", b.head.CompanyID, previous.Sequence, b.head.Sequence).
				Order("sequence").Limit(auditEntryBatchSize).Find(&entries).Error
			if err != nil {
				return fmt.Errorf("read audit entries after sequence %d: %w", previous.Sequence, err)
			}
			if len(entries) == 0 {
				return nil
			}
			for _, entry := range entries {
				if b.isEntryInScope(entry) {
					if err := writeAuditEntry(output, entry, previous.Hash); err != nil {
						return fmt.Errorf("write audit entry %d: %w", entry.Sequence, err)
					}
				}
				previous = entry
			}
			b.reportProgress(int(previous.Sequence), int(b.head.Sequence))
		}
	})
}

// writeAuditEntry writes the hashed bytes unchanged, so a reader needs no canonical JSON encoder.
func writeAuditEntry(output io.Writer, entry model.AuditEntry, previousHash string) error {
	canonical, err := auditlog.EncodeEntry(entry, previousHash)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "{\"hash\":%q,\"entry\":%s}\n", entry.Hash, canonical)
	return err
}

// isEntryInScope lists what may be included, so a new kind of entry never exposes an employee
// outside the scope.
func (b *builder) isEntryInScope(entry model.AuditEntry) bool {
	if b.isWholeCompany() {
		return true
	}
	switch entry.Entity {
	case "ppe_item", "kit", "acknowledgement":
		return true
	case "employee":
		return b.employeeFileNames[entry.EntityID] != ""
	default:
		var payload struct {
			EmployeeID string `json:"employeeId"`
		}
		return json.Unmarshal([]byte(entry.Payload), &payload) == nil && b.employeeFileNames[payload.EmployeeID] != ""
	}
}
