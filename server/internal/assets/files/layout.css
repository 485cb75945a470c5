.masthead,
main {
  max-width: 64rem;
  margin-inline: auto;
  padding-inline: 16px;
}
.masthead {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 8px 16px;
  padding-top: 12px;
}
main {
  display: grid;
  gap: 16px;
  padding-block: 20px 104px;
}
main.notice {
  max-width: 28rem;
  justify-items: center;
  gap: 24px;
  padding-top: 16vh;
}
.logo {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--touch-target);
  font-size: 1.0625rem;
  font-weight: 700;
  white-space: nowrap;
}
.logo-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.875rem;
}
.account {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 8px;
}
.account span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.search {
  display: flex;
  grid-area: 2 / 1 / auto / -1;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
}
.search:focus-within {
  outline: 2px solid var(--accent);
}
.search button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  border-radius: 999px;
  color: var(--muted);
}
.search input {
  flex: 1;
  height: var(--touch-target);
  padding-right: 16px;
  outline: 0;
}
.tabs {
  position: fixed;
  inset: auto 14px 14px;
  z-index: 1;
  display: flex;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  box-shadow: 0 4px 16px rgb(16 32 30 / 12%);
}
.tabs a {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: 50px;
  border-radius: 999px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.tabs .icon {
  font-size: 1rem;
}
.tabs a:hover,
.tabs [aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}
.tabs .count {
  position: absolute;
  top: -2px;
  left: calc(50% + 6px);
  z-index: 1;
  min-width: 18px;
  padding-inline: 5px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.6875rem;
  line-height: 18px;
}
.columns {
  display: grid;
  align-items: start;
  gap: 16px 24px;
}
.stack {
  display: grid;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.row > form {
  flex: none;
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
}
.grow {
  flex: 1;
}
.label {
  margin: 4px 4px -4px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
}
.actions > * {
  display: flex;
  flex: 1 1 auto;
}
.actions form .button {
  flex: 1;
}
/* Enter presses a form's first button, which is shown last. */
.actions.default-last {
  flex-direction: row-reverse;
  justify-content: flex-start;
}
.heading {
  display: grid;
  gap: 12px;
}
.tabs .wide-only {
  display: none;
}
.pager {
  display: grid;
  grid-template: 'previous position next' / var(--touch-target) auto var(--touch-target);
  align-items: center;
  justify-content: center;
  gap: 16px;
}
.pager span {
  grid-area: position;
}

@media (width >= 48rem) {
  .masthead {
    grid-template-columns: 1fr 24rem 1fr;
    row-gap: 16px;
    padding-top: 20px;
  }
  .search {
    grid-area: auto;
  }
  h1 {
    font-size: 2.125rem;
  }
  main {
    padding-top: 28px;
  }
  .tabs {
    max-width: 36rem;
    margin-inline: auto;
  }
  .heading {
    grid-template-columns: 1fr auto;
    align-items: center;
  }
  .columns {
    grid-template-columns: 1fr 1fr;
  }
  .card .columns {
    column-gap: 48px;
  }
  .actions > * {
    flex: none;
    min-width: 8rem;
  }
}

@media (width >= 66rem) {
  .sections {
    display: grid;
    grid-template-columns: 14.5rem 1fr;
    align-items: start;
    max-width: 80rem;
    margin-inline: auto;
  }
  .masthead,
  .sections main {
    width: 100%;
    max-width: none;
  }
  .masthead {
    grid-column: 1 / -1;
  }
  .tabs {
    position: sticky;
    inset: 16px auto auto;
    flex-direction: column;
    max-height: calc(100vh - 32px);
    margin: 24px 12px 0;
    overflow-y: auto;
    border: 0;
    border-radius: 0;
    background: none;
    box-shadow: none;
  }
  .tabs a,
  .tabs .wide-only {
    display: flex;
    flex: none;
    flex-direction: row;
    justify-content: start;
    gap: 10px;
    padding-inline: 12px;
    border-radius: 12px;
    font-size: 0.9375rem;
  }
  .tabs .narrow-only {
    display: none;
  }
  .tabs hr.wide-only {
    margin-block: 8px;
    border: 0;
    border-top: 1px solid var(--border);
    border-radius: 0;
  }
  .tabs .count {
    position: static;
    margin-left: auto;
    padding-inline: 8px;
    font-size: 0.75rem;
    line-height: 22px;
  }
}
