// Package auditlog runs every write of a company under one lock and appends it to the company's
// hash chain.
package auditlog

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// Option changes the behaviour of RunCompanyTransaction.
type Option int

// AllowArchived permits recording a change in an archived company.
const AllowArchived Option = iota + 1

// Transaction is a write that holds the lock of one company.
type Transaction struct {
	DB *gorm.DB
	// Now is the timestamp of everything that the transaction stores.
	Now time.Time
	// Company is the row as read under the lock.
	Company model.Company
	Actor   model.Actor
	// Sequence is the sequence of the first recorded entry. Store it as the change sequence of
	// each employee that the transaction changes.
	Sequence int64

	entries                []Entry
	isReferenceDataChanged bool
}

// Record appends entry to the audit log when the transaction commits.
func (tx *Transaction) Record(entry Entry) {
	tx.entries = append(tx.entries, entry)
}

// MarkReferenceDataChanged makes the snapshot feed resend the company, units, catalog, kits and
// acknowledgement. It takes effect only together with a recorded entry.
func (tx *Transaction) MarkReferenceDataChanged() {
	tx.isReferenceDataChanged = true
}

// MarkEmployeeChanged makes the snapshot feed resend the PPE file of an employee. The transaction
// must also record an entry.
func (tx *Transaction) MarkEmployeeChanged(employeeID string) error {
	err := tx.DB.Exec("UPDATE employees SET change_sequence = ? WHERE company_id = ? AND id = ?",
		tx.Sequence, tx.Company.ID, employeeID).Error
	if err != nil {
		return fmt.Errorf("update change sequence of employee %s: %w", employeeID, err)
	}
	return nil
}

// RunCompanyTransaction locks the audit head of the actor's company, runs callback, appends the
// recorded entries and commits. An error from callback rolls everything back.
//
// A callback that records nothing leaves the head unchanged. One that records an entry in an
// archived company is rolled back with the error company_archived, so the repetition of an
// idempotent request still succeeds there.
//
// Callback must query through tx.DB only, and must not hash passwords or write files.
func RunCompanyTransaction(
	ctx context.Context, db *gorm.DB, clock model.Clock, actor model.Actor,
	callback func(tx *Transaction) error, options ...Option,
) error {
	return database.RunTransaction(ctx, db, func(gormTx *gorm.DB) error {
		return runLocked(gormTx, clock, actor, callback, options)
	})
}

// RunNewCompanyTransaction inserts company with an empty chain, and continues as
// RunCompanyTransaction in the same transaction.
func RunNewCompanyTransaction(
	ctx context.Context, db *gorm.DB, clock model.Clock, actor model.Actor, company model.Company,
	callback func(tx *Transaction) error,
) error {
	actor.CompanyID = company.ID
	return database.RunTransaction(ctx, db, func(gormTx *gorm.DB) error {
		if err := gormTx.Create(&company).Error; err != nil {
			return fmt.Errorf("insert company: %w", err)
		}
		if err := gormTx.Create(&model.AuditHead{CompanyID: company.ID}).Error; err != nil {
			return fmt.Errorf("insert audit head: %w", err)
		}
		return runLocked(gormTx, clock, actor, callback, nil)
	})
}

type lockedCompany struct {
	model.Company
	model.AuditHead
}

func runLocked(
	db *gorm.DB, clock model.Clock, actor model.Actor, callback func(tx *Transaction) error, options []Option,
) error {
	var locked lockedCompany
	err := db.Raw(`SELECT audit_heads.*, companies.*
		FROM audit_heads STRAIGHT_JOIN companies ON companies.id = audit_heads.company_id
		WHERE audit_heads.company_id = ? FOR UPDATE`, actor.CompanyID).Take(&locked).Error
	if err != nil {
		return fmt.Errorf("lock audit head of company %s: %w", actor.CompanyID, err)
	}

	tx := &Transaction{DB: db, Now: clock.Now(), Company: locked.Company, Actor: actor, Sequence: locked.Sequence + 1}
	if err := callback(tx); err != nil {
		return err
	}
	if len(tx.entries) == 0 {
		return nil
	}
	if locked.Archived && !slices.Contains(options, AllowArchived) {
		return apperror.Unprocessable("company_archived")
	}
	return appendEntries(tx, locked.AuditHead)
}

func appendEntries(tx *Transaction, head model.AuditHead) error {
	rows := make([]model.AuditEntry, len(tx.entries))
	for index, entry := range tx.entries {
		row, err := buildEntryRow(tx, entry, head)
		if err != nil {
			return fmt.Errorf("encode audit entry %s: %w", entry.Action, err)
		}
		rows[index] = row
		head.Sequence, head.Hash = row.Sequence, row.Hash
	}
	if tx.isReferenceDataChanged {
		head.ReferenceDataSequence = tx.Sequence
	}
	if err := tx.DB.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert audit entries: %w", err)
	}
	err := tx.DB.Exec("UPDATE audit_heads SET sequence = ?, hash = ?, reference_data_sequence = ? WHERE company_id = ?",
		head.Sequence, head.Hash, head.ReferenceDataSequence, head.CompanyID).Error
	if err != nil {
		return fmt.Errorf("update audit head: %w", err)
	}
	return nil
}
