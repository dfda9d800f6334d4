-- +goose Up
-- One row per issued PDF. It has no foreign key, because checking one would wait for the company's
-- lock and then delay the company's writes.
CREATE TABLE report_verifications (
  code CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  company_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The name as printed in the PDF.
  company_name VARCHAR(200) NOT NULL,
  file_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  head_sequence BIGINT NOT NULL,
  head_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  issued_at DATETIME(3) NOT NULL,
  PRIMARY KEY (company_id, code),
  -- A visit knows only the code, whose 128 random bits need no constraint to be unique.
  KEY report_verifications_code (code)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- +goose Down
DROP TABLE report_verifications;
