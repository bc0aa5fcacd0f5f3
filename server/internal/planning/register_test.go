package planning_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/planning"
)

func newPlan(idents ...string) map[string]any {
	waypoints := []any{}
	for _, ident := range idents {
		waypoints = append(waypoints, map[string]any{"ident": ident, "name": ident, "kind": "airport", "lat": 37.5, "lon": -122.1})
	}
	return map[string]any{
		"rules": "VFR", "aircraftId": "cessna-172s", "altitudeFt": 3500.0, "waypoints": waypoints, "updatedAt": "2027-01-11T12:00:00Z",
	}
}

func TestPlanSyncs(t *testing.T) {
	client := apptest.NewServer(t, planning.Register).SignIn("pilot@example.com")
	plan := newPlan("KPAO", "KTCY")

	client.EditRecord("flightPlans", "plan-1", plan)

	require.Equal(t, plan, apptest.SyncRecords[map[string]any](client, "flightPlans")["plan-1"])
}

func TestPlanWithoutDestinationIsRejected(t *testing.T) {
	client := apptest.NewServer(t, planning.Register).SignIn("pilot@example.com")

	result := client.EditRecord("flightPlans", "plan-1", newPlan("KPAO"))

	require.EqualValues(t, "rejected", result.Status)
}
