package main

import (
	"runup/server/internal/app"
	"runup/server/internal/library"
	"runup/server/internal/practice"
	"runup/server/internal/reports"
)

// features lists the packages that the server registers, in order.
var features = []app.Feature{
	library.Register,
	practice.Register,
	reports.Register,
}
