// Package mail sends plain-text email.
package mail

import (
	"context"
	"fmt"
	"time"

	"gopkg.in/gomail.v2"
)

const (
	sendTimeout        = 10 * time.Second
	maxConcurrentSends = 32
)

// Message is one email.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Mailer delivers messages.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPConfig locates the SMTP server. Port 465 uses implicit TLS; other ports use STARTTLS if offered.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"465"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// SMTPMailer is the Mailer of production.
type SMTPMailer struct {
	config    SMTPConfig
	semaphore chan struct{}
}

// NewSMTPMailer returns a mailer that opens one connection per message.
func NewSMTPMailer(config SMTPConfig) *SMTPMailer {
	return &SMTPMailer{config: config, semaphore: make(chan struct{}, maxConcurrentSends)}
}

// Send delivers message. gomail has no read deadline, so it runs in a goroutine that Send abandons
// on timeout. The semaphore bounds the goroutines that a stalled server can hold.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	select {
	case m.semaphore <- struct{}{}:
	case <-ctx.Done():
		return fmt.Errorf("wait for a connection to SMTP server %s: %w", m.config.Host, ctx.Err())
	}
	result := make(chan error, 1)
	go func() {
		defer func() { <-m.semaphore }()
		result <- m.dialAndSend(message)
	}()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for SMTP server %s: %w", m.config.Host, ctx.Err())
	}
}

func (m *SMTPMailer) dialAndSend(message Message) error {
	email := gomail.NewMessage()
	email.SetHeader("From", m.config.From)
	email.SetHeader("To", message.To)
	email.SetHeader("Subject", message.Subject)
	email.SetBody("text/plain", message.Body)
	dialer := gomail.NewDialer(m.config.Host, m.config.Port, m.config.Username, m.config.Password)
	if err := dialer.DialAndSend(email); err != nil {
		return fmt.Errorf("send through SMTP server %s: %w", m.config.Host, err)
	}
	return nil
}
