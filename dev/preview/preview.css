.desk {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #334155;
  color: #f8fafc;
  font:
    16px system-ui,
    sans-serif;
}
.desk iframe {
  width: 390px;
  height: min(800px, 92vh);
  border: 8px solid #020617;
  border-radius: 28px;
}
.desk label {
  display: flex;
  gap: 8px;
}

#root {
  overflow: clip;
}
