package main

import (
	"context"

	"runup/server/internal/app"
)

var instructorFeature = feature{register: func(context.Context, *app.Deps) error { return nil }}
