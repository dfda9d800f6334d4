package: httpapi
output: server.gen.go
generate:
  fiber-v3-server: true
additional-imports:
  - package: gearproof/server/internal/apitypes
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
