package dailyjob_test

import (
	"maps"
	"math/rand/v2"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/dailyjob"
)

const simulatedDayCount = 400

type simulatedCompany struct {
	*apitest.Company
	referenceModel

	server  *apitest.Server
	items   []modelItem
	account *apitest.Client
}

func newSimulatedCompany(t *testing.T, server *apitest.Server, admin *apitest.Client, timeZone string) *simulatedCompany {
	t.Helper()
	location, err := time.LoadLocation(timeZone)
	require.NoError(t, err)
	c := &simulatedCompany{Company: server.CreateCompanyFor(admin, timeZone, timeZone), server: server, referenceModel: referenceModel{
		location: location, notifiedThresholds: map[threshold]bool{}, summariesByTime: map[int64]summary{}, reminders: map[reminder]bool{},
	}}
	today := c.getDate(server.Clock())
	c.lastRunDate = today - 1
	for _, item := range []modelItem{
		{intervalDays: 9, leadDays: 2, certificateDate: today + 100, isDisposable: true},
		{intervalDays: 20, leadDays: 30, certificateDate: today + 250},
		{intervalDays: 45, leadDays: 7, certificateDate: today + 900},
	} {
		item.id = c.CreateItem(object{
			"replaceIntervalDays": item.intervalDays, "alertLeadDays": item.leadDays,
			"certificateExpiry": formatDayNumber(item.certificateDate), "disposable": item.isDisposable,
		}).ID
		c.items = append(c.items, item)
	}
	for index := range 3 {
		c.employees = append(c.employees, &modelEmployee{id: c.CreateEmployee("Maria").ID, status: "active", hasAccount: index == 0})
	}
	c.account = c.CreateEmployeeAccount(c.employees[0].id)
	return c
}

// applyRandomWrite records at most one delivery, return or status change, on the server and in the model.
func (c *simulatedCompany) applyRandomWrite(random *rand.Rand) {
	now := c.server.Clock()
	employee := c.employees[random.IntN(len(c.employees))]
	switch choice := random.IntN(40); {
	case choice < 6 && employee.status != "terminated":
		item, deliveredAt := c.items[random.IntN(len(c.items))], now.Add(-time.Duration(random.IntN(24))*time.Hour)
		input := apitest.Merge(c.server.NewDeliveryInput(employee.id, apitest.NewLineInput(item.id)), object{"deliveredAt": deliveredAt})
		delivery := apitest.Decode[apitypes.Delivery](c.Admin.Post(c.Path+"/deliveries", input), http.StatusCreated)
		c.lines = append(c.lines, &modelLine{
			id: delivery.Lines[0].ID, deliveryID: delivery.ID, employee: employee, item: item,
			sentDate: c.getDate(now), dueDate: c.getDate(deliveredAt) + item.intervalDays, isInUse: true,
		})
	case choice >= 6 && choice < 10:
		if lines := slices.DeleteFunc(slices.Clone(c.lines), func(line *modelLine) bool { return !line.isInUse }); len(lines) > 2 {
			line := lines[random.IntN(len(lines))]
			c.CreateReturn(line.id, 1)
			line.isInUse = false
		}
	case choice >= 38 && employee.scheduledStatus == "":
		statuses := slices.DeleteFunc([]string{"active", "on_leave", "terminated"}, func(status string) bool { return status == employee.status })
		status, delayDays := statuses[random.IntN(len(statuses))], random.IntN(4)
		c.CreateStatusChange(employee.id, status, formatDayNumber(c.getDate(now)+delayDays))
		if delayDays == 0 {
			employee.status = status
		} else {
			employee.scheduledStatus, employee.scheduledDate = status, c.getDate(now)+delayDays
		}
	}
}

func (c *simulatedCompany) listAlertDates() map[string]string {
	datesByRefID := map[string]string{}
	for _, alert := range c.ListAlerts("limit=200") {
		// A second alert for one reference makes the value differ from every date.
		datesByRefID[alert.RefID] += alert.DueDate.String()
	}
	return datesByRefID
}

// listNotifications returns every notification of client that has kind and belongs to the company.
func (c *simulatedCompany) listNotifications(client *apitest.Client, kind apitypes.NotificationKind) (items []apitypes.Notification) {
	for query := "limit=200"; ; {
		page := apitest.Decode[apitypes.NotificationList](client.Get("/me/notifications?"+query), http.StatusOK)
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return slices.DeleteFunc(items, func(item apitypes.Notification) bool { return item.Kind != kind || item.CompanyID != c.ID })
		}
		query = "limit=200&cursor=" + *page.NextCursor
	}
}

func (c *simulatedCompany) assertNotifications(t *testing.T) {
	t.Helper()
	summariesByTime := map[int64]summary{}
	for _, item := range c.listNotifications(c.Admin, apitypes.NotificationKindAlertSummary) {
		assert.NotContains(t, summariesByTime, item.CreatedAt.Unix())
		summariesByTime[item.CreatedAt.Unix()] = summary{item.NewAlertCount, item.OverdueAlertCount}
	}
	assert.Equal(t, c.summariesByTime, summariesByTime, c.location)
	var reminders []reminder
	for _, item := range c.listNotifications(c.account, apitypes.NotificationKindDeliveryReminder) {
		reminders = append(reminders, reminder{*item.DeliveryID, item.CreatedAt.Unix()})
	}
	assert.ElementsMatch(t, slices.Collect(maps.Keys(c.reminders)), reminders, c.location)
	assert.Positive(t, min(len(c.reminders), c.overdueLineCount, c.appliedChangeCount), "the seed must exercise every rule")
}

// assertDigests checks that there is at most one digest per date, and that each event is in exactly one.
func (c *simulatedCompany) assertDigests(t *testing.T) {
	t.Helper()
	countsByTitle, subjects := map[string]int{}, map[string]bool{}
	sectionPattern := regexp.MustCompile(`(?s)== ` + c.location.String() + ` ==.*?\n\n`)
	countPattern := regexp.MustCompile(`(?m)^(\w.*): (\d+)$`)
	for _, message := range listDigests(c.server, c.Admin) {
		assert.False(t, subjects[message.Subject], "repeated digest: %s", message.Subject)
		subjects[message.Subject] = true
		for _, match := range countPattern.FindAllStringSubmatch(sectionPattern.FindString(message.TextBody), -1) {
			count, err := strconv.Atoi(match[2])
			require.NoError(t, err)
			countsByTitle[match[1]] += count
		}
	}
	assert.Equal(t, c.overdueLineCount, countsByTitle["Replacements now overdue"], c.location)
	assert.Equal(t, c.appliedChangeCount, countsByTitle["Status changes applied"], c.location)
	assert.Equal(t, len(c.lines), countsByTitle["Unconfirmed for 7 days or more"], c.location)
}

// isMissedDay stops both replicas for single days, for 9 days in a row, and over New York's change
// to standard time on 2027-11-07 (dayIndex 250).
func isMissedDay(dayIndex int) bool {
	return dayIndex%23 == 22 || (dayIndex >= 120 && dayIndex < 129) || (dayIndex >= 249 && dayIndex < 252)
}

// The period includes three daylight-saving changes in New York and three in Auckland.
func TestRunDue_MatchesReferenceModelFor400Days(t *testing.T) {
	server := newServer(t)
	consultant := server.CreateUser()
	var companies []*simulatedCompany
	for _, timeZone := range []string{"Pacific/Auckland", "America/Sao_Paulo", "America/New_York"} {
		companies = append(companies, newSimulatedCompany(t, server, consultant, timeZone))
	}
	replicas := []*dailyjob.Service{newReplica(t, server), newReplica(t, server)}
	runTick := func(now time.Time) {
		server.SetTime(now)
		var group sync.WaitGroup
		for _, replica := range replicas {
			group.Go(func() { assert.NoError(t, replica.RunDue(t.Context())) })
		}
		for _, company := range companies {
			company.applyTick(now)
		}
		group.Wait()
	}
	random := rand.New(rand.NewPCG(1, 2))

	for dayIndex := range simulatedDayCount {
		for _, company := range companies {
			runTime := time.Date(2027, time.March, 2+dayIndex, 6, 0, 0, 0, company.location)
			if isMissedDay(dayIndex) {
				server.SetTime(runTime)
				continue
			}
			// Clocks change on Sundays.
			if runTime.Weekday() == time.Sunday {
				runTick(runTime.Add(-5 * time.Minute))
			}
			runTick(runTime)
		}
		for _, company := range companies {
			if !isMissedDay(dayIndex) {
				require.Equal(t, company.getAlertDates(), company.listAlertDates(), "%s on dayIndex %d", company.location, dayIndex)
			}
			// The last days have no writes, so that every delivery reaches its last reminder.
			if dayIndex < simulatedDayCount-9 {
				company.applyRandomWrite(random)
			}
		}
	}

	for _, company := range companies {
		company.assertNotifications(t)
		company.assertDigests(t)
	}
}
