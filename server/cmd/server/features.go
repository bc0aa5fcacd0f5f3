package main

import (
	"runup/server/internal/app"
)

// features lists the packages that the server registers, in order.
var features = []app.Feature{}
