version: '2'
linters:
  default: standard
  enable:
    - errorlint
    - exhaustive
    - gocritic
    - misspell
    - nilerr
    - revive
    - rowserrcheck
    - unconvert
    - unparam
    - usetesting
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    errcheck:
      exclude-functions:
        - saheli/server/internal/database.Close
  exclusions:
    presets:
      - std-error-handling
    rules:
      # openapi.yaml documents each handler.
      - path: internal/httpapi/
        linters: [revive]
        text: 'exported method Handlers\.'
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [saheli/server]
