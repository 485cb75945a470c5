// A browser submits one form, and discards the text of all others. So ask before a button or link would.

/**
 * Cancels `event` unless the maintainer agrees to lose each edited field outside `submittedForm`.
 * @param {Event} event
 * @param {HTMLFormElement | null} submittedForm
 */
function confirmUnsavedInput(event, submittedForm) {
  for (const input of document.querySelectorAll('input[data-saved]')) {
    if (input.form === submittedForm || input.value.trim() === input.dataset.saved) continue;
    const change = input.value.trim() ? `typed “${input.value}” in` : 'emptied';
    const label = input.labels[0].textContent;
    if (confirm(`You ${change} “${label}”. Discard that and continue?`)) continue;
    event.preventDefault();
    input.closest('details')?.setAttribute('open', '');
    input.focus();
    return;
  }
}

document.addEventListener('submit', (event) => confirmUnsavedInput(event, event.target));
document.addEventListener('click', (event) => {
  const opensNewTab = event.ctrlKey || event.metaKey || event.shiftKey;
  if (event.target.closest('a[href^="/"]') && !opensNewTab) confirmUnsavedInput(event, null);
});
