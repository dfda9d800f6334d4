package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"gearproof/server/internal/apperror"
)

const defaultPageSize = 50

// Keyset is the position after a row in a list ordered by (SortKey, ID). K is the type of the
// sort column, such as string, time.Time or civil.Date.
type Keyset[K any] struct {
	SortKey K      `json:"sortKey"`
	ID      string `json:"id"`
}

// GetPageSize returns the limit parameter or its default.
func GetPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}

// EncodeCursor returns position as an opaque string. It panics when position is not encodable as JSON.
func EncodeCursor(position any) string {
	encoded, err := json.Marshal(position)
	if err != nil {
		panic(fmt.Errorf("encode cursor of type %T: %w", position, err))
	}
	return base64.RawURLEncoding.EncodeToString(encoded)
}

// DecodeCursor reverses EncodeCursor. A malformed cursor is a 422 error.
func DecodeCursor[P any](cursor string) (P, error) {
	var position P
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, &position) != nil {
		return position, apperror.InvalidField("cursor", "invalid_cursor")
	}
	return position, nil
}

// DecodeKeyset decodes a cursor made by TrimPage. A malformed cursor is a 422 error.
func DecodeKeyset[K any](cursor string) (Keyset[K], error) {
	keyset, err := DecodeCursor[Keyset[K]](cursor)
	if err != nil || uuid.Validate(keyset.ID) != nil {
		return keyset, apperror.InvalidField("cursor", "invalid_cursor")
	}
	return keyset, nil
}

// TrimPage takes the result of a query limited to pageSize+1 rows. It returns at most pageSize
// rows and the cursor of the next page, which is nil on the last page.
func TrimPage[R, K any](rows []R, pageSize int, getKeyset func(R) Keyset[K]) ([]R, *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], new(EncodeCursor(getKeyset(rows[pageSize-1])))
}
