.shell {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 32px;
  padding: 24px;
  overflow: auto;
  background: #e9e4dc;
  color: #1a1a18;
  font:
    14px system-ui,
    sans-serif;
  accent-color: #9a5b3e;
}
.shell iframe {
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 24px;
  background: #fafaf8;
  box-shadow: 0 12px 40px rgb(58 40 24 / 20%);
}
.shell aside {
  display: grid;
  gap: 10px;
  width: 250px;
}
.shell h1 {
  margin: 0;
  font-size: 20px;
}
.shell h2 {
  margin: 12px 0 0;
  font-size: 14px;
}
.shell label {
  display: flex;
  align-items: center;
  gap: 6px;
}
.shell button,
.shell select {
  padding: 10px;
  border: 1px solid #91918b;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}

/*
 * In a browser the navigator hides a covered screen with display: none. Its list rows then measure
 * zero, so FlashList mounts all of them. A phone keeps the layout, and so does this rule.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
