package ocr

import (
	"image"
	"image/draw"
	"math"
)

// Every *image.Gray of this package has its origin at (0, 0) and a stride equal to its width.

const white = 255

func newGray(width, height int) *image.Gray { return image.NewGray(image.Rect(0, 0, width, height)) }

func convertToGray(source image.Image) *image.Gray {
	gray := newGray(source.Bounds().Dx(), source.Bounds().Dy())
	draw.Draw(gray, gray.Rect, source, source.Bounds().Min, draw.Src)
	return gray
}

// resample builds an image whose pixel (x, y) is source at locate(x, y), interpolated
// bilinearly. Pixels outside source are white.
func resample(source *image.Gray, width, height int, locate func(x, y float64) (float64, float64)) *image.Gray {
	result := newGray(width, height)
	maxX, maxY := float64(source.Rect.Dx()-1), float64(source.Rect.Dy()-1)
	for y := range height {
		for x := range width {
			sourceX, sourceY := locate(float64(x), float64(y))
			value := float64(white)
			if sourceX >= 0 && sourceY >= 0 && sourceX < maxX && sourceY < maxY {
				offset := int(sourceY)*source.Stride + int(sourceX)
				fractionX, fractionY := sourceX-math.Floor(sourceX), sourceY-math.Floor(sourceY)
				top := float64(source.Pix[offset])*(1-fractionX) + float64(source.Pix[offset+1])*fractionX
				bottom := float64(source.Pix[offset+source.Stride])*(1-fractionX) + float64(source.Pix[offset+source.Stride+1])*fractionX
				value = top*(1-fractionY) + bottom*fractionY
			}
			result.Pix[y*width+x] = uint8(value + 0.5)
		}
	}
	return result
}

// transform scales source and turns it counterclockwise by angleRad, on a canvas that holds all of it.
func transform(source *image.Gray, scale, angleRad float64) *image.Gray {
	sin, cos := math.Sincos(angleRad)
	sourceWidth, sourceHeight := float64(source.Rect.Dx()), float64(source.Rect.Dy())
	width := math.Ceil(scale * (sourceWidth*math.Abs(cos) + sourceHeight*math.Abs(sin)))
	height := math.Ceil(scale * (sourceWidth*math.Abs(sin) + sourceHeight*math.Abs(cos)))
	return resample(source, int(width), int(height), func(x, y float64) (float64, float64) {
		x, y = (x-width/2)/scale, (y-height/2)/scale
		return x*cos - y*sin + sourceWidth/2, x*sin + y*cos + sourceHeight/2
	})
}

// estimateBackground returns the brightness of the paper at each pixel: a morphological closing
// on a grid of blocks, which removes dark marks thinner than about three blocks and keeps shadows.
func estimateBackground(source *image.Gray, blockSize int) *image.Gray {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	blocks := newGray(width/blockSize+2, height/blockSize+2)
	for y := range height {
		for x := range width {
			offset := (y/blockSize)*blocks.Stride + x/blockSize
			blocks.Pix[offset] = max(blocks.Pix[offset], source.Pix[y*width+x])
		}
	}
	blocks = filterNeighbors(filterNeighbors(blocks, func(a, b uint8) uint8 { return max(a, b) }), func(a, b uint8) uint8 { return min(a, b) })
	size := float64(blockSize)
	return resample(blocks, width, height, func(x, y float64) (float64, float64) { return max(0, x/size-0.5), max(0, y/size-0.5) })
}

// filterNeighbors reduces each 3 x 3 neighborhood with combine.
func filterNeighbors(source *image.Gray, combine func(a, b uint8) uint8) *image.Gray {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	result := newGray(width, height)
	for y := range height {
		for x := range width {
			value := source.Pix[y*width+x]
			for neighborY := max(0, y-1); neighborY < min(height, y+2); neighborY++ {
				for neighborX := max(0, x-1); neighborX < min(width, x+2); neighborX++ {
					value = combine(value, source.Pix[neighborY*width+neighborX])
				}
			}
			result.Pix[y*width+x] = value
		}
	}
	return result
}

// flattenBackground divides source by its background, so that the paper becomes white.
func flattenBackground(source *image.Gray, blockSize int) *image.Gray {
	result := estimateBackground(source, blockSize)
	for offset, background := range result.Pix {
		result.Pix[offset] = uint8(min(white, (int(source.Pix[offset])+1)*white/(int(background)+1)))
	}
	return result
}
