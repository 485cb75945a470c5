package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # As strings, these reach the validator, whose errors name the field.
  type-mapping:
    string:
      formats:
        date: { type: string }
        date-time: { type: string }
        uuid: { type: string }
