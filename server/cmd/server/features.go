package main

import (
	"runup/server/internal/app"
	"runup/server/internal/billing"
	"runup/server/internal/bot"
	"runup/server/internal/community"
	"runup/server/internal/inbox"
	"runup/server/internal/instructor"
	"runup/server/internal/library"
	"runup/server/internal/logbook"
	"runup/server/internal/planning"
	"runup/server/internal/practice"
	"runup/server/internal/reports"
	"runup/server/internal/settings"
	"runup/server/internal/uploads"
	"runup/server/internal/weather"
)

// features lists the packages that the server registers, in order.
var features = []app.Feature{
	app.FromEnv(billing.RegisterFromConfig),
	settings.Register,
	practice.Register,
	reports.Register,
	library.Register,
	bot.Register,
	logbook.Register,
	inbox.Register,
	instructor.Register,
	community.Register,
	app.FromEnv(uploads.Register),
	planning.Register,
	app.FromEnv(weather.RegisterFromConfig),
}
