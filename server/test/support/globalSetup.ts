import {
  createDatabaseName,
  dropDatabase,
  ensureMigratedDatabase,
} from '../../dev/postgres.js';

/** Migrates one template database, which each test file copies. */
export async function setup(project) {
  const templateName = createDatabaseName('template');
  await ensureMigratedDatabase(templateName);
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
