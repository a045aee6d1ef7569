import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
/** A string matches a part of the accessible name, unless documented otherwise. */
type Name = string | RegExp;

/** A string `name` matches the whole accessible name. */
export function getButton(scope: Scope, name: Name) {
  return scope.getByRole('button', { name, exact: true });
}

/** A string `name` matches the whole accessible name. */
export function getField(scope: Scope, name: Name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Locates the first row or card that matches `name`. */
export function getRow(scope: Scope, name: Name) {
  return scope.getByRole('button', { name }).first();
}

export function getTab(scope: Scope, name: Name) {
  return scope.getByRole('tab', { name });
}

export function getRadio(scope: Scope, name: Name) {
  return scope.getByRole('radio', { name });
}

export function getCheckbox(scope: Scope, name: Name) {
  return scope.getByRole('checkbox', { name });
}

export function getHeading(scope: Scope, name: Name) {
  return scope.getByRole('heading', { name });
}

/** Locates the open sheet. Sheets below it and closing sheets are hidden from role queries. */
export function getSheet(page: Page) {
  return page.getByRole('dialog');
}

/** Locates the image of the first page on Document Detail. */
export function getPageImage(page: Page) {
  return page.getByTestId('page-images').locator('img').first();
}
