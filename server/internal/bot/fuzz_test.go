package bot_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/bot"
	"runup/server/internal/records"
)

// FuzzAnswer checks that the query and METAR parsers give every question a reply.
func FuzzAnswer(f *testing.F) {
	engine, err := bot.NewEngine(f.Context(), "testdata/content", f.TempDir())
	require.NoError(f, err)
	f.Cleanup(func() { require.NoError(f, engine.Close()) })
	require.NoError(f, engine.IndexOfficialText(f.Context()))
	f.Add("METAR KPAO 121753Z 31008G18KT 280V340 1 1/2SM -RA BKN009 M02/M05 A3001 RMK AO2")
	f.Add(`what is 14 CFR 91.15? "fuel* NEAR(`)
	f.Add("¿Cuál es la vy de un 172? pa.i.a.k2")

	f.Fuzz(func(t *testing.T, question string) {
		reply, err := engine.Answer(t.Context(), strings.ToValidUTF8(question, ""), records.Profile{CourseID: "private-airplane", Category: "airplane"})

		require.NoError(t, err)
		require.NotEmpty(t, reply.Answer)
	})
}
