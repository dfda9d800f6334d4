package model

import (
	"encoding/json"
	"fmt"
	"strings"

	"gearproof/server/internal/apperror"
)

// TrimRequiredText trims text, and returns an error for the field at path when nothing is left.
func TrimRequiredText(path, text string) (string, error) {
	trimmed := strings.TrimSpace(text)
	if trimmed == "" {
		return "", apperror.InvalidField(path, "field_required")
	}
	return trimmed, nil
}

// TrimOptionalText trims text, and returns nil when nothing is left.
func TrimOptionalText(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// HashRequest returns the hash that identifies the content of an idempotent request.
func HashRequest(parts ...any) (string, error) {
	canonical, err := json.Marshal(parts)
	if err != nil {
		return "", fmt.Errorf("encode request: %w", err)
	}
	return HashBytes(canonical), nil
}

// CheckRequestHash returns a 409 error unless a stored id was created by the same request.
func CheckRequestHash(storedHash *string, requestHash string) error {
	if storedHash == nil || *storedHash != requestHash {
		return apperror.Conflict("id_conflict")
	}
	return nil
}
