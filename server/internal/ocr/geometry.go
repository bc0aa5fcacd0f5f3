package ocr

import (
	"image"
	"math"
	"slices"
)

const (
	maxSkewDeg  = 15
	skewStepDeg = 0.1
	// sheetSearchSize is the longer side, in pixels, of the image in which the sheet is located.
	sheetSearchSize = 600
)

type point struct{ x, y float64 }

// cropSheet corrects the perspective of a sheet that lies on a darker surface. It returns source
// unless all four corners are visible and no text-like area lies outside them.
func cropSheet(source *image.Gray) *image.Gray {
	scale := min(1, sheetSearchSize/float64(max(source.Rect.Dx(), source.Rect.Dy())))
	small := estimateBackground(transform(source, scale, 0), 2)
	threshold := computeOtsuThreshold(small)
	regions := findComponents(small, func(value uint8) bool { return value > threshold })
	if len(regions) == 0 {
		return source
	}
	sheet := slices.MaxFunc(regions, func(a, b component) int { return a.area - b.area })
	corners := findCorners(sheet)
	sheetArea := computeArea(corners)
	brightArea := 0
	for _, region := range regions {
		if !region.bounds.In(sheet.bounds) && region.bounds.In(small.Rect.Inset(3)) {
			brightArea += region.area
		}
	}
	isQuadrilateral := float64(sheet.area) < 1.02*sheetArea && float64(sheet.area) > 0.7*sheetArea
	if !isQuadrilateral || !sheet.bounds.In(small.Rect.Inset(3)) || sheet.area*4 < len(small.Pix) || brightArea*20 > sheet.area {
		return source
	}
	for index, corner := range corners {
		corners[index] = point{corner.x / scale, corner.y / scale}
	}
	return warpPerspective(source, corners)
}

// computeOtsuThreshold returns the brightness that best separates two classes of pixels.
func computeOtsuThreshold(source *image.Gray) uint8 {
	var histogram [256]float64
	var totalSum, darkCount, darkSum, bestVariance float64
	for _, value := range source.Pix {
		histogram[value]++
		totalSum += float64(value)
	}
	var threshold uint8
	for value, pixelCount := range histogram {
		darkCount, darkSum = darkCount+pixelCount, darkSum+pixelCount*float64(value)
		brightCount := float64(len(source.Pix)) - darkCount
		if darkCount == 0 || brightCount == 0 {
			continue
		}
		difference := darkSum/darkCount - (totalSum-darkSum)/brightCount
		if variance := darkCount * brightCount * difference * difference; variance > bestVariance {
			threshold, bestVariance = uint8(value), variance
		}
	}
	return threshold
}

// findCorners returns the extreme points of region, clockwise from the top left.
func findCorners(region component) [4]point {
	var corners [4]point
	for index, direction := range [4]point{{-1, -1}, {1, -1}, {1, 1}, {-1, 1}} {
		best := math.Inf(-1)
		for _, run := range region.spans {
			for _, x := range [2]int{run.startX, run.endX} {
				if distance := float64(x)*direction.x + float64(run.y)*direction.y; distance > best {
					best, corners[index] = distance, point{float64(x), float64(run.y)}
				}
			}
		}
	}
	return corners
}

func computeArea(c [4]point) float64 {
	return math.Abs((c[2].x-c[0].x)*(c[3].y-c[1].y)-(c[3].x-c[1].x)*(c[2].y-c[0].y)) / 2
}

// warpPerspective maps the quadrilateral c to a rectangle (Heckbert's square-to-quadrilateral mapping).
func warpPerspective(source *image.Gray, c [4]point) *image.Gray {
	measure := func(a, b point) float64 { return math.Hypot(a.x-b.x, a.y-b.y) }
	width, height := max(measure(c[0], c[1]), measure(c[3], c[2])), max(measure(c[0], c[3]), measure(c[1], c[2]))
	sumX, sumY := c[0].x-c[1].x+c[2].x-c[3].x, c[0].y-c[1].y+c[2].y-c[3].y
	dx1, dx2, dy1, dy2 := c[1].x-c[2].x, c[3].x-c[2].x, c[1].y-c[2].y, c[3].y-c[2].y
	g, h := (sumX*dy2-dx2*sumY)/(dx1*dy2-dx2*dy1), (dx1*sumY-sumX*dy1)/(dx1*dy2-dx2*dy1)
	return resample(source, int(width), int(height), func(x, y float64) (float64, float64) {
		u, v := x/width, y/height
		w := g*u + h*v + 1
		return ((c[1].x*(1+g)-c[0].x)*u + (c[3].x*(1+h)-c[0].x)*v + c[0].x) / w,
			((c[1].y*(1+g)-c[0].y)*u + (c[3].y*(1+h)-c[0].y)*v + c[0].y) / w
	})
}

// estimateSkew returns the angle near baseDeg at which the glyph centres fall into the sharpest
// rows, and that sharpness. Rows are counted in vertical strips, because columns need not share baselines.
func estimateSkew(glyphs []component, glyphHeight int, baseDeg float64) (angleDeg, sharpness float64) {
	binSize, stripWidth := float64(glyphHeight)/3, float64(glyphHeight)*40
	for offsetDeg := -float64(maxSkewDeg); offsetDeg <= maxSkewDeg; offsetDeg += skewStepDeg {
		sin, cos := math.Sincos((baseDeg + offsetDeg) * math.Pi / 180)
		bins := map[image.Point]float64{}
		for _, glyph := range glyphs {
			x, y := float64(glyph.center().X), float64(glyph.center().Y)
			strip := int(math.Floor((x*cos + y*sin) / stripWidth))
			index, fraction := math.Modf((y*cos-x*sin)/binSize + 1e4)
			bins[image.Pt(strip, int(index))] += 1 - fraction
			bins[image.Pt(strip, int(index)+1)] += fraction
		}
		sum := 0.0
		for _, glyphCount := range bins {
			sum += glyphCount * glyphCount
		}
		if sum > sharpness {
			angleDeg, sharpness = baseDeg+offsetDeg, sum
		}
	}
	return angleDeg, sharpness
}
