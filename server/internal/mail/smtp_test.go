//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"net"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"sahifuel/server/internal/config"
)

// getTrustedTLSConfig makes httptest's certificate for 127.0.0.1 this process's only root.
var getTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

type receivedMail struct {
	recipients    []string
	subject, body string
}

// smtpServer refuses any credentials but the user "feed" with the password "secret".
type smtpServer struct {
	settings config.Mail

	mutex    sync.Mutex
	received []receivedMail
}

func startSMTPServer(t *testing.T, tlsMode string) *smtpServer {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s := &smtpServer{settings: config.Mail{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLSMode: tlsMode, Username: "feed", Password: "secret",
		From: "feed@example.com", Recipients: []string{"first@example.com", "second@example.com"},
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: s}, nil }))
	switch tlsMode {
	case "starttls":
		server.TLSConfig = getTrustedTLSConfig()
	case "implicit":
		listener = tls.NewListener(listener, getTrustedTLSConfig())
	default:
		s.settings.Username, s.settings.Password = "", ""
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return s
}

func (s *smtpServer) listMail() []receivedMail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.received
}

type smtpSession struct {
	server     *smtpServer
	recipients []string
}

func (*smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Reset()                             { s.recipients = nil }

func (*smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != "feed" || password != "secret" {
			return errors.New("invalid credentials")
		}
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return err
	}
	body, err := message.GetParts()[0].GetContent()
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.received = append(s.server.received,
		receivedMail{s.recipients, message.GetGenHeader(gomail.HeaderSubject)[0], strings.ReplaceAll(string(body), "\r\n", "\n")})
	return err
}
