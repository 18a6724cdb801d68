// Package sms sends text messages through an SMTP gateway.
package sms

import (
	"context"

	"saheli/server/internal/apigen"
)

// Sender delivers a text to a phone number in E.164 form.
type Sender interface {
	// Channels returns the channels that Send can use.
	Channels() []apigen.Channel
	Send(ctx context.Context, channel apigen.Channel, phone, text string) error
}
