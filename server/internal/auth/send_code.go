package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"net/http"
	"slices"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/textinput"
)

const (
	codeLength   = 6
	codeLifetime = 10 * time.Minute
	resendDelay  = time.Minute
	// sendHistory is the longest window in sendLimits.
	sendHistory = 24 * time.Hour
)

var (
	errChannelUnavailable = apperror.New(http.StatusBadRequest, "CHANNEL_UNAVAILABLE", "channel has no gateway")
	errResendTooSoon      = apperror.New(http.StatusTooManyRequests, "CODE_RESEND_TOO_SOON", "a code was sent less than 60 s ago")
	errCodeLimitReached   = apperror.New(http.StatusTooManyRequests, "CODE_LIMIT_REACHED", "phone reached its hourly or daily code limit")
	errCodeSendFailed     = apperror.New(http.StatusBadGateway, "CODE_SEND_FAILED", "gateway did not accept the code")
)

// sendLimits has the longest window first, so that a refusal names the longest delay.
var sendLimits = []struct {
	window   time.Duration
	maxCount int
	refusal  apperror.Error
}{
	{sendHistory, 10, errCodeLimitReached},
	{time.Hour, 5, errCodeLimitReached},
	{resendDelay, 1, errResendTooSoon},
}

// SendCode replaces the phone's code and sends the new one. The attempt count
// and the lock stay. It returns the errors of textinput.ParsePhone,
// CHANNEL_UNAVAILABLE, CODE_RESEND_TOO_SOON, CODE_LIMIT_REACHED and CODE_SEND_FAILED.
func (s *Service) SendCode(ctx context.Context, input apigen.CodeInput) (apigen.CodeReceipt, error) {
	phone, err := textinput.ParsePhone(input.Phone)
	if err != nil {
		return apigen.CodeReceipt{}, err
	}
	if !slices.Contains(s.SMS.Channels(), input.Channel) {
		return apigen.CodeReceipt{}, errChannelUnavailable.WithField("channel")
	}
	code, err := generateCode()
	if err != nil {
		return apigen.CodeReceipt{}, fmt.Errorf("generate code: %w", err)
	}
	if err := s.HashLimiter.run(ctx, func() error { return s.storeCode(ctx, phone, code) }); err != nil {
		return apigen.CodeReceipt{}, fmt.Errorf("store code: %w", err)
	}

	text := fmt.Sprintf("%s is your Saheli code. Do not share it with anyone.", code)
	// The code is stored, so it is sent even if a weak network drops the request.
	if err := s.SMS.Send(context.WithoutCancel(ctx), input.Channel, phone, text); err != nil {
		s.Log.ErrorContext(ctx, "sending a code failed", "channel", input.Channel, "error", err)
		return apigen.CodeReceipt{}, errCodeSendFailed.WithRetryAfter(resendDelay)
	}
	return apigen.CodeReceipt{
		Phone:        phone,
		ResendAfterS: int(resendDelay.Seconds()),
		ExpiresInS:   int(codeLifetime.Seconds()),
	}, nil
}

func (s *Service) storeCode(ctx context.Context, phone, code string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		challenge := model.SignInChallenge{PhoneHash: s.Accounts.HashIdentifier(phone), SendTimes: []time.Time{}}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&challenge).Error; err != nil {
			return err
		}
		challenge, err := lockChallenge(tx, challenge.PhoneHash)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		if err := checkSendLimits(challenge.SendTimes, now); err != nil {
			return err
		}
		if challenge.CodeHash, err = bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost); err != nil {
			return err
		}
		challenge.ExpiresAt = now.Add(codeLifetime)
		challenge.SendTimes = append(filterTimesAfter(challenge.SendTimes, now.Add(-sendHistory)), now)
		return saveChallenge(tx, challenge)
	})
}

func checkSendLimits(sendTimes []time.Time, now time.Time) error {
	for _, limit := range sendLimits {
		if recent := filterTimesAfter(sendTimes, now.Add(-limit.window)); len(recent) >= limit.maxCount {
			return limit.refusal.WithRetryAfter(recent[0].Add(limit.window).Sub(now))
		}
	}
	return nil
}

func filterTimesAfter(times []time.Time, threshold time.Time) []time.Time {
	return slices.DeleteFunc(slices.Clone(times), func(instant time.Time) bool { return !instant.After(threshold) })
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%0*d", codeLength, number), err
}

func lockChallenge(tx *gorm.DB, phoneHash []byte) (model.SignInChallenge, error) {
	return database.TakeOr[model.SignInChallenge](tx.Clauses(database.ForUpdate).Where("phone_hash = ?", phoneHash), errCodeExpired)
}

func saveChallenge(tx *gorm.DB, challenge model.SignInChallenge) error {
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&challenge).Error
}
