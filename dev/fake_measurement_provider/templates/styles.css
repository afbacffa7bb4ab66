:root { --brand: #134e4a; --text: #1c1917; --text-secondary: #57534e; --border: #e0ddd7; }
* { box-sizing: border-box; margin: 0; }
body { background: #f6f5f1; color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
header { display: flex; align-items: center; gap: 8px; padding: 14px 16px; background: var(--brand); color: white; font-size: 20px; font-weight: 700; }
main { max-width: 560px; margin: auto; padding: 24px 16px; }
h1 { margin-bottom: 4px; font-size: 24px; overflow-wrap: anywhere; }
h2 { margin: 24px 0 -12px; font-size: 16px; }
p, small { color: var(--text-secondary); }
a { color: var(--brand); }
.card { margin: 20px 0 16px; padding: 0; overflow: hidden; border: 1px solid var(--border); border-radius: 10px; background: white; }
.footnote { font-size: 13px; text-align: center; }

form.card { padding: 20px 16px; }
label { font-size: 14px; font-weight: 600; }
input, button { width: 100%; min-height: 50px; border: 1px solid #8c857e; border-radius: 8px; font: inherit; }
input { margin: 6px 0 16px; padding: 0 12px; }
button { margin-top: 10px; border-color: var(--brand); background: var(--brand); color: white; font-weight: 600; }
button:active { opacity: 0.8; }
button.secondary { background: white; color: var(--brand); }
.error { color: #b91c1c; font-size: 14px; }

.primary-material { --material: #fdecc0; }
.secondary-material { --material: #cfeae5; }
.floor-plan svg { display: block; }
.floor-plan path { fill: none; stroke: var(--text-secondary); stroke-width: 0.8; }
.floor-plan text { fill: var(--text-secondary); font-size: 10px; text-anchor: middle; }
.floor-plan .room { fill: var(--material); stroke: var(--text); stroke-width: 3; }
.floor-plan .room-name { fill: var(--text); font-size: 12px; font-weight: 600; }
.floor-plan .opening { stroke: white; stroke-width: 3.6; }

li { display: flex; align-items: center; gap: 12px; padding: 12px 16px; }
li + li { border-top: 1px solid var(--border); }
li small { display: block; font-size: 12px; }
.description { flex: 1; }
.swatch { width: 20px; height: 20px; border: 1px solid #0003; border-radius: 5px; background: var(--material); }
.total { background: var(--brand); color: white; font-weight: 700; }
