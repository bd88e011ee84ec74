.shell {
  display: flex;
  min-height: 100vh;
}
.shell > main {
  flex: 1;
  min-width: 0;
}
.shell > main > .notice {
  border-radius: 0;
}
.sidebar {
  position: sticky;
  top: 0;
  flex: none;
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 252px;
  height: 100vh;
  overflow-y: auto;
  padding: 20px 16px;
  border-right: 1px solid var(--divider);
  background: var(--surface);
}
.sidebar select {
  width: 100%;
  padding-inline: 8px;
  font-size: 14px;
  text-overflow: ellipsis;
}
.sidebar-links {
  display: flex;
  flex-direction: column;
  gap: 2px;
}
.sidebar-links:last-child {
  margin-top: auto;
}
.sidebar-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 42px;
  padding: 0 12px;
  border: none;
  border-radius: 8px;
  background: none;
  color: var(--muted-text);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.sidebar-link:hover {
  background: var(--background);
}
.sidebar-link.active {
  background: var(--accent-surface);
  color: var(--on-accent-surface);
}
.sidebar-link select {
  padding: 0;
  margin-left: -4px;
  border: none;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.sidebar-link option {
  background: var(--surface);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 20px;
  font-weight: 700;
}
.brand svg {
  width: 36px;
  border-radius: 22%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.entry-card {
  width: min(420px, 92vw);
  margin: 12vh auto 24px;
  gap: 20px;
  padding: 32px;
}

@media (width < 760px) {
  .shell {
    flex-direction: column;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    align-items: end;
    gap: 6px 16px;
    width: auto;
    height: auto;
    padding: 8px 16px 4px;
    border-right: none;
  }
  .sidebar .field {
    flex: 1;
    min-width: 0;
  }
  .sidebar-links {
    flex-basis: 100%;
    flex-flow: row wrap;
  }
  .sidebar-link {
    padding: 0 7px;
    font-size: 14px;
  }
  .sidebar-link .lucide {
    display: none;
  }
}
