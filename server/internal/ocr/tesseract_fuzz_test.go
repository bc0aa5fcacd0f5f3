package ocr

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseTSV(f *testing.F) {
	f.Add("5\t1\t1\t1\t1\t1\t10\t20\t30\t12\t96.5\tMixture\n")
	f.Add("5\t1\t1\t1\t1\t1\tx\t\t-30\tNaN\t\t \r\n")
	f.Fuzz(func(t *testing.T, output string) {
		for _, word := range parseTSV(output) {
			require.NotEmpty(t, word.text)
		}
	})
}
