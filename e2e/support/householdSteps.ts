import type { Page } from '@playwright/test';

import type { SecondPhoneInputs } from '../../dev/preview/secondPhone';
import type { Preview } from '../../dev/preview/startPreview';
import type { PreviewPhone } from './PreviewPhone';

declare const emberwatchPreview: Preview;

/** Creates a household on the Household screen and returns its invite code. */
export async function createHousehold(phone: PreviewPhone, label: string): Promise<string> {
  await phone.pressButton('Create a household');
  await phone.page.getByLabel('Name this phone').fill(label);
  await phone.pressButton('Create household');
  const codeTiles = phone.page.getByRole('img', { name: /^Invite code/ });
  return (await codeTiles.innerText()).replace(/\s/g, '');
}

export async function submitJoinForm(
  phone: PreviewPhone,
  code: string,
  label: string,
): Promise<void> {
  await phone.page.getByLabel('Invite code').fill(code);
  await phone.page.getByLabel('Name this phone').fill(label);
  await phone.pressButton('Join household');
}

/** Joins the preview's second phone to `code`, or to a new household. Returns the invite code. */
export function joinSecondPhone(page: Page, code: string | null): Promise<string> {
  return page.evaluate(async (joinCode) => {
    const { secondPhone, runtime } = emberwatchPreview;
    await secondPhone?.joinHousehold(joinCode);
    await runtime.householdSync.refreshMembers();
    return secondPhone?.store.getState().membership?.code ?? '';
  }, code);
}

export function updateSecondPhone(page: Page, inputs: Partial<SecondPhoneInputs>): Promise<void> {
  return page.evaluate(async (values) => {
    await emberwatchPreview.secondPhone?.setInputs(values);
    await emberwatchPreview.runtime.householdSync.refreshMembers();
  }, inputs);
}

/** Makes the backend answer every request with an error body. */
export async function failBackend(
  page: Page,
  backendUrl: string,
  status: number,
  error: string,
): Promise<void> {
  await page.route(`${backendUrl}/**`, (route) =>
    route.fulfill({
      status,
      json: { error, message: error },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}

export function refreshMembers(page: Page): Promise<void> {
  return page.evaluate(() => emberwatchPreview.runtime.householdSync.refreshMembers());
}
