package records

import (
	"github.com/gin-gonic/gin"

	"runup/server/internal/httpapi"
)

type handler struct {
	service *Service
	batch   httpapi.Batch
}

// RegisterRoutes adds POST /records.
func RegisterRoutes(router gin.IRouter, service *Service) error {
	schema, err := service.contract.Schema("RecordEdit")
	if err != nil {
		return err
	}
	batch := httpapi.Batch{ListField: "edits", IDField: "editId", MaxItemCount: 500, ItemSchema: schema}
	RegisterHandlers(router, handler{service: service, batch: batch})
	return nil
}

func (h handler) EditRecords(c *gin.Context) {
	httpapi.ServeBatch(c, h.batch, func(edits []RecordEdit) ([]error, error) {
		return h.service.ApplyEdits(c.Request.Context(), httpapi.CurrentSession(c), edits)
	})
}
