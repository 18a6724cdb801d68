package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestStartOfDayUsesTheDateInKarachi(t *testing.T) {
	input := time.Date(2027, 1, 5, 19, 30, 0, 0, time.UTC)

	require.Equal(t, "2027-01-06T00:00:00+05:00", StartOfDay(input).Format(time.RFC3339))
}

func TestStartOfWeekPutsSundayAtTheEnd(t *testing.T) {
	input := time.Date(2027, 1, 10, 23, 59, 0, 0, Karachi)

	require.Equal(t, "2027-01-04T00:00:00+05:00", StartOfWeek(input).Format(time.RFC3339))
}
