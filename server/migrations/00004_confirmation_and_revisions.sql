-- +goose Up
ALTER TABLE deliveries
  ADD COLUMN disputed_at DATETIME(3) NULL,
  ADD COLUMN link_issued_by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  ADD COLUMN is_before_termination BOOLEAN NOT NULL DEFAULT FALSE,
  ADD CONSTRAINT deliveries_link_issued_by_user_fk FOREIGN KEY (link_issued_by_user_id) REFERENCES users (id);

-- A line whose revision is older than its delivery's has the state 'voided'.
ALTER TABLE delivery_lines ADD COLUMN revision INT NOT NULL DEFAULT 1;

-- One row for each revision that an edit superseded.
CREATE TABLE delivery_revisions (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  delivery_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  revision INT NOT NULL,
  delivered_at DATETIME(3) NOT NULL,
  acknowledgement_version INT NOT NULL,
  dispute_note VARCHAR(2000) NULL,
  disputed_at DATETIME(3) NULL,
  revised_at DATETIME(3) NOT NULL,
  revised_by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE KEY delivery_revisions_delivery (company_id, delivery_id, revision),
  CONSTRAINT delivery_revisions_delivery_fk FOREIGN KEY (company_id, delivery_id) REFERENCES deliveries (company_id, id),
  CONSTRAINT delivery_revisions_revised_by_user_fk FOREIGN KEY (revised_by_user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE confirmation_links (
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  token_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  delivery_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  revision INT NOT NULL,
  issued_by_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  issued_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  -- A visit knows only the token, whose 128 random bits need no constraint to be unique.
  KEY confirmation_links_token (token_hash),
  CONSTRAINT confirmation_links_delivery_fk FOREIGN KEY (company_id, delivery_id) REFERENCES deliveries (company_id, id),
  CONSTRAINT confirmation_links_issued_by_user_fk FOREIGN KEY (issued_by_user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- +goose Down
DROP TABLE confirmation_links;
DROP TABLE delivery_revisions;
ALTER TABLE delivery_lines DROP COLUMN revision;
ALTER TABLE deliveries DROP FOREIGN KEY deliveries_link_issued_by_user_fk;
ALTER TABLE deliveries DROP COLUMN is_before_termination, DROP COLUMN link_issued_by_user_id, DROP COLUMN disputed_at;
