package records

import "gorm.io/gorm"

const (
	// ProfileCollection holds the choices made in onboarding and settings.
	ProfileCollection = "profile"
	// SingletonID is the ID in a collection that has one record per user.
	SingletonID = "me"
)

// Profile is the Profile schema of the OpenAPI document.
type Profile struct {
	DisplayName   string `json:"displayName"`
	Role          string `json:"role"`
	Language      string `json:"language"`
	Certificate   string `json:"certificate"`
	Category      string `json:"category"`
	CourseID      string `json:"courseId"`
	HomeAirport   string `json:"homeAirport"`
	State         string `json:"state"`
	CheckrideDate string `json:"checkrideDate,omitempty"`
	TimeZone      string `json:"timeZone"`
}

// ProfileKey returns the key of the user's profile.
func ProfileKey(userID string) Key {
	return Key{UserID: userID, Collection: ProfileCollection, ID: SingletonID}
}

// FindProfile returns the user's profile, which does not exist before onboarding.
func FindProfile(db *gorm.DB, userID string) (profile Profile, found bool, err error) {
	return Find[Profile](db, ProfileKey(userID))
}
