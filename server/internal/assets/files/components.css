.card {
  display: grid;
  gap: 16px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.list {
  gap: 0;
  padding-block: 4px;
}
.list > li {
  padding-block: 12px;
}
.list > li + li {
  border-top: 1px solid var(--border);
}
.menu a {
  gap: 12px;
  min-height: var(--touch-target);
}
.menu .icon {
  color: var(--accent);
}
.empty {
  justify-items: center;
  gap: 12px;
  padding: 32px 24px;
  text-align: center;
}
.empty > .icon {
  width: 56px;
  height: 56px;
  padding: 14px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
}
.empty h1 {
  font-size: 1.375rem;
}
.empty p {
  max-width: 26rem;
  color: var(--muted);
}
.facts {
  display: grid;
  gap: 12px;
}
.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 12px 12px 16px;
  border-radius: 16px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.875rem;
}
.banner p {
  flex: 1;
}
.banner form {
  flex: none;
}
.banner .button {
  background: var(--surface);
}
.button,
.round {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  min-height: var(--touch-target);
  color: var(--accent);
}
.button {
  gap: 6px;
  padding: 8px 16px;
  border-radius: 12px;
  background: var(--accent-tint);
  font-size: 0.9375rem;
  font-weight: 600;
}
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.button.danger {
  background: none;
  box-shadow: inset 0 0 0 1px var(--border);
  color: var(--error);
}
.round {
  width: var(--touch-target);
  border-radius: 50%;
  background: var(--surface);
}
:is(.button, .round, .chips a):hover {
  filter: brightness(0.95);
}
:is(.button, .round, .chips a, .tabs a, .menu a, summary):active {
  opacity: 0.7;
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-width: 3.25rem;
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
  vertical-align: middle;
  white-space: nowrap;
}
.badge .icon {
  font-size: 0.6875rem;
}
.badge.product {
  display: inline-block;
  max-width: 9rem;
  overflow: hidden;
  text-align: center;
  text-overflow: ellipsis;
}
.grade-E0 {
  background: var(--e0-tint);
  color: var(--e0);
}
.grade-E85,
.grade-E100 {
  background: var(--flex-tint);
  color: var(--flex);
}
.grade-E20 {
  background: var(--e20-tint);
  color: var(--e20);
}
.warning,
.outcome-partial,
.outcome-blocked,
.outcome-failed {
  background: var(--warning-tint);
  color: var(--warning);
}
.count {
  flex: none;
  min-width: 24px;
  padding-inline: 8px;
  border-radius: 999px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 24px;
  text-align: center;
}
.price {
  flex: none;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}
.price.muted,
.price .muted {
  font-weight: 400;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--touch-target);
  padding-inline: 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 600;
}
.chips .count {
  margin-right: -4px;
}
.chips [aria-current] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
summary {
  display: block;
}
summary > .line {
  margin-left: 4rem;
}
summary .row {
  min-height: var(--touch-target);
  gap: 12px;
}
summary::-webkit-details-marker {
  display: none;
}
summary .row > .icon {
  color: var(--accent);
  font-size: 0.875rem;
}
summary.quiet {
  width: fit-content;
  margin-bottom: -12px;
  color: var(--muted);
  line-height: var(--touch-target);
}
details form,
.fields {
  display: grid;
  gap: 8px;
}
details form {
  padding-block: 12px 4px;
}
main input {
  flex: 1;
  height: var(--touch-target);
  padding-inline: 12px;
  border: 1px solid var(--muted);
  border-radius: 12px;
}
main input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

/*
 * The second click of a double click can arrive after the next page has loaded, over another row.
 * So a new page's saving buttons ignore clicks for a moment, as does all of a page that follows a form.
 */
form[method='post'] button,
.follows-click {
  animation: ignore-clicks 750ms;
}
@keyframes ignore-clicks {
  from,
  to {
    pointer-events: none;
  }
}
