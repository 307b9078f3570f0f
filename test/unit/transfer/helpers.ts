import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { exportTasks } from '@Services/exportTasks';
import { applyImport, chooseImportFiles, previewImport } from '@Services/importing/importTasks';
import { entityOf, isDeleted } from '@Sync/record';

import { pickedFile } from '../../support/testFiles';
import { allRecords } from '../../support/testPlanner';

export const HEADER = 'Date,Goal,Task,Done,Done at,Timer minutes,Memo';

export const fixtureText = (name) =>
  readFileSync(path.join(__dirname, '../../fixtures/import', name), 'utf8').replace(/\r/g, '');

export const fixture = (name) => pickedFile(name, fixtureText(name));

export const sheet = (...rows) => pickedFile('tasks.csv', [HEADER, ...rows].join('\n'));

export const choose = (planner, ...files) => {
  planner.device.files.willPick(...files);
  return chooseImportFiles(planner);
};

export const preview = async (planner, ...files) =>
  previewImport(planner, await choose(planner, ...files));

export const bringIn = async (planner, ...files) => {
  const result = await applyImport(planner, await preview(planner, ...files));
  if (result.cause) throw result.cause;
  return result;
};

export const exportedText = async (planner, choice = {}) => {
  await exportTasks(planner, { range: {}, withInbox: true, ...choice });
  return planner.device.files.handedOver.pop()?.text ?? '';
};

export const cellsOf = (text) => Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;

export const exportedRows = async (planner, choice) =>
  cellsOf(await exportedText(planner, choice)).slice(1);

export const liveRecords = async (planner) =>
  (await allRecords(planner)).filter((record) => !isDeleted(record));

/** The stored tasks, by title. */
export const storedTasks = async (planner) =>
  Object.fromEntries(
    (await liveRecords(planner))
      .filter(({ entity }) => entity === 'task')
      .map((record) => [record.data.title, entityOf(record)]),
  );

export const goalNames = (planner) => planner.store.getState().goals.map(({ name }) => name);
