package ocr

import (
	"image"
	"slices"
)

const minLeaderDotCount = 4

// cleanPage returns dark text on white, without the shading, rules and dot leaders that Tesseract
// misreads, and the areas in which light text on a dark banner was inverted.
func cleanPage(page *image.Gray, glyphHeight int) (cleaned *image.Gray, banners []image.Rectangle) {
	coarse := flattenBackground(page, 3*glyphHeight)
	cleaned = flattenBackground(page, max(2, glyphHeight/4))
	darkenFaintText(cleaned, coarse, glyphHeight)
	banners = findBanners(coarse, glyphHeight)
	for _, banner := range banners {
		eraseRectangle(cleaned, extendToFill(coarse, banner).Inset(-glyphHeight/3))
	}
	eraseRules(cleaned, glyphHeight)
	for _, banner := range banners {
		invertBanner(cleaned, coarse, banner)
	}
	eraseLeaders(cleaned, glyphHeight)
	eraseCheckboxes(cleaned, glyphHeight)
	for offset, value := range cleaned.Pix {
		// Stretches the contrast, so that paper noise and row shading become white.
		cleaned.Pix[offset] = uint8(min(white, max(0, (int(value)-60)*white/155)))
	}
	return cleaned, banners
}

// findBanners returns the bounds of each line of light glyphs that lie on solid ink.
func findBanners(coarse *image.Gray, glyphHeight int) []image.Rectangle {
	var letters []image.Rectangle
	for _, light := range findComponents(coarse, isPaper) {
		bounds := light.bounds
		if bounds.Dy() < glyphHeight*2/3 || bounds.Dy() > 3*glyphHeight || bounds.Dx() > 8*glyphHeight {
			continue
		}
		// The counter of a dark letter has paper, not ink, at this distance.
		if measureInkFraction(coarse, image.Rect(bounds.Min.X-glyphHeight, bounds.Min.Y-glyphHeight/3, bounds.Max.X+glyphHeight, bounds.Max.Y+glyphHeight/3)) > 0.55 {
			letters = append(letters, bounds)
		}
	}
	slices.SortFunc(letters, func(a, b image.Rectangle) int { return a.Min.X - b.Min.X })
	var banners []image.Rectangle
	for _, letter := range letters {
		centerY := (letter.Min.Y + letter.Max.Y) / 2
		index := slices.IndexFunc(banners, func(banner image.Rectangle) bool {
			return centerY > banner.Min.Y && centerY < banner.Max.Y && letter.Min.X-banner.Max.X < 2*glyphHeight
		})
		if index < 0 {
			banners = append(banners, letter)
		} else {
			banners[index] = banners[index].Union(letter)
		}
	}
	return slices.DeleteFunc(banners, func(banner image.Rectangle) bool { return banner.Dx() < 3*glyphHeight })
}

// extendToFill widens the bounds of a banner's text over the solid ink on either side.
func extendToFill(coarse *image.Gray, banner image.Rectangle) image.Rectangle {
	isSolid := func(x int) bool {
		return measureInkFraction(coarse, image.Rect(x, banner.Min.Y, x+1, banner.Max.Y)) > 0.5
	}
	for isSolid(banner.Min.X - 1) {
		banner.Min.X--
	}
	for isSolid(banner.Max.X) {
		banner.Max.X++
	}
	return banner
}

func invertBanner(target, coarse *image.Gray, banner image.Rectangle) {
	banner = banner.Inset(-1).Intersect(coarse.Rect)
	var values []uint8
	for y := banner.Min.Y; y < banner.Max.Y; y++ {
		values = append(values, coarse.Pix[coarse.PixOffset(banner.Min.X, y):coarse.PixOffset(banner.Max.X, y)]...)
	}
	slices.Sort(values)
	fill, text := int(values[len(values)/3]), int(values[len(values)*19/20])
	fillRectangle(target, banner, func(offset int) uint8 {
		return uint8(white - min(white, max(0, (int(coarse.Pix[offset])-fill)*white/max(1, text-fill))))
	})
}

// eraseRules removes horizontal and vertical runs of ink that are longer than any letter.
func eraseRules(page *image.Gray, glyphHeight int) {
	width, height := page.Rect.Dx(), page.Rect.Dy()
	var rules []image.Rectangle
	scan := func(length int, getValue func(int) uint8, getBounds func(start, end int) image.Rectangle) {
		start := 0
		for position := 0; position <= length; position++ {
			if position < length && isInk(getValue(position)) {
				continue
			}
			if position-start > 4*glyphHeight {
				rules = append(rules, getBounds(start, position))
			}
			start = position + 1
		}
	}
	for y := range height {
		scan(width, func(x int) uint8 { return page.Pix[y*width+x] }, func(start, end int) image.Rectangle { return image.Rect(start, y, end, y+1) })
	}
	for x := range width {
		scan(height, func(y int) uint8 { return page.Pix[y*width+x] }, func(start, end int) image.Rectangle { return image.Rect(x, start, x+1, end) })
	}
	for _, rule := range rules {
		eraseRectangle(page, rule.Inset(-2))
	}
}

// darkenFaintText raises the contrast of each area whose darkest marks are gray or pale in color.
// It measures coarse, in which the faint outline of a banner is still next to solid ink.
func darkenFaintText(page, coarse *image.Gray, glyphHeight int) {
	const minTextContrast, targetContrast = 55, 160
	width := page.Rect.Dx()
	contrasts := newGray(width/glyphHeight+1, page.Rect.Dy()/glyphHeight+1)
	locateBlock := func(offset int) int { return contrasts.PixOffset(offset%width/glyphHeight, offset/width/glyphHeight) }
	for offset, value := range coarse.Pix {
		block := locateBlock(offset)
		contrasts.Pix[block] = max(contrasts.Pix[block], white-value)
	}
	contrasts = filterNeighbors(contrasts, func(a, b uint8) uint8 { return max(a, b) })
	for offset, value := range page.Pix {
		if contrast := int(contrasts.Pix[locateBlock(offset)]); contrast >= minTextContrast && contrast < targetContrast {
			page.Pix[offset] = uint8(white - int(white-value)*targetContrast/contrast)
		}
	}
}

// eraseCheckboxes removes empty squares, which Tesseract reads as "O" or "0".
func eraseCheckboxes(page *image.Gray, glyphHeight int) {
	for _, ink := range findComponents(page, isInk) {
		bounds := ink.bounds
		width, height := bounds.Dx(), bounds.Dy()
		if height < glyphHeight*2/3 || height > 2*glyphHeight || max(width, height)*7 > min(width, height)*8 || measureInkFraction(page, bounds.Inset(height/4)) > 0 {
			continue
		}
		// A square fills its bounds, whereas a round letter fills at most 85% of them.
		rowBounds := map[int]image.Rectangle{}
		for _, run := range ink.spans {
			rowBounds[run.y] = rowBounds[run.y].Union(image.Rect(run.startX, run.y, run.endX, run.y+1))
		}
		enclosedArea := 0
		for _, rowBound := range rowBounds {
			enclosedArea += rowBound.Dx()
		}
		// Unlike "n" and "u", it is closed at both the top and the bottom.
		centerX := ink.center().X
		isClosed := measureInkFraction(page, image.Rect(centerX, bounds.Min.Y, centerX+1, bounds.Min.Y+height/4)) > 0 &&
			measureInkFraction(page, image.Rect(centerX, bounds.Max.Y-height/4, centerX+1, bounds.Max.Y)) > 0
		if isClosed && enclosedArea*100 > width*height*90 {
			eraseRectangle(page, bounds.Inset(-2))
		}
	}
}

// eraseLeaders removes horizontal chains of dots, which blur may join into dashes.
// The gap that remains separates action and response.
func eraseLeaders(page *image.Gray, glyphHeight int) {
	dots := slices.DeleteFunc(findComponents(page, isInk), func(c component) bool {
		return c.bounds.Dy() > glyphHeight*2/5 || (c.bounds.Dx() > glyphHeight*2/5 && c.bounds.Dy() > glyphHeight/4)
	})
	slices.SortFunc(dots, func(a, b component) int { return a.bounds.Min.X - b.bounds.Min.X })
	chainsByBand := map[int][][]component{}
	bandHeight := max(1, glyphHeight/4)
	for _, dot := range dots {
		band := dot.center().Y / bandHeight
		isAppended := false
		for _, nearBand := range [3]int{band, band - 1, band + 1} {
			chains := chainsByBand[nearBand]
			if last := len(chains) - 1; !isAppended && last >= 0 && dot.bounds.Min.X-chains[last][len(chains[last])-1].bounds.Max.X < glyphHeight*4/5 {
				chains[last], isAppended = append(chains[last], dot), true
			}
		}
		if !isAppended {
			chainsByBand[band] = append(chainsByBand[band], []component{dot})
		}
	}
	for _, chains := range chainsByBand {
		for _, chain := range chains {
			if len(chain) < minLeaderDotCount {
				continue
			}
			for _, dot := range chain {
				eraseRectangle(page, dot.bounds.Inset(-2))
			}
		}
	}
}
