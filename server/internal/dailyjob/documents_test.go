package dailyjob_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAlertSummary_CountsDocumentWhenNewAndWhenExpired(t *testing.T) {
	f := newFixture(t)
	f.runOnDates("2027-03-02", "2027-04-02")
	f.CreateDocument(object{"expiryDate": "2027-05-10"})

	f.runOnDates("2027-04-09", "2027-04-10", "2027-05-10", "2027-05-11")

	assert.Equal(t, []summary{{1, 0}, {0, 1}, {1, 0}, {0, 1}}, listSummaries(f.Admin))
}

func TestDigest_ListsDocumentsByTitle(t *testing.T) {
	f := newFixture(t)
	f.CreateDocument(object{"title": "Noise survey", "expiryDate": "2027-03-01"})
	f.CreateDocument(object{"title": "Height training", "expiryDate": "2027-03-20", "employeeId": f.employeeID})

	f.runOnDates("2027-03-02")

	assert.Equal(t, []string{"== Acme Metal ==\n" +
		"Documents expired: 1\n  - Noise survey: Expired 1 Mar 2027\n" +
		"Replacements due soon: 1\n  - Maria: Gloves, due 1 Apr 2027\n" +
		"Documents expiring: 1\n  - Height training: Maria, expires 20 Mar 2027",
	}, f.listDigestSections(f.Admin))
}
