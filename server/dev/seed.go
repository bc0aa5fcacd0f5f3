package main

import (
	"context"

	"runup/server/internal/app"
	"runup/server/internal/auth"
	"runup/server/internal/database"
	"runup/server/internal/records"
)

const (
	seedCourseID        = "private-airplane"
	seedTimeZone        = "America/Los_Angeles"
	seedAccountAgeYears = 10
)

type seededUsers struct {
	student, pro, instructor auth.User
}

// seedDatabase fills a database that has no users.
func seedDatabase(ctx context.Context, deps *app.Deps, features []feature) error {
	var userCount int64
	if err := deps.DB.Read(ctx).Model(&auth.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	var users seededUsers
	var err error
	if users.student, err = seedUser(ctx, deps, "student", newProfile("Sam Rivera", "student")); err != nil {
		return err
	}
	if users.pro, err = seedUser(ctx, deps, "pro", newProfile("Priya Nair", "student")); err != nil {
		return err
	}
	if users.instructor, err = seedUser(ctx, deps, "instructor", newProfile("Dana Whitfield", "instructor")); err != nil {
		return err
	}
	if err := seedHistory(ctx, deps, users.pro.ID, history{dayCount: 120, idleDayCount: 1, coursePercent: 60, correctPercent: 84}); err != nil {
		return err
	}
	for _, feature := range features {
		if feature.seed == nil {
			continue
		}
		if err := feature.seed(ctx, deps, users); err != nil {
			return err
		}
	}
	return nil
}

func newProfile(displayName, role string) records.Profile {
	return records.Profile{
		DisplayName: displayName,
		Role:        role,
		Language:    "en",
		Certificate: "private",
		Category:    "airplane",
		CourseID:    seedCourseID,
		HomeAirport: "KPAO",
		State:       "CA",
		TimeZone:    seedTimeZone,
	}
}

// seedUser creates the test login localPart@runup.test.
func seedUser(ctx context.Context, deps *app.Deps, localPart string, profile records.Profile) (user auth.User, err error) {
	err = deps.DB.Write(ctx, func(tx *database.Tx) error {
		if user, err = deps.Auth.FindOrCreateUser(tx, localPart+testEmailSuffix); err != nil {
			return err
		}
		// Leaderboards ignore attempts dated before the account was created.
		if err := tx.Model(&user).Update("created_at", deps.Clock.Now().UTC().AddDate(-seedAccountAgeYears, 0, 0)).Error; err != nil {
			return err
		}
		return deps.Records.Put(tx, records.ProfileKey(user.ID), profile)
	})
	return user, err
}
