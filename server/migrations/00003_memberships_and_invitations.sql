-- +goose Up
CREATE TABLE memberships (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  role VARCHAR(20) NOT NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE KEY memberships_company_user (company_id, user_id),
  UNIQUE KEY memberships_company_employee (company_id, employee_id),
  CONSTRAINT memberships_company FOREIGN KEY (company_id) REFERENCES companies (id),
  CONSTRAINT memberships_user FOREIGN KEY (user_id) REFERENCES users (id),
  CONSTRAINT memberships_employee FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- A row exists until the invitation is accepted, revoked or superseded; the audit log is the history.
CREATE TABLE invitations (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL,
  role VARCHAR(20) NOT NULL,
  employee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  code_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  attempt_count INT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE KEY invitations_company_employee (company_id, employee_id),
  KEY invitations_email (email),
  CONSTRAINT invitations_company FOREIGN KEY (company_id) REFERENCES companies (id),
  CONSTRAINT invitations_employee FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
