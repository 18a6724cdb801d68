package review

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/textinput"
)

var (
	separatorPattern       = regexp.MustCompile(`[^\pL\pN]`)
	reportReferencePattern = regexp.MustCompile(`^R?([0-9]+)$`)
	// A trip's reference is T and the first 8 hexadecimal digits of its id.
	tripReferencePattern = regexp.MustCompile(`^T([0-9A-F]{8})$`)
)

// buildSearchCondition matches text as a report reference, a trip reference,
// and the phone or plate of either party, since one text can be several of them.
func buildSearchCondition(db *gorm.DB, text string) (*gorm.DB, error) {
	compact := strings.ToUpper(separatorPattern.ReplaceAllString(textinput.NormalizeDigits(text), ""))
	userIDs, err := findUserIDs(db, text, compact)
	if err != nil {
		return nil, err
	}
	condition := db.Where("user_id IN ?", userIDs).Or("other_user_id IN ?", userIDs)
	if match := reportReferencePattern.FindStringSubmatch(compact); match != nil {
		if number, err := strconv.ParseInt(match[1], 10, 64); err == nil {
			condition = condition.Or("number = ?", number)
		}
	}
	if match := tripReferencePattern.FindStringSubmatch(compact); match != nil {
		condition = condition.Or("trip_id BETWEEN ? AND ?", match[1]+strings.Repeat("0", 24), match[1]+strings.Repeat("F", 24))
	}
	return condition, nil
}

// findUserIDs includes former vehicles, and closed accounts whose erasure is waiting.
func findUserIDs(db *gorm.DB, typedPhone, compactPlate string) ([]uuid.UUID, error) {
	var phone *string
	if parsed, err := textinput.ParsePhone(typedPhone); err == nil {
		phone = &parsed
	}
	var userIDs []uuid.UUID
	err := db.Raw(`
		SELECT id FROM users WHERE phone = $1 AND deleted_at IS NULL
		UNION SELECT id FROM users WHERE phone = $1 AND deleted_at IS NOT NULL AND erased_at IS NULL
		UNION SELECT captain_id FROM vehicles WHERE replace(plate, '-', '') = NULLIF($2, '')`,
		phone, compactPlate).Scan(&userIDs).Error
	return userIDs, err
}
