version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/dev/*.go', '!**/apptest/*.go']
          deny:
            - pkg: runup/server/internal/apptest
              desc: Only tests may import the test server.
            - pkg: github.com/alicebob/miniredis
              desc: Production takes the address of a Redis server.
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [runup/server]
