package httpapi

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/gofiber/fiber/v3/middleware/requestid"
	"gorm.io/gorm"

	"gearproof/server/api"
	"gearproof/server/internal/account"
	"gearproof/server/internal/alert"
	"gearproof/server/internal/audittrail"
	"gearproof/server/internal/auditverification"
	"gearproof/server/internal/catalog"
	"gearproof/server/internal/company"
	"gearproof/server/internal/compliance"
	"gearproof/server/internal/delivery"
	"gearproof/server/internal/document"
	"gearproof/server/internal/employee"
	"gearproof/server/internal/export"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/forecast"
	"gearproof/server/internal/kit"
	"gearproof/server/internal/model"
	"gearproof/server/internal/notification"
	"gearproof/server/internal/report"
	"gearproof/server/internal/snapshot"
	"gearproof/server/internal/timeline"
)

const (
	// transferTimeout allows for an upload over a weak mobile connection.
	transferTimeout = time.Minute
	idleTimeout     = 2 * time.Minute
)

// Dependencies holds everything that the server takes from its environment.
type Dependencies struct {
	DB             *gorm.DB
	Clock          model.Clock
	Files          *filestore.Store
	Logger         *slog.Logger
	Account        account.Settings
	TrustedProxies []string
	// PublicURL is the origin at which people reach the server, without a trailing slash.
	PublicURL string
}

// handlers implements ServerInterface, with one file per resource.
type handlers struct {
	dependencies Dependencies
	accounts     *account.Service
	companies    company.Service
	employees    employee.Service
	catalog      catalog.Service
	kits         kit.Service
	deliveries   delivery.Service
	documents    document.Service
	alerts       alert.Service
	compliance   compliance.Service
	exports      export.Service
	forecasts    forecast.Service
	inbox        notification.Service
	reports      report.Service
	snapshots    snapshot.Service
	timelines    timeline.Service
	auditTrail   audittrail.Service
	verifier     auditverification.Service
}

func newHandlers(dependencies Dependencies) *handlers {
	db, clock := dependencies.DB, dependencies.Clock
	return &handlers{
		dependencies: dependencies,
		accounts:     account.NewService(db, clock, dependencies.Account),
		companies:    company.Service{DB: db, Clock: clock, CodeKey: dependencies.Account.Secret},
		employees:    employee.Service{DB: db, Clock: clock, CodeKey: dependencies.Account.Secret},
		catalog:      catalog.Service{DB: db, Clock: clock},
		kits:         kit.Service{DB: db, Clock: clock},
		deliveries:   delivery.Service{DB: db, Clock: clock, Files: dependencies.Files, PublicURL: dependencies.PublicURL},
		documents:    document.Service{DB: db, Clock: clock, Files: dependencies.Files},
		alerts:       alert.Service{DB: db, Clock: clock},
		compliance:   compliance.Service{DB: db, Clock: clock},
		exports:      export.Service{DB: db, Clock: clock, Files: dependencies.Files, PublicURL: dependencies.PublicURL},
		forecasts:    forecast.Service{DB: db, Clock: clock},
		inbox:        notification.Service{DB: db, Clock: clock},
		reports:      report.Service{DB: db, Clock: clock, Files: dependencies.Files, PublicURL: dependencies.PublicURL},
		snapshots:    snapshot.Service{DB: db, Clock: clock},
		timelines:    timeline.Service{DB: db},
		auditTrail:   audittrail.Service{DB: db},
		verifier:     auditverification.Service{DB: db, Clock: clock, Files: dependencies.Files, StepDuration: verificationStepDuration},
	}
}

// NewApp returns the Fiber application that serves the API.
func NewApp(dependencies Dependencies) (*fiber.App, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	validateRequest, err := newRequestValidator(spec)
	if err != nil {
		return nil, fmt.Errorf("build request validator: %w", err)
	}
	server := newHandlers(dependencies)
	app := fiber.New(fiber.Config{
		ErrorHandler: server.explainRefusedUpload(newErrorHandler(dependencies.Logger)),
		// Strings of a request outlive it in logs and cancelled queries.
		Immutable: true,
		// The router must see the same path as the authenticator and the validator.
		CaseSensitive: true,
		StrictRouting: true,
		BodyLimit:     maxBodyByteCount,
		// Parsing in advance drops the Content-Type of a JSON part, which validation needs.
		DisablePreParseMultipartForm: true,
		ReadTimeout:                  transferTimeout,
		WriteTimeout:                 transferTimeout,
		IdleTimeout:                  idleTimeout,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: dependencies.TrustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
	})
	app.Server().HeaderReceived = server.getTransferLimits
	app.Use(
		requestid.New(),
		newRequestLogger(dependencies.Logger),
		recover.New(recover.Config{EnableStackTrace: true}),
		prepareRequest,
	)
	registerEvents(app, server.accounts, dependencies)
	registerPublicPages(app, server)
	app.Use(newAuthenticator(spec, server.accounts), validateRequest)
	RegisterHandlers(app, server)
	return app, nil
}
