import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

/** Text that a person can see: screens beneath the current one stay in the page. */
export function text(page: Page | Locator, name: Name) {
  return page.getByText(name, { exact: true }).filter({ visible: true });
}

/** A button, tab, choice or switch. The last is the one in the topmost dialog. */
export function control(page: Page | Locator, name: Name) {
  return ['button', 'tab', 'radio', 'checkbox', 'switch']
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((all, next) => all.or(next))
    .last();
}

export function field(page: Page | Locator, label: string) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .filter({ visible: true })
    .last();
}

export const tap = (page: Page | Locator, name: Name) => control(page, name).click();

export async function fill(page: Page | Locator, values: Record<string, string | number>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(String(value));
}

/** Opens the picker with this label and chooses the row that starts with `choice`. */
export async function pick(page: Page, label: string, choice: string) {
  await tap(page, new RegExp(`^${label}: `));
  await page
    .getByRole('dialog')
    .last()
    .getByRole('button')
    .filter({ has: page.getByText(choice, { exact: true }) })
    .click();
}
