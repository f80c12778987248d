version: "2"
linters:
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - noctx
    - revive
    - testifylint
    - unconvert
    - unparam
formatters:
  enable:
    - gofmt
