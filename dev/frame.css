#root:has(.device) {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #010409;
}

.controls {
  display: grid;
  gap: 14px;
  width: 180px;
  font-size: 14px;
}

.controls h1 {
  margin: 0;
  font-size: 18px;
}

.controls p {
  margin: 0;
  color: #9da7b3;
}

.controls button,
.controls select {
  padding: 8px;
  border: 1px solid #30363d;
  border-radius: 8px;
  background: #21262d;
  font: inherit;
}

.device {
  flex: none;
  overflow: hidden;
  border: 8px solid #21262d;
  border-radius: 32px;
  background: #0d1117;
}

.status-bar {
  padding: 0 24px;
  font-size: 14px;
  font-weight: 600;
  line-height: 32px;
}

.device iframe {
  display: block;
  border: 0;
}
