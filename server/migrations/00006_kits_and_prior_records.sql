-- +goose Up
CREATE TABLE kits (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  archived BOOLEAN NOT NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  KEY kits_name (company_id, name, id),
  CONSTRAINT kits_company_fk FOREIGN KEY (company_id) REFERENCES companies (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE kit_job_titles (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The normalised name. Decomposition can triple the length of a text.
  title_key VARBINARY(2400) NOT NULL,
  kit_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  PRIMARY KEY (company_id, title_key),
  KEY kit_job_titles_kit (company_id, kit_id),
  CONSTRAINT kit_job_titles_kit_fk FOREIGN KEY (company_id, kit_id) REFERENCES kits (company_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- The rows of one entry share entry_index, quantity and replace_interval_days. item_index is 0 for
-- the item of the entry and positive for an alternative.
CREATE TABLE kit_items (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kit_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  ppe_item_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  entry_index INT NOT NULL,
  item_index INT NOT NULL,
  quantity INT NOT NULL,
  replace_interval_days INT NULL,
  PRIMARY KEY (company_id, kit_id, ppe_item_id),
  CONSTRAINT kit_items_kit_fk FOREIGN KEY (company_id, kit_id) REFERENCES kits (company_id, id),
  CONSTRAINT kit_items_ppe_item_fk FOREIGN KEY (company_id, ppe_item_id) REFERENCES ppe_items (company_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

ALTER TABLE employees
  ADD COLUMN badge_code VARCHAR(200) COLLATE utf8mb4_bin NULL,
  ADD UNIQUE KEY employees_badge (company_id, badge_code);

ALTER TABLE deliveries
  MODIFY confirm_method ENUM('online', 'onsite', 'prior_record') NOT NULL,
  MODIFY confirm_state ENUM('pending', 'confirmed', 'disputed', 'not_required') NOT NULL;

-- +goose Down
ALTER TABLE deliveries
  MODIFY confirm_method ENUM('online', 'onsite') NOT NULL,
  MODIFY confirm_state ENUM('pending', 'confirmed', 'disputed') NOT NULL;
ALTER TABLE employees DROP KEY employees_badge, DROP COLUMN badge_code;
DROP TABLE kit_items;
DROP TABLE kit_job_titles;
DROP TABLE kits;
