package audittrail

import (
	"cmp"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
)

// nameColumn is where the display name of an entity is stored.
type nameColumn struct{ table, column string }

var nameColumns = map[apitypes.AuditEntity]nameColumn{
	apitypes.AuditEntityEmployee: {"employees", "name"},
	apitypes.AuditEntityPpeItem:  {"ppe_items", "name"},
	apitypes.AuditEntityKit:      {"kits", "name"},
	apitypes.AuditEntityUnit:     {"units", "name"},
	apitypes.AuditEntityDocument: {"documents", "title"},
}

// entityKey includes the entity, because clients choose ids and two tables can hold the same one.
type entityKey struct {
	entity apitypes.AuditEntity
	id     string
}

// describer holds the current names. The log holds none, so an erasure also changes the sentences.
type describer struct {
	locale      apitypes.Locale
	userNames   model.UserNames
	entityNames map[entityKey]string
}

// DescribeEntries returns rows with their sentences in actor.Locale. It checks no permission.
func DescribeEntries(db *gorm.DB, actor model.Actor, rows []model.AuditEntry) (items []apitypes.AuditEntry, err error) {
	entries := make([]decodedEntry, len(rows))
	var userIDs []string
	for index, row := range rows {
		entries[index] = decodeEntry(row)
		if row.UserID != nil {
			userIDs = append(userIDs, *row.UserID)
		}
	}
	d := describer{locale: actor.Locale}
	if d.userNames, err = database.LoadUserNames(db, actor, userIDs); err != nil {
		return nil, err
	}
	if d.entityNames, err = loadEntityNames(db, actor.CompanyID, entries); err != nil {
		return nil, err
	}
	items = make([]apitypes.AuditEntry, len(entries))
	for index, entry := range entries {
		items[index] = apitypes.AuditEntry{
			Sequence: entry.Sequence, At: entry.At, Device: entry.Device, Entity: apitypes.AuditEntity(entry.Entity),
			EntityID: entry.EntityID, Action: entry.Action, Description: d.buildSentence(entry), Target: entry.getTarget(),
		}
		if entry.UserID != nil {
			items[index].User = new(d.userNames.GetReference(*entry.UserID))
		}
	}
	return items, nil
}

func loadEntityNames(db *gorm.DB, companyID string, entries []decodedEntry) (map[entityKey]string, error) {
	idsByEntity := map[apitypes.AuditEntity][]string{}
	for _, entry := range entries {
		entity := apitypes.AuditEntity(entry.Entity)
		idsByEntity[entity] = append(idsByEntity[entity], entry.EntityID)
		if employeeID := entry.payload.EmployeeID; employeeID != nil {
			idsByEntity[apitypes.AuditEntityEmployee] = append(idsByEntity[apitypes.AuditEntityEmployee], *employeeID)
		}
	}
	names := map[entityKey]string{}
	for entity, source := range nameColumns {
		if len(idsByEntity[entity]) == 0 {
			continue
		}
		var rows []struct{ ID, Name string }
		err := db.Table(source.table).Select("id, "+source.column+" AS name").
			Where("company_id = ? AND id IN ?", companyID, idsByEntity[entity]).Scan(&rows).Error
		if err != nil {
			return nil, fmt.Errorf("read names from %s: %w", source.table, err)
		}
		for _, row := range rows {
			names[entityKey{entity, row.ID}] = row.Name
		}
	}
	return names, nil
}

func (d describer) buildSentence(entry decodedEntry) string {
	data := map[string]any{
		"Name":     d.getName(apitypes.AuditEntity(entry.Entity), entry.EntityID),
		"Item":     entry.payload.ItemName,
		"Quantity": entry.payload.Quantity,
		"Count":    entry.countItems(),
		"Version":  entry.payload.Version,
	}
	if entry.UserID != nil {
		data["User"] = d.userNames[*entry.UserID]
	} else {
		data["User"] = d.translate("audit_system_user")
	}
	if entry.payload.EmployeeID != nil {
		data["Employee"] = d.getName(apitypes.AuditEntityEmployee, *entry.payload.EmployeeID)
	}
	if entry.payload.EffectiveDate != nil {
		data["Date"] = entry.payload.EffectiveDate.GetStartTime(time.UTC).Format(d.translate("audit_date_layout"))
		data["Status"] = d.translate("audit_status_" + string(entry.payload.To))
	}
	if entry.payload.Role != "" {
		data["Role"] = d.translate("audit_role_" + string(entry.payload.Role))
	}
	return i18n.Translate(d.locale, entry.getMessageID(), data)
}

func (d describer) getName(entity apitypes.AuditEntity, id string) string {
	return cmp.Or(d.entityNames[entityKey{entity, id}], id)
}

func (d describer) translate(messageID string) string {
	return i18n.Translate(d.locale, messageID, nil)
}
