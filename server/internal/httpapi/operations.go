package httpapi

import (
	"fmt"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"saheli/server"
	"saheli/server/internal/apigen"
)

// operation is the access policy and schema that openapi.yaml declares for one route.
type operation struct {
	route           *routers.Route
	isPublic        bool
	isPlain         bool
	isMultipart     bool
	allowsSuspended bool
	requiredRole    apigen.Role
}

type routeKey struct {
	method  string
	ginPath string
}

var loadOperations = sync.OnceValues(func() (map[routeKey]operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]operation{}
	for path, item := range document.Paths.Map() {
		for method, declared := range item.Operations() {
			role, _ := declared.Extensions["x-role"].(string)
			operations[routeKey{method, toGinPath.Replace(path)}] = operation{
				route:           &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: declared},
				isPublic:        declared.Security != nil && len(*declared.Security) == 0,
				isPlain:         slices.Contains(declared.Tags, "plain"),
				isMultipart:     declared.RequestBody != nil && declared.RequestBody.Value.Content["multipart/form-data"] != nil,
				allowsSuspended: declared.Extensions["x-allow-suspended"] == true,
				requiredRole:    apigen.Role(role),
			}
		}
	}
	return operations, nil
})
