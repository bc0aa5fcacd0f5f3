package main

import (
	"context"

	"runup/server/internal/app"
)

var weatherFeature = feature{register: func(context.Context, *app.Deps) error { return nil }}
