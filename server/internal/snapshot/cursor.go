package snapshot

import (
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// cursor is the position after the employee with (SortKey.ChangeSequence, ID).
type cursor = database.Keyset[feedState]

// feedState describes what the client has received.
type feedState struct {
	ChangeSequence int64 `json:"changeSequence"`
	// HeadSequence and HeadHash identify the audit entry as of which the page was read.
	HeadSequence int64  `json:"headSequence"`
	HeadHash     string `json:"headHash"`
	// UnitID is empty for all units.
	UnitID string `json:"unitId"`
	// Role and EmployeeID are the caller's membership, which is part of the reference data.
	Role       apitypes.Role `json:"role"`
	EmployeeID string        `json:"employeeId"`
}

// getFeedState returns the state of a client that has received everything up to head.
func getFeedState(actor model.Actor, head model.AuditHead, unitID *string) feedState {
	state := feedState{ChangeSequence: head.Sequence, HeadSequence: head.Sequence, HeadHash: head.Hash, Role: actor.Role}
	if unitID != nil {
		state.UnitID = *unitID
	}
	if actor.EmployeeID != nil {
		state.EmployeeID = *actor.EmployeeID
	}
	return state
}

// canResume reports whether previous has the scope of current and names an entry of this hash
// chain. After a database restore it does not, even when the sequence has been reached again.
func canResume(db *gorm.DB, companyID string, previous, current feedState) (bool, error) {
	if previous.UnitID != current.UnitID || previous.HeadHash == "" {
		return false, nil
	}
	if previous.HeadSequence == current.HeadSequence {
		return previous.HeadHash == current.HeadHash, nil
	}
	var hash string
	err := db.Raw("SELECT hash FROM audit_entries WHERE company_id = ? AND sequence = ?", companyID, previous.HeadSequence).
		Scan(&hash).Error
	if err != nil {
		return false, fmt.Errorf("read audit entry %d: %w", previous.HeadSequence, err)
	}
	return hash == previous.HeadHash, nil
}
