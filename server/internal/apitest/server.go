package apitest

import (
	"fmt"
	"log/slog"
	"regexp"
	"sync/atomic"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"gearproof/server/api"
	"gearproof/server/internal/account"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/httpapi"
	"gearproof/server/internal/model"
)

// PublicURL is the origin of the links that a Server issues.
const PublicURL = "https://gearproof.example"

// StartTime is the time of a new Server: 12:00 on 1 March 2027 in São Paulo.
var StartTime = time.Date(2027, time.March, 1, 15, 0, 0, 0, time.UTC)

var (
	codePattern = regexp.MustCompile(`(?m)^\d{6}$`)
	clientCount atomic.Uint32
)

// Server is one instance of the application, with a clock that moves only when told to.
type Server struct {
	DB             *gorm.DB
	Clock          model.Clock
	Files          *filestore.Store
	FilesDirectory string

	t      *testing.T
	app    *fiber.App
	router routers.Router
	// dependencies are those of app, for StartReplica.
	dependencies httpapi.Dependencies
	now          atomic.Pointer[time.Time]
}

// NewServer marks t as parallel and returns a Server. Each option may change its dependencies.
func NewServer(t *testing.T, options ...func(*httpapi.Dependencies)) *Server {
	t.Helper()
	t.Parallel()
	return NewSerialServer(t, options...)
}

// NewSerialServer is NewServer for a test that affects the whole database, such as one that
// empties the mail queue. It runs before the parallel tests of its package.
func NewSerialServer(t *testing.T, options ...func(*httpapi.Dependencies)) *Server {
	t.Helper()
	require.NotNil(t, sharedDB, "TestMain must call apitest.RunTests")
	server := &Server{DB: sharedDB, FilesDirectory: t.TempDir(), t: t}
	server.SetTime(StartTime)
	server.Clock = func() time.Time { return *server.now.Load() }

	spec, err := api.LoadSpec()
	require.NoError(t, err)
	server.router, err = gorillamux.NewRouter(spec)
	require.NoError(t, err)
	server.Files, err = filestore.Open(server.FilesDirectory)
	require.NoError(t, err)

	dependencies := httpapi.Dependencies{
		DB: sharedDB, Clock: server.Clock, Files: server.Files,
		Logger:    slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Account:   account.Settings{Secret: []byte("0123456789abcdef0123456789abcdef"), BcryptCost: bcrypt.MinCost, SignupEnabled: true},
		PublicURL: PublicURL,
		// The remote address of Fiber's in-memory connection.
		TrustedProxies: []string{"0.0.0.0"},
	}
	for _, option := range options {
		option(&dependencies)
	}
	server.dependencies = dependencies
	server.app, err = httpapi.NewApp(dependencies)
	require.NoError(t, err)
	return server
}

// SetTime sets the clock.
func (s *Server) SetTime(now time.Time) {
	s.now.Store(&now)
}

// AdvanceTime moves the clock forward by duration.
func (s *Server) AdvanceTime(duration time.Duration) {
	s.SetTime(s.Clock().Add(duration))
}

// ListMail returns the queued mail to recipient, oldest first.
func (s *Server) ListMail(recipient string) []model.QueuedMail {
	s.t.Helper()
	var messages []model.QueuedMail
	require.NoError(s.t, s.DB.Where("recipient = ?", recipient).Order("id").Find(&messages).Error)
	return messages
}

// GetMailedCode returns the 6-digit code in the newest queued mail to recipient.
func (s *Server) GetMailedCode(recipient string) string {
	s.t.Helper()
	messages := s.ListMail(recipient)
	require.NotEmpty(s.t, messages, "no mail is queued for %s", recipient)
	code := codePattern.FindString(messages[len(messages)-1].TextBody)
	require.NotEmpty(s.t, code, "the newest mail to %s has no code", recipient)
	return code
}

// NewEmail returns an address that no other test uses.
func NewEmail() string {
	return model.NewID() + "@example.com"
}

// newForwardedAddress gives each client its own throttling counters, from the documentation range.
func newForwardedAddress() string {
	index := clientCount.Add(1)
	return fmt.Sprintf("2001:db8:%x:%x::1", index>>16, index&0xffff)
}

// GetDifferentCode returns a well-formed code that is not code.
func GetDifferentCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}
