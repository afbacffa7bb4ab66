@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --border: #e2e8f0;
  --input-border: #cbd5e1;
  --text: #0f172a;
  --text-secondary: #526077;
  --primary: #2563eb;
  --blueprint: #1d4ed8;
  --link: #1d4ed8;
  --error: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1120;
    --surface: #151e31;
    --border: #283548;
    --input-border: #475569;
    --text: #f1f5f9;
    --text-secondary: #9fb0c7;
    --blueprint: #1e3a8a;
    --link: #93c5fd;
    --error: #fca5a5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.375;
  overflow-wrap: anywhere;
}

header {
  overflow: hidden;
  background-color: var(--blueprint);
  background-image:
    linear-gradient(#ffffff1a 1px, transparent 1px),
    linear-gradient(90deg, #ffffff1a 1px, transparent 1px);
  background-size: 20px 20px;
  color: #ffffff;
}

.brand,
main {
  max-width: 28rem;
  margin: 0 auto;
  padding: 24px;
}

.brand {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 140px;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.floor-plan {
  position: absolute;
  top: 18px;
  left: 54%;
  rotate: -6deg;
  opacity: 0.55;
}

main,
form {
  display: grid;
  gap: 16px;
}

h1 {
  font-size: clamp(1.5rem, 7.5vw, 1.875rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

p {
  color: var(--text-secondary);
}

strong {
  color: var(--text);
  font-weight: 600;
}

.card {
  display: grid;
  gap: 12px;
  margin-top: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  font-size: 0.875rem;
  text-align: center;
}

.card h2 {
  font-size: 1rem;
  font-weight: 600;
}

.code {
  color: var(--text);
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: 0.2em;
  text-indent: 0.2em;
  user-select: all;
}

.stores {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 8px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 12px;
  border: 1px solid var(--primary);
  border-radius: 14px;
  background: var(--primary);
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  border-color: var(--input-border);
  background: var(--surface);
  color: var(--text);
}

.button:active {
  opacity: 0.8;
}

.field {
  display: grid;
  gap: 6px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

label {
  font-size: 0.8125rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font-size: 1rem;
}

input:focus {
  outline: 2px solid var(--link);
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  outline: 2px solid var(--error);
  outline-offset: -1px;
}

.errorlist {
  padding: 0;
  color: var(--error);
  list-style: none;
}
