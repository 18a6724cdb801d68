package test

import (
	"encoding/base64"
	"encoding/json"
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
)

// bodyField is one property of an operation's JSON body, at any depth.
type bodyField struct {
	operation declaredOperation
	path      []string
	schema    *openapi3.Schema
}

// listBodyFields returns the properties of every operation that have schemaType.
func (env operationEnv) listBodyFields(t *testing.T, schemaType string) []bodyField {
	var fields []bodyField
	for _, operation := range env.operations {
		if operation.body != nil {
			schema := operation.RequestBody.Value.Content["application/json"].Schema.Value
			fields = append(fields, bodyField{operation: operation, schema: schema}.listDescendants()...)
		}
	}
	fields = slices.DeleteFunc(fields, func(field bodyField) bool { return !field.schema.Type.Is(schemaType) })
	require.NotEmpty(t, fields)
	return fields
}

func (f bodyField) listDescendants() []bodyField {
	var fields []bodyField
	for name, property := range f.schema.Properties {
		child := bodyField{operation: f.operation, path: append(slices.Clone(f.path), name), schema: property.Value}
		fields = append(append(fields, child), child.listDescendants()...)
	}
	return fields
}

func (f bodyField) String() string {
	return f.operation.OperationID + " " + strings.Join(f.path, ".")
}

// sendFieldValue calls the field's operation as its owner, with value in an otherwise valid body.
func (env operationEnv) sendFieldValue(t *testing.T, field bodyField, value any) apigen.ErrorCode {
	t.Helper()
	encodedBody, err := json.Marshal(field.operation.body)
	require.NoError(t, err)
	var body object
	require.NoError(t, json.Unmarshal(encodedBody, &body))

	parent, lastIndex := body, len(field.path)-1
	for _, name := range field.path[:lastIndex] {
		parent = parent[name].(object)
	}
	parent[field.path[lastIndex]] = value
	field.operation.body = body
	return field.operation.getRefusalCode(t, env.getOwner(field.operation))
}

func TestEveryTextFieldRefusesNUL(t *testing.T) {
	env := newOperationEnv(t)

	for _, field := range env.listBodyFields(t, "string") {
		assert.EqualValues(t, "INVALID_INPUT", env.sendFieldValue(t, field, "a\x00b"), field.String())
	}
}

func TestEveryRequiredTextFieldRefusesInvisibleText(t *testing.T) {
	env := newOperationEnv(t)

	for _, field := range env.listBodyFields(t, "string") {
		if field.schema.Format == "nonblank" {
			assert.EqualValues(t, "TEXT_BLANK", env.sendFieldValue(t, field, " \n\u00a0\u200f"), field.String())
		}
	}
}

func TestEveryFreeTextFieldHasAMaximumLength(t *testing.T) {
	env := newOperationEnv(t)

	for _, field := range env.listBodyFields(t, "string") {
		if len(field.schema.Enum) > 0 || slices.Contains([]string{"uuid", "date", "date-time"}, field.schema.Format) {
			continue
		}
		require.NotNil(t, field.schema.MaxLength, field.String())
		text := strings.Repeat("س", int(*field.schema.MaxLength)+1)
		assert.EqualValues(t, "TEXT_TOO_LONG", env.sendFieldValue(t, field, text), field.String())
	}
}

func TestNoExtremeNumberCausesAnInternalError(t *testing.T) {
	env := newOperationEnv(t)

	for _, field := range slices.Concat(env.listBodyFields(t, "integer"), env.listBodyFields(t, "number")) {
		for _, input := range []any{math.MaxInt32 + 1, math.MinInt32 - 1, math.MaxFloat64} {
			assert.NotEqualValues(t, "INTERNAL", env.sendFieldValue(t, field, input), "%s = %v", field, input)
		}
	}
}

func TestEveryListRefusesAMalformedCursorOrLimit(t *testing.T) {
	env := newOperationEnv(t)
	wrongTypeCursor := base64.RawURLEncoding.EncodeToString([]byte(`{"t": 1, "i": "text"}`))

	for _, operation := range env.operations {
		if operation.Parameters.GetByInAndName("query", "cursor") == nil {
			continue
		}
		require.Empty(t, operation.getRefusalCode(t, env.getOwner(operation)), operation.OperationID)
		for _, input := range []string{"cursor=!", "cursor=%00", "cursor=" + wrongTypeCursor, "limit=0", "limit=101"} {
			operation.query = input
			assert.EqualValues(t, "INVALID_INPUT", operation.getRefusalCode(t, env.getOwner(operation)), "%s?%s", operation.OperationID, input)
		}
	}
}
