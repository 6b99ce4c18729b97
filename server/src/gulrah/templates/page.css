:root {
  --brand: #c81e78;
  --brand-dark: #a81563;
  --ink: #26142b;
  --ink-secondary: #655a6b;
  --page: #f8f6f9;
  --field: #f0ecf2;
  --border: #e3dce7;
  --danger: #d42a1c;
  --success: #0b7f50;
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--page);
  color: var(--ink);
  font: 1rem/1.4 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
:lang(ur) { font-family: "Noto Naskh Arabic", system-ui, sans-serif; line-height: 1.7; }
.column { display: grid; gap: 12px; margin: auto; max-width: 560px; padding: 20px; }
header { background: var(--ink); border-radius: 0 0 24px 24px; color: #fff; }
header .column { gap: 4px; padding-block: 8px 24px; }
header.danger { background: var(--danger); }
header.success { background: var(--success); }
h1 { font-size: 2rem; font-weight: 500; line-height: 1.25; }
.masthead { align-items: center; display: flex; justify-content: space-between; }
.masthead a { align-content: center; color: inherit; min-height: 48px; padding-inline-start: 16px; }
.brand { font-size: 1.125rem; font-weight: 500; }
.card { background: #fff; border: 1px solid var(--border); border-radius: 12px; padding: 0 16px; }
.card > div { padding: 12px 0; }
.card > div + div { border-top: 1px solid var(--border); }
dt, .secondary { color: var(--ink-secondary); font-size: 0.875rem; }
.emphasis { font-size: 1.125rem; font-weight: 500; }
/* Styling the first letter of an Urdu word would detach it from the rest. */
.emphasis:lang(en)::first-letter { text-transform: uppercase; }
form { display: grid; gap: 12px; }
label { font-size: 0.875rem; font-weight: 500; margin-bottom: -4px; }
input, .button { border: 0; border-radius: 8px; font: inherit; min-height: 52px; padding: 12px 16px; width: 100%; }
input { background: #fff; border: 1px solid var(--ink-secondary); color: inherit; }
.button {
  align-content: center;
  background: var(--field);
  color: var(--ink);
  cursor: pointer;
  display: block;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
}
.button:active { opacity: 0.8; }
.button.primary { background: var(--brand); color: #fff; }
.button.danger { background: var(--danger); color: #fff; }
.button.plain { background: none; color: var(--brand-dark); }
.card .button { margin-top: 8px; }
.button-row { display: grid; gap: 12px; grid-template-columns: 1fr 1fr; }
.notice { border-radius: 8px; padding: 12px 16px; }
.notice.success { background: #e6f6ee; color: #075236; }
.notice.error { background: #fdeae7; color: #8c1a10; }
