import type {Locator, Page} from '@playwright/test';

export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', {name, exact: true});
export const row = (page: Page, name: string): Locator =>
  page.getByRole('button', {name: new RegExp(`^${name}`)});
export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', {name: new RegExp(`^${name}`)});
