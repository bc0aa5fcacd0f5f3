package billing_test

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"google.golang.org/api/option"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/billing"
)

const day = 24 * time.Hour

// fakeGooglePlay serves the Android Publisher API on loopback. Paths are relative to purchases/.
type fakeGooglePlay struct {
	responses, postedPaths sync.Map
}

func (g *fakeGooglePlay) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	path := strings.TrimPrefix(request.URL.Path, "/androidpublisher/v3/applications/"+bundleID+"/purchases/")
	response, exists := g.responses.Load(path)
	switch {
	case request.Method == http.MethodPost:
		g.postedPaths.Store(path, true)
	case !exists:
		writer.WriteHeader(http.StatusBadRequest)
	default:
		_ = json.NewEncoder(writer).Encode(response)
	}
}

type fixture struct {
	*apptest.Server
	service    *billing.Service
	appStore   *fakeAppStore
	googlePlay *fakeGooglePlay
	client     *apptest.Client

	t testing.TB
}

func newFixture(t testing.TB) *fixture {
	f := &fixture{t: t, appStore: newFakeAppStore(t), googlePlay: &fakeGooglePlay{}}
	playServer := httptest.NewServer(f.googlePlay)
	t.Cleanup(playServer.Close)
	f.Server = apptest.NewServer(t, func(ctx context.Context, deps *app.Deps) error {
		appStore, err := billing.NewAppStore(f.appStore.config, deps.Clock)
		require.NoError(t, err)
		googlePlay, err := billing.NewGooglePlay(ctx, bundleID, deps.Clock, option.WithEndpoint(playServer.URL), option.WithHTTPClient(playServer.Client()))
		require.NoError(t, err)
		options := billing.Options{Stores: map[billing.StoreName]billing.Store{billing.StoreNameAppStore: appStore, billing.StoreNameGooglePlay: googlePlay}}
		f.service = billing.NewService(deps, options)
		return billing.Register(ctx, deps, options)
	})
	f.client = f.SignIn("pilot@example.com")
	f.client.PutProfile(apptest.NewProfile())
	return f
}

func (f *fixture) submitReceipt(receipt billing.PurchaseReceipt) billing.Entitlement {
	f.t.Helper()
	return apptest.Decode[billing.Entitlement](f.client.Post("/billing/purchases", receipt))
}

func (f *fixture) buyProduct(id string, product billing.Product) billing.Entitlement {
	f.t.Helper()
	return f.submitReceipt(f.appStore.putTransaction(newTransaction(id, product, f.client.UserID)))
}

func (f *fixture) isPro() bool {
	f.t.Helper()
	isPro, err := billing.IsPro(f.DB.Read(f.t.Context()), f.client.UserID, f.Clock.Now())
	require.NoError(f.t, err)
	return isPro
}

func (f *fixture) runChecksAfter(delay time.Duration) {
	f.t.Helper()
	f.Clock.Advance(delay)
	require.NoError(f.t, f.service.CheckDuePurchases(f.t.Context()))
}
