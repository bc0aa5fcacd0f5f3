package main

import (
	"context"
	"fmt"
	"io"
	"sync"

	"runup/server/internal/mail"
)

// consoleMailer prints each subject, which holds the sign-in code, and keeps the last message per address.
type consoleMailer struct {
	output io.Writer

	mutex              sync.Mutex
	lastMessageByEmail map[string]mail.Message
}

func newConsoleMailer(output io.Writer) *consoleMailer {
	return &consoleMailer{output: output, lastMessageByEmail: map[string]mail.Message{}}
}

func (m *consoleMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.lastMessageByEmail[message.To] = message
	_, err := fmt.Fprintf(m.output, "Mail to %s: %s\n", message.To, message.Subject)
	return err
}

func (m *consoleMailer) findLastMessage(email string) (mail.Message, bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	message, ok := m.lastMessageByEmail[email]
	return message, ok
}
