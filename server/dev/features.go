package main

import (
	"context"

	"runup/server/internal/app"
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
)

// feature is the dev wiring of one package.
type feature struct {
	// register calls the package's Register function with its stand-ins.
	register app.Feature
	// seed, if set, runs once on a new database, after every feature is registered.
	seed func(ctx context.Context, deps *app.Deps, users seededUsers) error
}

// features lists the packages that the dev server registers and seeds, in the order of cmd/server.
var features = []feature{
	{register: registerBilling, seed: seedBilling},
	{register: settings.Register},
	{register: practice.Register},
	{register: reports.Register},
	{register: library.Register},
	{register: bot.Register},
	{register: logbook.Register, seed: seedLogbook},
	{register: inbox.Register},
	{register: instructor.Register, seed: seedInstructor},
	{register: community.Register, seed: seedCommunity},
	{register: app.FromEnv(uploads.Register)},
	{register: planning.Register},
	{register: registerSampleWeather},
}

func listRegistrations() []app.Feature {
	registrations := make([]app.Feature, len(features))
	for index, feature := range features {
		registrations[index] = feature.register
	}
	return registrations
}
