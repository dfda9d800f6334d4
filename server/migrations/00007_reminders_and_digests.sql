-- +goose Up
ALTER TABLE users ADD COLUMN is_digest_enabled BOOLEAN NOT NULL DEFAULT TRUE;

ALTER TABLE notifications MODIFY COLUMN
  kind ENUM('delivery_pending', 'delivery_confirmed', 'delivery_disputed', 'alert_summary', 'delivery_reminder') NOT NULL;

-- A condition that the daily job has seen. The row is permanent, so the condition is reported once.
CREATE TABLE daily_events (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The id of a line, item, delivery or status change.
  ref_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The day number of a due date, or the revision of a delivery.
  ref_version INT NOT NULL,
  kind VARCHAR(30) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The audit sequence of the transaction that stored the row.
  change_sequence BIGINT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, ref_id, ref_version, kind),
  KEY daily_events_feed (company_id, change_sequence),
  CONSTRAINT daily_events_company_fk FOREIGN KEY (company_id) REFERENCES companies (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- A table of its own, because locking a row of users would block that user's writes.
CREATE TABLE digest_cursors (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  last_sent_date DATE NULL,
  -- A JSON object with the last processed change_sequence of daily_events by company id.
  sequences MEDIUMTEXT NOT NULL,
  PRIMARY KEY (user_id),
  CONSTRAINT digest_cursors_user_fk FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- +goose Down
DROP TABLE digest_cursors;
DROP TABLE daily_events;
DELETE FROM notifications WHERE kind = 'delivery_reminder';
ALTER TABLE notifications MODIFY COLUMN
  kind ENUM('delivery_pending', 'delivery_confirmed', 'delivery_disputed', 'alert_summary') NOT NULL;
ALTER TABLE users DROP COLUMN is_digest_enabled;
