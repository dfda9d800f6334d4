-- +goose Up
-- At most one of unit_id, employee_id and ppe_item_id is set, as owner_kind says.
CREATE TABLE documents (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  title VARCHAR(200) NOT NULL,
  search_text VARBINARY(3100) NOT NULL,
  type ENUM('certificate', 'training_record', 'risk_assessment', 'scanned_paper_file', 'other') NOT NULL,
  owner_kind ENUM('company', 'unit', 'employee', 'ppe_item') NOT NULL,
  unit_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  ppe_item_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  expiry_date DATE NULL,
  archived BOOLEAN NOT NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  KEY documents_created_at (company_id, archived, created_at, id),
  KEY documents_type_created_at (company_id, archived, type, created_at, id),
  KEY documents_owner_kind_created_at (company_id, archived, owner_kind, created_at, id),
  KEY documents_expiry_date (company_id, archived, expiry_date),
  CONSTRAINT documents_company_fk FOREIGN KEY (company_id) REFERENCES companies (id),
  CONSTRAINT documents_unit_fk FOREIGN KEY (company_id, unit_id) REFERENCES units (company_id, id),
  CONSTRAINT documents_employee_fk FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT documents_ppe_item_fk FOREIGN KEY (company_id, ppe_item_id) REFERENCES ppe_items (company_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE document_versions (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  document_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  number INT NOT NULL,
  content_type ENUM('application/pdf', 'image/jpeg', 'image/png') NOT NULL,
  byte_count INT NOT NULL,
  file_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  uploaded_at DATETIME(3) NOT NULL,
  uploaded_by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE KEY document_versions_number (company_id, document_id, number),
  CONSTRAINT document_versions_document_fk FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id),
  CONSTRAINT document_versions_uploaded_by_user_fk FOREIGN KEY (uploaded_by_user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

ALTER TABLE alerts
  MODIFY kind ENUM('replacement_due', 'certificate_expiry', 'document_expiry') NOT NULL,
  MODIFY ppe_item_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  ADD KEY alerts_unit_kind_due_date (company_id, unit_id, kind, state, due_date, id);
ALTER TABLE alerts DROP KEY alerts_unit_due_date;

-- +goose Down
ALTER TABLE alerts ADD KEY alerts_unit_due_date (company_id, unit_id, state, due_date, id);
ALTER TABLE alerts DROP KEY alerts_unit_kind_due_date;
DELETE FROM alerts WHERE kind = 'document_expiry';
ALTER TABLE alerts DROP FOREIGN KEY alerts_ppe_item_fk;
ALTER TABLE alerts
  MODIFY kind ENUM('replacement_due', 'certificate_expiry') NOT NULL,
  MODIFY ppe_item_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL;
ALTER TABLE alerts ADD CONSTRAINT alerts_ppe_item_fk FOREIGN KEY (company_id, ppe_item_id) REFERENCES ppe_items (company_id, id);
DROP TABLE document_versions;
DROP TABLE documents;
