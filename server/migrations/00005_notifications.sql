-- +goose Up
-- The recipients of one event share its id. Names are resolved at read time, so an erasure needs no change here.
CREATE TABLE notifications (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kind ENUM('delivery_pending', 'delivery_confirmed', 'delivery_disputed', 'alert_summary') NOT NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  delivery_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  delivery_revision INT NULL,
  new_alert_count INT NOT NULL,
  overdue_alert_count INT NOT NULL,
  -- The audit sequence of the transaction that stored the row.
  change_sequence BIGINT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  read_at DATETIME(3) NULL,
  PRIMARY KEY (company_id, id, user_id),
  UNIQUE KEY notifications_delivery (company_id, delivery_id, delivery_revision, kind, user_id),
  KEY notifications_inbox (user_id, created_at, id),
  KEY notifications_unread (user_id, read_at, kind, employee_id, delivery_id),
  KEY notifications_feed (company_id, change_sequence),
  KEY notifications_expiry (created_at),
  CONSTRAINT notifications_company_fk FOREIGN KEY (company_id) REFERENCES companies (id),
  CONSTRAINT notifications_user_fk FOREIGN KEY (user_id) REFERENCES users (id),
  CONSTRAINT notifications_employee_fk FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT notifications_delivery_fk FOREIGN KEY (company_id, delivery_id) REFERENCES deliveries (company_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

ALTER TABLE alerts ADD COLUMN overdue_notified_at DATETIME(3) NULL;

-- +goose Down
ALTER TABLE alerts DROP COLUMN overdue_notified_at;
DROP TABLE notifications;
