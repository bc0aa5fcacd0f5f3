package uploads

import (
	"cmp"
	"encoding/json"
	"fmt"
	"path"
	"slices"
	"strconv"
	"strings"

	"runup/server/internal/layout"
)

// The limits of the OwnChecklist schema.
const (
	maxTitleLength    = 120
	maxTextLength     = 1000
	maxTabItemCount   = 1500
	maxOtherLineCount = 1000
)

var tabTemplates = []OwnChecklistTab{
	{ID: "normal", Name: "Normal", Category: OwnChecklistTabCategoryNormal},
	{ID: "abnormal", Name: "Abnormal", Category: OwnChecklistTabCategoryAbnormal},
	{ID: "emergency", Name: "Emergency", Category: OwnChecklistTabCategoryEmergency},
}

// createChecklist parses pages into the fields of a record, or returns the failure to report.
func createChecklist(pages []layout.Page, fileName string) (OwnChecklist, error) {
	if !slices.ContainsFunc(pages, func(page layout.Page) bool { return len(page.Words) > 0 }) {
		return OwnChecklist{}, newFailure(UploadErrorCodeNoText)
	}
	document := layout.Parse(pages)
	if !document.IsChecklist() {
		return OwnChecklist{}, newFailure(UploadErrorCodeNotChecklist)
	}
	builder := checklistBuilder{checklist: OwnChecklist{Title: createTitle(fileName), PageCount: len(pages)}}
	for _, tab := range tabTemplates {
		for _, section := range document.Sections {
			if string(section.Category) == string(tab.Category) {
				tab.Items = append(tab.Items, builder.convertSection(section)...)
			}
		}
		if len(tab.Items) > 0 {
			builder.checklist.Tabs = append(builder.checklist.Tabs, tab)
		}
	}
	for _, line := range document.OtherLines {
		builder.addOtherLine(line.Text, line.PageNumber)
	}

	encoded, err := json.Marshal(builder.checklist)
	if err != nil {
		return OwnChecklist{}, fmt.Errorf("encode checklist: %w", err)
	}
	// A tenth of the record's size limit is left for the user's edits.
	if len(encoded) > maxChecklistBytes*9/10 || builder.itemCount > maxTabItemCount || len(builder.checklist.OtherLines) > maxOtherLineCount {
		return OwnChecklist{}, newFailure(UploadErrorCodeTooManyItems)
	}
	return builder.checklist, nil
}

type checklistBuilder struct {
	checklist OwnChecklist
	itemCount int
}

func (b *checklistBuilder) convertSection(section layout.Section) []OwnChecklistItem {
	items := make([]OwnChecklistItem, len(section.Items))
	for index, source := range section.Items {
		b.itemCount++
		item := OwnChecklistItem{
			ID: strconv.Itoa(b.itemCount), Section: truncateText(section.Heading, maxTextLength), Condition: source.Condition,
			Action: source.Action, Response: source.Response, Detail: source.Detail, PageNumber: source.PageNumber, IsUncertain: source.IsUncertain,
		}
		for _, text := range []*string{&item.Condition, &item.Action, &item.Response, &item.Detail} {
			if kept := truncateText(*text, maxTextLength); kept != *text {
				b.addOtherLine((*text)[len(kept):], item.PageNumber)
				*text, item.IsUncertain = kept, true
			}
		}
		items[index] = item
	}
	return items
}

func (b *checklistBuilder) addOtherLine(text string, pageNumber int) {
	for chunk := range slices.Chunk([]rune(text), maxTextLength) {
		b.checklist.OtherLines = append(b.checklist.OtherLines, OwnChecklistLine{Text: string(chunk), PageNumber: pageNumber})
	}
}

func createTitle(fileName string) string {
	words := strings.Fields(strings.ReplaceAll(strings.TrimSuffix(fileName, path.Ext(fileName)), "_", " "))
	return cmp.Or(truncateText(strings.Join(words, " "), maxTitleLength), "Uploaded checklist")
}

func truncateText(text string, maxLength int) string {
	characters := []rune(text)
	return string(characters[:min(len(characters), maxLength)])
}
