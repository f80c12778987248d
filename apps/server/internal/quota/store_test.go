package quota_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"basteline/server/internal/database"
	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/quota"
	"basteline/server/internal/review"
)

var (
	installID = uuid.New()
	noon      = time.Date(2030, time.March, 14, 12, 0, 0, 0, time.UTC)
)

type storeFixture struct {
	*quota.Store
	t     *testing.T
	db    *database.Database
	clock *clockwork.FakeClock
}

// createStore returns a store whose install limit and global limit are both limit.
func createStore(t *testing.T, limit int) storeFixture {
	db := databasetest.Open(t, databasetest.CreateURL(t))
	// In this zone the local date is one day after the UTC date.
	clock := clockwork.NewFakeClockAt(noon.In(time.FixedZone("UTC+14", 14*60*60)))
	store := quota.NewStore(db.DB, quota.Limits{InstallDaily: limit, GlobalDaily: limit}, clock.Now)
	return storeFixture{Store: store, t: t, db: db, clock: clock}
}

func (s storeFixture) mustReserve() quota.Reservation {
	reservation, err := s.Reserve(s.t.Context(), installID)
	require.NoError(s.t, err)
	return reservation
}

func (s storeFixture) mustCommit(reservation quota.Reservation) quota.Usage {
	usage, err := s.Commit(s.t.Context(), reservation)
	require.NoError(s.t, err)
	return usage
}

func (s storeFixture) mustGetUsage() quota.Usage {
	usage, err := s.GetUsage(s.t.Context(), installID)
	require.NoError(s.t, err)
	return usage
}

func (s storeFixture) tryReserve() error {
	_, err := s.Reserve(s.t.Context(), installID)
	return err
}

func TestNewInstallHasNoUsageOnTheUTCDate(t *testing.T) {
	assert.Equal(t, quota.Usage{Date: noon.Add(-12 * time.Hour), Limit: 10}, createStore(t, 10).mustGetUsage())
}

func TestSimultaneousReadsReturnTheUsageOfEachInstall(t *testing.T) {
	store := createStore(t, 100)
	successCounts := map[uuid.UUID]int{uuid.New(): 0}
	for successCount := 1; successCount < 50; successCount++ {
		id := uuid.New()
		successCounts[id] = successCount
		require.NoError(t, store.db.Exec("INSERT INTO install_usages VALUES (?, ?, ?)", id, noon, successCount).Error)
	}

	var group errgroup.Group
	for id, expectedCount := range successCounts {
		group.Go(func() error {
			usage, err := store.GetUsage(t.Context(), id)
			assert.Equal(t, expectedCount, usage.Used)
			return err
		})
	}
	require.NoError(t, group.Wait())
}

func TestGetUsageSeesACommitAfterAnEarlierRead(t *testing.T) {
	store := createStore(t, 10)
	store.mustGetUsage()

	store.mustCommit(store.mustReserve())

	assert.Equal(t, 1, store.mustGetUsage().Used)
}

func TestReservationIsNotCountedAsUsed(t *testing.T) {
	store := createStore(t, 1)

	store.mustReserve()

	assert.Zero(t, store.mustGetUsage().Used)
}

func TestRepeatedCommitCountsOnce(t *testing.T) {
	store := createStore(t, 10)
	reservation := store.mustReserve()

	store.mustCommit(reservation)
	store.mustCommit(reservation)

	assert.Equal(t, 1, store.mustGetUsage().Used)
}

func TestReserveAtTheLimitIsExhausted(t *testing.T) {
	store := createStore(t, 1)
	store.mustCommit(store.mustReserve())

	assert.ErrorIs(t, store.tryReserve(), quota.ErrExhausted)
}

func TestInstallsHaveSeparateQuotas(t *testing.T) {
	store := createStore(t, 1)
	store.mustCommit(store.mustReserve())

	_, err := store.Reserve(t.Context(), uuid.New())

	assert.NoError(t, err)
}

func TestReleaseFreesTheReservation(t *testing.T) {
	store := createStore(t, 1)

	require.NoError(t, store.Release(t.Context(), store.mustReserve()))

	assert.NoError(t, store.tryReserve())
}

func TestReservationOutlastsTheLongestReview(t *testing.T) {
	store := createStore(t, 1)
	store.mustReserve()

	store.clock.Advance(review.Timeout + 2*quota.OperationTimeout)

	assert.ErrorIs(t, store.tryReserve(), quota.ErrReserved)
}

func TestAbandonedReservationExpiresWithinTwoMinutes(t *testing.T) {
	store := createStore(t, 1)
	store.mustReserve()

	store.clock.Advance(2 * time.Minute)

	assert.NoError(t, store.tryReserve())
}

func TestCommitOfAReplacedReservationStaysWithinTheLimit(t *testing.T) {
	store := createStore(t, 1)
	expiredReservation := store.mustReserve()
	store.clock.Advance(2 * time.Minute)
	store.mustCommit(store.mustReserve())

	assert.Equal(t, 1, store.mustCommit(expiredReservation).Used)
}

func TestCallAcrossMidnightCountsOnceOnItsStartDate(t *testing.T) {
	store := createStore(t, 10)
	store.clock.Advance(12*time.Hour - time.Second)
	reservation := store.mustReserve()
	store.clock.Advance(2 * time.Second)

	store.mustCommit(reservation)

	var rows []string
	require.NoError(t, store.db.Raw("SELECT to_char(usage_date, 'YYYY-MM-DD=') || success_count FROM install_usages").Scan(&rows).Error)
	assert.Equal(t, []string{"2030-03-14=1"}, rows)
}

func TestSimultaneousProviderCallsStopExactlyAtTheGlobalLimit(t *testing.T) {
	store := createStore(t, 5)
	var countedCalls atomic.Int32

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			if store.CountProviderCall(t.Context()) == nil {
				countedCalls.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 5, countedCalls.Load())
}

func TestGlobalLimitResetsAtMidnightUTC(t *testing.T) {
	store := createStore(t, 1)
	require.NoError(t, store.CountProviderCall(t.Context()))

	store.clock.Advance(12 * time.Hour)

	assert.NoError(t, store.CountProviderCall(t.Context()))
}

func TestRowsAreDeletedTwoDaysAfterTheirDateBegins(t *testing.T) {
	for elapsed, expectedRowCount := range map[time.Duration]int{36*time.Hour - time.Second: 1, 36 * time.Hour: 0} {
		t.Run(elapsed.String()+" after noon", func(t *testing.T) {
			store := createStore(t, 1)
			store.mustReserve()
			require.NoError(t, store.CountProviderCall(t.Context()))
			store.clock.Advance(elapsed)

			require.NoError(t, store.DeleteExpiredRows(t.Context()))

			for _, tableName := range []string{"install_usages", "reservations", "global_usages"} {
				assert.Equal(t, expectedRowCount, databasetest.CountRows(t, store.db, tableName), tableName)
			}
		})
	}
}
