export const STYLES = `
:root {
  color-scheme: light dark;
  --page: #f8f9fa;
  --card: #ffffff;
  --border: #e3e6ea;
  --outline: #7a818c;
  --text: #1c1e21;
  --secondary: #555c69;
  --accent: #5e1bdb;
  --danger: #b80000;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #090a0f;
    --card: #12131a;
    --border: #242735;
    --text: #ffffff;
    --secondary: #b4b9c0;
    --accent: #b07cff;
    --danger: #ff5c74;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 0 1rem 3rem;
  background: var(--page);
  color: var(--secondary);
  font: 1rem/1.6 system-ui, sans-serif;
  overflow-wrap: anywhere;
}
h1, h2, strong, label, dt { color: var(--text); }
h1 { margin: 1.5rem 0 0.25rem; font-size: 2rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 2.25rem 0 0.5rem; font-size: 1.125rem; }
p, ul { margin: 0.75rem 0; }
ul { padding-left: 1.25rem; }
li + li { margin-top: 0.375rem; }
dt { margin-top: 1rem; font-weight: 600; }
dd { margin: 0; }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
header { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 1.5rem; padding: 1rem 0; }
header a { display: flex; align-items: center; min-height: 44px; font-weight: 600; text-decoration: none; }
nav { display: flex; flex-wrap: wrap; gap: 0 1.25rem; }
nav a[aria-current] { color: var(--text); box-shadow: inset 0 -2px var(--accent); }
footer { margin-top: 3rem; padding-top: 1rem; border-top: 1px solid var(--border); font-size: 0.875rem; }
.brand { gap: 0.625rem; color: var(--text); font-size: 1.25rem; font-weight: 800; }
.card { margin: 1.5rem 0; padding: 0.75rem 1.25rem; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
.error { color: var(--danger); font-weight: 600; }
label { display: block; margin: 0.5rem 0 0.375rem; font-weight: 600; }
input, button { width: 100%; min-height: 48px; padding: 0.5rem 1rem; font: inherit; }
input { border: 1px solid var(--outline); border-radius: 12px; background: var(--page); color: var(--text); }
input[aria-invalid] { border-color: var(--danger); }
button { margin: 1rem 0 0.75rem; border: 0; border-radius: 24px; background: #8a3ffc; color: #ffffff; font-weight: 700; cursor: pointer; }
button:active { opacity: 0.8; }
button.destructive { background: #b80000; }
`;
