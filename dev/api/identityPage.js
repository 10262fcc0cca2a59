const escaped = (text) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Deliberately unlike the app: it stands for a page that belongs to someone else. */
export const identityPage = (account = '') => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="light dark">
<title>Company account</title>
<style>
  body { font: 16px/1.4 system-ui; max-width: 340px; margin: 14vh auto; padding: 0 24px }
  form, label { display: grid; gap: 12px }
  input, button { font: inherit; padding: 12px; min-width: 0 }
</style>
<h1>Company account</h1>
<p>This development identity provider lets anyone in, with no password.</p>
<form method="post">
  <label>Account <input name="account" value="${escaped(account)}" required></label>
  <button autofocus>Sign in</button>
  <button name="cancel" value="yes" formnovalidate>Cancel</button>
</form>`;
