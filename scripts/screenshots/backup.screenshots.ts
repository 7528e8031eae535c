import type { Page } from '@playwright/test';

import type { PreviewApp } from '../../test/browser/preview-app';
import { test } from './screenshot-test';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
}

function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last().waitFor();
}

/** Suspends the next backup, check or restore at its 20th file, until `resumeOperation` is called. */
function suspendNextOperation(app: PreviewApp): Promise<void> {
  return app.evaluateWithServices(({ cryptography }) => {
    const { computeSha256 } = cryptography;
    let callCount = 0;
    Object.assign(cryptography, {
      computeSha256: async (bytes: Uint8Array) => {
        callCount += 1;
        if (callCount === 20) await new Promise((resolve) => window.addEventListener('resume-operation', resolve));
        return computeSha256(bytes);
      },
    });
  });
}

async function resumeOperation(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('resume-operation')));
}

/** Returns the oldest local backup as Latin-1 text. */
async function readBackupText(app: PreviewApp): Promise<string> {
  const base64 = await app.evaluateWithServices(async ({ fileStore }) => {
    const [id = ''] = (await fileStore.listDirectory('documents/backups')).sort();
    const [fileName = ''] = (await fileStore.listDirectory(`documents/backups/${id}`)).sort();
    return fileStore.readBase64(`documents/backups/${id}/${fileName}`);
  });
  return Buffer.from(base64, 'base64').toString('latin1');
}

async function pickFile(page: Page, buttonName: string, latin1Text: string): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(latin1Text, 'latin1'),
  });
}

async function createNewerBackupText(): Promise<string> {
  const { TextReader, Uint8ArrayWriter, ZipWriter } = await import('@zip.js/zip.js/index-native.js');
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
  await zipWriter.add('manifest.json', new TextReader('{"format": "animal-pedigree-tracker-backup", "version": 99}'));
  return Buffer.from(await zipWriter.close()).toString('latin1');
}

test.slow();

test('create, check and restore', async ({ app, page, t, captureScreen }) => {
  await app.openApp({
    hasSample: true,
    hasPremium: true,
    beforeStart: ({ deviceStateStore }) => deviceStateStore.removeItem('backup.reminder-dismissed-at'),
  });
  await captureScreen('reminder');
  await app.pushRoute('/backups');
  await waitForText(page, t('backup.noBackup'));
  await captureScreen('empty');

  await suspendNextOperation(app);
  await pressButton(page, t('backup.create.action'));
  await captureScreen('creating');
  await resumeOperation(page);
  await waitForText(page, t('backup.create.doneTitle'));
  await captureScreen('created');
  await pressButton(page, t('common.done'));

  await pressButton(page, /2027/);
  await captureScreen('detail');
  await pressButton(page, t('backup.deletion.action'));
  await captureScreen('delete');
  await pressButton(page, t('common.cancel'));
  await suspendNextOperation(app);
  await pressButton(page, t('backup.verify.action'));
  await captureScreen('checking');
  await resumeOperation(page);
  await waitForText(page, t('backup.verify.intactTitle'));
  await captureScreen('detail-intact');

  await app.executeSql(`DELETE FROM trees WHERE id = 'sample-pythons'`);
  await app.executeSql(`INSERT INTO litters (id, tree_id, birth_date, born_count, alive_count)
    VALUES ('first', 'sample-rabbits', '2027-01-07', 4, 4), ('second', 'sample-rabbits', '2027-01-08', 6, 5)`);
  await pressButton(page, t('backup.restore.action'));
  await waitForText(page, t('backup.restore.reviewTitle'));
  await captureScreen('restore-review');
  await suspendNextOperation(app);
  await pressButton(page, t('backup.restore.replace'));
  await captureScreen('restoring');
  await resumeOperation(page);
  await waitForText(page, t('backup.restore.doneTitle'));
  await captureScreen('restored');
  await pressButton(page, t('common.ok'));

  await app.pushRoute('/backups');
  await page.getByRole('switch', { name: t('backup.cloud.switch.allFiles') }).click();
  await captureScreen('list');
  await pressButton(page, t('backup.restore.fromFile'));
  await captureScreen('restore-choose');
});

test('problems, on Android', async ({ app, page, t, captureScreen }) => {
  await app.openApp({
    hasSample: true,
    hasPremium: true,
    beforeStart: async ({ cloudBackup, deviceStateStore, fileStore }) => {
      Object.assign(cloudBackup, { coverage: 'databaseOnly' });
      await deviceStateStore.removeItem('backup.reminder-dismissed-at');
      await deviceStateStore.setItem('backup.last', '{"createdAt": "2026-11-21T17:42:00.000Z", "recordCounts": {}}');
      const fileNames = await fileStore.listDirectory('documents/data/1/photos');
      for (const name of fileNames.slice(0, 2)) await fileStore.deleteEntry(`documents/data/1/photos/${name}`);
    },
  });
  await captureScreen('reminder-outdated');
  await app.pushRoute('/backups');
  await captureScreen('android');
  await pressButton(page, t('backup.create.action'));
  await waitForText(page, t('backup.create.doneTitle'));
  await captureScreen('created-missing-photos');
  await pressButton(page, t('common.done'));

  const backupText = await readBackupText(app);
  await app.evaluateWithServices(({ fileStore }) => {
    Object.assign(fileStore, { getAvailableByteCount: () => Promise.resolve(8_000_000) });
  });
  await pressButton(page, t('backup.restore.fromFile'));
  const refusedFiles = [
    ['damaged', 'backupDamaged', backupText.slice(0, -100)],
    ['not-a-backup', 'notABackup', 'Name,Sex'],
    ['newer-version', 'backupTooNew', await createNewerBackupText()],
    ['no-space', 'notEnoughSpace', backupText],
  ] as const;
  for (const [name, code, text] of refusedFiles) {
    await pickFile(page, t('backup.restore.chooseFile'), text);
    await waitForText(page, t(`backup.failureTitles.${code}`));
    await captureScreen(`restore-${name}`);
    await pressButton(page, t('backup.restore.chooseAgain'));
  }
  await pressButton(page, t('common.close'));
  await pressButton(page, t('backup.create.action'));
  await waitForText(page, t('backup.failureTitles.notEnoughSpace'));
  await captureScreen('create-no-space');
  await pressButton(page, t('common.close'));

  await app.evaluateWithServices(({ cryptography }) => {
    Object.assign(cryptography, { computeSha256: () => Promise.resolve('mismatch') });
  });
  await pressButton(page, /2027/);
  await pressButton(page, t('backup.verify.action'));
  await waitForText(page, t('backup.failureTitles.backupDamaged'));
  await captureScreen('detail-damaged');
});

test('restore without usable data', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true });
  await app.pushRoute('/backup-create');
  await waitForText(page, t('backup.create.doneTitle'));
  const backupText = await readBackupText(app);

  await app.evaluateWithServices(({ fileStore }) => fileStore.deleteEntry('documents/'));
  await app.openApp();
  await captureScreen('onboarding');
  await pressButton(page, t('backup.restore.fromBackup'));
  await captureScreen('restore-choose-first-launch');
  await pickFile(page, t('backup.restore.chooseFile'), backupText);
  await waitForText(page, t('backup.restore.reviewTitle'));
  await captureScreen('restore-review-first-launch');
  await pressButton(page, t('backup.restore.action'));
  await waitForText(page, t('backup.restore.doneTitle'));

  await app.evaluateWithServices(({ fileStore }) =>
    fileStore.writeBytes('documents/data/2/pedigree.db', new Uint8Array(4096).fill(7)),
  );
  await app.openApp();
  await captureScreen('startup-failure');
  await pressButton(page, t('backup.restore.fromBackup'));
  await pickFile(page, t('backup.restore.chooseFile'), backupText);
  await waitForText(page, t('backup.restore.reviewTitle'));
  await captureScreen('restore-review-unreadable');
  await pressButton(page, t('backup.restore.replace'));
  await pressButton(page, t('common.ok'));
  await waitForText(page, t('common.tabs.settings'));
  await app.evaluateWithServices(({ cloudBackup }) => {
    Object.assign(cloudBackup, { coverage: 'unavailable' });
  });
  await app.pushRoute('/backups');
  await captureScreen('cloud-unavailable');
  await pressButton(page, new RegExp(t('backup.kinds.rawFiles')));
  await captureScreen('detail-raw-files');
});
