package civil_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/civil"
)

func TestDateOf_UsesLocationOfInstant(t *testing.T) {
	instant := time.Date(2027, time.March, 1, 22, 30, 0, 0, time.FixedZone("", -3*60*60))

	assert.Equal(t, "2027-03-01", civil.DateOf(instant).String())
	assert.Equal(t, "2027-03-02", civil.DateOf(instant.UTC()).String())
}

func TestAddDays_CountsLeapDay(t *testing.T) {
	date, err := civil.ParseDate("2028-02-28")
	require.NoError(t, err)

	assert.Equal(t, "2028-03-01", date.AddDays(2).String())
	assert.True(t, date.Before(date.AddDays(1)))
	assert.False(t, date.After(date))
}

func TestParseDate_RejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "2027-02-29", "2027-3-1", "2027-03-01T00:00:00Z"} {
		_, err := civil.ParseDate(text)
		assert.Error(t, err, "text %q", text)
	}
}
