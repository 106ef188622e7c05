import { projectSchema, type Project } from '../../domain/project';
import type { RecordTable } from '../persistence/recordTable';
import { projectsLoaded } from './slice';

export const projectTable: RecordTable<Project> = {
  kind: 'project',
  schemaVersion: 1,
  schema: projectSchema,
  selectRecords: state => state.projects,
  recordsLoaded: projectsLoaded,
};
