package ocr

import (
	"image"
	"slices"
)

// inkThreshold is the brightness below which a pixel of a flattened image is ink.
const inkThreshold = 178

// span is the pixels from startX up to endX in row y.
type span struct{ y, startX, endX int }

// component is a connected set of pixels.
type component struct {
	bounds image.Rectangle
	spans  []span
	area   int
}

func isInk(value uint8) bool   { return value < inkThreshold }
func isPaper(value uint8) bool { return value >= inkThreshold }

// findComponents returns the 4-connected sets of the pixels that match.
func findComponents(source *image.Gray, matches func(uint8) bool) []component {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	visited := make([]bool, len(source.Pix))
	isPending := func(x, y int) bool { return !visited[y*width+x] && matches(source.Pix[y*width+x]) }
	var components []component
	for offset, value := range source.Pix {
		if visited[offset] || !matches(value) {
			continue
		}
		var current component
		for stack := []image.Point{{X: offset % width, Y: offset / width}}; len(stack) > 0; {
			seed := stack[len(stack)-1]
			stack = stack[:len(stack)-1]
			if !isPending(seed.X, seed.Y) {
				continue
			}
			run := span{y: seed.Y, startX: seed.X, endX: seed.X}
			for run.startX > 0 && isPending(run.startX-1, run.y) {
				run.startX--
			}
			for run.endX < width && isPending(run.endX, run.y) {
				run.endX++
			}
			for x := run.startX; x < run.endX; x++ {
				visited[run.y*width+x] = true
				for _, y := range [2]int{run.y - 1, run.y + 1} {
					if y >= 0 && y < height && isPending(x, y) && (x == run.startX || !isPending(x-1, y)) {
						stack = append(stack, image.Pt(x, y))
					}
				}
			}
			current.spans = append(current.spans, run)
			current.area += run.endX - run.startX
			current.bounds = current.bounds.Union(image.Rect(run.startX, run.y, run.endX, run.y+1))
		}
		components = append(components, current)
	}
	return components
}

// findGlyphs returns the ink components that have the proportions of letters.
func findGlyphs(flattened *image.Gray) []component {
	maxHeight := max(flattened.Rect.Dx(), flattened.Rect.Dy()) / 12
	return slices.DeleteFunc(findComponents(flattened, isInk), func(c component) bool {
		width, height := c.bounds.Dx(), c.bounds.Dy()
		return min(width, height) < 4 || max(width, height) < 6 || max(width, height) > maxHeight || width > 4*height
	})
}

// measureGlyphHeight returns the median height of glyphs, which must not be empty.
func measureGlyphHeight(glyphs []component) int {
	heights := make([]int, len(glyphs))
	for index, glyph := range glyphs {
		heights[index] = glyph.bounds.Dy()
	}
	slices.Sort(heights)
	return heights[len(heights)/2]
}

func (c component) center() image.Point { return c.bounds.Min.Add(c.bounds.Max).Div(2) }

func fillRectangle(target *image.Gray, area image.Rectangle, getValue func(offset int) uint8) {
	area = area.Intersect(target.Rect)
	for y := area.Min.Y; y < area.Max.Y; y++ {
		for offset := y*target.Stride + area.Min.X; offset < y*target.Stride+area.Max.X; offset++ {
			target.Pix[offset] = getValue(offset)
		}
	}
}

func eraseRectangle(target *image.Gray, area image.Rectangle) {
	fillRectangle(target, area, func(int) uint8 { return white })
}

func measureInkFraction(source *image.Gray, area image.Rectangle) float64 {
	area = area.Intersect(source.Rect)
	inkCount := 0
	for y := area.Min.Y; y < area.Max.Y; y++ {
		for _, value := range source.Pix[y*source.Stride+area.Min.X : y*source.Stride+area.Max.X] {
			if isInk(value) {
				inkCount++
			}
		}
	}
	return float64(inkCount) / float64(max(1, area.Dx()*area.Dy()))
}
