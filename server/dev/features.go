package main

import (
	"runup/server/internal/practice"
	"runup/server/internal/reports"
)

// features lists the packages that the dev server registers and seeds, in order.
var features = []feature{
	{register: practice.Register},
	{register: reports.Register},
}
