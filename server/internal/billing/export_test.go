package billing

// VerifyJWS exposes verifyJWS to package billing_test, which has the certificate fixtures.
var VerifyJWS = verifyJWS
