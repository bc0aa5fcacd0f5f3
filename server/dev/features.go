package main

import (
	"runup/server/internal/practice"
	"runup/server/internal/reports"
)

// features lists the packages that the dev server registers and seeds, in order.
var features = []feature{
	billingFeature,
	settingsFeature,
	{register: practice.Register},
	{register: reports.Register},
	libraryFeature,
	weatherFeature,
	planningFeature,
	logbookFeature,
	uploadsFeature,
	botFeature,
	instructorFeature,
	communityFeature,
}
