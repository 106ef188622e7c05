import type { SinkModel } from '../../../domain/collection';
import type { Project } from '../../../domain/project';

export interface ChosenSinkProps {
  project: Project;
  model: SinkModel;
}
