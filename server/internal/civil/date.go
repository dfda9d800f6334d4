// Package civil provides a calendar date that has no time of day and no time zone.
package civil

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a calendar date. It is YYYY-MM-DD in JSON and a DATE column in SQL. Values compare with ==.
type Date struct {
	year  int
	month time.Month
	day   int
}

// DateOf returns the date of instant in the location that instant carries.
func DateOf(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date{year, month, day}
}

// ParseDate parses text in the format YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date: %w", err)
	}
	return DateOf(parsed), nil
}

// String returns the date as YYYY-MM-DD.
func (d Date) String() string {
	return fmt.Sprintf("%04d-%02d-%02d", d.year, d.month, d.day)
}

// GetStartTime returns the first instant of the date in location.
func (d Date) GetStartTime(location *time.Location) time.Time {
	return time.Date(d.year, d.month, d.day, 0, 0, 0, 0, location)
}

// GetClosestTime returns the millisecond of the date in location that is closest to instant, in UTC.
func (d Date) GetClosestTime(instant time.Time, location *time.Location) time.Time {
	if startTime := d.GetStartTime(location); instant.Before(startTime) {
		return startTime.UTC()
	}
	if endTime := d.AddDays(1).GetStartTime(location).Add(-time.Millisecond); instant.After(endTime) {
		return endTime.UTC()
	}
	return instant.UTC()
}

// AddDays returns the date dayCount days later, or earlier when dayCount is negative.
func (d Date) AddDays(dayCount int) Date {
	return DateOf(d.GetStartTime(time.UTC).AddDate(0, 0, dayCount))
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool {
	return d.GetStartTime(time.UTC).Before(other.GetStartTime(time.UTC))
}

// After reports whether d is later than other.
func (d Date) After(other Date) bool {
	return other.Before(d)
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return []byte(d.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Bind parses a query parameter. Without it, the generated router reads a Date as an object and ignores the value.
func (d *Date) Bind(text string) error {
	return d.UnmarshalText([]byte(text))
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return d.String(), nil
}

// Scan implements sql.Scanner. The driver reports a DATE column as midnight UTC, and some DATE
// expressions as text.
func (d *Date) Scan(source any) error {
	switch value := source.(type) {
	case time.Time:
		*d = DateOf(value)
		return nil
	case []byte:
		return d.UnmarshalText(value)
	default:
		return fmt.Errorf("scan date: unsupported source type %T", source)
	}
}

// GormDataType names the column type for GORM.
func (Date) GormDataType() string {
	return "date"
}
