package trip

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/pagination"
	"saheli/server/internal/realtime"
)

// SendMessage stores a participant's message. Repeating input.ID returns the first
// result, even after the trip. It returns TRIP_NOT_FOUND, TRIP_ENDED and ID_CONFLICT.
func (s *Service) SendMessage(ctx context.Context, senderID, tripID uuid.UUID, input apigen.MessageInput) (apigen.Message, error) {
	var message model.Message
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		trip, err := lockOwn(tx, senderID, tripID)
		if err != nil {
			return err
		}
		existing, err := database.TakeOptional[model.Message](tx.Where("id = ? AND trip_id = ? AND sender_id = ?", input.ID, tripID, senderID))
		switch {
		case err != nil:
			return err
		case existing != nil:
			message = *existing
			return nil
		case trip.EndedAt != nil:
			return errEnded
		}
		message = model.Message{ID: input.ID, TripID: tripID, SenderID: senderID, Body: input.Body, SentAt: s.Clock.Now()}
		announce(events, trip, realtime.Event{Type: "message.new", Data: newMessageView(message)})
		events.Notify(trip.OtherPartyID(senderID), apigen.Notification{Kind: apigen.NotificationKindMessage, TripID: &tripID})
		return tx.Create(&message).Error
	})
	if database.IsUniqueViolation(err, "messages_pkey") {
		return apigen.Message{}, apperror.ErrIDConflict
	}
	if err != nil {
		return apigen.Message{}, fmt.Errorf("send message on trip %s: %w", tripID, err)
	}
	return newMessageView(message), nil
}

// MarkMessagesRead marks the other party's messages as read, and tells her. It returns TRIP_NOT_FOUND.
func (s *Service) MarkMessagesRead(ctx context.Context, readerID, tripID uuid.UUID) error {
	return s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		trip, err := lockOwn(tx, readerID, tripID)
		if err != nil {
			return err
		}
		result := tx.Model(&model.Message{}).Where("trip_id = ? AND sender_id <> ? AND read_at IS NULL", tripID, readerID).
			Update("read_at", s.Clock.Now())
		if result.RowsAffected > 0 {
			events.Add(trip.OtherPartyID(readerID), realtime.Event{Type: "message.read", Data: apigen.TripPayload{TripID: tripID}})
		}
		return result.Error
	})
}

// ListMessages returns a page of a participant's chat. It returns TRIP_NOT_FOUND and INVALID_INPUT.
func (s *Service) ListMessages(ctx context.Context, userID, tripID uuid.UUID, params pagination.Params) (apigen.MessagePage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := FindOwn(db, userID, tripID); err != nil {
		return apigen.MessagePage{}, err
	}
	return FindMessages(db, tripID, params)
}

// FindMessages returns a page of a trip's chat, newest first, without checking access.
func FindMessages(db *gorm.DB, tripID uuid.UUID, params pagination.Params) (apigen.MessagePage, error) {
	messages, nextCursor, err := pagination.Find(
		db.Where("trip_id = ?", tripID), pagination.Order{TimeColumn: "sent_at", IDColumn: "id", Descending: true}, params,
		func(message model.Message) pagination.Key {
			return pagination.Key{Time: message.SentAt, ID: message.ID}
		})
	page := apigen.MessagePage{Items: make([]apigen.Message, len(messages)), NextCursor: nextCursor}
	for index, message := range messages {
		page.Items[index] = newMessageView(message)
	}
	return page, err
}

func newMessageView(message model.Message) apigen.Message {
	return apigen.Message{
		ID: message.ID, TripID: message.TripID, SenderID: message.SenderID,
		Body: message.Body, SentAt: message.SentAt, ReadAt: message.ReadAt,
	}
}
