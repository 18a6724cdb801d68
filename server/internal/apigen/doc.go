// Package apigen holds the types and Gin bindings generated from openapi.yaml.
package apigen

//go:generate go tool oapi-codegen -config models.yaml ../../openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml ../../openapi.yaml
