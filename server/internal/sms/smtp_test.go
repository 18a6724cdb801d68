package sms

import (
	"io"
	"net"
	"os"
	"testing"
	"time"

	gosmtp "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
)

type receivedMail struct{ recipient, content string }

type gatewaySession struct {
	recipientError error
	recipient      string
	inbox          chan receivedMail
}

func (s *gatewaySession) Reset()                                 {}
func (s *gatewaySession) Logout() error                          { return nil }
func (s *gatewaySession) Mail(string, *gosmtp.MailOptions) error { return nil }

func (s *gatewaySession) Rcpt(recipient string, _ *gosmtp.RcptOptions) error {
	s.recipient = recipient
	return s.recipientError
}

func (s *gatewaySession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.inbox <- receivedMail{s.recipient, string(content)}
	return err
}

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

func startGateway(t *testing.T, recipientError error) (string, chan receivedMail) {
	inbox := make(chan receivedMail, 1)
	server := gosmtp.NewServer(gosmtp.BackendFunc(func(*gosmtp.Conn) (gosmtp.Session, error) {
		return &gatewaySession{recipientError: recipientError, inbox: inbox}, nil
	}))
	listener := listenOnLoopback(t)
	go func() { _ = server.Serve(listener) }()
	return listener.Addr().String(), inbox
}

func newTestSender(t *testing.T, address string, timeout time.Duration) *SMTPSender {
	sender, err := NewSMTPSender(SMTPConfig{
		Addr: address, From: "codes@saheli.example", Timeout: timeout,
		SMSDomain: "sms.example", WhatsappDomain: "whatsapp.example",
	})
	require.NoError(t, err)
	return sender
}

func TestSendMailsTheTextToTheDomainOfItsChannel(t *testing.T) {
	address, inbox := startGateway(t, nil)

	err := newTestSender(t, address, time.Minute).Send(t.Context(), apigen.ChannelWhatsapp, "+923001234567", "Code 123456")

	require.NoError(t, err)
	mail := <-inbox
	require.Equal(t, "923001234567@whatsapp.example", mail.recipient)
	require.Contains(t, mail.content, "\r\n\r\nCode 123456")
}

func TestSendReportsARejectionWithoutThePhone(t *testing.T) {
	address, _ := startGateway(t, &gosmtp.SMTPError{Code: 550, Message: "923001234567 is unknown"})

	err := newTestSender(t, address, time.Minute).Send(t.Context(), apigen.ChannelSms, "+923001234567", "Code")

	require.EqualError(t, err, "SMTP gateway refused the message with code 550")
}

func TestSendTimesOutOnASilentGateway(t *testing.T) {
	address := listenOnLoopback(t).Addr().String()

	err := newTestSender(t, address, time.Second).Send(t.Context(), apigen.ChannelSms, "+923001234567", "Code")

	require.ErrorIs(t, err, os.ErrDeadlineExceeded)
}

// remoteConnection makes a loopback connection report a documentation address as its peer.
type remoteConnection struct{ net.Conn }

func (remoteConnection) RemoteAddr() net.Addr { return &net.TCPAddr{IP: net.IPv4(192, 0, 2, 1)} }

func TestDeliverRefusesARemoteGatewayWithoutTLS(t *testing.T) {
	address, inbox := startGateway(t, nil)
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	defer connection.Close()

	err = newTestSender(t, address, time.Minute).deliver(remoteConnection{connection}, "923001234567@sms.example", "Code")

	require.Error(t, err)
	require.Empty(t, inbox)
}

func TestChannelsOmitWhatsappWithoutItsDomain(t *testing.T) {
	sender, err := NewSMTPSender(SMTPConfig{Addr: "127.0.0.1:25", SMSDomain: "sms.example"})

	require.NoError(t, err)
	require.Equal(t, []apigen.Channel{apigen.ChannelSms}, sender.Channels())
}
