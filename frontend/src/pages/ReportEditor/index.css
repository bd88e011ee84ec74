.report-editor {
  max-width: 1040px;
  margin: 0 auto;
}
.report-title {
  font-size: 18px;
  font-weight: 600;
}

.save-status {
  position: sticky;
  top: 0;
  z-index: 1;
  display: grid;
  gap: 8px;
  margin: -8px -4px;
  padding: 8px 4px;
  background: var(--background);
}
.save-status .saved {
  color: var(--success);
}
.save-status .retrying,
.save-status .refused {
  color: var(--error);
  font-weight: 600;
}

.rich-text-toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
}
.rich-text-toolbar > .text {
  margin-left: auto;
}
.rich-text-toolbar .button[aria-pressed="true"] {
  background: var(--accent-surface);
  color: var(--on-accent-surface);
}
.rich-text {
  min-height: 120px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
}
.rich-text :is(p, h1, h2, ol, ul) {
  margin: 0 0 8px;
}
.rich-text h1 {
  font-size: 19px;
}
.rich-text h2 {
  color: var(--accent);
  font-size: 15px;
}

.library-texts {
  height: min(400px, 55vh);
  overflow-y: auto;
}
.library-texts button {
  display: grid;
  width: 100%;
  padding: 10px 8px;
  border: none;
  border-bottom: 1px solid var(--divider);
  outline-offset: -2px;
  background: none;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.library-texts button:hover {
  background: var(--background);
}

.omitted-notes {
  padding: 0 12px;
  border-radius: 8px;
  background: var(--background);
}
.omitted-notes summary {
  padding: 10px 0;
  cursor: pointer;
}
.report-stage {
  margin-top: 12px;
  color: var(--accent);
}
.report-note {
  display: grid;
  gap: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--divider);
}
.report-note header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}
.report-note header > .row {
  flex: 1 1 280px;
}
.report-note header .button {
  vertical-align: middle;
}
.report-note h4 {
  margin: 0;
  overflow-wrap: anywhere;
}
.photo-choice {
  align-self: flex-end;
  display: grid;
  gap: 6px;
  font-size: 13px;
  cursor: pointer;
}
.photo-choice:not(:has(:checked)) .photo {
  opacity: 0.35;
}

.pdf-frame {
  width: 100%;
  height: calc(100vh - 190px);
  border: none;
  border-radius: 8px;
}
.dialog:has(.pdf-frame) {
  width: min(1000px, 96vw);
}
