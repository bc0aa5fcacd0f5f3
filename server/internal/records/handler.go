package records

import (
	"github.com/gin-gonic/gin"

	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
)

type handler struct {
	service *Service
	batch   httpapi.Batch
}

// RegisterRoutes adds POST /records.
func RegisterRoutes(router gin.IRouter, service *Service, rateLimits ratelimit.Factory) error {
	schema, err := service.contract.Schema("RecordEdit")
	if err != nil {
		return err
	}
	batch := httpapi.Batch{
		ListField: "edits", IDField: "editId", MaxItemCount: 500, ItemSchema: schema,
		ByteLimiter: httpapi.NewBatchByteLimiter(rateLimits),
	}
	RegisterHandlers(router, handler{service: service, batch: batch})
	return nil
}

func (h handler) EditRecords(c *gin.Context) {
	httpapi.ServeBatch(c, h.batch, func(edits []RecordEdit) ([]error, error) {
		return h.service.ApplyEdits(c.Request.Context(), httpapi.CurrentSession(c), edits)
	})
}
