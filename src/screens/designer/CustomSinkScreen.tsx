import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { InlineMessage } from '../../components/InlineMessage';
import { StackScreen } from '../../components/StackScreen';
import { findRecord } from '../../domain/collection';
import {
  createCustomSinkForm,
  createCustomSinkSchema,
  type CustomSinkForm,
  type CustomSinkInput,
} from '../../domain/customSink';
import { removeCustomSink, saveCustomSink } from '../../store/designer/customSinks';
import { editProject } from '../../store/designer/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { CustomSinkFields } from './sink/CustomSinkFields';
import type { DesignProps } from './useDesign';

export function CustomSinkScreen({
  route,
}: StaticScreenProps<DesignProps & { sinkId?: string }>): ReactNode {
  const { projectId, sinkId = null } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { customSinkModels, displayUnit, pricing, isClientView } = useAppSelector(selectSettings);
  const editedModel = findRecord(customSinkModels, sinkId);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, handleSubmit, formState } = useForm<CustomSinkForm, unknown, CustomSinkInput>({
    defaultValues: createCustomSinkForm(editedModel, displayUnit),
    resolver: (form, ...rest) =>
      zodResolver(createCustomSinkSchema(form, editedModel, displayUnit))(form, ...rest),
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);

  const saveSink = handleSubmit(input => {
    dispatch(saveCustomSink(input, projectId, sinkId));
    leaveScreen();
  });

  return (
    <StackScreen
      title={editedModel ? 'Edit your sink' : 'Your own sink'}
      onBack={navigation.goBack}
      footer={<Button label="Save sink" onPress={saveSink} />}
    >
      <InlineMessage
        tone="neutral"
        message="Copy the sizes from the sink’s data sheet. The stone is cut to them."
      />
      <CustomSinkFields
        control={control}
        unit={displayUnit}
        currency={pricing.currency}
        isPriceHidden={isClientView && !!editedModel}
      />
      {editedModel && (
        <>
          <InlineMessage
            tone="neutral"
            message="Other projects keep the earlier sizes, marked as discontinued, until you choose this sink in them again."
          />
          <Button
            label="Remove this sink"
            variant="dangerText"
            onPress={() => setIsConfirmingRemoval(true)}
          />
          {isConfirmingRemoval && (
            <ConfirmDialog
              destructive
              title={`Remove ${editedModel.name}?`}
              message="It leaves this project and your list of sinks. Other projects that use it keep it."
              confirmLabel="Remove"
              onCancel={() => setIsConfirmingRemoval(false)}
              onConfirm={() => {
                setIsConfirmingRemoval(false);
                dispatch(removeCustomSink(editedModel));
                dispatch(editProject(projectId, [{ type: 'setSinkModel', sinkId: null }]));
                leaveScreen();
              }}
            />
          )}
        </>
      )}
      {discardDialog}
    </StackScreen>
  );
}
