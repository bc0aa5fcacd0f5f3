package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
)

func TestSeedStoresProHistoryOnce(t *testing.T) {
	server := apptest.NewServer(t)
	require.NoError(t, seedDatabase(t.Context(), server.Deps, nil))
	client := server.SignIn("pro@runup.test")
	expected := client.Sync("").Attempts
	require.Greater(t, len(expected), 90)

	require.NoError(t, seedDatabase(t.Context(), server.Deps, nil))

	require.Len(t, client.Sync("").Attempts, len(expected))
}
