button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
input,
select,
textarea {
  min-width: 0;
  min-height: 40px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
}
input[type="checkbox"],
input[type="radio"] {
  flex: none;
  width: 18px;
  height: 18px;
  min-height: 0;
  margin: 0;
  accent-color: var(--accent);
}
::placeholder {
  color: var(--muted-text);
}
[aria-invalid="true"] {
  border-color: var(--error);
}
textarea {
  resize: vertical;
}
progress {
  accent-color: var(--accent);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field label {
  font-size: 14px;
  font-weight: 600;
}
.field p {
  font-size: 13px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 40px;
  padding: 0 14px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  background: var(--muted-surface);
}
.button:disabled {
  opacity: 0.5;
  cursor: default;
}
.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}
.button.danger {
  border-color: transparent;
  background: var(--error);
  color: var(--on-accent);
}
.button.primary:hover,
.button.danger:hover {
  filter: brightness(1.1);
}
.button.selected {
  border-color: var(--accent);
  background: var(--accent-surface);
  color: var(--on-accent-surface);
}
.button.text,
.button.icon {
  border-color: transparent;
  background: none;
}
.button.text {
  color: var(--accent);
}
.button.icon {
  width: 40px;
  padding: 0;
  color: var(--muted-text);
}
.button.text:hover,
.button.icon:hover {
  background: var(--muted-surface);
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px 14px;
  border-radius: 8px;
}
.notice.info {
  background: var(--accent-surface);
  color: var(--on-accent-surface);
}
.notice.warning {
  background: var(--warning-surface);
  color: var(--warning);
}
.notice.error {
  background: var(--error-surface);
  color: var(--error);
}

.dialog {
  width: min(560px, 92vw);
  padding: 20px 24px 24px;
  border: none;
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
}
.dialog::backdrop {
  background: rgb(2 6 23 / 60%);
}
.dialog-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
}

.severity-chip {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 4px;
  font-size: 12px;
  font-weight: 700;
}
.status-label {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  vertical-align: middle;
  white-space: nowrap;
}
.photo {
  display: block;
  max-width: 100%;
  height: auto;
  border-radius: 8px;
  background: var(--muted-surface);
}
