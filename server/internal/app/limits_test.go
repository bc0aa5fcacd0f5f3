package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"

	"runup/server/internal/apptest"
)

func TestWritesAreLimitedPerUser(t *testing.T) {
	server := apptest.NewServer(t)
	client, emptyBatch := server.SignIn("pilot@example.com"), gin.H{"edits": []any{}}
	for range 2000 {
		client.Post("/records", emptyBatch).RequireStatus(http.StatusOK)
	}

	client.Post("/records", emptyBatch).RequireError(http.StatusTooManyRequests, "rate_limited")
	client.Get("/sync").RequireStatus(http.StatusOK)
	server.SignIn("other@example.com").Post("/records", emptyBatch).RequireStatus(http.StatusOK)
}

func TestBatchBytesAreLimitedPerDay(t *testing.T) {
	server := apptest.NewServer(t)
	// 32 items of just under 4 MB use the day's 128 MB.
	client, largeBatch := server.SignIn("pilot@example.com"), gin.H{"edits": []string{strings.Repeat("x", 4<<20-100)}}
	for range 32 {
		client.Post("/records", largeBatch).RequireStatus(http.StatusOK)
	}

	client.Post("/records", largeBatch).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.Clock.Advance(time.Hour)
	client.Post("/records", largeBatch).RequireStatus(http.StatusOK)
}
