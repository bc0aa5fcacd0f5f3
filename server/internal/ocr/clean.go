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
	banners = findBanners(coarse, glyphHeight)
	for _, banner := range banners {
		margin := image.Pt(glyphHeight*4/3, glyphHeight/3)
		eraseRectangle(cleaned, image.Rectangle{Min: banner.Min.Sub(margin), Max: banner.Max.Add(margin)})
	}
	eraseRules(cleaned, glyphHeight)
	for _, banner := range banners {
		invertBanner(cleaned, coarse, banner)
	}
	eraseLeaders(cleaned, glyphHeight)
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

// eraseLeaders removes horizontal chains of dots. The gap that remains separates action and response.
func eraseLeaders(page *image.Gray, glyphHeight int) {
	dots := slices.DeleteFunc(findComponents(page, isInk), func(c component) bool {
		return c.bounds.Dy() > glyphHeight*2/5 || c.bounds.Dx() > glyphHeight*2/5
	})
	slices.SortFunc(dots, func(a, b component) int { return a.bounds.Min.X - b.bounds.Min.X })
	chainsByBand := map[int][][]component{}
	bandHeight := max(1, glyphHeight/4)
	for _, dot := range dots {
		band := dot.center().Y / bandHeight
		isAppended := false
		for _, nearBand := range [3]int{band, band - 1, band + 1} {
			chains := chainsByBand[nearBand]
			if last := len(chains) - 1; !isAppended && last >= 0 && dot.center().X-chains[last][len(chains[last])-1].center().X < glyphHeight {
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
