version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - nilerr
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
  exclusions:
    presets:
      - std-error-handling
  settings:
    depguard:
      # A package never imports a higher layer. Tests may, to arrange their data.
      rules:
        fiber:
          files: ['$all', '!**/internal/httpapi/**', '!**/internal/apitest/**', '!$test']
          deny:
            - { pkg: github.com/gofiber, desc: only httpapi imports Fiber }
        layer-1:
          files:
            - '!$test'
            - '**/internal/model/**'
            - '**/internal/database/**'
            - '**/internal/config/**'
            - '**/internal/mail/**'
            - '**/internal/filestore/**'
            - '**/internal/apperror/**'
            - '**/internal/i18n/**'
            - '**/internal/apitypes/**'
            - '**/internal/civil/**'
            - '**/internal/onetimecode/**'
            - '**/internal/throttle/**'
            - '**/internal/spreadsheet/**'
            - '**/internal/pdf/**'
          deny:
            - { pkg: gearproof/server/internal/auditlog, desc: it is in layer 2 }
            - { pkg: gearproof/server/internal/alert, desc: it is in layer 2 }
            - { pkg: gearproof/server/internal/invitation, desc: it is in layer 2 }
            - { pkg: gearproof/server/internal/notification, desc: it is in layer 2 }
            - { pkg: gearproof/server/internal/account, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/company, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/employee, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/catalog, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/kit, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/delivery, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/report, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/document, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/snapshot, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/timeline, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/audittrail, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/auditverification, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/forecast, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/compliance, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/publicpage, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/export, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/importer, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/privacy, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/dailyjob, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/filecleanup, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/liveupdate, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/httpapi, desc: it is in layer 5 }
        layer-2:
          files:
            - '!$test'
            - '**/internal/auditlog/**'
            - '**/internal/alert/**'
            - '**/internal/invitation/**'
            - '**/internal/notification/**'
          deny:
            - { pkg: gearproof/server/internal/account, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/company, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/employee, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/catalog, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/kit, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/delivery, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/report, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/document, desc: it is in layer 3 }
            - { pkg: gearproof/server/internal/snapshot, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/timeline, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/audittrail, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/auditverification, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/forecast, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/compliance, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/publicpage, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/export, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/importer, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/privacy, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/dailyjob, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/filecleanup, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/liveupdate, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/httpapi, desc: it is in layer 5 }
        layer-3:
          files:
            - '!$test'
            - '**/internal/account/**'
            - '**/internal/company/**'
            - '**/internal/employee/**'
            - '**/internal/catalog/**'
            - '**/internal/kit/**'
            - '**/internal/delivery/**'
            - '**/internal/report/**'
            - '**/internal/document/**'
          deny:
            - { pkg: gearproof/server/internal/snapshot, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/timeline, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/audittrail, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/auditverification, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/forecast, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/compliance, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/publicpage, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/export, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/importer, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/privacy, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/dailyjob, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/filecleanup, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/liveupdate, desc: it is in layer 4 }
            - { pkg: gearproof/server/internal/httpapi, desc: it is in layer 5 }
        layer-4:
          files:
            - '!$test'
            - '**/internal/snapshot/**'
            - '**/internal/timeline/**'
            - '**/internal/audittrail/**'
            - '**/internal/auditverification/**'
            - '**/internal/forecast/**'
            - '**/internal/compliance/**'
            - '**/internal/publicpage/**'
            - '**/internal/export/**'
            - '**/internal/importer/**'
            - '**/internal/privacy/**'
            - '**/internal/dailyjob/**'
            - '**/internal/filecleanup/**'
            - '**/internal/liveupdate/**'
          deny:
            - { pkg: gearproof/server/internal/httpapi, desc: it is in layer 5 }

formatters:
  enable:
    - gofmt

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
