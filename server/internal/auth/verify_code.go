package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/model"
	"saheli/server/internal/textinput"
)

const (
	maxAttemptCount = 3
	lockDuration    = 10 * time.Minute
)

var (
	errCodeMalformed = apperror.ErrInvalidInput.WithField("code").WithMessage("code is not %d digits", codeLength)
	errCodeIncorrect = apperror.New(http.StatusBadRequest, "CODE_INCORRECT", "code does not match")
	errCodeExpired   = apperror.New(http.StatusBadRequest, "CODE_EXPIRED", "phone has no unused, unexpired code")
	errCodeLocked    = apperror.New(http.StatusTooManyRequests, "CODE_LOCKED", "code entry is locked")
)

// VerifyCode consumes the phone's code and starts a session. It returns the
// errors of textinput.ParsePhone, CODE_INCORRECT, CODE_EXPIRED and CODE_LOCKED.
// Only an error that follows a comparison has remainingAttempts.
func (s *Service) VerifyCode(ctx context.Context, input apigen.SessionInput) (apigen.Session, error) {
	phone, err := textinput.ParsePhone(input.Phone)
	if err != nil {
		return apigen.Session{}, err
	}
	code, ok := textinput.ParseDigits(input.Code, codeLength)
	if !ok {
		return apigen.Session{}, errCodeMalformed
	}
	if err := s.HashLimiter.run(ctx, func() error { return s.consumeCode(ctx, phone, code) }); err != nil {
		return apigen.Session{}, fmt.Errorf("verify code: %w", err)
	}
	return s.StartSession(ctx, phone)
}

func (s *Service) consumeCode(ctx context.Context, phone, code string) error {
	challenge, err := s.countAttempt(ctx, phone)
	if err != nil {
		return err
	}
	if bcrypt.CompareHashAndPassword(challenge.CodeHash, []byte(code)) != nil {
		if challenge.LockedUntil != nil {
			return errCodeLocked.WithRemainingAttempts(0).WithRetryAfter(lockDuration)
		}
		return errCodeIncorrect.WithField("code").WithRemainingAttempts(maxAttemptCount - challenge.AttemptCount)
	}

	result := s.DB.WithContext(ctx).Model(&model.SignInChallenge{}).
		Where("phone_hash = ? AND code_hash = ?", challenge.PhoneHash, challenge.CodeHash).
		Updates(map[string]any{"code_hash": nil, "attempt_count": 0, "locked_until": nil})
	if result.Error == nil && result.RowsAffected == 0 {
		return errCodeExpired
	}
	return result.Error
}

// countAttempt commits the attempt before the comparison, so that concurrent
// guesses cannot exceed maxAttemptCount.
func (s *Service) countAttempt(ctx context.Context, phone string) (model.SignInChallenge, error) {
	var challenge model.SignInChallenge
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if challenge, err = lockChallenge(tx, s.Accounts.HashIdentifier(phone)); err != nil {
			return err
		}
		now := s.Clock.Now()
		if challenge.LockedUntil != nil {
			if now.Before(*challenge.LockedUntil) {
				return errCodeLocked.WithRetryAfter(challenge.LockedUntil.Sub(now))
			}
			challenge.AttemptCount, challenge.LockedUntil = 0, nil
		}
		if len(challenge.CodeHash) == 0 || !now.Before(challenge.ExpiresAt) {
			return errCodeExpired
		}
		challenge.AttemptCount++
		if challenge.AttemptCount == maxAttemptCount {
			challenge.LockedUntil = new(now.Add(lockDuration))
		}
		return saveChallenge(tx, challenge)
	})
	return challenge, err
}
