body {
  max-width: 42rem;
  margin-inline: auto;
  padding: 8px 16px 48px;
  line-height: 1.55;
}
header {
  display: flex;
  justify-content: space-between;
  color: var(--accent);
  line-height: var(--touch-target);
}
h1 {
  margin-block: 16px 8px;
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
  color: inherit;
  font-size: inherit;
}
p,
dd {
  color: var(--muted);
}
a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: underline;
}
