-- +goose Up
-- owner_id is the document or employee that owns the rows of an entry. Verification reads all
-- entries of a range of owners through it.
ALTER TABLE audit_entries
  ADD COLUMN owner_id VARCHAR(36) CHARACTER SET ascii COLLATE ascii_bin AS (
    IF(row_hashes <> '[]' AND JSON_VALID(payload),
      IF(entity = 'document', RTRIM(entity_id) COLLATE ascii_bin,
        CONVERT(JSON_UNQUOTE(JSON_EXTRACT(payload, '$.employeeId')) USING ascii)), NULL)) STORED,
  ADD KEY audit_entries_owner (company_id, owner_id, entity),
  ADD KEY audit_entries_entity (company_id, entity, sequence),
  ADD KEY audit_entries_author (company_id, user_id, sequence);

-- +goose Down
ALTER TABLE audit_entries
  DROP KEY audit_entries_author, DROP KEY audit_entries_entity, DROP KEY audit_entries_owner, DROP COLUMN owner_id;
