import { secrets } from '../standIns/secrets';

const PENDING_LOGIN_KEY = 'pendingLogin';

/** Fills and submits the sign-in form, as a password manager would. False if it is not rendered. */
function submitSignInForm(values: string[]): boolean {
  const fields = [...document.querySelectorAll('input')];
  if (fields.length !== values.length || !fields.some(({ type }) => type === 'email')) return false;
  fields.forEach((field, index) => {
    // React ignores a value that is set through the element's own property.
    Reflect.set(HTMLInputElement.prototype, 'value', values[index], field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
  });
  fields.at(-1)?.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  return true;
}

/** Signs in with `values`. A current user loses their session, and keeps their local database. */
export async function switchUser(values: string[]) {
  if (submitSignInForm(values)) return;
  await secrets.remove('session');
  sessionStorage.setItem(PENDING_LOGIN_KEY, JSON.stringify(values));
  location.reload();
}

/** Completes a `switchUser` that had to reload the app. */
export function resumeUserSwitch() {
  const pendingLogin = sessionStorage.getItem(PENDING_LOGIN_KEY);
  if (!pendingLogin) return;
  sessionStorage.removeItem(PENDING_LOGIN_KEY);
  const poll = setInterval(() => {
    if (submitSignInForm(JSON.parse(pendingLogin))) clearInterval(poll);
  }, 200);
}
