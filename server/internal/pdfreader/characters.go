package pdfreader

import (
	"math"
	"regexp"
	"unicode"
	"unicode/utf16"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

const (
	// lineEndHyphen is the code that PDFium reports for a hyphen at the end of a line.
	lineEndHyphen  = 0x02
	zeroWidthSpace = 0x200B
)

var boldFontPattern = regexp.MustCompile(`(?i)bold|black|heavy|demi|CM(SS)?BX|SF[BS]X`)

// character is positioned in the frame of its own writing direction, with y growing downward.
type character struct {
	value       rune
	left, right float64
	top, bottom float64
	// startsWord is true after a space, and after a jump in position.
	startsWord bool
	style
}

// style is read once for each word, because every call into PDFium has a fixed cost.
type style struct {
	baselineY, size float64
	// angleDeg is the writing direction, counterclockwise.
	angleDeg int
	isBold   bool
	// isInvisible is true for the text that a scanner's OCR puts behind the picture of a page.
	isInvisible bool
}

type textPage struct {
	instance  pdfium.Pdfium
	reference references.FPDF_TEXTPAGE
}

func (p textPage) loadCharacter(index int, previous character) (character, error) {
	code, err := p.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: p.reference, Index: index})
	if err != nil {
		return character{}, err
	}
	current := character{value: rune(code.Unicode), style: previous.style}
	if unicode.IsSpace(current.value) || current.value == zeroWidthSpace {
		return character{value: ' '}, nil
	}
	box, err := p.instance.FPDFText_GetLooseCharBox(&requests.FPDFText_GetLooseCharBox{TextPage: p.reference, Index: index})
	if err != nil {
		return character{}, err
	}
	position := func() {
		x1, y1 := rotatePoint(float64(box.Rect.Left), float64(box.Rect.Top), current.angleDeg)
		x2, y2 := rotatePoint(float64(box.Rect.Right), float64(box.Rect.Bottom), current.angleDeg)
		current.left, current.right = min(x1, x2), max(x1, x2)
		current.top, current.bottom = min(y1, y2), max(y1, y2)
	}
	position()
	gap := current.left - previous.right
	// The characters of a ligature share one box.
	isLigature := current.left == previous.left
	if current.startsWord = previous.size == 0 || gap > 0.13*previous.size || (gap < -previous.size && !isLigature); current.startsWord {
		if current.style, err = p.loadStyle(index); err != nil {
			return character{}, err
		}
		position()
	}
	if current.value == lineEndHyphen {
		current.value = '-'
	} else if isUnexpected(current.value) {
		current.value, err = p.repairCharacter(index, current)
	}
	return current, err
}

func (p textPage) loadStyle(index int) (style, error) {
	matrix, err := p.instance.FPDFText_GetMatrix(&requests.FPDFText_GetMatrix{TextPage: p.reference, Index: index})
	if err != nil {
		return style{}, err
	}
	fontSize, err := p.instance.FPDFText_GetFontSize(&requests.FPDFText_GetFontSize{TextPage: p.reference, Index: index})
	if err != nil {
		return style{}, err
	}
	origin, err := p.instance.FPDFText_GetCharOrigin(&requests.FPDFText_GetCharOrigin{TextPage: p.reference, Index: index})
	if err != nil {
		return style{}, err
	}
	m := matrix.Matrix
	result := style{
		size:     math.Max(0.1, math.Abs(fontSize.FontSize)*math.Hypot(float64(m.C), float64(m.D))),
		angleDeg: (int(math.Round(math.Atan2(float64(m.B), float64(m.A))*12/math.Pi))*15 + 360) % 360,
	}
	_, result.baselineY = rotatePoint(origin.X, origin.Y, result.angleDeg)
	// A font without a name makes this call fail, and is taken as regular.
	font, err := p.instance.FPDFText_GetFontInfo(&requests.FPDFText_GetFontInfo{TextPage: p.reference, Index: index})
	result.isBold = err == nil && boldFontPattern.MatchString(font.FontName)
	result.isInvisible = p.isInvisible(index)
	return result, nil
}

// isInvisible reports whether the character at index is not painted. A character that PDFium
// generated has no text object, and is taken as visible.
func (p textPage) isInvisible(index int) bool {
	object, err := p.instance.FPDFText_GetTextObject(&requests.FPDFText_GetTextObject{TextPage: p.reference, Index: index})
	if err != nil {
		return false
	}
	mode, err := p.instance.FPDFTextObj_GetTextRenderMode(&requests.FPDFTextObj_GetTextRenderMode{PageObject: object.TextObject})
	return err == nil && mode.TextRenderMode == enums.FPDF_TEXTRENDERMODE_INVISIBLE
}

// repairCharacter recognizes a dash by its shape. Subset fonts often map it to a wrong code point.
func (p textPage) repairCharacter(index int, current character) (rune, error) {
	box, err := p.instance.FPDFText_GetCharBox(&requests.FPDFText_GetCharBox{TextPage: p.reference, Index: index})
	if err != nil {
		return 0, err
	}
	width, height := box.Right-box.Left, box.Top-box.Bottom
	if height < 0.15*current.size && width > 2*height && width > 0.2*current.size {
		return '–', nil
	}
	if !unicode.IsGraphic(current.value) && !unicode.Is(unicode.Co, current.value) {
		return unicode.ReplacementChar, nil
	}
	return current.value, nil
}

// isUnexpected reports whether value is outside Latin text, punctuation and symbols.
func isUnexpected(value rune) bool {
	if isEmojiPart(value) {
		return false
	}
	return unicode.IsControl(value) || (value > 0x17F && value < 0x2000) || (value > 0x2BFF && (value < 0xFB00 || value > 0xFB06))
}

// isEmojiPart matches a variation selector or half of a UTF-16 surrogate pair.
func isEmojiPart(value rune) bool {
	return utf16.IsSurrogate(value) || unicode.Is(unicode.Variation_Selector, value)
}

// rotatePoint maps PDF coordinates to a frame in which text at angleDeg reads left to right.
func rotatePoint(x, y float64, angleDeg int) (rotatedX, rotatedY float64) {
	sin, cos := math.Sincos(float64(angleDeg) * math.Pi / 180)
	return x*cos + y*sin, x*sin - y*cos
}
