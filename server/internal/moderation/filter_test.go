package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/moderation"
)

func TestCheckTextRefusesFilteredWords(t *testing.T) {
	for _, text := range []string{"what the FUCK", "sh1t pilot", "a$$hole", "eres una mierda"} {
		require.Error(t, moderation.CheckText(text), text)
	}
}

func TestCheckTextAcceptsAviationVocabulary(t *testing.T) {
	for _, text := range []string{"In the cockpit, retard the throttle", "Class B assessment", "Dick Rutan", "Scunthorpe", "N5417S"} {
		require.NoError(t, moderation.CheckText(text), text)
	}
}

func TestFilterNameReplacesObjectionableName(t *testing.T) {
	require.Equal(t, "Pilot", moderation.FilterName("Captain Shithead"))
}
