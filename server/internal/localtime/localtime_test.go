package localtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/localtime"
)

var instant = time.Date(2027, time.January, 11, 3, 0, 0, 0, time.UTC)

func TestFormatDateUsesTimeZone(t *testing.T) {
	require.Equal(t, "2027-01-10", localtime.FormatDate(instant, "America/Los_Angeles"))
}

func TestFormatDateTreatsUnknownZoneAsUTC(t *testing.T) {
	for _, timeZone := range []string{"America/Unknown", "America/./Los_Angeles", ""} {
		require.Equal(t, "2027-01-11", localtime.FormatDate(instant, timeZone), timeZone)
	}
}
