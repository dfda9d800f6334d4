// Package model holds the database rows, the Actor and rules that need no database.
package model

import (
	"time"

	"github.com/google/uuid"
)

// Clock is the injected source of the current time. Production uses time.Now.
type Clock func() time.Time

// Now returns the current time as a DATETIME(3) column stores it.
func (c Clock) Now() time.Time {
	return NormalizeTime(c())
}

// NormalizeTime converts instant to UTC and truncates it to milliseconds, so that the value
// read back from a DATETIME(3) column is equal to the value written and hashed.
func NormalizeTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}

// NewID returns a lowercase UUID. Version 7 keeps inserts at the end of an index.
func NewID() string {
	return uuid.Must(uuid.NewV7()).String()
}

// AreValuesEqual reports whether left and right are both nil or point to equal values.
func AreValuesEqual[V comparable](left, right *V) bool {
	return left == right || (left != nil && right != nil && *left == *right)
}
