:root {
  --accent: #1c6ca9;
  --border: #d9e0e7;
  --secondary-text: #5b6470;
  background: #eef2f6;
  color: #111827;
  font:
    14px/20px Inter-Regular,
    sans-serif;
  font-synthesis: none;
}

body {
  margin: 0;
}
main {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
  padding: 10px;
  overflow: clip;
  border-radius: 44px;
  background: #10161d;
  box-shadow: 0 24px 48px rgb(16 22 29 / 25%);
}
iframe {
  display: block;
  border: 0;
  border-radius: 40px;
  transform-origin: top left;
}

aside {
  flex: 0 1 620px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
}
h1 {
  flex: 1;
  margin: 0;
  font: 20px Inter-Bold;
}
h2 {
  margin: 0 0 4px;
  color: var(--secondary-text);
  font: 12px/20px Inter-SemiBold;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
p,
small,
summary {
  margin: 6px 0;
  color: var(--secondary-text);
  font-size: 13px;
  overflow-wrap: anywhere;
}
b {
  font-family: Inter-SemiBold;
}
summary {
  cursor: pointer;
}
details p {
  white-space: pre-line;
}
.intro {
  margin: 10px 0 14px;
  font-size: 14px;
}

.cards {
  columns: 290px;
  column-gap: 12px;
}
section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: white;
  break-inside: avoid;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 38px;
}
.row img {
  flex: none;
  width: 64px;
  height: 64px;
  margin: 4px 0;
  border-radius: 8px;
  object-fit: cover;
}
.capitalized {
  text-transform: capitalize;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 4px;
}

button,
select,
.button {
  padding: 5px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: white;
  color: inherit;
  font: 13px/18px Inter-Medium;
  cursor: pointer;
}
button:hover,
.button:is(:hover, :focus-within) {
  border-color: var(--accent);
}
button:active {
  background: #acd3f1;
}
.button input {
  position: absolute;
  width: 0;
  opacity: 0;
}
.copy {
  position: relative;
  flex: none;
  border-color: transparent;
  background: #e8f4fd;
  color: var(--accent);
  cursor: copy;
}
.copy[data-status]::after {
  content: attr(data-status);
  position: absolute;
  inset: -14px 0 auto auto;
  padding: 0 6px;
  border-radius: 6px;
  background: var(--accent);
  color: white;
  font-size: 11px;
}

[role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, white 9px, transparent 10px) left / 24px no-repeat #9aa6b2;
  cursor: pointer;
  transition: background 0.15s;
}
[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
