// Conveniences only: every page works without this file.

for (const button of document.querySelectorAll('[data-copy]')) {
  const source = document.getElementById(button.dataset.copy);
  const result = document.getElementById('copy-result');
  button.hidden = false;
  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(source.textContent);
      result.textContent = 'Copied. Paste it into the app.';
    } catch {
      getSelection().selectAllChildren(source);
      result.textContent = 'This browser would not copy it. The key is selected for you to copy.';
    }
  });
}

for (const button of document.querySelectorAll('[data-wait]')) {
  const label = button.textContent;
  const readyAt = Date.now() + button.dataset.wait * 1000;
  const showWait = () => {
    const seconds = Math.ceil((readyAt - Date.now()) / 1000);
    button.disabled = seconds > 0;
    button.textContent = seconds > 0 ? `${label} in ${seconds} s` : label;
    if (seconds > 0) setTimeout(showWait, 500);
  };
  showWait();
}

// A double tap would send a form twice, and the page with the key would be lost to the second reply.
const DOUBLE_TAP_MS = 5000;
let sentAt = -Infinity;
document.addEventListener('submit', (event) => {
  if (event.timeStamp - sentAt < DOUBLE_TAP_MS) event.preventDefault();
  else sentAt = event.timeStamp;
});
