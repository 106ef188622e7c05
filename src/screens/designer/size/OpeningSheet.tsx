import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormLengthField } from '../../../components/FormLengthField';
import { Sheet } from '../../../components/Sheet';
import { createLengthFieldSchema, formatLength } from '../../../domain/length';
import { OPENING_RANGE_MM, WALL_GAP_MM } from '../../../domain/project';
import { useAppSelector } from '../../../store/hooks';
import { selectDisplayUnit } from '../../../store/settings/selectors';
import { useEditDesign, type DesignProps } from '../useDesign';

export function OpeningSheet({
  projectId,
  onClose,
}: DesignProps & { onClose: () => void }): ReactNode {
  const unit = useAppSelector(selectDisplayUnit);
  const editDesign = useEditDesign(projectId);
  const opening = createLengthFieldSchema({
    minMm: OPENING_RANGE_MM.min,
    maxMm: OPENING_RANGE_MM.max,
    unit,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ opening })),
    defaultValues: { opening: '' },
  });
  const applyOpening = handleSubmit(values => {
    editDesign({ type: 'setOpening', valueMm: values.opening });
    onClose();
  });
  return (
    <Sheet
      title="Size from the opening"
      subtitle={`The top goes between two walls, with ${formatLength(WALL_GAP_MM, unit)} to spare at each end.`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Set the length" onPress={applyOpening} />}
    >
      <FormLengthField
        control={control}
        name="opening"
        label="Wall to wall"
        unit={unit}
        hint="Measure at the back and at the front, and enter the smaller."
        autoFocus
        onSubmitEditing={() => applyOpening()}
      />
    </Sheet>
  );
}
