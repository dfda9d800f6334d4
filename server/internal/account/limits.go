package account

import (
	"context"
	"net/netip"
	"time"

	"gearproof/server/internal/model"
	"gearproof/server/internal/throttle"
)

const (
	failureWindow = 15 * time.Minute
	// maxFailureCountPerNetwork leaves room for the typing errors of 200 workers behind one address.
	maxFailureCountPerNetwork = 1000
	ipv6NetworkBitCount       = 64
)

// getLoginLimits stops one network long before it could lock the account for its owner elsewhere.
func getLoginLimits(client model.Client, email string) []throttle.Limit {
	network := getNetwork(client)
	return []throttle.Limit{
		{Key: "login " + email + " " + network, MaxCount: 10, Window: failureWindow},
		{Key: "login network " + network, MaxCount: maxFailureCountPerNetwork, Window: failureWindow},
		{Key: "login " + email, MaxCount: 50, Window: failureWindow},
	}
}

func getCodeGuessLimits(client model.Client) []throttle.Limit {
	return []throttle.Limit{{Key: "code guess " + getNetwork(client), MaxCount: maxFailureCountPerNetwork, Window: failureWindow}}
}

func getCodeRequestLimits(client model.Client, email string) []throttle.Limit {
	return []throttle.Limit{
		{Key: "code request " + email, MaxCount: 5, Window: time.Hour},
		{Key: "code request network " + getNetwork(client), MaxCount: 300, Window: time.Hour},
	}
}

// getNetwork groups IPv6 addresses by prefix, since one subscriber controls a whole /64.
func getNetwork(client model.Client) string {
	address, err := netip.ParseAddr(client.IPAddress)
	if err != nil || address.Unmap().Is4() {
		return client.IPAddress
	}
	return netip.PrefixFrom(address, ipv6NetworkBitCount).Masked().String()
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
