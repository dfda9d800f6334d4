.verdict {
  display: grid;
  justify-items: center;
  gap: 8px;
  text-align: center;
}
.verdict .badge {
  width: 72px;
  height: 72px;
  margin-bottom: 4px;
}
.verdict .icon {
  width: 36px;
  height: 36px;
}
dl {
  margin: 24px 0;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
dl div {
  padding: 12px 0;
}
dl div + div {
  border-top: 1px solid var(--border);
}
code {
  font:
    0.875rem/1.25rem ui-monospace,
    monospace;
  user-select: all;
}
h2 {
  margin: 16px 0 4px;
  font-size: 1rem;
}
