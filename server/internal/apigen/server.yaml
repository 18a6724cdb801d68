package: apigen
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # These operations need the raw request, so httpapi registers them as plain Gin handlers.
  exclude-tags: [plain]
