package billing

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const appStoreChainLength = 3

// Apple's root signs other kinds of certificate too. These extensions mark the App Store's.
var (
	appStoreLeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appStoreIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload has the fields that are read from a signed transaction or signed renewal info.
// Times are Unix milliseconds.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate            int64  `json:"signedDate"`
	Environment           string `json:"environment"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	AppAccountToken       string `json:"appAccountToken"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
	OfferDiscountType     string `json:"offerDiscountType"`

	AutoRenewStatus        int   `json:"autoRenewStatus"`
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

// verifyJWS returns the payload of a JWS whose certificate chain leads to one of roots.
func verifyJWS(token string, roots *x509.CertPool) (signedPayload, error) {
	var payload signedPayload
	_, err := jwt.ParseWithClaims(token, &payload, func(parsed *jwt.Token) (any, error) {
		chain, err := parseChain(parsed.Header["x5c"])
		if err != nil {
			return nil, err
		}
		return chain[0].PublicKey, verifyChain(chain[0], chain[1], roots, time.UnixMilli(payload.SignedDate))
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	if err != nil {
		return signedPayload{}, errors.Join(errInvalidReceipt, err)
	}
	return payload, nil
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != appStoreChainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), appStoreChainLength)
	}
	chain := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

// verifyChain ignores the root in the header, which the sender chooses.
func verifyChain(leaf, intermediate *x509.Certificate, roots *x509.CertPool, signedAt time.Time) error {
	if !hasExtension(leaf, appStoreLeafOID) || !hasExtension(intermediate, appStoreIntermediateOID) {
		return errors.New("x5c lacks the App Store's certificate extensions")
	}
	if err := leaf.CheckSignatureFrom(intermediate); err != nil {
		return fmt.Errorf("check signature of x5c[0]: %w", err)
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err := leaf.Verify(x509.VerifyOptions{
		Roots: roots, Intermediates: intermediates, CurrentTime: signedAt, KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	return err
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(oid) })
}
