@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(inter-latin.woff2) format('woff2');
}
/* Holds the rupee sign. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(inter-latin-ext.woff2) format('woff2');
  unicode-range: U+100-24F, U+20B9;
}

/* For text in Hindi. */
@font-face {
  font-family: 'Noto Sans Devanagari';
  font-display: swap;
  src: url(noto-sans-devanagari.woff2) format('woff2');
  unicode-range: U+900-97F, U+200C-200D;
}

/* The app's colours. */
:root {
  color-scheme: light dark;
  --canvas: light-dark(#f2f5f4, #0c1514);
  --surface: light-dark(#ffffff, #172422);
  --border: light-dark(#dce4e1, #344744);
  --text: light-dark(#10201e, #eef6f4);
  --muted: light-dark(#52635f, #9db1ac);
  --accent: light-dark(#0b4f4a, #86dcd0);
  --on-accent: light-dark(#ffffff, #06201d);
  --accent-tint: light-dark(#e0eeec, #1c3632);
  --e0: light-dark(#137236, #5be08c);
  --e0-tint: light-dark(#e3f5e9, #12301f);
  --flex: light-dark(#1a56c4, #93b9ff);
  --flex-tint: light-dark(#e5eefd, #16284b);
  --e20: light-dark(#59656d, #aeb8bf);
  --e20-tint: light-dark(#eceff1, #252e33);
  --warning: light-dark(#8a5200, #f3be5e);
  --warning-tint: light-dark(#fdf1dc, #382a10);
  --error: light-dark(#b3261e, #ff8a80);
  --touch-target: 48px;
  /* Keeps a focused control clear of the tab bar. */
  scroll-padding-block: 16px 160px;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  min-width: 0;
}
body {
  background: var(--canvas);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    'Noto Sans Devanagari',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
h3,
.label,
dt,
label {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}
h3 {
  margin-bottom: 8px;
}
ul {
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
h2 a:hover,
.link:hover {
  text-decoration: underline;
}
button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
::placeholder {
  color: var(--muted);
  opacity: 1;
}
blockquote {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--canvas);
  font-size: 0.875rem;
  white-space: pre-line;
  overflow: hidden;
}
code {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--canvas);
  font-size: 0.8125rem;
}
.muted,
.lead {
  color: var(--muted);
  font-size: 0.875rem;
}
.lead {
  max-width: 44rem;
  margin-top: -8px;
}
.name {
  font-weight: 600;
}
.line {
  display: block;
}
.error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}
.caution {
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}
.link {
  color: var(--accent);
  font-weight: 600;
}
.link.small {
  font-size: 0.875rem;
}
.link .icon {
  margin-left: 4px;
  font-size: 0.75rem;
  vertical-align: -2px;
}
.station-id {
  user-select: all;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
