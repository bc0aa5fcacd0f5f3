package billing

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	appStoreTokenLifetime    = 5 * time.Minute
	maxAppStoreResponseBytes = 1 << 20
)

// Statuses of a subscription in the App Store Server API.
const (
	appStoreStatusActive      = 1
	appStoreStatusGracePeriod = 4
)

type appStoreTransaction struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

type appStoreStatusResponse struct {
	Data []struct {
		LastTransactions []appStoreTransaction `json:"lastTransactions"`
	} `json:"data"`
}

// fetchTransaction returns a one-time purchase, or a subscription's latest transaction.
func (a *appStore) fetchTransaction(ctx context.Context, purchase Purchase) (appStoreTransaction, error) {
	if purchase.Product != ProductMonthly {
		var transaction appStoreTransaction
		err := a.getJSON(ctx, purchase, "/inApps/v1/transactions/", &transaction)
		return transaction, err
	}
	var response appStoreStatusResponse
	if err := a.getJSON(ctx, purchase, "/inApps/v1/subscriptions/", &response); err != nil {
		return appStoreTransaction{}, err
	}
	for _, group := range response.Data {
		for _, transaction := range group.LastTransactions {
			if transaction.OriginalTransactionID == purchase.ID {
				return transaction, nil
			}
		}
	}
	return appStoreTransaction{}, fmt.Errorf("status response lacks subscription %s", purchase.ID)
}

func (a *appStore) getJSON(ctx context.Context, purchase Purchase, path string, target any) error {
	baseURL := a.config.URL
	if purchase.IsSandbox {
		baseURL = a.config.SandboxURL
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, baseURL+path+purchase.ID, nil)
	if err != nil {
		return err
	}
	token, err := a.signAPIToken()
	if err != nil {
		return fmt.Errorf("sign App Store API token: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("GET %s: status %d", request.URL, response.StatusCode)
	}
	return json.NewDecoder(io.LimitReader(response.Body, maxAppStoreResponseBytes)).Decode(target)
}

func (a *appStore) signAPIToken() (string, error) {
	now := a.clock.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": a.config.IssuerID,
		"iat": now.Unix(),
		"exp": now.Add(appStoreTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": a.config.BundleID,
	})
	token.Header["kid"] = a.config.KeyID
	return token.SignedString(a.privateKey)
}
