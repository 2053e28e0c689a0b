/** Starts on Welcome. */
export async function submitCode(phone, email, code) {
  await phone.getByRole('button', { name: 'Enter code' }).click();
  await phone.getByLabel('E-mail').fill(email);
  await phone.getByLabel('6-digit code').fill(code);
  await phone.getByRole('button', { name: 'Sign in' }).click();
}
