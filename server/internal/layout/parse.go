package layout

import (
	"cmp"
	"math"
	"regexp"
	"slices"
	"strings"
)

const (
	maxCoverWordCount = 60
	// A divider is a page that only names the category of the pages after it.
	maxDividerWordCount = 4
)

var continuedPattern = regexp.MustCompile(`(?i)\s*[-–(,]?\s*\bcont(inued|'d|’d|\.)\)?$`)

// Item is one step. A step that is a sentence has no Response.
type Item struct {
	Action, Response string
	// Detail is a remark on Response.
	Detail string
	// Condition introduces this item and those after it.
	Condition   string
	PageNumber  int
	IsUncertain bool
}

// Section is the items under one heading, which is empty for items before the first heading.
type Section struct {
	Heading  string
	Category Category
	Items    []Item
}

// OtherLine is text that is in no section, such as a cover page or a footer.
type OtherLine struct {
	Text       string
	PageNumber int
}

// Document holds every word of the pages, either in a section or in OtherLines.
type Document struct {
	Sections   []Section
	OtherLines []OtherLine
}

// IsChecklist reports whether enough items pair a short action with a response.
func (d Document) IsChecklist() bool {
	var items []Item
	for _, section := range d.Sections {
		items = append(items, section.Items...)
	}
	pairCount := count(items, func(item Item) bool {
		return item.Response != "" && len(strings.Fields(item.Action)) <= 6 && len(strings.Fields(item.Response)) <= 12
	})
	return pairCount >= 3 && pairCount*4 >= len(items) && slices.ContainsFunc(items, hasChecklistVocabulary)
}

// vocabularyPattern separates checklists from other tables, such as invoices and contents pages.
var vocabularyPattern = regexp.MustCompile(`(?i)\b(on|off|set|check(ed)?|open|closed?|rich|idle|secured?|complete|required|kias|rpm|both|verify|encendido|apagado|verificar)\b`)

func hasChecklistVocabulary(item Item) bool { return vocabularyPattern.MatchString(item.Response) }

// Parse reads pages in order.
func Parse(pages []Page) Document {
	p := parser{category: Normal}
	for pageIndex, parts := range splitMargins(pages) {
		p.parsePage(parts, pageIndex+1)
		for _, text := range pages[pageIndex].UnplacedText {
			p.addOtherLine(text, pageIndex+1)
		}
	}
	p.finishSection()
	p.discardHeading()
	return p.document
}

type parser struct {
	document Document
	// heading has the lines of a heading that has no item yet.
	heading                 []line
	headingText, subheading string
	// subheadingPageNumber is 0 unless the subheading still waits for its items.
	subheadingPageNumber int
	isHeadingUncertain   bool
	group, category      Category
	items                []*itemBuilder
}

func (p *parser) parsePage(parts pageParts, pageNumber int) {
	var columns [][]line
	for _, rows := range splitColumns(parts.body) {
		if rows = slices.DeleteFunc(rows, row.isRule); len(rows) > 0 {
			columns = append(columns, createLines(rows, pageNumber))
		}
	}
	lines := slices.Concat(columns...)
	isCover := pageNumber == 1 && len(parts.body) < maxCoverWordCount &&
		!slices.ContainsFunc(lines, func(l line) bool { return looksLikeStep(l.row) }) && count(lines, line.hasResponse) < 3
	p.group = ""
	for _, text := range parts.margins {
		p.addOtherLine(text, pageNumber)
		p.group = cmp.Or(classifyGroup(text), p.group)
	}
	dividerGroup := classifyGroup(row(parts.body).text())
	isDivider := dividerGroup != "" && len(parts.body) <= maxDividerWordCount && !slices.ContainsFunc(lines, line.hasResponse)
	if isDivider {
		p.finishSection()
		p.category, p.headingText, p.subheading = dividerGroup, "", ""
	}
	if isCover || isDivider {
		for _, l := range lines {
			p.addOtherLine(l.row.text(), pageNumber)
		}
		return
	}

	body := measureBodyStyle(lines, parts.body)
	lines = nil
	for _, columnLines := range columns {
		lines = append(lines, mergeTableRows(columnLines, body)...)
	}
	for index, l := range lines {
		var next *line
		if index+1 < len(lines) {
			next = &lines[index+1]
		}
		p.parseLine(l, next, body)
	}
}

func (p *parser) parseLine(l line, next *line, body bodyStyle) {
	switch {
	case !l.isTableRow && labelPattern.MatchString(l.row.text()):
		p.addOtherLine(l.row.text(), l.pageNumber)
	case l.isHeading(next, body) && l.row.size()*headingSizeRatio < body.size && next != nil && next.hasResponse() && !next.row.isBold():
		p.startSubsection(l)
	case l.isHeading(next, body) && strings.HasSuffix(l.row.text(), ":") && p.isInNumberedSection():
		p.startSubsection(l)
	case l.isHeading(next, body):
		p.finishSection()
		if len(p.heading) > 0 && !isSameHeading(p.heading[len(p.heading)-1], l) {
			p.discardHeading()
		}
		p.heading = append(p.heading, l)
	case l.isSubheading() && next != nil && next.splitAtCaseChange().hasResponse():
		p.startSubsection(l)
	default:
		p.acceptHeading()
		if l = l.splitAtCaseChange(); len(p.items) > 0 && p.items[len(p.items)-1].isContinuedBy(l) {
			p.items[len(p.items)-1].appendLine(l)
		} else {
			p.items = append(p.items, newItemBuilder(l))
		}
	}
}

func (p *parser) startSubsection(l line) {
	p.finishSection()
	p.acceptHeading()
	p.subheading, p.subheadingPageNumber = l.row.text(), l.pageNumber
}

// isInNumberedSection reports whether the latest heading starts with a number such as "3.4".
func (p *parser) isInNumberedSection() bool {
	firstWord, _, _ := strings.Cut(p.headingText, " ")
	if len(p.heading) > 0 {
		firstWord = p.heading[0].row[0].Text
	}
	return sectionNumberPattern.MatchString(firstWord)
}

func isSameHeading(previous, next line) bool {
	size := previous.row.size()
	return previous.column == next.column && next.pitch < 1.55*size && math.Abs(next.row.size()-size) < 0.08*size
}

func (p *parser) takeHeadingText() string {
	var words row
	for _, l := range p.heading {
		words = append(words, filter(l.row, func(w Word) bool { return w.Text != leaderText })...)
	}
	p.heading = nil
	return words.text()
}

func (p *parser) acceptHeading() {
	if len(p.heading) == 0 {
		return
	}
	p.isHeadingUncertain = slices.ContainsFunc(p.heading, func(l line) bool { return l.row.isUncertain() })
	p.headingText, p.subheading = continuedPattern.ReplaceAllString(p.takeHeadingText(), ""), ""
	p.category = classifyHeading(p.headingText, p.group, p.category)
}

// discardHeading records a heading without items, which is a title or names a group of sections.
func (p *parser) discardHeading() {
	if len(p.heading) == 0 {
		return
	}
	pageNumber := p.heading[0].pageNumber
	text := p.takeHeadingText()
	p.addOtherLine(text, pageNumber)
	p.group = classifyGroup(text)
	p.category = classifyHeading(text, p.group, p.category)
}

func (p *parser) finishSection() {
	heading := strings.TrimPrefix(strings.TrimSuffix(p.headingText+": "+p.subheading, ": "), ": ")
	if len(p.items) == 0 && p.subheadingPageNumber > 0 {
		p.addOtherLine(heading, p.subheadingPageNumber)
	}
	p.subheadingPageNumber = 0
	if len(p.items) == 0 {
		return
	}
	markTableItems(p.items)
	section := Section{Heading: heading, Category: p.category}
	// A heading has no mark of its own, so the first item carries it.
	condition := Item{IsUncertain: p.isHeadingUncertain}
	for index, builder := range p.items {
		item := builder.build()
		if builder.isCondition() && index+1 < len(p.items) {
			condition.Action = strings.TrimSpace(condition.Action + " " + item.Action)
			condition.IsUncertain = condition.IsUncertain || builder.action.isUncertain()
			continue
		}
		item.Condition, item.IsUncertain = strings.TrimSuffix(condition.Action, ":"), item.IsUncertain || condition.IsUncertain
		section.Items, condition = append(section.Items, item), Item{}
	}
	p.document.Sections, p.items = append(p.document.Sections, section), nil
}

func (p *parser) addOtherLine(text string, pageNumber int) {
	if !slices.ContainsFunc(p.document.OtherLines, func(other OtherLine) bool { return other.Text == text }) {
		p.document.OtherLines = append(p.document.OtherLines, OtherLine{Text: text, PageNumber: pageNumber})
	}
}
