-- +goose Up
CREATE TABLE audit_exports (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- JSON with ids and dates. It holds no names, so an erasure need not change it.
  scope TEXT NOT NULL,
  include_status_reasons BOOLEAN NOT NULL,
  state ENUM('queued', 'running', 'completed', 'failed') NOT NULL,
  progress_percent INT NOT NULL,
  attempt_count INT NOT NULL,
  -- The latest claim. Only its holder may update the row, and it names the ZIP.
  lease_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- When a replica may claim the export: the end of the lease or of the retry delay.
  -- NULL once the export is completed or failed.
  next_attempt_at DATETIME(3) NULL,
  employee_count INT NULL,
  byte_count BIGINT NULL,
  file_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The audit sequence of the request. It orders the list.
  change_sequence BIGINT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  completed_at DATETIME(3) NULL,
  expires_at DATETIME(3) NULL,
  PRIMARY KEY (company_id, id),
  KEY audit_exports_list (company_id, change_sequence),
  KEY audit_exports_queue (next_attempt_at),
  KEY audit_exports_expiry (expires_at),
  CONSTRAINT audit_exports_company_fk FOREIGN KEY (company_id) REFERENCES companies (id),
  CONSTRAINT audit_exports_by_user_fk FOREIGN KEY (by_user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- +goose Down
DROP TABLE audit_exports;
