package apitest

import (
	"net/http"

	"gearproof/server/internal/apitypes"
)

// NewKitEntry returns a kit entry for one unit of the item with ppeItemID.
func NewKitEntry(ppeItemID string, overrides ...Object) Object {
	return Merge(Object{
		"ppeItemId": ppeItemID, "alternativePpeItemIds": []string{}, "quantity": 1, "replaceIntervalDays": nil,
	}, overrides...)
}

// NewKitInput returns the request body of a kit for jobTitle. CreateEmployee uses the title Welder.
func NewKitInput(jobTitle string, entries ...Object) Object {
	return Object{"name": jobTitle + " kit", "jobTitles": []string{jobTitle}, "entries": append([]Object{}, entries...)}
}

// CreateKit adds the kit of NewKitInput.
func (c *Company) CreateKit(jobTitle string, entries ...Object) apitypes.Kit {
	c.server.t.Helper()
	return Decode[apitypes.Kit](c.Admin.Post(c.Path+"/kits", NewKitInput(jobTitle, entries...)), http.StatusCreated)
}
