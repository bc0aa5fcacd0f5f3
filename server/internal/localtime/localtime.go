// Package localtime converts instants to users' local times and dates.
package localtime

import (
	"path"
	"sync"
	"time"
)

// locationsByName caches time.LoadLocation, which parses a zone file on each call.
var locationsByName sync.Map

// Convert returns instant in the IANA zone timeZone. A device can report a zone that is newer than
// the server's database; such a zone is treated as UTC.
func Convert(instant time.Time, timeZone string) time.Time {
	if location, ok := locationsByName.Load(timeZone); ok {
		return instant.In(location.(*time.Location))
	}
	location, err := time.LoadLocation(timeZone)
	// LoadLocation opens the name as a path, so one zone has endless spellings that would fill the cache.
	if err != nil || timeZone != path.Clean(timeZone) {
		return instant.UTC()
	}
	locationsByName.Store(timeZone, location)
	return instant.In(location)
}

// FormatDate returns the date of instant in timeZone, as YYYY-MM-DD.
func FormatDate(instant time.Time, timeZone string) string {
	return Convert(instant, timeZone).Format(time.DateOnly)
}
