package app

import (
	"os"
	"runtime/debug"
)

// gcPercent keeps the server under 200 MB with 1,000 websockets. Most of the heap is immutable
// content, and Go's default of 100 lets as much garbage accumulate beside it.
const gcPercent = 30

// ConfigureGarbageCollector applies gcPercent to the process, unless GOGC is set.
func ConfigureGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
}
