package bot

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

type language string

const (
	english language = "en"
	spanish language = "es"
)

// localizedText always has English.
type localizedText map[language]string

func (t localizedText) in(preferred language) string {
	if text, ok := t[preferred]; ok {
		return text
	}
	return t[english]
}

type passageKind string

const (
	notePassage     passageKind = "note"
	oralPassage     passageKind = "oral"
	questionPassage passageKind = "question"
	// An exercise is a question about a figure or generated numbers. It answers only its own stem.
	exercisePassage passageKind = "exercise"
)

// passage is a piece of our own content that can be given as an answer.
type passage struct {
	Kind   passageKind   `json:"kind"`
	Title  localizedText `json:"title"`
	Text   localizedText `json:"text"`
	Topic  localizedText `json:"topic"`
	Source BotCitation   `json:"source"`
	// CourseIDs and Categories are those of the courses that teach the passage.
	CourseIDs  []string `json:"courseIds"`
	Categories []string `json:"categories"`
}

type acsEntry struct {
	TaskTitle string      `json:"taskTitle"`
	Text      string      `json:"text"`
	Source    BotCitation `json:"source"`
}

type aircraft struct {
	ID      string           `json:"id"`
	Name    string           `json:"name"`
	Aliases []string         `json:"aliases"`
	Speeds  []aircraftFigure `json:"speeds"`
	Limits  []aircraftFigure `json:"limits"`
}

type aircraftFigure struct {
	Label string  `json:"label"`
	Value float64 `json:"value"`
	Unit  string  `json:"unit"`
}

// knowledge is bot.json, which scripts/content/steps/bot.ts writes.
type knowledge struct {
	Passages   []passage             `json:"passages"`
	ACSEntries map[string]acsEntry   `json:"acsEntries"`
	Aircraft   []aircraft            `json:"aircraft"`
	Synonyms   [][]string            `json:"synonyms"`
	StopWords  map[language][]string `json:"stopWords"`
}

// loadKnowledge treats a missing file as empty, as library.LoadCorpus does.
func loadKnowledge(contentDir string) (knowledge, error) {
	path := filepath.Join(contentDir, "bot.json")
	data, err := os.ReadFile(filepath.Clean(path))
	if errors.Is(err, fs.ErrNotExist) {
		return knowledge{}, nil
	}
	if err != nil {
		return knowledge{}, fmt.Errorf("read compiled content: %w", err)
	}
	var loaded knowledge
	if err := json.Unmarshal(data, &loaded); err != nil {
		return knowledge{}, fmt.Errorf("parse %s: %w", path, err)
	}
	return loaded, nil
}
