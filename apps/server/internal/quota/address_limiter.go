package quota

import (
	"errors"
	"fmt"
	"net/netip"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/time/rate"
)

const (
	// maxAddressCount bounds the limiter's memory. The least recently used address is evicted.
	maxAddressCount = 100_000
	// One IPv6 subscriber controls a whole /64 network, so it counts as one address.
	ipv6PrefixBits = 64
)

var (
	// ErrAddressRateLimit means that the client address has exceeded its requests per minute.
	ErrAddressRateLimit = errors.New("client address exceeds its requests per minute")
	// ErrAddressDailyLimit means that the client address has reached its provider calls per UTC date.
	ErrAddressDailyLimit = errors.New("client address has reached its daily limit of provider calls")
)

// AddressLimits are the maximum counts per client address.
type AddressLimits struct {
	RequestsPerMinute   int
	ProviderCallsPerDay int
}

type addressUsage struct {
	requestLimiter *rate.Limiter
	date           time.Time
	callCount      int
}

// AddressLimiter counts in memory, so no client address is stored. It is safe for concurrent use.
type AddressLimiter struct {
	limits AddressLimits
	now    func() time.Time
	mutex  sync.Mutex
	usages *simplelru.LRU[netip.Addr, *addressUsage]
}

// NewAddressLimiter returns an AddressLimiter that enforces limits.
func NewAddressLimiter(limits AddressLimits, now func() time.Time) (*AddressLimiter, error) {
	usages, err := simplelru.NewLRU[netip.Addr, *addressUsage](maxAddressCount, nil)
	if err != nil {
		return nil, fmt.Errorf("create address cache: %w", err)
	}
	return &AddressLimiter{limits: limits, now: now, usages: usages}, nil
}

// CountRequest counts one AI request from address, or returns ErrAddressRateLimit.
func (l *AddressLimiter) CountRequest(address netip.Addr) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !l.getUsage(address).requestLimiter.AllowN(l.now(), 1) {
		return ErrAddressRateLimit
	}
	return nil
}

// CountProviderCall counts one provider call for address, or returns ErrAddressDailyLimit.
func (l *AddressLimiter) CountProviderCall(address netip.Addr) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	usage := l.getUsage(address)
	if usage.callCount >= l.limits.ProviderCallsPerDay {
		return ErrAddressDailyLimit
	}
	usage.callCount++
	return nil
}

// RevertProviderCall reverts CountProviderCall for a call that was not made.
func (l *AddressLimiter) RevertProviderCall(address netip.Addr) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	usage := l.getUsage(address)
	usage.callCount = max(usage.callCount-1, 0)
}

// getUsage returns the usage of address on the current date. The caller holds the mutex.
func (l *AddressLimiter) getUsage(address netip.Addr) *addressUsage {
	key := address.Unmap()
	if key.Is6() {
		key = netip.PrefixFrom(key, ipv6PrefixBits).Masked().Addr()
	}
	usage, ok := l.usages.Get(key)
	if !ok {
		requestsPerSecond := rate.Limit(float64(l.limits.RequestsPerMinute) / time.Minute.Seconds())
		usage = &addressUsage{requestLimiter: rate.NewLimiter(requestsPerSecond, l.limits.RequestsPerMinute)}
		l.usages.Add(key, usage)
	}
	if date := truncateToDate(l.now()); !usage.date.Equal(date) {
		usage.date, usage.callCount = date, 0
	}
	return usage
}
