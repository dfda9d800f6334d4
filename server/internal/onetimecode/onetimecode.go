// Package onetimecode generates and checks the 6-digit codes that are sent by e-mail.
package onetimecode

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"math/big"

	"gearproof/server/internal/apperror"
)

// MaxAttemptCount is the number of wrong guesses after which a code stops working.
const MaxAttemptCount = 5

// Key is the server secret. Without it, a million guesses would reverse a stored hash.
type Key []byte

// GenerateCode returns a random code for email and the hash to store.
func (k Key) GenerateCode(email string) (code, hash string, err error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", "", fmt.Errorf("generate one-time code: %w", err)
	}
	code = fmt.Sprintf("%06d", number)
	return code, k.hashCode(email, code), nil
}

// VerifyCode reports whether GenerateCode returned code and hash for email.
func (k Key) VerifyCode(email, code, hash string) bool {
	return hmac.Equal([]byte(k.hashCode(email, code)), []byte(hash))
}

// NewInvalidCodeError returns the one error for a wrong, expired, used or exhausted code.
func NewInvalidCodeError() error {
	return apperror.InvalidField("code", "invalid_code")
}

func (k Key) hashCode(email, code string) string {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte("one-time code\n" + email + "\n" + code))
	return hex.EncodeToString(mac.Sum(nil))
}
