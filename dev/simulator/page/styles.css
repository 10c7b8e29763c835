:root {
  color-scheme: light dark;
  --background: light-dark(#e8edf4, #0b1220);
  --card: light-dark(#ffffff, #1e293b);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#64748b, #94a3b8);
  --border: light-dark(#e2e8f0, #334155);
  --primary: light-dark(#1d4ed8, #60a5fa);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
}
main {
  display: flex;
  align-items: flex-start;
  gap: 24px;
  max-width: 1500px;
  margin: auto;
  padding: 16px 24px;
}
h1 {
  margin-right: auto;
  font-size: 22px;
  line-height: 32px;
}
h2 {
  font-size: 16px;
  line-height: 24px;
}
h3 {
  font-size: 14px;
}
a {
  color: var(--primary);
  font-weight: 600;
}
code {
  overflow-wrap: anywhere;
  user-select: all;
}
dl {
  flex: 1 1 220px;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 2px 0;
}
dt {
  flex-shrink: 0;
}
dt,
.muted {
  color: var(--muted);
}

.phone {
  position: sticky;
  top: 16px;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #020617;
  border-radius: 36px;
  outline: 1px solid var(--border);
}
.panels {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
  min-width: 0;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 20px;
  width: 100%;
}
.column {
  display: grid;
  flex: 2 1 280px;
  gap: 16px;
}
.column + .column {
  flex: 3 1 380px;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
.item {
  display: grid;
  gap: 6px;
  padding: 10px 0 2px;
  border-top: 1px solid var(--border);
}
.row,
.pairing {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.pairing {
  gap: 16px;
}
.pill {
  padding: 0 8px;
  border-radius: 10px;
  background: #dbeafe;
  color: #1d4ed8;
  font-size: 12px;
}
.notice {
  width: 100%;
  padding: 10px 16px;
  border-radius: 12px;
  background: #fed7aa;
  color: #9a3412;
  overflow-wrap: anywhere;
}
.inbox {
  max-height: 420px;
  overflow-y: auto;
}
.mail-text {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.sign-in-code {
  font-size: 24px;
  line-height: 32px;
  font-weight: 700;
  letter-spacing: 2px;
}

button,
.file-button {
  position: relative;
  padding: 5px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
button:hover,
.file-button:hover,
.file-button:focus-within {
  border-color: var(--primary);
}
button:active {
  background: var(--border);
}
.file-button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

/* On a narrow screen the app fills it, and the panels follow below. */
@media (max-width: 800px) {
  main {
    display: block;
    padding: 0;
  }
  .phone {
    position: static;
    display: block;
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  .panels {
    padding: 16px;
  }
}
