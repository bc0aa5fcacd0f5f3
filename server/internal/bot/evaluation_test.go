package bot_test

import (
	"encoding/json"
	"flag"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/bot"
	"runup/server/internal/library"
	"runup/server/internal/records"
)

const (
	compiledContentDir = "../../../generated/server"
	minHitRate         = 0.9
)

var evaluatedSplit = flag.String("split", "tuning", "the questions that TestEvaluation scores: tuning or heldOut")

// evaluationCase is off topic when it has no Sources.
type evaluationCase struct {
	Split, Question, CourseID string
	// Sources are the acceptable citations, each as "doc locator".
	Sources []string
}

func (c evaluationCase) createProfile() records.Profile {
	certificate, category, hasCategory := strings.Cut(c.CourseID, "-")
	if !hasCategory {
		category = "airplane"
	}
	return records.Profile{CourseID: c.CourseID, Certificate: certificate, Category: category}
}

func loadEvaluation(tb testing.TB) (*bot.Engine, []evaluationCase) {
	tb.Helper()
	corpus, err := library.LoadCorpus(compiledContentDir)
	require.NoError(tb, err)
	if len(corpus.Catalog().Documents) == 0 {
		tb.Skip("the content was not compiled with FAA data")
	}
	engine, err := bot.NewEngine(tb.Context(), compiledContentDir, tb.TempDir())
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, engine.Close()) })
	require.NoError(tb, engine.IndexOfficialText(tb.Context()))

	data, err := os.ReadFile("testdata/evaluation.json")
	require.NoError(tb, err)
	var cases []evaluationCase
	require.NoError(tb, json.Unmarshal(data, &cases))
	return engine, cases
}

func TestEvaluation(t *testing.T) {
	if testing.Short() {
		t.Skip("indexes the full corpus")
	}
	engine, cases := loadEvaluation(t)
	var questionCount, hitCount, firstHitCount, offTopicCount, declinedCount int
	for _, current := range cases {
		if current.Split != *evaluatedSplit {
			continue
		}
		reply, err := engine.Answer(t.Context(), current.Question, current.createProfile())
		require.NoError(t, err)
		if len(current.Sources) == 0 {
			offTopicCount++
			if reply.Kind == bot.BotReplyKindDeclined {
				declinedCount++
			} else {
				t.Logf("answered the off-topic %q with %q", current.Question, reply.Title)
			}
			continue
		}
		questionCount++
		rank := slices.IndexFunc(reply.Citations, func(citation bot.BotCitation) bool {
			return slices.Contains(current.Sources, citation.Doc+" "+citation.Locator)
		})
		if rank == 0 {
			firstHitCount++
		} else {
			t.Logf("rank %d for %q: %s %q", rank, current.Question, reply.Kind, reply.Title)
		}
		if rank >= 0 {
			hitCount++
		}
	}
	t.Logf("%s: of %d questions, %d have a right source in the top 3 and %d first; %d of %d off-topic ones are declined",
		*evaluatedSplit, questionCount, hitCount, firstHitCount, declinedCount, offTopicCount)
	assert.GreaterOrEqual(t, float64(hitCount)/float64(questionCount), minHitRate)
	assert.GreaterOrEqual(t, float64(declinedCount)/float64(offTopicCount), minHitRate)
}

func BenchmarkAnswer(b *testing.B) {
	engine, cases := loadEvaluation(b)
	var durations []time.Duration
	for b.Loop() {
		for _, current := range cases {
			startTime := time.Now()
			_, err := engine.Answer(b.Context(), current.Question, current.createProfile())
			require.NoError(b, err)
			durations = append(durations, time.Since(startTime))
		}
	}
	slices.Sort(durations)
	b.ReportMetric(float64(durations[len(durations)*95/100].Microseconds())/1000, "p95-ms/question")
}

func BenchmarkNewEngine(b *testing.B) {
	for b.Loop() {
		engine, err := bot.NewEngine(b.Context(), compiledContentDir, b.TempDir())
		require.NoError(b, err)
		require.NoError(b, engine.Close())
	}
}
