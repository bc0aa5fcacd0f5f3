package weather

import (
	"bytes"
	"compress/gzip"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"

	"runup/server/internal/database"
)

const (
	requestTimeout = 30 * time.Second
	// maxBodyBytes also limits the decompressed size. The TAF file expands to about 5 MB.
	maxBodyBytes = 64 << 20
)

var gzipSignature = []byte{0x1f, 0x8b}

// Refresher copies the feeds into the cache. A feed that fails or is empty changes nothing.
type Refresher struct {
	config Config
	db     *database.DB
	clock  clockwork.Clock
	client *http.Client
}

// NewRefresher returns a refresher of the feeds in config.
func NewRefresher(config Config, db *database.DB, clock clockwork.Clock) *Refresher {
	return &Refresher{config: config, db: db, clock: clock, client: &http.Client{Timeout: requestTimeout}}
}

// download returns the body at url, decompressed if it is a gzip file.
func (r *Refresher) download(ctx context.Context, url string) (body []byte, err error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return nil, fmt.Errorf("create request for %s: %w", url, err)
	}
	request.Header.Set("User-Agent", r.config.UserAgent)
	response, err := r.client.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, response.Body.Close()) }()
	// The Aviation Weather Center reports "no data" as status 204.
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("GET %s: status %d", url, response.StatusCode)
	}
	body, err = readBounded(response.Body)
	if err == nil && bytes.HasPrefix(body, gzipSignature) {
		body, err = decompress(body)
	}
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", url, err)
	}
	return body, nil
}

func decompress(compressed []byte) ([]byte, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, err
	}
	return readBounded(reader)
}

func readBounded(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(io.LimitReader(reader, maxBodyBytes+1))
	if len(body) > maxBodyBytes {
		return nil, fmt.Errorf("body exceeds %d bytes", maxBodyBytes)
	}
	return body, err
}
