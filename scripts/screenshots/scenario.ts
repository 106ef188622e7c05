import type { Page } from '@playwright/test';
import type { Fault } from '../../dev/fakes/faults';
import { pressButton } from '../../e2e/support/actions';
import type { AppOptions } from '../../e2e/support/preview';

export type Capture = (stateName: string) => Promise<void>;

/** One launch of the app, and the steps that lead through some of its states. */
export interface Scenario extends AppOptions {
  name: string;
  run(page: Page, captureState: Capture): Promise<void>;
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressButton(page, name);
  }
}

export function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function enterSearch(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls `text` as near to the top of its scroll view as the content allows. */
export function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

export function injectFault(page: Page, fault: Fault): Promise<void> {
  return page.evaluate(value => window.preview.services.faults.inject(value), fault);
}
