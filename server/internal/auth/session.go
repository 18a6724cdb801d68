package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

const sessionLifetime = 180 * 24 * time.Hour

var errUnauthenticated = apperror.New(http.StatusUnauthorized, "UNAUTHENTICATED", "token is missing, invalid, expired or revoked")

// Principal is the user behind a token, as the database has her now.
type Principal struct {
	SessionID uuid.UUID
	User      model.User
}

// StartSession signs in a phone whose ownership the caller has verified.
func (s *Service) StartSession(ctx context.Context, phone string) (apigen.Session, error) {
	db := s.DB.WithContext(ctx)
	user, err := s.Accounts.FindOrCreateUser(db, phone)
	if err != nil {
		return apigen.Session{}, fmt.Errorf("start session: %w", err)
	}
	session := model.Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.Clock.Now().Add(sessionLifetime)}
	if err := db.Create(&session).Error; err != nil {
		return apigen.Session{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenSecret)
	if err != nil {
		return apigen.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return apigen.Session{Token: token, User: account.NewUserView(user)}, nil
}

// Authenticate returns the principal of token. It returns UNAUTHENTICATED.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Principal{}, errUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Principal{}, errUnauthenticated
	}
	query := s.DB.WithContext(ctx).Where("id = (SELECT user_id FROM sessions WHERE id = ?) AND deleted_at IS NULL", sessionID)
	user, err := database.TakeOr[model.User](query, errUnauthenticated)
	return Principal{SessionID: sessionID, User: user}, err
}

// IdentifySocket is Authenticate for the first frame of a socket.
func (s *Service) IdentifySocket(ctx context.Context, token string) (realtime.Identity, error) {
	principal, err := s.Authenticate(ctx, token)
	return realtime.Identity{
		UserID:     principal.User.ID,
		SessionID:  principal.SessionID,
		IsReviewer: principal.User.HasRole(apigen.RoleReviewer),
	}, err
}

// RevokeSession invalidates the principal's token and closes its sockets.
func (s *Service) RevokeSession(ctx context.Context, principal Principal) error {
	if err := s.DB.WithContext(ctx).Where("id = ?", principal.SessionID).Delete(&model.Session{}).Error; err != nil {
		return fmt.Errorf("revoke session %s: %w", principal.SessionID, err)
	}
	s.Events.CloseSession(principal.User.ID, principal.SessionID)
	return nil
}

// RevokeUserSessions invalidates every token of userID, and closes her sockets after commit.
func RevokeUserSessions(tx *gorm.DB, events *realtime.Batch, userID uuid.UUID) error {
	var sessionIDs []uuid.UUID
	err := tx.Raw("DELETE FROM sessions WHERE user_id = ? RETURNING id", userID).Scan(&sessionIDs).Error
	for _, sessionID := range sessionIDs {
		events.CloseSession(userID, sessionID)
	}
	return err
}

// CloseRevokedSockets closes this instance's sockets whose session expired, or
// was revoked while events between instances were lost.
func (s *Service) CloseRevokedSockets(ctx context.Context) error {
	var revokedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`
		SELECT connected_id FROM unnest($1::uuid[]) AS connected_id
		WHERE NOT EXISTS (SELECT FROM sessions WHERE id = connected_id AND expires_at > $2)`,
		s.Hub.ListSessionIDs(), s.Clock.Now()).Scan(&revokedIDs).Error
	if err != nil {
		return fmt.Errorf("find revoked sessions: %w", err)
	}
	s.Hub.CloseSessions(revokedIDs)
	return nil
}

// DeleteExpired deletes expired sessions, and challenges that no limit still counts.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Where("expires_at <= ?", now).Delete(&model.Session{}).Error,
		db.Where("expires_at <= ?", now.Add(-sendHistory)).Delete(&model.SignInChallenge{}).Error,
	)
}
