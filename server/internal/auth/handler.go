package auth

import (
	"time"

	"github.com/gin-gonic/gin"

	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
)

type handler struct {
	service                              *Service
	codesByEmail, codesByIP, signInsByIP *ratelimit.Limiter
}

// RegisterRoutes adds the /auth operations. The limits per IP allow for a class behind one address.
func RegisterRoutes(router gin.IRouter, service *Service, rateLimits ratelimit.Factory) {
	RegisterHandlers(router, handler{
		service:      service,
		codesByEmail: rateLimits.New(5, time.Hour),
		codesByIP:    rateLimits.New(60, time.Hour),
		signInsByIP:  rateLimits.New(120, time.Hour),
	})
}

func (h handler) RequestCode(c *gin.Context) {
	var body CodeRequest
	if httpapi.BindJSON(c, &body) {
		httpapi.RespondNoContent(c, h.sendCode(c, body))
	}
}

func (h handler) sendCode(c *gin.Context, body CodeRequest) error {
	email, err := NormalizeEmail(body.Email)
	if err != nil {
		return err
	}
	if err := h.codesByIP.Take(httpapi.ClientNetwork(c)); err != nil {
		return err
	}
	if err := h.codesByEmail.Take(email); err != nil {
		return err
	}
	return h.service.SendCode(c.Request.Context(), email)
}

func (h handler) VerifyCode(c *gin.Context) {
	var body CodeVerification
	if !httpapi.BindJSON(c, &body) || !httpapi.AllowRequest(c, h.signInsByIP, httpapi.ClientNetwork(c)) {
		return
	}
	email, err := NormalizeEmail(body.Email)
	if err != nil {
		httpapi.Fail(c, err)
		return
	}
	session, err := h.service.VerifyCode(c.Request.Context(), email, body.Code)
	httpapi.Respond(c, session, err)
}

func (h handler) SignInWithGoogle(c *gin.Context) {
	var body GoogleSignIn
	if !httpapi.BindJSON(c, &body) || !httpapi.AllowRequest(c, h.signInsByIP, httpapi.ClientNetwork(c)) {
		return
	}
	session, err := h.service.SignInWithGoogle(c.Request.Context(), body.IDToken)
	httpapi.Respond(c, session, err)
}

func (h handler) SignOut(c *gin.Context) {
	httpapi.RespondNoContent(c, h.service.SignOut(c.Request.Context(), httpapi.CurrentSession(c)))
}
