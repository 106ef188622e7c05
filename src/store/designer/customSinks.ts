import { v4 as createUuid } from 'uuid';
import { deactivateRecord, findRecord, type SinkModel } from '../../domain/collection';
import { hasSameGeometry, type CustomSinkInput } from '../../domain/customSink';
import { selectSettings } from '../settings/selectors';
import { settingsChanged } from '../settings/slice';
import type { AppThunk } from '../types';
import { editProject } from './thunks';

function upsertCustomSink(model: SinkModel): AppThunk {
  return (dispatch, getState) => {
    const otherModels = selectSettings(getState()).customSinkModels.filter(
      ({ id }) => id !== model.id,
    );
    dispatch(settingsChanged({ customSinkModels: [...otherModels, model] }));
  };
}

/** The record stays, inactive, so that the projects that use it keep their sink. */
export function removeCustomSink(model: SinkModel): AppThunk {
  return upsertCustomSink(deactivateRecord(model));
}

/**
 * Saves an own sink and chooses it for the project. New geometry gets a new id, as in the maker's
 * collection, so that other projects' drawings never change unnoticed.
 */
export function saveCustomSink(
  input: CustomSinkInput,
  projectId: string,
  editedSinkId: string | null,
): AppThunk {
  return (dispatch, getState) => {
    const editedModel = findRecord(selectSettings(getState()).customSinkModels, editedSinkId);
    const id = editedModel && hasSameGeometry(editedModel, input) ? editedModel.id : createUuid();
    if (editedModel && editedModel.id !== id) {
      dispatch(removeCustomSink(editedModel));
    }
    dispatch(upsertCustomSink({ ...input, id, imageUrl: null, active: true, isCustom: true }));
    const type = editedModel ? 'reviseSinkModel' : 'setSinkModel';
    dispatch(editProject(projectId, [{ type, sinkId: id }]));
  };
}
