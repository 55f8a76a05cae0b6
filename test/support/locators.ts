import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const getRadio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });
export const getTextbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
