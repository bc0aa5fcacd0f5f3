# scripts/generate-api.ts sets the package, tag and output file of each run.
generate:
  gin-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [ACS, XP, PDF]
