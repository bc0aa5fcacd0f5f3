// Package planning syncs flight plans and personal minimums. The app does the computing.
package planning

import (
	"context"
	"errors"

	"runup/server/internal/app"
	"runup/server/internal/records"
)

const maxPlanCount = 200

// Register makes the package's collections writable by clients.
func Register(_ context.Context, deps *app.Deps) error {
	return errors.Join(
		deps.Records.RegisterCollection(records.Collection{Name: "flightPlans", SchemaName: "FlightPlan", MaxCount: maxPlanCount}),
		deps.Records.RegisterCollection(records.Collection{
			Name: "personalMinimums", SchemaName: "PersonalMinimums", MaxCount: 1, SingletonID: records.SingletonID,
		}),
	)
}
