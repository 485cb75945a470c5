// Package mail sends the maintainers' digest and alerts.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"sahifuel/server/internal/config"
)

// message is plain text, so that text from locators is never interpreted.
type message struct {
	subject string
	body    string
}

func newClient(settings config.Mail) (*gomail.Client, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	switch settings.TLSMode {
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return client, nil
}

func (n *Notifier) sendMessage(ctx context.Context, content message) error {
	envelope := gomail.NewMsg()
	if err := errors.Join(envelope.From(n.settings.From), envelope.To(n.settings.Recipients...)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	envelope.Subject("Sahi Fuel: " + content.subject)
	envelope.SetBodyString(gomail.TypeTextPlain, content.body)
	if err := n.client.DialAndSendWithContext(ctx, envelope); err != nil {
		return fmt.Errorf("send mail %q: %w", content.subject, err)
	}
	return nil
}
