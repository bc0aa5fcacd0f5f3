package main

import (
	"runup/server/internal/app"
	"runup/server/internal/uploads"
)

var uploadsFeature = feature{register: app.FromEnv(uploads.Register)}
