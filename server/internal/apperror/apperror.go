// Package apperror defines the errors that are reported to API clients.
package apperror

import "fmt"

// Kind classifies an error. Package httpapi maps each kind to an HTTP status.
type Kind string

// The kinds, whose values are the default error codes of the API.
const (
	Invalid         Kind = "invalid"
	Unauthorized    Kind = "unauthorized"
	PaymentRequired Kind = "payment_required"
	Forbidden       Kind = "forbidden"
	NotFound        Kind = "not_found"
	Conflict        Kind = "conflict"
	TooLarge        Kind = "too_large"
	RateLimited     Kind = "rate_limited"
	Internal        Kind = "internal"
	Unavailable     Kind = "unavailable"
)

// Error is an error whose code and message are safe to send to the client.
type Error struct {
	Kind    Kind   `json:"-"`
	Code    string `json:"code"`
	Message string `json:"message"`
}

// New returns an error whose code is its kind.
func New(kind Kind, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: string(kind), Message: fmt.Sprintf(format, args...)}
}

// WithCode returns a copy of the error with a more specific code.
func (e *Error) WithCode(code string) *Error {
	return &Error{Kind: e.Kind, Code: code, Message: e.Message}
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}
