.sort-button {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 28px;
  padding: 0;
  border: none;
  background: none;
  cursor: pointer;
}
.note-title {
  min-width: 220px;
}

@media screen {
  .clamped-cell {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    min-width: 88px;
    overflow: hidden;
  }
}
