package billing_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/billing"
)

// missOneDay finishes a lesson now, moves the clock two days on and returns the date between.
func (f *fixture) missOneDay() string {
	f.client.PostAttempts(f.NewLessonAttempt("lesson-1", 8))
	f.Clock.Advance(2 * day)
	return f.Clock.Now().Add(-day).Format(time.DateOnly)
}

func (f *fixture) spendSaver(missedDate string) apptest.Response {
	return f.client.Post("/billing/saver-days", billing.SaverRequest{MissedDate: missedDate})
}

func TestMonthlySaverIsSpentBeforePurchasedOne(t *testing.T) {
	f := newFixture(t)
	f.buyProduct("1", billing.ProductLifetime)
	f.buyProduct("2", billing.ProductStreakSaver)

	entitlement := apptest.Decode[billing.Entitlement](f.spendSaver(f.missOneDay()))

	require.Equal(t, billing.Entitlement{Tier: billing.EntitlementTierLifetime, FreeSaverMonth: "2027-01", PurchasedSaverCount: 1}, entitlement)
	expected := map[string]billing.SaverDay{"2027-01-12": {Source: "monthly", Month: "2027-01"}}
	require.Equal(t, expected, apptest.SyncRecords[billing.SaverDay](f.client, "saverDays"))
}

func TestMonthlySaverIsSpentOncePerMonth(t *testing.T) {
	f := newFixture(t)
	f.buyProduct("1", billing.ProductLifetime)
	f.spendSaver(f.missOneDay()).RequireStatus(http.StatusOK)

	f.spendSaver(f.missOneDay()).RequireError(http.StatusConflict, "no_saver")
}

func TestMonthlySaverReturnsNextMonth(t *testing.T) {
	f := newFixture(t)
	f.buyProduct("1", billing.ProductLifetime)
	f.spendSaver(f.missOneDay()).RequireStatus(http.StatusOK)
	f.Clock.Advance(25 * day)

	require.Equal(t, "2027-02", apptest.Decode[billing.Entitlement](f.spendSaver(f.missOneDay())).FreeSaverMonth)
}

func TestFreeTierHasNoMonthlySaver(t *testing.T) {
	f := newFixture(t)

	f.spendSaver(f.missOneDay()).RequireError(http.StatusConflict, "no_saver")
}

func TestConcurrentRequestsSpendOneSaver(t *testing.T) {
	f := newFixture(t)
	f.buyProduct("1", billing.ProductStreakSaver)
	f.buyProduct("2", billing.ProductStreakSaver)
	missedDate := f.missOneDay()

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, f.spendSaver(missedDate).Status) })
	}
	requests.Wait()

	require.Equal(t, 1, apptest.SyncRecords[billing.Entitlement](f.client, "entitlement")["me"].PurchasedSaverCount)
}

func TestSaverDoesNotCoverTwoMissedDays(t *testing.T) {
	f := newFixture(t)
	f.buyProduct("1", billing.ProductLifetime)
	f.missOneDay()
	f.Clock.Advance(day)

	f.spendSaver("2027-01-12").RequireError(http.StatusConflict, "not_coverable")
	f.spendSaver("2027-01-13").RequireError(http.StatusConflict, "not_coverable")
}

func TestSaverIsNotSpentOnActiveDay(t *testing.T) {
	f := newFixture(t)
	f.buyProduct("1", billing.ProductLifetime)
	for range 2 {
		f.client.PostAttempts(f.NewLessonAttempt("lesson-1", 8))
		f.Clock.Advance(day)
	}

	f.spendSaver("2027-01-12").RequireError(http.StatusConflict, "not_coverable")
}

func TestSaverFollowsProfileTimeZone(t *testing.T) {
	f := newFixture(t)
	f.buyProduct("1", billing.ProductLifetime)
	missedDate := f.missOneDay()
	// 23:00 in Los Angeles is the next day in UTC.
	f.Clock.Advance(11 * time.Hour)

	f.spendSaver(missedDate).RequireStatus(http.StatusOK)
}
