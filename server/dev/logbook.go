package main

import (
	"context"

	"runup/server/internal/app"
)

var logbookFeature = feature{register: func(context.Context, *app.Deps) error { return nil }}
