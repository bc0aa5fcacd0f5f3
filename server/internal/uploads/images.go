package uploads

import (
	"bufio"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"os"

	"golang.org/x/image/draw"
)

const jpegQuality = 85

// loadImage decodes a file onto white, reduced so that its longer side is at most sizePixels.
func loadImage(path string, sizePixels int) (*image.RGBA, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("open image: %w", err)
	}
	defer file.Close()
	source, _, err := image.Decode(bufio.NewReader(file))
	if err != nil {
		return nil, errors.Join(newFailure(UploadErrorCodeCorrupt), err)
	}
	size := source.Bounds().Size()
	if longerSide := max(size.X, size.Y); longerSide > sizePixels {
		size = size.Mul(sizePixels).Div(longerSide)
	}
	result := image.NewRGBA(image.Rect(0, 0, max(1, size.X), max(1, size.Y)))
	draw.Draw(result, result.Rect, image.White, image.Point{}, draw.Src)
	draw.ApproxBiLinear.Scale(result, result.Rect, source, source.Bounds(), draw.Over, nil)
	return result, nil
}

// rotateImage turns source counterclockwise.
func rotateImage(source *image.RGBA, quarterTurnCount int) *image.RGBA {
	for range quarterTurnCount {
		width, height := source.Rect.Dx(), source.Rect.Dy()
		rotated := image.NewRGBA(image.Rect(0, 0, height, width))
		for y := range height {
			for x := range width {
				rotated.SetRGBA(y, width-1-x, source.RGBAAt(x, y))
			}
		}
		source = rotated
	}
	return source
}

// saveImage writes a JPEG without metadata, so a photo's location is not served back.
func saveImage(path string, content image.Image) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o600)
	if err != nil {
		return fmt.Errorf("create page image: %w", err)
	}
	return errors.Join(jpeg.Encode(file, content, &jpeg.Options{Quality: jpegQuality}), file.Close())
}
