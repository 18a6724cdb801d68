package ride

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

// ExpireOffers ends the outstanding offers whose deadline has passed.
func (s *Service) ExpireOffers(ctx context.Context) error {
	return s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		overdue := tx.Clauses(database.ForUpdateSkipLocked).Where("expires_at <= ?", s.Clock.Now())
		return endOffers(tx, events, apigen.OfferStatusExpired, overdue)
	})
}

// ExpireRequests ends the open requests whose deadline has passed.
func (s *Service) ExpireRequests(ctx context.Context) error {
	return s.visitOpenRequests(ctx, s.DB.Where("expires_at <= ?", s.Clock.Now()), func(tx *gorm.DB, events *realtime.Batch, row requestRow) error {
		if row.isOpen(s.Clock.Now()) {
			return nil
		}
		return closeRequest(tx, events, &row.RideRequest, apigen.RequestStatusExpired)
	})
}

// visitOpenRequests calls visit for each open request that matches filter, in a
// transaction of its own that holds the request's lock. It skips a locked request.
func (s *Service) visitOpenRequests(ctx context.Context, filter *gorm.DB, visit func(*gorm.DB, *realtime.Batch, requestRow) error) error {
	var requestIDs []uuid.UUID
	if err := filter.WithContext(ctx).Table("ride_requests").Where("status = 'open'").Pluck("id", &requestIDs).Error; err != nil {
		return fmt.Errorf("list open requests: %w", err)
	}
	for _, requestID := range requestIDs {
		err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
			row, err := lockRequestRow(tx, tx.Clauses(database.ForUpdateSkipLocked).Where("id = ? AND status = 'open'", requestID))
			if row == nil {
				return err
			}
			return visit(tx, events, *row)
		})
		if err != nil {
			return fmt.Errorf("request %s: %w", requestID, err)
		}
	}
	return nil
}

// closeRequest gives a locked, open request its final status, ends its
// outstanding offers and withdraws its cards.
func closeRequest(tx *gorm.DB, events *realtime.Batch, request *model.RideRequest, status apigen.RequestStatus) error {
	request.Status = status
	if err := tx.Select("status").Updates(request).Error; err != nil {
		return err
	}
	offerStatus := apigen.OfferStatusDeclined
	if status == apigen.RequestStatusExpired {
		offerStatus = apigen.OfferStatusExpired
	}
	if err := endOffers(tx, events, offerStatus, tx.Where("request_id = ?", request.ID)); err != nil {
		return err
	}

	var recipientIDs []uuid.UUID
	err := tx.Raw("DELETE FROM request_recipients WHERE request_id = ? RETURNING captain_id", request.ID).Scan(&recipientIDs).Error
	event := realtime.Event{Type: "request.closed", Data: apigen.RequestClosedPayload{RequestID: request.ID, Status: status}}
	for _, recipientID := range append(recipientIDs, request.PassengerID) {
		events.Add(recipientID, event)
	}
	return err
}

// endOffers sets the outstanding offers that match filter to declined or expired, and tells both sides.
// ARRAY runs filter once. A join can run it for each outstanding offer, because the planner expects few.
func endOffers(tx *gorm.DB, events *realtime.Batch, status apigen.OfferStatus, filter *gorm.DB) error {
	var ended []struct{ ID, RequestID, CaptainID, PassengerID uuid.UUID }
	err := tx.Raw(`
		UPDATE offers SET status = ? WHERE status = 'sent' AND id = ANY(ARRAY(?))
		RETURNING id, request_id, captain_id, (SELECT passenger_id FROM ride_requests WHERE id = request_id)`,
		status, filter.Table("offers").Select("id").Where("status = 'sent'")).Scan(&ended).Error
	for _, offer := range ended {
		event := realtime.Event{Type: "offer." + string(status), Data: apigen.OfferEndedPayload{OfferID: offer.ID, RequestID: offer.RequestID}}
		events.Add(offer.CaptainID, event)
		events.Add(offer.PassengerID, event)
	}
	return err
}
