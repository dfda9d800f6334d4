package auditverification

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"maps"
	"regexp"
	"slices"

	"gearproof/server/internal/apitypes"
)

var fileHashPattern = regexp.MustCompile(`^[0-9a-f]{64}$`)

type recordKey struct {
	recordType apitypes.AuditRecordType
	id         string
}

// loggedRecord is a record as its latest entry describes it.
type loggedRecord struct {
	hash     string
	sequence int64
	target   apitypes.AuditTarget
}

// storedRecord is a record as its table holds it.
type storedRecord struct {
	recordKey

	hash string
	// fileHash is nil for a record without a signature or document file.
	fileHash *string
	target   apitypes.AuditTarget
}

func (k recordKey) newProblem(kind apitypes.AuditProblemKind, sequence *int64, target apitypes.AuditTarget) apitypes.AuditProblem {
	return apitypes.AuditProblem{Kind: kind, RecordType: k.recordType, RecordID: k.id, Sequence: sequence, Target: target}
}

// compareRecords reports each difference between stored and logged, and empties logged of what is stored.
func (v *verification) compareRecords(stored []storedRecord, logged map[recordKey]loggedRecord) error {
	for _, record := range stored {
		v.RecordCount++
		expected, isLogged := logged[record.recordKey]
		delete(logged, record.recordKey)
		switch {
		case !isLogged:
			v.reportProblem(record.newProblem(apitypes.AuditProblemKindRecordInserted, nil, record.target))
		case record.hash != expected.hash:
			v.reportProblem(record.newProblem(apitypes.AuditProblemKindRecordModified, &expected.sequence, record.target))
		case record.fileHash != nil:
			if err := v.verifyFile(record, expected.sequence); err != nil {
				return err
			}
		}
	}
	// The order makes the result deterministic, and puts a delivery before its lines.
	deletedKeys := slices.SortedFunc(maps.Keys(logged), func(a, b recordKey) int {
		return cmp.Or(cmp.Compare(a.recordType, b.recordType), cmp.Compare(a.id, b.id))
	})
	for _, key := range deletedKeys {
		v.reportProblem(key.newProblem(apitypes.AuditProblemKindRecordDeleted, new(logged[key].sequence), logged[key].target))
	}
	return nil
}

func (v *verification) verifyFile(record storedRecord, sequence int64) error {
	v.FileCount++
	actualHash, err := v.hashFile(*record.fileHash)
	switch {
	case errors.Is(err, fs.ErrNotExist):
		v.reportProblem(record.newProblem(apitypes.AuditProblemKindFileMissing, &sequence, record.target))
	case err != nil:
		return err
	case actualHash != *record.fileHash:
		v.reportProblem(record.newProblem(apitypes.AuditProblemKindFileModified, &sequence, record.target))
	}
	return nil
}

func (v *verification) hashFile(expectedHash string) (string, error) {
	// The hash becomes part of a path, and its entry is not yet verified.
	if !fileHashPattern.MatchString(expectedHash) {
		return "", fs.ErrNotExist
	}
	file, err := v.files.OpenFile(v.companyID, expectedHash)
	if err != nil {
		return "", err
	}
	defer file.Close()
	digest := sha256.New()
	if _, err := io.Copy(digest, file); err != nil {
		return "", fmt.Errorf("read file %s: %w", expectedHash, err)
	}
	return hex.EncodeToString(digest.Sum(nil)), nil
}
