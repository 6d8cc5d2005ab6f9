.workbench {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: #dce9ef;
  color: #03045e;
  font:
    14px system-ui,
    sans-serif;
}
.workbench iframe,
.workbench aside {
  max-height: calc(100vh - 32px);
  border: 0;
  border-radius: 32px;
  background: #fff;
  box-shadow: 0 12px 40px #0f172a22;
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: 844px;
}
.workbench aside {
  box-sizing: border-box;
  width: 420px;
  padding: 24px;
  overflow: auto;
}
.workbench h1 {
  margin: 0;
  font-size: 20px;
}
.workbench h2 {
  margin: 20px 0 4px;
  color: #64748b;
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.workbench p {
  margin: 0 0 8px;
  color: #475569;
}
.workbench button {
  padding: 8px 10px;
  border: 1px solid #90e0ef;
  border-radius: 12px;
  background: #eafbff;
  color: #075985;
  font: inherit;
  font-size: 12px;
  cursor: pointer;
}
.workbench button:hover {
  background: #caf0f8;
}
.workbench button b {
  display: block;
}
.workbench img {
  width: 64px;
  height: 80px;
  border-radius: 12px;
  object-fit: cover;
}
.workbench .logins {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.workbench .row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
