package main

import (
	"context"

	"runup/server/internal/app"
)

var planningFeature = feature{register: func(context.Context, *app.Deps) error { return nil }}
