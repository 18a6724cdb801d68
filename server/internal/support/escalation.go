package support

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"saheli/server/internal/model"
)

const (
	escalationDelay = time.Minute
	// escalationLease keeps other instances from an alert while one sends its text,
	// and lets them send it if that instance stops. It exceeds escalationSendTimeout.
	escalationLease       = 30 * time.Second
	escalationSendTimeout = 20 * time.Second

	escalationTextFormat = "Saheli: no reviewer has taken SOS " + referenceFormat + ". Open Reports in the app now."
)

// EscalateAlerts texts the on-call number once for each SOS that no reviewer has
// taken in time. If the gateway fails, the alert stays due for the next run.
func (s *Service) EscalateAlerts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	for {
		report, err := leaseDueAlert(db, s.Clock.Now())
		if report == nil {
			return err
		}
		leased := db.Model(&model.Report{}).Where("id = ? AND escalate_at = ?", report.ID, report.EscalateAt)
		if err := s.sendEscalation(ctx, *report); err != nil {
			return errors.Join(err, leased.Update("escalate_at", s.Clock.Now()).Error)
		}
		if err := leased.Update("escalate_at", nil).Error; err != nil {
			return fmt.Errorf("record escalation of report %s: %w", report.ID, err)
		}
	}
}

// leaseDueAlert returns the longest overdue alert, or nil, after postponing it by escalationLease.
func leaseDueAlert(db *gorm.DB, now time.Time) (*model.Report, error) {
	var reports []model.Report
	err := db.Raw(`
		UPDATE reports SET escalate_at = $2
		WHERE id = (
			SELECT id FROM reports WHERE escalate_at <= $1
			ORDER BY escalate_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
		RETURNING *`, now, now.Add(escalationLease)).Scan(&reports).Error
	if err != nil || len(reports) == 0 {
		return nil, err
	}
	return &reports[0], nil
}

func (s *Service) sendEscalation(ctx context.Context, report model.Report) error {
	ctx, cancel := context.WithTimeout(ctx, escalationSendTimeout)
	defer cancel()
	err := s.SMS.Send(ctx, s.SMS.Channels()[0], s.OnCallPhone, fmt.Sprintf(escalationTextFormat, report.Number))
	if err != nil {
		return fmt.Errorf("send escalation of report %s: %w", report.ID, err)
	}
	return nil
}
