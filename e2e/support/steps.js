/** Asks for a code and types it, from the Sign-in screen. */
export async function enterCode(page, server, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const box = page.getByLabel('Code', { exact: true });
  await box.waitFor();
  await box.fill(server.lastCode(email.trim().toLowerCase()));
}

/**
 * Signs in through the screens as someone past the first run, and opens `path`. Gives that user's
 * API client. To fill the account first, call `server.signIn(email)` before this.
 */
export async function signIn(
  page,
  server,
  { email = 'ann@example.com', profile, path = '/' } = {},
) {
  const user = await server.signIn(email, profile);
  await page.goto(new URL(path, server.origin).href);
  await enterCode(page, server, email);
  await page.getByLabel('Code', { exact: true }).waitFor({ state: 'detached' });
  return user;
}

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens under the top one stay in the page, hidden, so text is looked for among what shows. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: typeof name === 'string' });

export const openTab = (page, name) =>
  page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
