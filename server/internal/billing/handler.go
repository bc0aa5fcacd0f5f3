package billing

import (
	"github.com/gin-gonic/gin"

	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
)

type handler struct {
	service *Service
	// storeCallLimiter protects the stores' API quotas.
	storeCallLimiter *ratelimit.Limiter
}

func (h handler) ListStores(c *gin.Context) {
	httpapi.Respond(c, StoreList{Stores: h.service.listStoreNames()}, nil)
}

func (h handler) GetEntitlement(c *gin.Context) {
	if !httpapi.AllowRequest(c, h.storeCallLimiter, httpapi.UserID(c)) {
		return
	}
	entitlement, err := h.service.RefreshEntitlement(c.Request.Context(), httpapi.UserID(c))
	httpapi.Respond(c, entitlement, err)
}

func (h handler) SubmitPurchase(c *gin.Context) {
	var receipt PurchaseReceipt
	if !httpapi.BindJSON(c, &receipt) || !httpapi.AllowRequest(c, h.storeCallLimiter, httpapi.UserID(c)) {
		return
	}
	entitlement, err := h.service.SubmitPurchase(c.Request.Context(), httpapi.UserID(c), receipt)
	httpapi.Respond(c, entitlement, err)
}

func (h handler) SpendSaver(c *gin.Context) {
	var request SaverRequest
	if !httpapi.BindJSON(c, &request) {
		return
	}
	entitlement, err := h.service.SpendSaver(c.Request.Context(), httpapi.UserID(c), request.MissedDate)
	httpapi.Respond(c, entitlement, err)
}
