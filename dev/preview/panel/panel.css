:root {
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

body {
  margin: 0;
  background: light-dark(#e4e7ef, #14171f);
}

#root {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

iframe {
  position: sticky;
  top: 16px;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #05070c;
  border-radius: 36px;
}

aside {
  flex: 0 1 700px;
  columns: 320px;
  column-gap: 12px;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px;
  border-radius: 8px;
  background: light-dark(#ffffff, #222733);
  break-inside: avoid;
  overflow-wrap: anywhere;
}

h2,
p {
  margin: 0;
  font-size: inherit;
}

p {
  color: light-dark(#596377, #a5b0c8);
}

label,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

form {
  display: grid;
  gap: 6px;
}

button,
input,
select {
  padding: 4px 8px;
  font: inherit;
}

input:not([type='checkbox']),
select {
  box-sizing: border-box;
  width: 60%;
  flex: none;
}

button,
summary {
  cursor: pointer;
}

section > button {
  text-align: left;
}
