package account

import (
	"context"
	"time"

	"gearproof/server/internal/model"
	"gearproof/server/internal/throttle"
)

const (
	failureWindow = 15 * time.Minute
	// maxFailureCountPerNetwork leaves room for the typing errors of 200 workers behind one address.
	maxFailureCountPerNetwork = 1000
)

// getLoginLimits stops one network long before it could lock the account for its owner elsewhere.
func getLoginLimits(client model.Client, email string) []throttle.Limit {
	network := client.GetNetwork()
	return []throttle.Limit{
		{Key: "login " + email + " " + network, MaxCount: 10, Window: failureWindow},
		{Key: "login network " + network, MaxCount: maxFailureCountPerNetwork, Window: failureWindow},
		{Key: "login " + email, MaxCount: 50, Window: failureWindow},
	}
}

func getCodeGuessLimits(client model.Client) []throttle.Limit {
	return []throttle.Limit{{Key: "code guess " + client.GetNetwork(), MaxCount: maxFailureCountPerNetwork, Window: failureWindow}}
}

func getCodeRequestLimits(client model.Client, email string) []throttle.Limit {
	return []throttle.Limit{
		{Key: "code request " + email, MaxCount: 5, Window: time.Hour},
		{Key: "code request network " + client.GetNetwork(), MaxCount: 300, Window: time.Hour},
	}
}

// runThrottled runs attempt unless a limit is exceeded. Only a failed attempt stays counted.
func (s *Service) runThrottled(ctx context.Context, limits []throttle.Limit, attempt func() error) error {
	db := s.db.WithContext(ctx)
	if err := throttle.CountAttempt(db, s.clock.Now(), limits...); err != nil {
		return err
	}
	if err := attempt(); err != nil {
		return err
	}
	return throttle.UncountAttempt(db, limits...)
}
