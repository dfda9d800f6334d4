package mail_test

import (
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/mail"
	"gearproof/server/internal/model"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

func enqueueMail(t *testing.T, server *apitest.Server) (recipient string) {
	t.Helper()
	recipient = apitest.NewEmail()
	require.NoError(t, mail.Enqueue(server.DB, server.Clock.Now(), mail.Message{
		Recipient: recipient, Locale: "en", Kind: "registration", Code: "123456", ExpiresAt: server.Clock.Now().Add(15 * time.Minute),
	}))
	return recipient
}

// sendDueMail runs one batch in which every message gets sendError, and returns the attempt count.
func sendDueMail(t *testing.T, server *apitest.Server, sendError error) (attemptCount int64) {
	worker := mail.Worker{DB: server.DB, Clock: server.Clock, Send: func(model.QueuedMail) error {
		attemptCount++
		return sendError
	}}
	assert.NoError(t, worker.SendDueMail(t.Context()))
	return attemptCount
}

func TestSendDueMail_TwoReplicasSendEachMessageOnceAndDeleteIt(t *testing.T) {
	server := apitest.NewSerialServer(t)
	var recipient string
	for range 20 {
		recipient = enqueueMail(t, server)
	}

	var sentCount atomic.Int64
	var replicas sync.WaitGroup
	for range 2 {
		replicas.Go(func() { sentCount.Add(sendDueMail(t, server, nil)) })
	}
	replicas.Wait()

	assert.Equal(t, int64(20), sentCount.Load())
	assert.Empty(t, server.ListMail(recipient))
}

func TestSendDueMail_RetriesAfterBackoff(t *testing.T) {
	server := apitest.NewSerialServer(t)
	enqueueMail(t, server)
	require.Equal(t, int64(1), sendDueMail(t, server, errors.New("connection refused")))

	assert.Zero(t, sendDueMail(t, server, nil))
	server.AdvanceTime(5 * time.Second)
	assert.Equal(t, int64(1), sendDueMail(t, server, nil))
}

func TestSendDueMail_DeletesExpiredMessageUnsent(t *testing.T) {
	server := apitest.NewSerialServer(t)
	recipient := enqueueMail(t, server)
	server.AdvanceTime(15 * time.Minute)

	assert.Zero(t, sendDueMail(t, server, nil))
	assert.Empty(t, server.ListMail(recipient))
}
