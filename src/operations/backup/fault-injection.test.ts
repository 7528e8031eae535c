import { cpSync } from 'node:fs';

import {
  createBackupBytes,
  createPhotoCollection,
  readAllData,
  relaunchApp,
  restoreBytes,
  terminateApp,
} from '../../../test/backup-builders';
import { createFaultInjector } from '../../../test/fault-injection';
import { createTestServices } from '../../../test/services/create-test-services';
import { UNMONITORED } from '../../domain/progress';
import { startApp } from '../startup/start-app';
import { createBackup } from './create-backup';
import { isRestorable, listLocalBackups } from './local-backups';
import { verifyBackup } from './verify-backup';

const FAULT_MODES = ['failure', 'interruption'];
const ALL_STEPS_TIMEOUT_MS = 600_000;

let oldInstallation, backupBytes;
const labelsByData = new Map();

beforeAll(async () => {
  const oldCollection = await createPhotoCollection('Hazel');
  const newCollection = await createPhotoCollection('Clover');
  labelsByData.set(JSON.stringify(await readAllData(oldCollection.services)), 'old');
  labelsByData.set(JSON.stringify(await readAllData(newCollection.services)), 'new');
  backupBytes = await createBackupBytes(newCollection.services);
  oldInstallation = terminateApp(oldCollection.services);
});

async function classifyData(services) {
  return labelsByData.get(JSON.stringify(await readAllData(services))) ?? 'mixed';
}

async function isFulfilled(promise) {
  return (await Promise.allSettled([promise]))[0].status === 'fulfilled';
}

function copyInstallation(installation) {
  const services = createTestServices();
  cpSync(installation.fileStore.rootDirectory, services.fileStore.rootDirectory, { recursive: true });
  return services;
}

async function inspectAfterRelaunch(previousServices) {
  const services = await relaunchApp(previousServices);
  const { listDirectory } = services.fileStore;
  const backups = await listLocalBackups(services);
  const verifications = backups
    .filter(isRestorable)
    .map(({ archivePath }) => verifyBackup(services, UNMONITORED, archivePath));
  return {
    dataAfterRelaunch: await classifyData(services),
    backupCount: backups.length,
    areBackupsIntact: await isFulfilled(Promise.all(verifications)),
    hasTemporaryFiles:
      (await listDirectory('documents/data')).length > 1 ||
      (await listDirectory('documents/backups')).length > backups.length ||
      (await listDirectory('cache/picked')).length > 0,
  };
}

/** Runs `operation` on a copy of the old installation once for each of its steps, with the fault at that step. */
async function runWithFaultAtEachStep(mode, operation) {
  const runs = [];
  for (let stepIndex = 0; ; stepIndex++) {
    const services = copyInstallation(oldInstallation);
    const { faultyServices, stepNames, setFault } = createFaultInjector(services);
    await startApp(faultyServices);
    setFault({ mode, stepIndex });
    const isSuccess = await isFulfilled(operation(faultyServices));
    if (stepIndex >= stepNames.length) return runs;
    const stepName = stepNames[stepIndex];
    setFault(null);
    const dataBeforeRelaunch = await classifyData(services);
    runs.push({ stepIndex, stepName, isSuccess, dataBeforeRelaunch, ...(await inspectAfterRelaunch(services)) });
  }
}

describe.each(FAULT_MODES)('backup with one %s at each step', (mode) => {
  let runs;
  beforeAll(async () => {
    runs = await runWithFaultAtEachStep(mode, (services) => createBackup(services, UNMONITORED));
  }, ALL_STEPS_TIMEOUT_MS);

  test('covers the steps from the snapshot to the last backup time', () => {
    expect(runs.map((run) => run.stepName)).toEqual(
      expect.arrayContaining(['writeSnapshot', 'executeStatement', 'appendBytes', 'readBytes', 'moveEntry', 'setItem']),
    );
  });

  test('leaves the data unchanged', () => {
    expect(runs.filter((run) => run.dataAfterRelaunch !== 'old')).toEqual([]);
  });

  test('lists no damaged backup', () => {
    expect(runs.filter((run) => !run.areBackupsIntact)).toEqual([]);
  });

  test('reports no success without a backup', () => {
    expect(runs.filter((run) => run.isSuccess && run.backupCount === 0)).toEqual([]);
  });

  test('leaves no temporary file after a relaunch', () => {
    expect(runs.filter((run) => run.hasTemporaryFiles)).toEqual([]);
  });
});

describe.each(FAULT_MODES)('restore with one %s at each step', (mode) => {
  let runs;
  beforeAll(async () => {
    runs = await runWithFaultAtEachStep(mode, (services) => restoreBytes(services, backupBytes));
  }, ALL_STEPS_TIMEOUT_MS);

  test('leaves the data wholly old or wholly new', () => {
    expect(new Set(runs.map((run) => run.dataAfterRelaunch))).toEqual(new Set(['old', 'new']));
  });

  test('reports success exactly when the new data is open', () => {
    expect(runs.filter((run) => run.dataBeforeRelaunch !== (run.isSuccess ? 'new' : 'old'))).toEqual([]);
  });

  test('never replaces the old data without a copy of it', () => {
    expect(runs.filter((run) => run.dataAfterRelaunch === 'new' && run.backupCount === 0)).toEqual([]);
  });

  test('lists no damaged backup', () => {
    expect(runs.filter((run) => !run.areBackupsIntact)).toEqual([]);
  });

  test('leaves no temporary file after a relaunch', () => {
    expect(runs.filter((run) => run.hasTemporaryFiles)).toEqual([]);
  });

  if (mode === 'failure') {
    test('continues with the data that the next launch opens', () => {
      expect(runs.filter((run) => run.dataBeforeRelaunch !== run.dataAfterRelaunch)).toEqual([]);
    });
  }
});
