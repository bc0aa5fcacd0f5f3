package instructor

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"runup/server/internal/localtime"
	"runup/server/internal/moderation"
	"runup/server/internal/records"
)

const (
	minInactiveDayCount = 5
	recentDayCount      = 7
)

// The 8 latest dates cover the last 7 days even when one is ahead of today after westward travel.
const selectRoster = `
SELECT links.id AS link_id, links.student_id, links.created_at AS linked_at, coalesce(profiles.fields, '{}') AS profile,
	(SELECT group_concat(local_date, ' ') FROM (
		SELECT local_date FROM daily_activities WHERE user_id = links.student_id ORDER BY local_date DESC LIMIT 8)) AS latest_dates,
	(SELECT count(*) FROM homework WHERE link_id = links.id AND completed_at IS NULL) AS open_homework_count,
	(SELECT min(due_date) FROM homework WHERE link_id = links.id AND completed_at IS NULL) AS earliest_due_date
FROM links
LEFT JOIN records AS profiles ON profiles.user_id = links.student_id AND profiles.collection = 'profile' AND profiles.id = 'me'
WHERE links.instructor_id = ?`

type rosterRow struct {
	LinkID, StudentID, Profile, LatestDates, EarliestDueDate string
	LinkedAt                                                 time.Time
	OpenHomeworkCount                                        int
}

func (s Service) loadRoster(ctx context.Context, instructorID string) (Roster, error) {
	var rows []rosterRow
	if err := s.deps.DB.Read(ctx).Raw(selectRoster, instructorID).Scan(&rows).Error; err != nil {
		return Roster{}, fmt.Errorf("load roster of instructor %s: %w", instructorID, err)
	}
	students := make([]RosterStudent, len(rows))
	for index, row := range rows {
		var profile records.Profile
		if err := json.Unmarshal([]byte(row.Profile), &profile); err != nil {
			return Roster{}, fmt.Errorf("decode profile of student %s: %w", row.StudentID, err)
		}
		students[index] = buildRosterStudent(row, profile, s.deps.Clock.Now())
	}
	slices.SortFunc(students, compareStudents)
	return Roster{Students: students}, nil
}

func buildRosterStudent(row rosterRow, profile records.Profile, now time.Time) RosterStudent {
	today := localtime.FormatDate(now, profile.TimeZone)
	student := RosterStudent{
		ID:                 row.StudentID,
		LinkID:             row.LinkID,
		DisplayName:        moderation.FilterName(profile.DisplayName),
		CourseID:           profile.CourseID,
		CheckrideDate:      profile.CheckrideDate,
		Today:              today,
		RecentActiveDates:  []string{},
		OpenHomeworkCount:  row.OpenHomeworkCount,
		HasOverdueHomework: row.EarliestDueDate != "" && row.EarliestDueDate < today,
	}
	for date := range strings.FieldsSeq(row.LatestDates) {
		student.LastActiveDate = max(student.LastActiveDate, date)
		if countDaysBetween(date, today) < recentDayCount {
			student.RecentActiveDates = append(student.RecentActiveDates, date)
		}
	}
	inactiveSince := cmp.Or(student.LastActiveDate, localtime.FormatDate(row.LinkedAt, profile.TimeZone))
	student.InactiveDayCount = max(0, countDaysBetween(inactiveSince, today))
	student.IsInactive = student.InactiveDayCount >= minInactiveDayCount
	return student
}

// compareStudents puts inactive and overdue students first, longest inactive first, and the others by name.
func compareStudents(a, b RosterStudent) int {
	return cmp.Or(
		cmp.Compare(computeUrgency(b), computeUrgency(a)),
		strings.Compare(strings.ToLower(a.DisplayName), strings.ToLower(b.DisplayName)),
		strings.Compare(a.ID, b.ID),
	)
}

func computeUrgency(student RosterStudent) int {
	if student.IsInactive || student.HasOverdueHomework {
		return 1 + student.InactiveDayCount
	}
	return 0
}

// countDaysBetween takes dates that were validated as YYYY-MM-DD when they were stored.
func countDaysBetween(startDate, endDate string) int {
	start, _ := time.Parse(time.DateOnly, startDate)
	end, _ := time.Parse(time.DateOnly, endDate)
	return int(end.Sub(start) / (24 * time.Hour))
}
