package auditlog

import (
	"encoding/json"
	"fmt"
	"time"

	"gearproof/server/internal/model"
)

// entryFormatVersion identifies the field list of HashEntry.
const entryFormatVersion = 1

// Entry describes one change.
type Entry struct {
	// Action is a verb, such as create, update or void.
	Action string
	// Entity is a singular noun, such as delivery or ppe_item.
	Entity   string
	EntityID string
	// Payload holds ids, enums, dates, quantities, item data and hashes. It never holds a person's
	// name, contact data or free text, because an erasure cannot change it.
	Payload map[string]any
	// Rows holds each changed delivery, line, return and status change in its new state.
	Rows []model.AuditRow
}

// Change is the payload value of an edited field that is not personal data.
type Change struct {
	Before any `json:"before"`
	After  any `json:"after"`
}

type rowHash struct {
	Table   string `json:"table"`
	ID      string `json:"id"`
	Version int    `json:"version"`
	Hash    string `json:"hash"`
}

// HashRow returns the SHA-256 of the canonical JSON of row. Times are hashed as they are stored.
func HashRow(row model.AuditRow) (string, error) {
	columns := make(map[string]any, len(row.Columns))
	for name, value := range row.Columns {
		if instant, ok := value.(*time.Time); ok && instant != nil {
			value = *instant
		}
		if instant, ok := value.(time.Time); ok {
			value = model.NormalizeTime(instant)
		}
		columns[name] = value
	}
	canonical, err := encodeValues(row.Table, row.ID, row.Version, columns)
	return model.HashBytes(canonical), err
}

// HashEntry returns the hash that links entry to the entry with previousHash.
func HashEntry(entry model.AuditEntry, previousHash string) (string, error) {
	canonical, err := EncodeEntry(entry, previousHash)
	return model.HashBytes(canonical), err
}

// EncodeEntry returns the canonical JSON that HashEntry hashes.
func EncodeEntry(entry model.AuditEntry, previousHash string) ([]byte, error) {
	return encodeValues(entryFormatVersion, previousHash, entry.CompanyID, entry.Sequence, entry.UserID,
		entry.Action, entry.Entity, entry.EntityID, entry.At, entry.Device, entry.Payload, entry.RowHashes)
}

// encodeValues relies on encoding/json sorting map keys.
func encodeValues(values ...any) ([]byte, error) {
	canonical, err := json.Marshal(values)
	if err != nil {
		return nil, fmt.Errorf("encode canonical JSON: %w", err)
	}
	return canonical, nil
}

func buildEntryRow(tx *Transaction, entry Entry, head model.AuditHead) (model.AuditEntry, error) {
	if entry.Payload == nil {
		entry.Payload = map[string]any{}
	}
	payload, err := json.Marshal(entry.Payload)
	if err != nil {
		return model.AuditEntry{}, fmt.Errorf("encode payload: %w", err)
	}
	rowHashes, err := encodeRowHashes(entry.Rows)
	if err != nil {
		return model.AuditEntry{}, fmt.Errorf("encode row hashes: %w", err)
	}
	row := model.AuditEntry{
		CompanyID: head.CompanyID, Sequence: head.Sequence + 1,
		Action: entry.Action, Entity: entry.Entity, EntityID: entry.EntityID,
		At: tx.Now, Device: tx.Actor.Device, Payload: string(payload), RowHashes: string(rowHashes),
	}
	if tx.Actor.UserID != "" {
		row.UserID = &tx.Actor.UserID
	}
	row.Hash, err = HashEntry(row, head.Hash)
	return row, err
}

func encodeRowHashes(rows []model.AuditRow) ([]byte, error) {
	hashes := make([]rowHash, len(rows))
	for index, row := range rows {
		hash, err := HashRow(row)
		if err != nil {
			return nil, err
		}
		hashes[index] = rowHash{Table: row.Table, ID: row.ID, Version: row.Version, Hash: hash}
	}
	return json.Marshal(hashes)
}
