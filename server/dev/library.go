package main

import (
	"context"

	"runup/server/internal/app"
)

var libraryFeature = feature{register: func(context.Context, *app.Deps) error { return nil }}
