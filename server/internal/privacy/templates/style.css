:root {
  --canvas: #f2f5f4;
  --surface: #ffffff;
  --text: #10201e;
  --muted: #52635f;
  --accent: #0b4f4a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0c1514;
    --surface: #172422;
    --text: #eef6f4;
    --muted: #9db1ac;
    --accent: #86dcd0;
  }
}
* {
  margin: 0;
}
body {
  max-width: 42rem;
  margin-inline: auto;
  padding: 8px 16px 48px;
  background: var(--canvas);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
header {
  display: flex;
  justify-content: space-between;
  color: var(--accent);
  line-height: 48px;
}
h1 {
  margin-top: 16px;
  font-size: 2rem;
}
h2 {
  font-size: 1.125rem;
}
p + h2 {
  margin-top: 20px;
}
section {
  margin-top: 16px;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
}
dt {
  margin-top: 12px;
  font-weight: 600;
}
p,
dd {
  color: var(--muted);
}
.lead {
  margin-bottom: 24px;
  font-size: 1.125rem;
}
a {
  color: var(--accent);
  font-weight: 600;
}
