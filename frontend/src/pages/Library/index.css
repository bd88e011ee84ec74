.library {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
.library-toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.library-toolbar > .row {
  margin-right: 8px;
}
.library-toolbar input {
  flex: 1 1 200px;
}
.library-toolbar select {
  max-width: 220px;
}
.library-count {
  font-weight: 400;
}
.library mark {
  border-radius: 2px;
  background: var(--warning-surface);
  color: var(--warning);
  font-weight: 700;
}
.library-code {
  color: var(--accent);
  font-size: 14px;
  font-weight: 600;
}
.library-tag {
  padding: 2px 8px;
  border-radius: 4px;
  background: var(--muted-surface);
  font-size: 13px;
  overflow-wrap: anywhere;
}
.library ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.card.library-list {
  gap: 0;
  padding: 0;
  overflow-y: auto;
}
.library-list li + li {
  border-top: 1px solid var(--divider);
}
.library-list a {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 12px 20px;
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}
.library-list a:hover {
  background: var(--background);
}
.library-list a.active {
  background: var(--background);
  box-shadow: inset 4px 0 var(--accent);
}

.card.library-pane {
  gap: 16px;
}
.library-pane section,
.library-pane ul {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 6px;
}
.library-pane a {
  overflow-wrap: anywhere;
}
.library-pane select {
  width: 100%;
}
.library-attachment {
  display: grid;
  grid-template-columns: auto auto max-content;
  align-items: center;
  justify-content: start;
  gap: 8px;
}
.library-field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}
.library-entry {
  display: inline-flex;
  align-items: center;
  padding-left: 12px;
  border-radius: 8px;
  background: var(--accent-surface);
  color: var(--on-accent-surface);
  font-size: 14px;
  overflow-wrap: anywhere;
}
.library-entry .button,
.library-pane-header .button {
  flex: none;
}
.library-tag-input {
  flex: 1 1 220px;
}
.library-pane-header {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 12px;
}
.library-pane-header h2 {
  font-size: 20px;
}
.library-form-footer {
  position: sticky;
  bottom: 0;
  margin: 0 -20px -20px;
  padding: 12px 20px;
  border-top: 1px solid var(--divider);
  border-radius: 0 0 12px 12px;
  background: var(--surface);
}

@media (width < 1100px) {
  .library-toolbar:has(+ .library .library-pane),
  .library:has(.library-pane) > :not(.library-pane) {
    display: none;
  }
}
@media (width >= 1100px) {
  .library:has(.library-pane) {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  }
  .library-list {
    position: sticky;
    top: 24px;
    max-height: calc(100vh - 176px);
  }
}
