@font-face {
  font-family: Inter;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
body {
  margin: 0;
  background: #dfe5ef;
  color: #1d283a;
  font:
    14px/1.5 Inter,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 20px;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 8px solid #11141d;
  border-radius: 28px;
}
aside {
  display: grid;
  gap: 12px;
  width: 320px;
  padding: 24px;
  border-radius: 12px;
  background: white;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 20px;
}
h2 {
  margin-top: 8px;
  font-size: 14px;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
}
select,
button {
  min-width: 150px;
  padding: 8px 12px;
  border: 1px solid #8593a6;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
output {
  padding: 12px;
  border-radius: 8px;
  background: #e6eefd;
  white-space: pre-line;
}
