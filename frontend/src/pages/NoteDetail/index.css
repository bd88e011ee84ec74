.note-detail {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  align-items: start;
  gap: 16px;
}
.note-photo-cards,
.note-photos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 16px;
}
.note-photos figure {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 6px;
}
.note-photos a {
  max-width: 100%;
}
.note-facts {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 10px 16px;
}
.note-facts dt {
  color: var(--muted-text);
}
.note-entries {
  display: flex;
  flex-direction: column;
  gap: 12px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.note-entries li {
  padding-left: 12px;
  border-left: 2px solid var(--divider);
}

@media (width < 1100px) {
  .note-detail {
    grid-template-columns: minmax(0, 1fr);
  }
}
