// Package httpapi holds what every handler shares: the router, request validation against the
// OpenAPI contract, the caller's session and the mapping from errors to responses.
package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"runup/server/internal/apperror"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthorized:    http.StatusUnauthorized,
	apperror.PaymentRequired: http.StatusPaymentRequired,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Internal:        http.StatusInternalServerError,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

// Respond writes body as JSON with status 200, or the response for err if it is not nil.
func Respond(c *gin.Context, body any, err error) {
	if err != nil {
		Fail(c, err)
		return
	}
	c.JSON(http.StatusOK, body)
}

// RespondNoContent writes status 204, or the response for err if it is not nil.
func RespondNoContent(c *gin.Context, err error) {
	if err != nil {
		Fail(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// Fail aborts the request with the response for err. An error that does not wrap an
// *apperror.Error is a 500 whose text reaches only the log.
func Fail(c *gin.Context, err error) {
	response := apperror.New(apperror.Internal, "internal server error")
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		response = apperror.New(apperror.TooLarge, "request body exceeds %d bytes", sizeError.Limit)
	} else if appError, ok := errors.AsType[*apperror.Error](err); ok {
		response = appError
	}
	_ = c.Error(err) // Error records err for logRequests and returns it.
	c.AbortWithStatusJSON(statusByKind[response.Kind], response)
}

// FailParameter is the ErrorHandler for the generated GinServerOptions.
func FailParameter(c *gin.Context, err error, _ int) {
	Fail(c, apperror.New(apperror.Invalid, "%v", err))
}

// BindJSON decodes the request body into target. On failure it responds and returns false.
func BindJSON(c *gin.Context, target any) bool {
	if err := c.ShouldBindJSON(target); err != nil {
		Fail(c, errors.Join(apperror.New(apperror.Invalid, "request body is not the expected JSON"), err))
		return false
	}
	return true
}
