version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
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
    depguard:
      rules:
        gorm:
          files: ['!**/internal/storage/**']
          deny:
            - { pkg: gorm.io, desc: storage holds all GORM code }
        domain:
          list-mode: lax
          files:
            - &domain '**/internal/{station,report,correction,hold,collection,road,place,paging,spatial,plausibility,normalize}/*'
            - '!$test'
          deny:
            - { pkg: os, desc: types and rules perform no I/O }
            - { pkg: net, desc: types and rules perform no I/O }
            - { pkg: database, desc: types and rules perform no I/O }
        inward:
          list-mode: lax
          files: [*domain, '**/internal/storage/*', '!$test']
          allow:
            - sahifuel/server/internal/collection
            - sahifuel/server/internal/correction
            - sahifuel/server/internal/hold
            - sahifuel/server/internal/normalize
            - sahifuel/server/internal/paging
            - sahifuel/server/internal/place
            - sahifuel/server/internal/plausibility
            - sahifuel/server/internal/report
            - sahifuel/server/internal/road
            - sahifuel/server/internal/source$
            - sahifuel/server/internal/spatial
            - sahifuel/server/internal/station
          deny:
            - {
                pkg: sahifuel/server/internal,
                desc: 'types, rules and storage import only types and rules',
              }
        input:
          files: ['**/internal/source/**', '**/internal/ingest/**', '!$test']
          deny:
            - { pkg: sahifuel/server/internal/feed, desc: input imports no output }
            - { pkg: sahifuel/server/internal/httpapi, desc: input imports no output }
            - { pkg: sahifuel/server/internal/mail, desc: input imports no output }
            - { pkg: sahifuel/server/internal/objectstore, desc: input imports no output }
            - { pkg: sahifuel/server/internal/review, desc: input imports no output }
            - { pkg: sahifuel/server/internal/worker, desc: input imports no output }
        source:
          files: ['**/internal/source/**', '!$test']
          deny:
            - {
                pkg: sahifuel/server/internal/storage,
                desc: a source returns records for ingest to store,
              }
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
