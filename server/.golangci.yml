version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - intrange
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    misspell:
      # An abbreviation of "tehsil".
      ignore-rules: [teh]
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      # Unchecked Close and Fprint errors.
      - std-error-handling
      # Files and commands whose names come from the operator.
      - common-false-positives
    rules:
      - path: (_test\.go|/storagetest/)
        linters: [gosec, noctx]
      # The benchmarks exist to run other programs, and nginx must be able to read their files.
      - path: ^benchmarks/
        linters: [gosec]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [sahifuel/server]
