package main

import (
	"context"

	"runup/server/internal/app"
)

var botFeature = feature{register: func(context.Context, *app.Deps) error { return nil }}
