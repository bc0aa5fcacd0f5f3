package mail_test

import (
	"context"
	"io"
	"net"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"runup/server/internal/mail"
)

var message = mail.Message{To: "pilot@example.com", Subject: "123456 is your Runup code", Body: "Enter 123456."}

// recordingSession sends the recipient and then the message data to received.
type recordingSession struct{ received chan string }

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s recordingSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.received <- to
	return nil
}

func (s recordingSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.received <- string(data)
	return err
}

func listenForMailer(t *testing.T) (net.Listener, *mail.SMTPMailer) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener, mail.NewSMTPMailer(mail.SMTPConfig{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "runup@example.com"})
}

func TestSendDeliversToSMTPServer(t *testing.T) {
	listener, mailer := listenForMailer(t)
	session := recordingSession{received: make(chan string, 2)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()

	require.NoError(t, mailer.Send(t.Context(), message))

	require.Equal(t, message.To, <-session.received)
	require.Contains(t, <-session.received, message.Body)
}

func TestSendTimesOutOnStalledServer(t *testing.T) {
	_, mailer := listenForMailer(t)
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()

	require.ErrorIs(t, mailer.Send(ctx, message), context.DeadlineExceeded)
}
