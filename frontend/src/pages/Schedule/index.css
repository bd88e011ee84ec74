.schedule-table tbody th {
  overflow-wrap: anywhere;
  min-width: 240px;
}
.schedule-table td {
  width: 16%;
  white-space: nowrap;
}
.schedule-stage th {
  font-weight: 650;
}
.schedule-stage td {
  color: var(--muted-text);
}
.schedule-activity th {
  font-weight: 400;
}
.stage-toggle {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
  margin-left: -22px;
  padding: 0;
  border: none;
  background: none;
  text-align: left;
  cursor: pointer;
}

.import-summary > * {
  padding-block: 10px;
  border-top: 1px solid var(--divider);
}
.import-summary summary {
  font-weight: 650;
  cursor: pointer;
}
.import-summary p {
  padding-left: 16px;
}
.import-summary ul {
  margin: 4px 0 0;
  overflow-wrap: anywhere;
}
