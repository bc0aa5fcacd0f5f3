package weather

import (
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"runup/server/internal/billing"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
)

type handler struct {
	provider Provider
	db       *database.DB
	clock    clockwork.Clock
	limiter  *ratelimit.Limiter
}

func (h handler) ListWeatherReports(c *gin.Context, params ListWeatherReportsParams) {
	if !httpapi.AllowRequest(c, h.limiter, httpapi.UserID(c)) {
		return
	}
	reports, err := h.provider.ListReports(c.Request.Context(), Position(params))
	httpapi.Respond(c, reports, err)
}

func (h handler) GetWindsAloft(c *gin.Context, params GetWindsAloftParams) {
	if !httpapi.AllowRequest(c, h.limiter, httpapi.UserID(c)) {
		return
	}
	winds, err := h.provider.FindWinds(c.Request.Context(), params)
	httpapi.Respond(c, winds, err)
}

func (h handler) GetWeatherChart(c *gin.Context, chartID WeatherChartID) {
	ctx, userID := c.Request.Context(), httpapi.UserID(c)
	if !httpapi.AllowRequest(c, h.limiter, userID) {
		return
	}
	if err := billing.RequirePro(h.db.Read(ctx), userID, h.clock.Now()); err != nil {
		httpapi.Fail(c, err)
		return
	}
	chart, err := h.provider.FindChart(ctx, chartID)
	httpapi.Respond(c, chart, err)
}
