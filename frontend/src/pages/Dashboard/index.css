.dashboard {
  page: dashboard;
}
.dashboard small {
  font-size: 13px;
}
.dashboard ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
/* A long filter description wraps instead of pushing the buttons down. */
.dashboard .page-header > :first-child {
  flex: 1 1 320px;
}

.headlines {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.headlines .headline {
  flex: 1 1 124px;
  gap: 0;
  padding: 14px 20px 16px;
  text-align: left;
}
.headline:enabled:hover {
  box-shadow: 0 0 0 2px var(--accent);
  cursor: pointer;
}
.headline b {
  font-size: 32px;
  line-height: 1.25;
}
.headline strong {
  font-size: 14px;
  font-weight: 600;
}

.chart-grid {
  container-type: inline-size;
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 16px;
}
.chart-card {
  position: relative;
  grid-column: span 6;
  break-inside: avoid;
}
@container (width >= 640px) {
  .chart-card:not(
    [data-chart="raised"],
    [data-chart="backlog"],
    [data-chart="age"]
  ) {
    grid-column: span 3;
  }
}
@container (width >= 900px) {
  .chart-card:is(
    [data-chart="severity"],
    [data-chart="status"],
    [data-chart="age"]
  ) {
    grid-column: span 2;
  }
}
.chart-card > header {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  gap: 8px 16px;
  padding-right: 76px;
}
.chart-actions {
  position: absolute;
  top: 16px;
  right: 10px;
  display: flex;
}
.chart-card .chart-empty {
  margin: auto;
  padding: 32px 0;
  text-align: center;
}
.chart-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: -8px;
}

.segmented {
  display: inline-flex;
  padding: 2px;
  border-radius: 8px;
  background: var(--muted-surface);
}
.segmented button {
  min-height: 28px;
  padding: 0 10px;
  border: none;
  border-radius: 6px;
  background: none;
  color: var(--muted-text);
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}
.filter-bar .segmented button {
  min-height: 36px;
}
.segmented button:hover {
  color: var(--text);
}
.segmented button[aria-pressed="true"] {
  background: var(--surface);
  color: var(--accent);
  box-shadow: 0 1px 2px rgb(2 6 23 / 24%);
}

.selection-bar {
  position: sticky;
  bottom: 16px;
  align-self: center;
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: 100%;
  padding: 8px 8px 8px 20px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 8px 24px rgb(2 6 23 / 28%);
}

@media screen {
  .headline {
    border: none;
  }
}

/* Gives a portrait sheet the desktop layout, in about two pages. */
@media print {
  .dashboard {
    zoom: 0.75;
  }
}
@page dashboard {
  margin: 10mm;
}
