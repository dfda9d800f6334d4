package delivery

import (
	"fmt"

	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
)

// storeSignature validates upload, writes it to the file store and returns its hash. The
// transaction that refers to the hash must call checkSignatureStored.
func (s *Service) storeSignature(companyID string, upload []byte) (*string, error) {
	if len(upload) == 0 {
		return nil, apperror.InvalidField("signature", "signature_blank")
	}
	signature, err := normalizeSignature(upload)
	if err != nil {
		return nil, err
	}
	hash, err := s.Files.WriteFile(companyID, signature)
	if err != nil {
		return nil, fmt.Errorf("store signature: %w", err)
	}
	return &hash, nil
}

// checkSignatureStored fails the request, which the client then repeats, if the file cleanup
// removed the file after storeSignature. Both hold the company's lock, so no row refers to a removed file.
func (s *Service) checkSignatureStored(tx *auditlog.Transaction, hash *string) error {
	if hash == nil {
		return nil
	}
	return s.Files.CheckExists(tx.Company.ID, *hash)
}
