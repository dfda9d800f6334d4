package compliance

import (
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/database"
	"gearproof/server/internal/kit"
	"gearproof/server/internal/model"
)

// finder reads the findings of one scope at one instant.
type finder struct {
	db            *gorm.DB
	scope         Scope
	rules         map[apitypes.ComplianceFindingKind]rule
	arguments     map[string]any
	employeeCount int
	// coverages holds the active employees in scope.
	coverages []kit.EmployeeCoverage
}

func newFinder(db *gorm.DB, scope Scope, now time.Time) (*finder, error) {
	today := scope.Company.GetToday(now)
	arguments := scope.getArguments()
	arguments["today"] = today
	arguments["documentOwner"] = scope.SelectEmployees(db).Select("1").Where("employee.id = document.employee_id")
	f := &finder{db: db, scope: scope, rules: buildRules(scope, now), arguments: arguments}
	return f, f.loadCoverages(today)
}

// countFindings returns one count for each of kinds, in that order.
func (f *finder) countFindings() ([]apitypes.ComplianceFindingCount, error) {
	counts := make([]apitypes.ComplianceFindingCount, len(kinds))
	var subqueries []string
	var targets []any
	for index, kind := range kinds {
		counts[index].Kind = kind
		if kind == apitypes.ComplianceFindingKindMissingPpe {
			counts[index].Count = len(f.getMissingEntriesByEmployeeID())
			continue
		}
		subqueries = append(subqueries, "(SELECT COUNT(*) "+f.rules[kind].source+")")
		targets = append(targets, &counts[index].Count)
	}
	if err := f.db.Raw("SELECT "+strings.Join(subqueries, ", "), f.arguments).Row().Scan(targets...); err != nil {
		return nil, fmt.Errorf("count findings: %w", err)
	}
	return counts, nil
}

// listFindings returns the page of kind after cursor, and the cursor of the next page.
func (f *finder) listFindings(kind apitypes.ComplianceFindingKind, cursor *string, pageSize int) ([]apitypes.ComplianceFinding, *string, error) {
	if kind == apitypes.ComplianceFindingKindMissingPpe {
		return f.listMissingPpe(cursor, pageSize)
	}
	rule := f.rules[kind]
	// An employee who was created as terminated has no termination date.
	sortKey := "COALESCE(" + rule.date + ", DATE '0001-01-01')"
	page := f.db.Raw("SELECT "+rule.id+" AS id, "+rule.date+" AS date "+rule.source, f.arguments)
	if cursor != nil {
		after, err := database.DecodeKeyset[*civil.Date](*cursor)
		if err != nil {
			return nil, nil, err
		}
		page = f.db.Raw("? AND ("+sortKey+", "+rule.id+") > (COALESCE(DATE(?), DATE '0001-01-01'), ?)", page, after.SortKey, after.ID)
	}
	_, alias, _ := strings.Cut(rule.table, " ")
	columns := f.db.Raw("SELECT page.id, page.date, "+rule.columns+" FROM (@page ORDER BY date, id LIMIT @rowCount) page STRAIGHT_JOIN "+
		rule.table+" ON "+alias+".company_id = @companyID AND "+rule.id+" = page.id",
		f.arguments, map[string]any{"page": page, "rowCount": pageSize + 1})
	findings := []apitypes.ComplianceFinding{}
	err := f.db.Raw(`SELECT finding.*, ? AS kind, employee.name AS employee_name, employee.unit_id
		FROM (?) finding
		LEFT JOIN employees employee ON employee.company_id = ? AND employee.id = finding.employee_id
		ORDER BY finding.date, finding.id`, kind, columns, f.scope.Company.ID).Scan(&findings).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list findings of kind %s: %w", kind, err)
	}
	findings, nextCursor := database.TrimPage(findings, pageSize, func(finding apitypes.ComplianceFinding) database.Keyset[*civil.Date] {
		return database.Keyset[*civil.Date]{SortKey: finding.Date, ID: finding.ID}
	})
	if kind == apitypes.ComplianceFindingKindUnconfirmedDelivery || kind == apitypes.ComplianceFindingKindDisputedDelivery {
		err = f.addDeliverySubjects(findings)
	}
	return findings, nextCursor, err
}

// addDeliverySubjects joins the item names here, because GROUP_CONCAT truncates a long result.
func (f *finder) addDeliverySubjects(findings []apitypes.ComplianceFinding) error {
	deliveryIDs := make([]string, len(findings))
	for index, finding := range findings {
		deliveryIDs[index] = finding.ID
	}
	var lines []model.DeliveryLine
	err := f.db.Select("delivery_id", "item_name").Order("line_index").
		Where("company_id = ? AND delivery_id IN ? AND state <> 'voided'", f.scope.Company.ID, deliveryIDs).Find(&lines).Error
	if err != nil {
		return fmt.Errorf("read item names of deliveries: %w", err)
	}
	namesByDeliveryID := map[string][]string{}
	for _, line := range lines {
		namesByDeliveryID[line.DeliveryID] = append(namesByDeliveryID[line.DeliveryID], line.ItemName)
	}
	for index, finding := range findings {
		findings[index].Subject = strings.Join(namesByDeliveryID[finding.ID], ", ")
	}
	return nil
}
