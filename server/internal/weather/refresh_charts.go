package weather

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"gorm.io/gorm/clause"

	"runup/server/internal/database"
)

const maxChartBytes = 8 << 20

// chartPaths are relative to Config.ChartBaseURL.
var chartPaths = map[WeatherChartID]string{
	WeatherChartIDSurface: "progs/F000_wpc_sfc.gif",
	WeatherChartIDProg12:  "progs/F012_wpc_prog.gif",
	WeatherChartIDProg24:  "progs/F024_wpc_prog.gif",
	WeatherChartIDClouds:  "gfa/F03_gfa_clouds_us.png",
	WeatherChartIDSierra:  "gairmet/F00_gairmet_sierra_us.gif",
	WeatherChartIDTango:   "gairmet/F00_gairmet_tango_us.gif",
	WeatherChartIDZulu:    "gairmet/F00_gairmet_zulu-f_us.gif",
	WeatherChartIDSigmet:  "sigmet/sigmet_all.gif",
}

// RefreshCharts reads each chart image. One failing does not stop the others.
func (r *Refresher) RefreshCharts(ctx context.Context) error {
	var errs []error
	if r.config.RadarURL != "" {
		errs = append(errs, r.refreshChart(ctx, WeatherChartIDRadar, r.config.RadarURL))
	}
	if r.config.ChartBaseURL != "" {
		for id, path := range chartPaths {
			errs = append(errs, r.refreshChart(ctx, id, strings.TrimSuffix(r.config.ChartBaseURL, "/")+"/"+path))
		}
	}
	return errors.Join(errs...)
}

func (r *Refresher) refreshChart(ctx context.Context, id WeatherChartID, url string) error {
	image, err := r.download(ctx, url)
	if err != nil {
		return err
	}
	contentType := http.DetectContentType(image)
	if !strings.HasPrefix(contentType, "image/") || len(image) > maxChartBytes {
		return fmt.Errorf("chart %s is %d bytes of %s, expected an image of at most %d bytes", id, len(image), contentType, maxChartBytes)
	}
	row := chartRow{ID: id, ContentType: contentType, FetchedAt: r.clock.Now().UTC(), Image: image}
	return r.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
	})
}
