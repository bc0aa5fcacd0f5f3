// Package content loads the study content that the content compiler writes.
package content

// Study is the content of study.json.
type Study struct {
	Questions []Question `json:"questions"`
	Lessons   []Lesson   `json:"lessons"`
	Units     []Unit     `json:"units"`
	Courses   []Course   `json:"courses"`
}

// Question is a multiple-choice question and a row of the questions table.
type Question struct {
	ID            string   `json:"id"`
	ACSCodes      []string `json:"acsCodes" gorm:"column:acs_codes;serializer:json"`
	Topic         string   `json:"topic"`
	LessonID      string   `json:"lessonId"`
	StemEn        string   `json:"stemEn"`
	StemEs        string   `json:"stemEs"`
	Choices       []Choice `json:"choices" gorm:"serializer:json"`
	CorrectKey    string   `json:"correctKey"`
	ExplanationEn string   `json:"explanationEn"`
	ExplanationEs string   `json:"explanationEs"`
	Source        Source   `json:"source" gorm:"serializer:json"`
}

// Choice is one option of a question.
type Choice struct {
	Key    string `json:"key"`
	TextEn string `json:"textEn"`
	TextEs string `json:"textEs"`
}

// Source cites a page or section of an official document.
type Source struct {
	Doc     string `json:"doc"`
	Locator string `json:"locator"`
}

// Lesson is a lesson as it appears in one course, and a row of the lessons table.
type Lesson struct {
	CourseID    string   `json:"courseId" gorm:"primaryKey"`
	ID          string   `json:"id" gorm:"primaryKey"`
	UnitID      string   `json:"unitId"`
	Order       int      `json:"order" gorm:"column:sort_order"`
	Title       string   `json:"title"`
	QuestionIDs []string `json:"questionIds" gorm:"column:question_ids;serializer:json"`
}

// Unit is a group of lessons as it appears in one course.
type Unit struct {
	ID       string `json:"id"`
	CourseID string `json:"courseId"`
	Order    int    `json:"order"`
	Title    string `json:"title"`
}

// Course prepares for one certificate and category.
type Course struct {
	ID          string   `json:"id"`
	Title       string   `json:"title"`
	Certificate string   `json:"certificate"`
	Category    string   `json:"category"`
	ACSPrefixes []string `json:"acsPrefixes"`
	Areas       []Area   `json:"areas"`
}

// Area is an ACS area of operation, such as PA.I.
type Area struct {
	Code  string `json:"code"`
	Title string `json:"title"`
}
