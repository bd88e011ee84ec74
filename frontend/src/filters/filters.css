.filter-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.filter-bar > input {
  flex: 0 1 200px;
}
.filter-menu {
  position: relative;
  outline: none;
}
.filter-menu > .button {
  max-width: 260px;
}
.filter-menu .filter-options {
  position: absolute;
  z-index: 5;
  top: calc(100% + 4px);
  display: block;
  width: max-content;
  min-width: 200px;
  max-width: min(380px, 50vw + 24px);
  max-height: 360px;
  overflow-y: auto;
  padding: 4px;
  border: 1px solid var(--divider);
  box-shadow: 0 8px 24px rgb(2 6 23 / 20%);
}
.filter-options label {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 12px;
  border-radius: 6px;
  cursor: pointer;
}
.filter-options label:hover {
  background: var(--background);
}
.filter-options[data-opens-leftward="true"] {
  right: 0;
}
