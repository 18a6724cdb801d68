package sms

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"maps"
	"net"
	"net/smtp"
	"net/textproto"
	"slices"
	"strings"
	"time"

	"saheli/server/internal/apigen"
)

// SMTPConfig describes the gateway, which turns mail for number@domain into a text.
type SMTPConfig struct {
	Addr           string        `env:"SMTP_ADDR,notEmpty"`
	Username       string        `env:"SMTP_USERNAME"`
	Password       string        `env:"SMTP_PASSWORD"`
	From           string        `env:"SMTP_FROM,notEmpty"`
	Timeout        time.Duration `env:"SMTP_TIMEOUT" envDefault:"10s"`
	SMSDomain      string        `env:"SMS_GATEWAY_DOMAIN,notEmpty"`
	WhatsappDomain string        `env:"WHATSAPP_GATEWAY_DOMAIN"`
}

// SMTPSender is the production Sender.
type SMTPSender struct {
	config  SMTPConfig
	host    string
	domains map[apigen.Channel]string
}

// NewSMTPSender returns a sender for each channel that has a gateway domain.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	host, _, err := net.SplitHostPort(config.Addr)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_ADDR: %w", err)
	}
	domains := map[apigen.Channel]string{apigen.ChannelSms: config.SMSDomain}
	if config.WhatsappDomain != "" {
		domains[apigen.ChannelWhatsapp] = config.WhatsappDomain
	}
	return &SMTPSender{config: config, host: host, domains: domains}, nil
}

// Channels implements Sender.
func (s *SMTPSender) Channels() []apigen.Channel {
	return slices.Sorted(maps.Keys(s.domains))
}

// Send implements Sender. It requires STARTTLS unless the gateway is on loopback.
func (s *SMTPSender) Send(ctx context.Context, channel apigen.Channel, phone, text string) error {
	ctx, cancel := context.WithTimeout(ctx, s.config.Timeout)
	defer cancel()

	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.config.Addr)
	if err != nil {
		return fmt.Errorf("connect to SMTP gateway: %w", err)
	}
	defer connection.Close()
	deadline, _ := ctx.Deadline()
	if err := connection.SetDeadline(deadline); err != nil {
		return fmt.Errorf("set SMTP deadline: %w", err)
	}

	err = s.deliver(connection, strings.TrimPrefix(phone, "+")+"@"+s.domains[channel], text)
	// A gateway's reply often quotes the recipient, which must stay out of the logs.
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return fmt.Errorf("SMTP gateway refused the message with code %d", reply.Code)
	}
	return err
}

func (s *SMTPSender) deliver(connection net.Conn, recipient, text string) error {
	client, err := s.openClient(connection)
	if err != nil {
		return fmt.Errorf("open SMTP session: %w", err)
	}
	if err := client.Mail(s.config.From); err != nil {
		return fmt.Errorf("send MAIL command: %w", err)
	}
	if err := client.Rcpt(recipient); err != nil {
		return fmt.Errorf("send RCPT command: %w", err)
	}
	body, err := client.Data()
	if err != nil {
		return fmt.Errorf("send DATA command: %w", err)
	}
	_, err = fmt.Fprintf(body, "From: %s\r\nTo: %s\r\nDate: %s\r\nContent-Type: text/plain; charset=utf-8\r\n\r\n%s",
		s.config.From, recipient, time.Now().Format(time.RFC1123Z), text)
	if err := errors.Join(err, body.Close()); err != nil {
		return fmt.Errorf("send message: %w", err)
	}
	// The gateway has accepted the message, so a failed QUIT changes nothing.
	_ = client.Quit()
	return nil
}

func (s *SMTPSender) openClient(connection net.Conn) (*smtp.Client, error) {
	client, err := smtp.NewClient(connection, s.host)
	if err != nil {
		return nil, err
	}
	if address, ok := connection.RemoteAddr().(*net.TCPAddr); !ok || !address.IP.IsLoopback() {
		if err := client.StartTLS(&tls.Config{ServerName: s.host}); err != nil {
			return nil, err
		}
	}
	if s.config.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", s.config.Username, s.config.Password, s.host))
}
