package model

import "time"

// AccessGrant is what an access token permits, for a connection that outlives its request.
type AccessGrant struct {
	UserID    string
	SessionID string
	ExpiresAt time.Time
}
