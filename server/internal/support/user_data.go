package support

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/model"
)

// CountUnreadReports returns the number of her reports with a reply that she has not read.
func CountUnreadReports(db *gorm.DB, userID uuid.UUID) (int, error) {
	var reportCount int64
	err := db.Model(&model.Report{}).Where("user_id = ? AND has_unread_reply", userID).Count(&reportCount).Error
	return int(reportCount), err
}

// HasUnclosedSafetyReport reports whether she is the author or the other party of such a report.
func HasUnclosedSafetyReport(db *gorm.DB, userID uuid.UUID) (bool, error) {
	var reportCount int64
	err := db.Model(&model.Report{}).
		Where("? IN (user_id, other_user_id) AND category = 'safety' AND status <> 'closed'", userID).
		Count(&reportCount).Error
	return reportCount > 0, err
}

// EraseUserData removes the description, position and thread of each of her reports.
// Support's replies go too, because they can quote her name and her words.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec("UPDATE reports SET description = '', lat = NULL, lng = NULL WHERE user_id = ?", userID).Error
	if err != nil {
		return fmt.Errorf("erase reports: %w", err)
	}
	err = tx.Where("report_id IN (SELECT id FROM reports WHERE user_id = ?)", userID).Delete(&model.ReportReply{}).Error
	if err != nil {
		return fmt.Errorf("erase report replies: %w", err)
	}
	return nil
}
