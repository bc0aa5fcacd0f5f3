package changes

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apperror"
)

// FuzzParseCursor checks that a cursor is either a client error or survives formatting and parsing.
func FuzzParseCursor(f *testing.F) {
	for _, cursor := range []string{"", "epoch.0", "other.42", "epoch.-1", "epoch", ".", "a.1.2", "epoch.9223372036854775808"} {
		f.Add(cursor)
	}
	feed := &Feed{epoch: "epoch"}

	f.Fuzz(func(t *testing.T, cursor string) {
		epoch, sequence, err := feed.parseCursor(cursor)
		if err != nil {
			var appError *apperror.Error
			require.ErrorAs(t, err, &appError)
			require.Equal(t, apperror.Invalid, appError.Kind)
			return
		}
		require.GreaterOrEqual(t, sequence, int64(0))
		actualEpoch, actualSequence, err := feed.parseCursor(epoch + "." + strconv.FormatInt(sequence, 10))
		require.NoError(t, err)
		require.Equal(t, epoch, actualEpoch)
		require.Equal(t, sequence, actualSequence)
	})
}
