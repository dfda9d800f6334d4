package compliance

import (
	"fmt"
	"time"
)

// maxClockSkew exceeds the 24 hours by which a record may be dated ahead.
const maxClockSkew = 48 * time.Hour

// buildLocalDate returns the SQL expression of the date of the UTC column in the company's time
// zone, for an instant of the period. It lists the zone's offsets, because CONVERT_TZ needs time
// zone tables that a database may not have.
func (s Scope) buildLocalDate(column string, now time.Time) string {
	instant := s.StartTime.In(s.Company.GetLocation())
	_, offset := instant.Zone()
	expression, cases := fmt.Sprint(offset), ""
	for {
		_, zoneEnd := instant.ZoneBounds()
		if zoneEnd.IsZero() || !zoneEnd.Before(s.EndTime) || zoneEnd.After(now.Add(maxClockSkew)) {
			break
		}
		// On the last day of a leap year, ZoneBounds can report an end that has already passed.
		if !zoneEnd.After(instant) {
			zoneEnd = zoneEnd.Add(24 * time.Hour)
		}
		instant = zoneEnd
		_, offset = instant.Zone()
		cases = fmt.Sprintf(" WHEN %s >= TIMESTAMP '%s' THEN %d", column, instant.UTC().Format(time.DateTime), offset) + cases
	}
	if cases != "" {
		expression = "CASE" + cases + " ELSE " + expression + " END"
	}
	return "DATE(" + column + " + INTERVAL " + expression + " SECOND)"
}
