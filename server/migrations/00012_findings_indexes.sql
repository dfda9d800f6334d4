-- +goose Up
-- Each index covers the count of one kind of compliance finding, which otherwise reads every line.
ALTER TABLE delivery_lines
  ADD KEY delivery_lines_closed (company_id, closed_at, due_replace_date, employee_id),
  ADD KEY delivery_lines_certificate (company_id, certificate_no, delivered_at, state, employee_id);

-- +goose Down
ALTER TABLE delivery_lines DROP KEY delivery_lines_closed, DROP KEY delivery_lines_certificate;
