* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 -apple-system,
    "Segoe UI",
    Roboto,
    system-ui,
    sans-serif;
  print-color-adjust: exact;
}
h1,
h2,
h3,
p,
figure,
dl,
dd {
  margin: 0;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
  font-weight: 650;
  line-height: 1.25;
}
h2 {
  font-size: 17px;
  font-weight: 650;
}
h3 {
  font-size: 15px;
  font-weight: 650;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
.lucide {
  flex: none;
  width: 18px;
  height: 18px;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1440px;
  margin: 0 auto;
  padding: 24px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  padding: 20px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(2 6 23 / 16%);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.muted {
  color: var(--muted-text);
}
.error-text {
  color: var(--error);
}
/* Text that a user typed, with its line breaks. */
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.nowrap {
  white-space: nowrap;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.table-card {
  position: relative;
  padding: 0;
  overflow-x: auto;
}
.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
}
.table th,
.table td {
  padding: 10px 12px;
  text-align: left;
}
.table thead th {
  color: var(--muted-text);
  font-weight: 600;
  white-space: nowrap;
}
.table tbody tr {
  border-top: 1px solid var(--divider);
}
.table tbody tr:hover {
  background: var(--background);
}
.table a {
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: anywhere;
}
.table a:hover {
  text-decoration: underline;
}
.table .number {
  text-align: right;
  font-variant-numeric: tabular-nums;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  max-width: 480px;
  margin: 0 auto;
  padding: 64px 24px;
  text-align: center;
}
.empty-state > .lucide {
  width: 64px;
  height: 64px;
  padding: 16px;
  border-radius: 50%;
  background: var(--accent-surface);
  color: var(--on-accent-surface);
}

@media (width < 760px) {
  .page {
    padding: 16px;
  }
}

@media print {
  body {
    background: none;
  }
  .page {
    padding: 0;
  }
  .card {
    border: 1px solid var(--divider);
    box-shadow: none;
  }
  .no-print {
    display: none !important;
  }
}
