import type { Person } from '@hourwell/domain/people';
import { escape } from 'es-toolkit';
import { PASSWORD } from './password';

const LOGINS_SHOWN = 6;

const STYLE = `
  :root { color-scheme: light dark; --page: #eef1f6; --card: #fff; --text: #16203a; --quiet: #55607a; --line: #d9deea; --brand: #24408e; --error: #b3261e }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0d1220; --card: #171e31; --text: #e9edf7; --quiet: #a3adc6; --line: #2c3650; --brand: #3d5fc4; --error: #ffb4ab }
  }
  * { box-sizing: border-box; margin: 0 }
  body { font: 15px/1.4 system-ui, sans-serif; background: var(--page); color: var(--text); display: grid; place-items: center; min-height: 100vh; padding: 16px }
  main { background: var(--card); border-top: 4px solid var(--brand); border-radius: 8px; width: 100%; max-width: 400px; padding: 24px; display: grid; gap: 16px }
  h1 { font-size: 22px }
  h2 { font-size: 13px; color: var(--quiet); border-top: 1px solid var(--line); padding-top: 16px }
  p, small { color: var(--quiet) }
  [role=alert] { color: var(--error) }
  form { display: grid; gap: 12px }
  label { display: grid; gap: 4px; font-weight: 600 }
  input, button { font: inherit; color: inherit; min-height: 44px; width: 100%; padding: 6px 12px; border-radius: 6px; background: none }
  input { border: 1px solid var(--quiet); font-size: 16px; font-weight: 400 }
  button { border: 0; background: var(--brand); color: #fff; font-weight: 600; cursor: pointer }
  section { display: grid; grid-template-columns: 1fr 1fr; gap: 8px }
  section button { background: none; color: inherit; border: 1px solid var(--line); text-align: left }
  section button:hover { border-color: var(--brand) }
  small { display: block; font-weight: 400 }`;

function loginButton({ name, email, role, terms }: Person) {
  const { pattern, reportingMode } = terms.at(-1) ?? terms[0];
  const about = role === 'admin' ? 'manager' : pattern ? `${reportingMode} mode` : 'rostered';
  return `<form method="post">
    <input type="hidden" name="password" value="${PASSWORD}">
    <button name="email" value="${escape(email ?? '')}">${escape(name)} <small>${about}</small></button>
  </form>`;
}

/** The organisation's own page, and so not in Hourwell's look. */
export const signInPage = (
  organisation: string,
  people: Person[],
  refusedEmail: string | null,
) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to ${escape(organisation)}</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
  <header><h1>${escape(organisation)}</h1><p>Sign in with your work account to continue to Hourwell.</p></header>
  <form method="post">
    <label>E-mail <input name="email" type="email" autocomplete="username" required value="${escape(refusedEmail ?? '')}"></label>
    <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
    ${refusedEmail === null ? '' : '<p role="alert">The e-mail address or the password is wrong.</p>'}
    <button>Sign in</button>
  </form>
  <h2>Test logins</h2>
  <section>${people.slice(0, LOGINS_SHOWN).map(loginButton).join('')}</section>
</main>`;
