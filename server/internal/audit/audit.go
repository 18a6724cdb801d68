// Package audit owns the record of reviewer actions.
package audit

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
)

const maxListedEntryCount = 200

// Record stores entry, with a new id and the current time, in the transaction of the action.
func Record(tx *gorm.DB, entry model.AuditEntry) error {
	entry.ID = uuid.New()
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("record audit action %s: %w", entry.Action, err)
	}
	return nil
}

// ListByReport returns the latest actions on a report, newest first.
func ListByReport(db *gorm.DB, reportID uuid.UUID) ([]apigen.AuditEntry, error) {
	return listEntries(db.Where("entries.report_id = ?", reportID))
}

// ListBySubject returns the latest actions that affected a user, newest first.
func ListBySubject(db *gorm.DB, subjectID uuid.UUID) ([]apigen.AuditEntry, error) {
	return listEntries(db.Where("entries.subject_id = ?", subjectID))
}

// EraseUserData removes the notes about a user, which can name her. The actions remain.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Model(&model.AuditEntry{}).Where("subject_id = ?", userID).Update("note", "").Error
}

func listEntries(query *gorm.DB) ([]apigen.AuditEntry, error) {
	entries := []apigen.AuditEntry{}
	err := query.Table("audit_entries AS entries").
		Select(`entries.id, entries.action, entries.note, entries.amount, entries.created_at,
			reviewers.name AS reviewer_name, subjects.name AS subject_name`).
		Joins("JOIN users AS reviewers ON reviewers.id = entries.reviewer_id").
		Joins("LEFT JOIN users AS subjects ON subjects.id = entries.subject_id").
		Order("entries.number DESC").Limit(maxListedEntryCount).Find(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("list audit entries: %w", err)
	}
	return entries, nil
}
