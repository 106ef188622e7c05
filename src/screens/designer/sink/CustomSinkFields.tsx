import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Checkbox } from '../../../components/Checkbox';
import { FormLengthField } from '../../../components/FormLengthField';
import { FormTextField } from '../../../components/FormTextField';
import { InlineMessage } from '../../../components/InlineMessage';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { sinkMountSchema, type SinkMount } from '../../../domain/collection';
import {
  isLengthRequired,
  type CustomSinkForm,
  type CustomSinkInput,
} from '../../../domain/customSink';
import type { DisplayUnit } from '../../../domain/length';
import { MOUNT_LABELS } from '../../../domain/project';
import { ControlGroup } from '../ControlGroup';

const SHAPE_OPTIONS = [
  { value: 'rectangle', label: 'Rectangular' },
  { value: 'oval', label: 'Oval or round' },
] as const;

const LENGTH_FIELDS = [
  { name: 'widthMm', label: 'Width', hint: 'Left to right, including the rim' },
  { name: 'depthMm', label: 'Depth', hint: 'Front to back, including the rim' },
  { name: 'heightMm', label: 'Height' },
  { name: 'cutoutWidthMm', label: 'Cutout width' },
  { name: 'cutoutDepthMm', label: 'Cutout depth' },
  { name: 'cutoutRadiusMm', label: 'Cutout corner radius' },
] as const;

interface CustomSinkFieldsProps {
  control: Control<CustomSinkForm, unknown, CustomSinkInput>;
  unit: DisplayUnit;
  currency: string;
  isPriceHidden: boolean;
}

export function CustomSinkFields({
  control,
  unit,
  currency,
  isPriceHidden,
}: CustomSinkFieldsProps): ReactNode {
  const { field: mounts, fieldState: mountsState } = useController({ control, name: 'mounts' });
  const { field: shape } = useController({ control, name: 'shape' });

  function toggleMount(mount: SinkMount, isOn: boolean): void {
    mounts.onChange(
      sinkMountSchema.options.filter(option =>
        option === mount ? isOn : mounts.value.includes(option),
      ),
    );
  }

  return (
    <>
      <FormTextField control={control} name="name" label="Name" kind="name" />
      <ControlGroup label="Mounting type">
        {sinkMountSchema.options.map(mount => (
          <Checkbox
            key={mount}
            label={MOUNT_LABELS[mount]}
            checked={mounts.value.includes(mount)}
            onChange={isOn => toggleMount(mount, isOn)}
          />
        ))}
      </ControlGroup>
      <InlineMessage tone="danger" message={mountsState.error?.message} />
      <SegmentedControl
        label="Shape"
        options={SHAPE_OPTIONS}
        value={shape.value}
        onChange={shape.onChange}
      />
      {LENGTH_FIELDS.filter(({ name }) =>
        isLengthRequired(name, { mounts: mounts.value, shape: shape.value }),
      ).map(field => (
        <FormLengthField key={field.name} {...field} control={control} unit={unit} />
      ))}
      {isPriceHidden ? (
        <InlineMessage tone="neutral" message="Turn off client view to change the price." />
      ) : (
        <FormTextField
          control={control}
          name="price"
          label="Price"
          kind="decimal"
          suffix={currency}
          hint="Enter 0 if the client supplies the sink."
        />
      )}
    </>
  );
}
