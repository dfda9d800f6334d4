package httpapi_test

import (
	"cmp"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"gearproof/server/api"
	"gearproof/server/internal/apitest"
	"gearproof/server/internal/model"
)

// companyOperation is an operation of openapi.yaml under /companies/{companyId}, with its case.
type companyOperation struct {
	isolationCase

	method, path string
	idFields     []idField
}

// idField is a parameter or a body field that carries an id.
type idField struct {
	// location is path, query or body. In a body, name is a dotted path.
	location, name string
	// kind is a key of tenant.ids.
	kind        string
	isGenerated bool
}

// runForEachOperation fails for an operation without a case and for an id field without a kind.
func runForEachOperation(t *testing.T, run func(t *testing.T, operation companyOperation)) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	idPattern := spec.Components.Schemas["Id"].Value.Pattern
	for path, pathItem := range spec.Paths.Map() {
		if !strings.HasPrefix(path, "/companies/") {
			continue
		}
		for method, specOperation := range pathItem.Operations() {
			t.Run(specOperation.OperationID, func(t *testing.T) {
				testCase, hasCase := isolationCases[specOperation.OperationID]
				require.True(t, hasCase, "add %s to isolationCases", specOperation.OperationID)
				operation := companyOperation{isolationCase: testCase, method: method, path: path}
				for _, parameter := range slices.Concat(pathItem.Parameters, specOperation.Parameters) {
					name := parameter.Value.Name
					if name != "companyId" && len(listIDPaths(parameter.Value.Schema.Value, idPattern, name)) > 0 {
						kind := cmp.Or(testCase.parameterKinds[name], name)
						operation.idFields = append(operation.idFields, idField{location: parameter.Value.In, name: name, kind: kind})
					}
				}
				operation.idFields = append(operation.idFields, listBodyIDFields(t, specOperation, testCase, idPattern)...)
				run(t, operation)
			})
		}
	}
}

func listBodyIDFields(t *testing.T, operation *openapi3.Operation, testCase isolationCase, idPattern string) []idField {
	var fields []idField
	var actualPaths, expectedPaths []string
	replaceIDs(testCase.body, "", func(field idField) string {
		fields, actualPaths = append(fields, field), append(actualPaths, field.name)
		return ""
	})
	if testCase.jsonPartName != "" {
		form := operation.RequestBody.Value.Content.Get("multipart/form-data").Schema.Value
		expectedPaths = listIDPaths(form.Properties[testCase.jsonPartName].Value, idPattern, "")
	} else if operation.RequestBody != nil {
		mediaType := operation.RequestBody.Value.Content.Get("application/json")
		require.NotNil(t, mediaType, "an operation that accepts no JSON needs jsonPartName")
		expectedPaths = listIDPaths(mediaType.Schema.Value, idPattern, "")
	}
	require.ElementsMatch(t, expectedPaths, actualPaths, "the body of the case needs a storedID or a generatedID at every id field")
	return fields
}

func listIDPaths(schema *openapi3.Schema, idPattern, path string) []string {
	if schema.Pattern == idPattern {
		return []string{path}
	}
	var paths []string
	for _, member := range slices.Concat(schema.AllOf, schema.AnyOf, schema.OneOf) {
		paths = append(paths, listIDPaths(member.Value, idPattern, path)...)
	}
	for name, property := range schema.Properties {
		paths = append(paths, listIDPaths(property.Value, idPattern, joinPath(path, name))...)
	}
	if schema.Items != nil {
		paths = append(paths, listIDPaths(schema.Items.Value, idPattern, joinPath(path, 0))...)
	}
	return paths
}

func joinPath(path string, segment any) string {
	return strings.TrimPrefix(fmt.Sprint(path, ".", segment), ".")
}

// replaceIDs returns a copy of value in which getID has replaced each storedID and generatedID.
func replaceIDs(value any, path string, getID func(idField) string) any {
	switch typed := value.(type) {
	case storedID:
		return getID(idField{location: "body", name: path, kind: string(typed)})
	case generatedID:
		return getID(idField{location: "body", name: path, kind: string(typed), isGenerated: true})
	case object:
		replaced := object{}
		for name, member := range typed {
			replaced[name] = replaceIDs(member, joinPath(path, name), getID)
		}
		return replaced
	case []object:
		return replaceElementIDs(typed, path, getID)
	case []storedID:
		return replaceElementIDs(typed, path, getID)
	default:
		return value
	}
}

func replaceElementIDs[E any](elements []E, path string, getID func(idField) string) []any {
	replaced := make([]any, len(elements))
	for index, element := range elements {
		replaced[index] = replaceIDs(element, joinPath(path, index), getID)
	}
	return replaced
}

// getAuthorizedClient returns a member of target for whom the request of the case succeeds.
func (o companyOperation) getAuthorizedClient(target tenant) *apitest.Client {
	if o.isEmployeeOnly {
		return target.CreateEmployeeAccount(target.ids["employeeId"])
	}
	return target.Admin
}

// sendRequest sends the request of the case with the ids of target, except for the fields in overrides.
func (o companyOperation) sendRequest(t *testing.T, client *apitest.Client, target tenant, overrides map[idField]string) apitest.Response {
	t.Helper()
	if o.isExportBuilt {
		target.BuildExport(target.ids["exportId"])
	}
	getID := func(field idField) string {
		require.Contains(t, target.ids, field.kind, "add a record to createTenant")
		if id, isOverridden := overrides[field]; isOverridden {
			return id
		}
		if field.isGenerated {
			return model.NewID()
		}
		return target.ids[field.kind]
	}
	path, query := strings.Replace(o.path, "{companyId}", target.ID, 1), url.Values{}
	for _, field := range o.idFields {
		switch field.location {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+field.name+"}", getID(field), 1)
		case openapi3.ParameterInQuery:
			query.Set(field.name, getID(field))
		}
	}
	var body any
	if o.body != nil {
		body = replaceIDs(o.body, "", getID)
		o.deleteExcludedFields(body, overrides)
	}
	if o.jsonPartName != "" {
		body = target.server.NewMultipartBody(o.jsonPartName, body, o.filePartName, target.server.NewSignatureImage())
	}
	return client.Send(o.method, path+"?"+query.Encode(), body)
}

// deleteExcludedFields leaves in body only one of exclusivePaths.
func (o companyOperation) deleteExcludedFields(body any, overrides map[idField]string) {
	keptIndex := 0
	for field := range overrides {
		keptIndex = max(keptIndex, slices.Index(o.exclusivePaths, field.name))
	}
	for index, path := range o.exclusivePaths {
		if index == keptIndex {
			continue
		}
		names := strings.Split(strings.TrimSuffix(path, ".0"), ".")
		parent := body.(object)
		for _, name := range names[:len(names)-1] {
			parent = parent[name].(object)
		}
		delete(parent, names[len(names)-1])
	}
}
