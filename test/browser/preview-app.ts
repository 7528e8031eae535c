import type { Page } from '@playwright/test';

import type { DevelopmentServices } from '../../dev/development-services';
import type { SqlValue } from '../../src/services/sqlite-driver';
import { PREVIEW_ORIGIN } from './serve-preview';

const CURRENT_DATE = '2027-01-08';

/** Runs in the page, so it cannot use variables or imports of the test file. */
type ServicesCallback<Result> = (services: DevelopmentServices) => Result | Promise<Result>;

interface OpenOptions {
  readonly route?: string;
  readonly hasSample?: boolean;
  readonly hasPremium?: boolean;
  /** Called after the sample is loaded and before the app starts. */
  readonly beforeStart?: ServicesCallback<unknown>;
}

/** Controls the preview in one page. Each test starts as a new installation. */
export class PreviewApp {
  private readonly page: Page;
  private readonly fontScale: number;

  constructor(page: Page, fontScale: number) {
    this.page = page;
    this.fontScale = fontScale;
  }

  async openApp({ route = '/', hasSample, hasPremium, beforeStart }: OpenOptions = {}): Promise<void> {
    const url = new URL(route, PREVIEW_ORIGIN);
    url.searchParams.set('date', CURRENT_DATE);
    if (hasSample) url.searchParams.set('sample', '');
    if (hasPremium) url.searchParams.set('premium', '');
    if (this.fontScale !== 1) url.searchParams.set('fontScale', String(this.fontScale));
    if (beforeStart) await this.page.addInitScript(`window.beforePreviewStart = ${beforeStart.toString()}`);
    await this.page.goto(url.href);
    await this.page.waitForFunction(() => document.body.innerText.trim() !== '', null, {
      polling: 100,
      timeout: 90_000,
    });
  }

  /** Pushes `route` without reloading the page. */
  async pushRoute(route: string): Promise<void> {
    await this.page.evaluate((href) => window.preview.router.push(href), route);
  }

  /** Returns the serializable result of `callback`, which may also replace members of the services. */
  evaluateWithServices<Result>(callback: ServicesCallback<Result>): Promise<Result> {
    return this.page.evaluate<Result>(`(${callback.toString()})(window.preview.services)`);
  }

  /** Returns rows as arrays of column values. A write does not invalidate the queries of mounted screens. */
  executeSql(statement: string): Promise<SqlValue[][]> {
    return this.page.evaluate(
      (sql) => window.preview.services.database.runQuery((session) => session.values<SqlValue[]>(sql)),
      statement,
    );
  }

  async findAnimalId(name: string): Promise<string> {
    const rows = await this.executeSql('SELECT id, name FROM animals ORDER BY created_at');
    const matchingRow = rows.find((row) => row[1] === name);
    if (!matchingRow) throw new Error(`No animal has the name "${name}".`);
    return String(matchingRow[0]);
  }
}
