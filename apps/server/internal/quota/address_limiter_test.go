package quota_test

import (
	"net/netip"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/internal/quota"
)

var clientAddress = netip.MustParseAddr("192.0.2.1")

// createUsedLimiter returns a limiter on which address has reached both of its limits.
func createUsedLimiter(t *testing.T, address netip.Addr) (*quota.AddressLimiter, *clockwork.FakeClock) {
	t.Helper()
	clock := clockwork.NewFakeClockAt(noon)
	limiter, err := quota.NewAddressLimiter(quota.AddressLimits{RequestsPerMinute: 1, ProviderCallsPerDay: 1}, clock.Now)
	require.NoError(t, err)
	require.NoError(t, limiter.CountRequest(address))
	require.NoError(t, limiter.CountProviderCall(address))
	return limiter, clock
}

func TestRequestLimitRefillsAfterAMinute(t *testing.T) {
	for elapsed, expectedError := range map[time.Duration]error{59 * time.Second: quota.ErrAddressRateLimit, time.Minute: nil} {
		t.Run(elapsed.String(), func(t *testing.T) {
			limiter, clock := createUsedLimiter(t, clientAddress)

			clock.Advance(elapsed)

			assert.ErrorIs(t, limiter.CountRequest(clientAddress), expectedError)
		})
	}
}

func TestAddressDailyLimitHoldsUntilMidnightUTC(t *testing.T) {
	limiter, clock := createUsedLimiter(t, clientAddress)

	clock.Advance(12*time.Hour - time.Second)
	require.ErrorIs(t, limiter.CountProviderCall(clientAddress), quota.ErrAddressDailyLimit)
	clock.Advance(time.Second)
	assert.NoError(t, limiter.CountProviderCall(clientAddress))
}

func TestAddressesShareALimitOnlyWithinOneSubscriber(t *testing.T) {
	for _, testCase := range []struct {
		firstAddress, secondAddress string
		expectedError               error
	}{
		{"192.0.2.1", "192.0.2.2", nil},
		{"192.0.2.1", "::ffff:192.0.2.1", quota.ErrAddressRateLimit},
		{"2001:db8::1", "2001:db8::ffff:2", quota.ErrAddressRateLimit},
		{"2001:db8::1", "2001:db8:0:1::1", nil},
	} {
		t.Run(testCase.secondAddress, func(t *testing.T) {
			limiter, _ := createUsedLimiter(t, netip.MustParseAddr(testCase.firstAddress))

			assert.ErrorIs(t, limiter.CountRequest(netip.MustParseAddr(testCase.secondAddress)), testCase.expectedError)
		})
	}
}
