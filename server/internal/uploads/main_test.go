package uploads_test

import (
	"testing"

	"runup/server/internal/uploads"
)

func TestMain(m *testing.M) {
	uploads.RunIfChildProcess()
	m.Run()
}
