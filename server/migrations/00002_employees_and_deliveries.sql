-- +goose Up
CREATE TABLE employees (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  unit_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  registration_no VARCHAR(50) NOT NULL,
  -- The lower-cased registration_no: unique regardless of case, but sensitive to accents.
  registration_key VARBINARY(200) NOT NULL,
  -- The normalised name and registration_no. Decomposition can triple the length of a text.
  search_text VARBINARY(3100) NOT NULL,
  job_title VARCHAR(200) NOT NULL,
  phone VARCHAR(20) NULL,
  hire_date DATE NULL,
  status ENUM('active', 'on_leave', 'terminated') NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  -- JSON derived from delivery_lines, so that a PPE file does not read closed lines.
  last_sizes MEDIUMTEXT NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  change_sequence BIGINT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE KEY employees_registration (company_id, registration_key),
  KEY employees_name (company_id, name, id),
  KEY employees_status_name (company_id, status, name, id),
  KEY employees_unit_name (company_id, unit_id, name, id, status),
  KEY employees_feed (company_id, change_sequence, id),
  KEY employees_unit_feed (company_id, unit_id, change_sequence, id),
  CONSTRAINT employees_unit_fk FOREIGN KEY (company_id, unit_id) REFERENCES units (company_id, id),
  CONSTRAINT employees_user_fk FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE status_changes (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  from_status ENUM('active', 'on_leave', 'terminated') NOT NULL,
  to_status ENUM('active', 'on_leave', 'terminated') NOT NULL,
  effective_date DATE NOT NULL,
  -- The instant of effective_date that is closest to recorded_at. It orders the timeline.
  timeline_at DATETIME(3) NOT NULL,
  reason VARCHAR(2000) NOT NULL,
  state ENUM('scheduled', 'applied', 'cancelled', 'voided') NOT NULL,
  -- The audit sequence that recorded the change. It orders changes with equal dates.
  change_sequence BIGINT NOT NULL,
  by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  recorded_at DATETIME(3) NOT NULL,
  voided_at DATETIME(3) NULL,
  voided_by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  void_reason VARCHAR(2000) NULL,
  PRIMARY KEY (company_id, id),
  KEY status_changes_timeline (company_id, employee_id, timeline_at, id),
  KEY status_changes_schedule (company_id, state, effective_date),
  CONSTRAINT status_changes_employee_fk FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT status_changes_by_user_fk FOREIGN KEY (by_user_id) REFERENCES users (id),
  CONSTRAINT status_changes_voided_by_user_fk FOREIGN KEY (voided_by_user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE assignment_changes (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  from_unit_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  to_unit_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  from_unit_name VARCHAR(200) NOT NULL,
  to_unit_name VARCHAR(200) NOT NULL,
  from_job_title VARCHAR(200) NOT NULL,
  to_job_title VARCHAR(200) NOT NULL,
  change_sequence BIGINT NOT NULL,
  by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  recorded_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  KEY assignment_changes_timeline (company_id, employee_id, recorded_at, id),
  KEY assignment_changes_feed (company_id, from_unit_id, change_sequence),
  CONSTRAINT assignment_changes_employee_fk FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT assignment_changes_from_unit_fk FOREIGN KEY (company_id, from_unit_id) REFERENCES units (company_id, id),
  CONSTRAINT assignment_changes_to_unit_fk FOREIGN KEY (company_id, to_unit_id) REFERENCES units (company_id, id),
  CONSTRAINT assignment_changes_by_user_fk FOREIGN KEY (by_user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE ppe_items (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  category ENUM('head', 'eyes', 'hearing', 'respiratory', 'hands', 'feet', 'body', 'fall', 'other') NOT NULL,
  certificate_no VARCHAR(50) NOT NULL,
  certificate_expiry DATE NULL,
  replace_interval_days INT NULL,
  alert_lead_days INT NULL,
  manufacturer VARCHAR(200) NULL,
  -- A JSON array of strings.
  sizes TEXT NOT NULL,
  disposable BOOLEAN NOT NULL,
  archived_at DATETIME(3) NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  KEY ppe_items_name (company_id, name, id),
  CONSTRAINT ppe_items_company_fk FOREIGN KEY (company_id) REFERENCES companies (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE deliveries (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  unit_name VARCHAR(200) NOT NULL,
  job_title VARCHAR(200) NOT NULL,
  delivered_at DATETIME(3) NOT NULL,
  recorded_at DATETIME(3) NOT NULL,
  by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  lat DOUBLE NULL,
  lng DOUBLE NULL,
  confirm_method ENUM('online', 'onsite') NOT NULL,
  confirm_state ENUM('pending', 'confirmed', 'disputed') NOT NULL,
  confirm_channel ENUM('signature', 'account', 'link') NULL,
  confirmed_at DATETIME(3) NULL,
  signature_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  dispute_note VARCHAR(2000) NULL,
  revision INT NOT NULL,
  acknowledgement_version INT NOT NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  voided_at DATETIME(3) NULL,
  voided_by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  void_reason VARCHAR(2000) NULL,
  PRIMARY KEY (company_id, id),
  KEY deliveries_timeline (company_id, employee_id, delivered_at, id),
  KEY deliveries_confirmation (company_id, confirm_state, employee_id),
  CONSTRAINT deliveries_employee_fk FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT deliveries_acknowledgement_fk FOREIGN KEY (company_id, acknowledgement_version)
    REFERENCES acknowledgements (company_id, version),
  CONSTRAINT deliveries_by_user_fk FOREIGN KEY (by_user_id) REFERENCES users (id),
  CONSTRAINT deliveries_voided_by_user_fk FOREIGN KEY (voided_by_user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- employee_id and delivered_at repeat the delivery's, so that lines in use need no join.
CREATE TABLE delivery_lines (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  delivery_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  line_index INT NOT NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  delivered_at DATETIME(3) NOT NULL,
  ppe_item_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  item_name VARCHAR(200) NOT NULL,
  category ENUM('head', 'eyes', 'hearing', 'respiratory', 'hands', 'feet', 'body', 'fall', 'other') NOT NULL,
  certificate_no VARCHAR(50) NOT NULL,
  quantity INT NOT NULL,
  remaining_quantity INT NOT NULL,
  size VARCHAR(20) NULL,
  lot VARCHAR(200) NULL,
  product_expiry DATE NULL,
  due_replace_date DATE NULL,
  state ENUM('in_use', 'returned', 'replaced', 'voided') NOT NULL,
  closed_at DATETIME(3) NULL,
  close_reason ENUM('worn', 'damaged', 'lost', 'expired', 'termination') NULL,
  replaced_by_line_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  PRIMARY KEY (company_id, id),
  KEY delivery_lines_delivery (company_id, delivery_id),
  KEY delivery_lines_employee (company_id, employee_id, state),
  KEY delivery_lines_item (company_id, ppe_item_id, state, due_replace_date, employee_id),
  CONSTRAINT delivery_lines_quantity CHECK (remaining_quantity BETWEEN 0 AND quantity),
  CONSTRAINT delivery_lines_delivery_fk FOREIGN KEY (company_id, delivery_id) REFERENCES deliveries (company_id, id),
  CONSTRAINT delivery_lines_employee_fk FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT delivery_lines_ppe_item_fk FOREIGN KEY (company_id, ppe_item_id) REFERENCES ppe_items (company_id, id),
  CONSTRAINT delivery_lines_replaced_by_line_fk FOREIGN KEY (company_id, replaced_by_line_id) REFERENCES delivery_lines (company_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE ppe_returns (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  line_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  item_name VARCHAR(200) NOT NULL,
  category ENUM('head', 'eyes', 'hearing', 'respiratory', 'hands', 'feet', 'body', 'fall', 'other') NOT NULL,
  quantity INT NOT NULL,
  reason ENUM('worn', 'damaged', 'lost', 'expired', 'termination') NOT NULL,
  item_condition ENUM('good', 'worn', 'unusable') NULL,
  returned_at DATETIME(3) NOT NULL,
  recorded_at DATETIME(3) NOT NULL,
  by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  replacement_delivery_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  replacement_line_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  voided_at DATETIME(3) NULL,
  voided_by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  void_reason VARCHAR(2000) NULL,
  PRIMARY KEY (company_id, id),
  KEY ppe_returns_timeline (company_id, employee_id, replacement_delivery_id, returned_at, id),
  CONSTRAINT ppe_returns_employee_fk FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT ppe_returns_line_fk FOREIGN KEY (company_id, line_id) REFERENCES delivery_lines (company_id, id),
  CONSTRAINT ppe_returns_replacement_delivery_fk FOREIGN KEY (company_id, replacement_delivery_id) REFERENCES deliveries (company_id, id),
  CONSTRAINT ppe_returns_replacement_line_fk FOREIGN KEY (company_id, replacement_line_id) REFERENCES delivery_lines (company_id, id),
  CONSTRAINT ppe_returns_by_user_fk FOREIGN KEY (by_user_id) REFERENCES users (id),
  CONSTRAINT ppe_returns_voided_by_user_fk FOREIGN KEY (voided_by_user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- employee_id and unit_id are NULL for certificate_expiry. unit_id follows the employee's unit.
CREATE TABLE alerts (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kind ENUM('replacement_due', 'certificate_expiry') NOT NULL,
  ref_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  ppe_item_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  unit_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  due_date DATE NOT NULL,
  state ENUM('open', 'resolved') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  resolved_at DATETIME(3) NULL,
  notified_at DATETIME(3) NULL,
  -- NULL once resolved, which exempts the row from alerts_open_reference.
  is_open BOOLEAN AS (IF(resolved_at IS NULL, TRUE, NULL)) STORED,
  PRIMARY KEY (company_id, id),
  UNIQUE KEY alerts_open_reference (company_id, kind, is_open, ref_id),
  KEY alerts_kind_due_date (company_id, kind, state, due_date, id),
  KEY alerts_unit_due_date (company_id, unit_id, state, due_date, id),
  CONSTRAINT alerts_ppe_item_fk FOREIGN KEY (company_id, ppe_item_id) REFERENCES ppe_items (company_id, id),
  CONSTRAINT alerts_employee_fk FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT alerts_unit_fk FOREIGN KEY (company_id, unit_id) REFERENCES units (company_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE daily_runs (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  local_date DATE NOT NULL,
  claimed_at DATETIME(3) NOT NULL,
  completed_at DATETIME(3) NULL,
  PRIMARY KEY (company_id, local_date),
  KEY daily_runs_date (local_date),
  CONSTRAINT daily_runs_company_fk FOREIGN KEY (company_id) REFERENCES companies (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- +goose Down
DROP TABLE daily_runs;
DROP TABLE alerts;
DROP TABLE ppe_returns;
DROP TABLE delivery_lines;
DROP TABLE deliveries;
DROP TABLE ppe_items;
DROP TABLE assignment_changes;
DROP TABLE status_changes;
DROP TABLE employees;
