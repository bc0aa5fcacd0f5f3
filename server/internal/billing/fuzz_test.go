package billing_test

import (
	"crypto/x509"
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apperror"
	"runup/server/internal/billing"
)

// FuzzVerifyJWS replaces the decoded header and payload of a signed token, and checks that every
// change is refused as an invalid receipt.
func FuzzVerifyJWS(f *testing.F) {
	root := newSigner(f, "root", unrelatedOID, nil)
	roots := x509.NewCertPool()
	roots.AddCert(root.certificate)
	signedToken := newChain(f, root, intermediateOID, leafOID).signJWS(f, newTransaction("1", billing.ProductLifetime, "buyer"))
	segments, encoding := strings.Split(signedToken, "."), base64.RawURLEncoding
	signedHeader, err := encoding.DecodeString(segments[0])
	require.NoError(f, err)
	signedPayload, err := encoding.DecodeString(segments[1])
	require.NoError(f, err)
	f.Add(signedHeader, signedPayload)
	f.Add(signedHeader, []byte(`{"signedDate":-9223372036854775808}`))
	f.Add(signedHeader, []byte(`null`))
	f.Add([]byte(`{"alg":"ES256","x5c":[1,null,""]}`), signedPayload)
	f.Add([]byte(`{"alg":"none"}`), signedPayload)

	f.Fuzz(func(t *testing.T, header, payload []byte) {
		token := encoding.EncodeToString(header) + "." + encoding.EncodeToString(payload) + "." + segments[2]

		_, err := billing.VerifyJWS(token, roots)

		if token == signedToken {
			require.NoError(t, err)
			return
		}
		var appError *apperror.Error
		require.ErrorAs(t, err, &appError)
		require.Equal(t, "invalid_receipt", appError.Code)
	})
}
