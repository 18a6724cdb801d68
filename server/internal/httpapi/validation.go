package httpapi

import (
	"errors"
	"maps"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"saheli/server/internal/apperror"
	"saheli/server/internal/textinput"
)

const nonblankFormat = "nonblank"

var (
	errBodyTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "BODY_TOO_LARGE", "body exceeds 64 KB")
	errTextBlank    = apperror.New(http.StatusBadRequest, "TEXT_BLANK", "text has no visible character")
	errTextTooLong  = apperror.New(http.StatusBadRequest, "TEXT_TOO_LONG", "text exceeds its maximum length")
	errTextEncoding = apperror.ErrInvalidInput.WithMessage("text contains NUL or invalid UTF-8")
)

var validationOptions = &openapi3filter.Options{
	AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
	SkipSettingDefaults: true,
	KeepValidatedValue:  true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid": openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`),
			nonblankFormat: openapi3.NewCallbackValidator(func(text string) error {
				if textinput.IsBlank(text) {
					return errTextBlank
				}
				return nil
			}),
		}),
	},
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	query := c.Request.URL.Query()
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, Route: route, PathParams: pathParams, QueryParams: query, Options: validationOptions,
	})
	if err != nil {
		return describeValidationError(err)
	}

	for _, values := range query {
		if slices.ContainsFunc(values, isUnstorableText) {
			return errTextEncoding
		}
	}
	if body, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok && containsUnstorableText(body.ValidatedValue()) {
		return errTextEncoding
	}
	return nil
}

// describeValidationError names the field and the rule, but never the submitted value.
func describeValidationError(err error) apperror.Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	var fieldPath []string
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		fieldPath = []string{requestError.Parameter.Name}
	}
	refusal := apperror.ErrInvalidInput.WithMessage("input is missing or cannot be decoded")
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		fieldPath = append(fieldPath, schemaError.JSONPointer()...)
		refusal = describeSchemaError(schemaError)
	}
	if len(fieldPath) == 0 {
		return refusal
	}
	return refusal.WithField(strings.Join(fieldPath, "."))
}

func describeSchemaError(schemaError *openapi3.SchemaError) apperror.Error {
	switch {
	case schemaError.SchemaField == "maxLength":
		return errTextTooLong.WithRange(0, int(*schemaError.Schema.MaxLength))
	case schemaError.SchemaField == "format" && schemaError.Schema.Format == nonblankFormat:
		return errTextBlank
	default:
		return apperror.ErrInvalidInput.WithMessage("%s", schemaError.Reason)
	}
}

// isUnstorableText reports whether PostgreSQL would refuse text.
func isUnstorableText(text string) bool {
	return strings.ContainsRune(text, 0) || !utf8.ValidString(text)
}

func containsUnstorableText(jsonValue any) bool {
	switch value := jsonValue.(type) {
	case string:
		return isUnstorableText(value)
	case []any:
		return slices.ContainsFunc(value, containsUnstorableText)
	case map[string]any:
		return slices.ContainsFunc(slices.Collect(maps.Values(value)), containsUnstorableText)
	default:
		return false
	}
}
