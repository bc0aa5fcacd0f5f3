package attempts

import (
	"github.com/gin-gonic/gin"

	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
)

type handler struct {
	service *Service
	batch   httpapi.Batch
}

// RegisterRoutes adds POST /attempts.
func RegisterRoutes(router gin.IRouter, service *Service, contract *httpapi.Contract, rateLimits ratelimit.Factory) error {
	schema, err := contract.Schema("Attempt")
	if err != nil {
		return err
	}
	batch := httpapi.Batch{
		ListField: "attempts", IDField: "id", MaxItemCount: 100, ItemSchema: schema,
		ByteLimiter: httpapi.NewBatchByteLimiter(rateLimits),
	}
	RegisterHandlers(router, handler{service: service, batch: batch})
	return nil
}

func (h handler) CreateAttempts(c *gin.Context) {
	httpapi.ServeBatch(c, h.batch, func(attempts []Attempt) ([]error, error) {
		return h.service.Store(c.Request.Context(), httpapi.UserID(c), attempts)
	})
}
