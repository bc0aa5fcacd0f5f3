package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"runup/server/internal/apperror"
)

const defaultMaxBodyBytes = 64 << 10

// Contract is the parsed OpenAPI document.
type Contract struct {
	schemas    openapi3.Schemas
	operations map[route]operation
}

type route struct{ method, ginPath string }

type operation struct {
	isPublic     bool
	maxBodyBytes int64
	parameters   openapi3.Parameters
	// jsonBody is nil when there is no body or the handler validates it.
	jsonBody *openapi3.RequestBody
}

// LoadContract parses an OpenAPI document.
func LoadContract(text []byte) (*Contract, error) {
	document, err := openapi3.NewLoader().LoadFromData(text)
	if err != nil {
		return nil, fmt.Errorf("parse OpenAPI document: %w", err)
	}
	contract := &Contract{schemas: document.Components.Schemas, operations: map[route]operation{}}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			contract.operations[route{method, toGinPath.Replace(path)}] = newOperation(item, definition)
		}
	}
	return contract, nil
}

func newOperation(item *openapi3.PathItem, definition *openapi3.Operation) operation {
	result := operation{
		isPublic:     definition.Security != nil && len(*definition.Security) == 0,
		maxBodyBytes: defaultMaxBodyBytes,
	}
	result.parameters = append(result.parameters, item.Parameters...)
	result.parameters = append(result.parameters, definition.Parameters...)
	if limit, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		result.maxBodyBytes = int64(limit)
	}
	validatesItems, _ := definition.Extensions["x-item-validation"].(bool)
	if body := definition.RequestBody; body != nil && body.Value.Content[gin.MIMEJSON] != nil && !validatesItems {
		result.jsonBody = body.Value
	}
	return result
}

// Schema returns the schema called name in components/schemas.
func (contract *Contract) Schema(name string) (Schema, error) {
	reference, ok := contract.schemas[name]
	if !ok {
		return Schema{}, fmt.Errorf("schema %s is not in the OpenAPI document", name)
	}
	return Schema{definition: reference.Value}, nil
}

// Enforce returns middleware that authenticates the caller, limits the body and validates the
// request, as the matched operation declares.
func (contract *Contract) Enforce(authenticate Authenticator) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := contract.checkRequest(c, authenticate); err != nil {
			Fail(c, err)
		}
	}
}

func (contract *Contract) checkRequest(c *gin.Context, authenticate Authenticator) error {
	matched, ok := contract.operations[route{c.Request.Method, c.FullPath()}]
	if !ok {
		return fmt.Errorf("route %s %s is not in the OpenAPI document", c.Request.Method, c.FullPath())
	}
	if !matched.isPublic {
		session, err := authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err != nil {
			return err
		}
		c.Set(sessionKey, session)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, matched.maxBodyBytes)
	return matched.validateRequest(c)
}

func (o operation) validateRequest(c *gin.Context) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: make(map[string]string, len(c.Params)),
		Options:    &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range o.parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return newValidationError("parameter "+parameter.Value.Name, err)
		}
	}
	if o.jsonBody == nil {
		return nil
	}
	err := openapi3filter.ValidateRequestBody(c.Request.Context(), input, o.jsonBody)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err == nil || isTooLarge {
		return err
	}
	return newValidationError("body", err)
}

// newValidationError names the invalid field without the schema and value that kin-openapi appends.
func newValidationError(subject string, err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.New(apperror.Invalid, "%s: %v", subject, err)
	}
	path := append([]string{subject}, schemaError.JSONPointer()...)
	return apperror.New(apperror.Invalid, "%s: %s", strings.Join(path, "."), schemaError.Reason)
}

// Schema validates values that arrive inside batches and records.
type Schema struct {
	definition *openapi3.Schema
}

// Validate checks a value decoded by encoding/json. subject names the value in the
// apperror.Invalid that reports a violation.
func (s Schema) Validate(subject string, value any) error {
	if err := s.definition.VisitJSON(value); err != nil {
		return newValidationError(subject, err)
	}
	return nil
}
