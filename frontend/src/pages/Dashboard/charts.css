.texture path {
  stroke: var(--surface);
}
.swatch {
  flex: none;
  width: 14px;
  height: 14px;
}
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  font-size: 13px;
}
.legend li {
  display: flex;
  align-items: center;
  gap: 6px;
  max-width: 280px;
}
.mark {
  cursor: pointer;
}
.mark:hover {
  opacity: 0.75;
}

.mark-line {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-inline: -6px;
}
.mark-line > div {
  display: flex;
  align-items: center;
  gap: 4px;
  min-width: 0;
}
.mark-label,
.mark-figures,
.drill-button,
.breadcrumbs button {
  min-height: 28px;
  padding: 0 6px;
  border: none;
  border-radius: 6px;
  background: none;
  font-size: 14px;
  white-space: nowrap;
}
.mark-label,
.mark-figures,
.drill-button {
  display: inline-flex;
  align-items: center;
}
:is(
    .mark-label,
    .mark-figures,
    .drill-button,
    .breadcrumbs button
  ):enabled:hover {
  background: var(--muted-surface);
  cursor: pointer;
}
.mark-label {
  gap: 8px;
  min-width: 28px;
}
.mark-label[aria-pressed="true"] {
  background: var(--accent-surface);
  color: var(--on-accent-surface);
}
.mark-figures {
  font-variant-numeric: tabular-nums;
}
.mark-figures:enabled b {
  color: var(--accent);
}
.mark-figures:disabled b {
  color: var(--muted-text);
  font-weight: 400;
}
.percentage {
  min-width: 64px;
  color: var(--muted-text);
  text-align: right;
}
.drill-button {
  color: var(--muted-text);
  font-size: 12px;
}
:is(.mark-line, .breadcrumbs) .lucide {
  width: 14px;
  height: 14px;
}
.row.breadcrumbs {
  gap: 0;
  margin: -4px -6px;
}
.breadcrumbs button {
  max-width: 260px;
  color: var(--accent);
}
.breadcrumbs button[aria-current="true"] {
  color: var(--text);
  font-weight: 600;
}

.donut-chart {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 12px 24px;
}
.donut-chart ul {
  flex: 1 1 200px;
  min-width: 0;
}
.donut {
  display: grid;
  place-items: center;
}
.donut > * {
  grid-area: 1 / 1;
}
.donut p {
  display: grid;
  line-height: 1.2;
  text-align: center;
  pointer-events: none;
}
.donut b {
  font-size: 22px;
}

.bars {
  display: flex;
  flex-direction: column;
  gap: 6px;
}
[data-chart="age"] .bars {
  flex: 1;
  justify-content: space-around;
}
.bars li {
  break-inside: avoid;
}
.bar {
  display: block;
  width: 100%;
  height: 14px;
  border-radius: 3px;
  background: var(--background);
}

.columns {
  display: block;
  width: 100%;
}
.columns text {
  fill: var(--muted-text);
}
.grid-lines {
  stroke: var(--divider);
}
.slot {
  fill: var(--accent);
  fill-opacity: 0;
  outline-offset: -2px;
}
.slot[aria-disabled="false"] {
  cursor: pointer;
}
.slot:not(:focus-visible),
.mark {
  outline: none;
}
g:hover > .slot {
  fill-opacity: 0.1;
}

.chart-table .table :is(th, td) {
  padding: 4px;
}
.chart-table .table thead th {
  position: sticky;
  top: 0;
  padding-right: 10px;
  background: var(--surface);
  white-space: normal;
}
.chart-table tbody th {
  min-width: 110px;
  font-weight: 400;
  overflow-wrap: anywhere;
}
.chart-table .mark-figures {
  flex-wrap: wrap;
  justify-content: end;
}
@media screen {
  .chart-table {
    max-height: 480px;
    overflow: auto;
  }
}

.chart-tooltip {
  position: fixed;
  z-index: 10;
  display: flex;
  flex-direction: column;
  width: max-content;
  max-width: min(340px, 48vw);
  padding: 6px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--surface);
  box-shadow: 0 8px 24px rgb(2 6 23 / 24%);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
  pointer-events: none;
}
.chart-tooltip > :is(strong, small) {
  padding: 3px 6px;
}
.tooltip-line {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 2px 6px;
  border-radius: 4px;
}
.tooltip-line.active {
  background: var(--muted-surface);
}
.tooltip-line b {
  margin-left: auto;
  padding-left: 12px;
}
