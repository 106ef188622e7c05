import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import { OptionCard } from '../../../components/OptionCard';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import type { ProjectEdit } from '../../../domain/edits';
import { ITEM_KIND_LABELS, ITEM_KINDS, type ItemKind } from '../../../domain/project';
import { INTERIOR_MODELS, type InteriorModelId } from '../../../domain/room/interiorModels';
import { editProject } from '../../../store/designer/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { ControlGroup } from '../ControlGroup';
import { OptionGrid } from '../OptionGrid';
import { optionStyles } from '../optionLayout';
import { useDesign, useEditDesign, type DesignProps } from '../useDesign';
import { CabinetWidthField } from './CabinetWidthField';
import { ItemThumbnail } from './ItemThumbnail';

const KIND_OPTIONS = ITEM_KINDS.map(value => ({ value, label: ITEM_KIND_LABELS[value] }));

interface ItemsTabProps extends DesignProps {
  selectedItemId: string | null;
  onSelectItem: (itemId: string | null) => void;
}

export function ItemsTab({ projectId, selectedItemId, onSelectItem }: ItemsTabProps): ReactNode {
  const dispatch = useAppDispatch();
  const project = useDesign(projectId);
  const editDesign = useEditDesign(projectId);
  const [browsedKind, setBrowsedKind] = useState<ItemKind>('mirror');
  const selectedItem = project.placedItems.find(item => item.id === selectedItemId);
  const kind = selectedItem?.kind ?? browsedKind;
  // The selected item's kind stays open after the selection is cleared.
  if (kind !== browsedKind) {
    setBrowsedKind(kind);
  }
  const models = INTERIOR_MODELS.filter(model => model.kind === kind);
  // Without a selection in the scene, a model replaces every item of its kind, so pairs still match.
  const targetItems = selectedItem
    ? [selectedItem]
    : project.placedItems.filter(item => item.kind === kind);
  const lastItem = targetItems[targetItems.length - 1];
  const currentModel = models.find(model => model.id === lastItem?.modelId);

  function chooseModel(modelId: InteriorModelId): void {
    const replacements = targetItems.map(({ id }): ProjectEdit => ({
      type: 'setItemModel',
      itemId: id,
      modelId,
    }));
    dispatch(editProject(projectId, lastItem ? replacements : [{ type: 'addItem', modelId }]));
  }

  function changeKind(nextKind: ItemKind): void {
    onSelectItem(null);
    setBrowsedKind(nextKind);
  }

  function removeItem(itemId: string): void {
    editDesign({ type: 'removeItem', itemId });
    onSelectItem(null);
  }

  return (
    <>
      <SegmentedControl
        label="Kind of item"
        options={KIND_OPTIONS}
        value={kind}
        onChange={changeKind}
      />
      <OptionGrid
        key={kind}
        label={ITEM_KIND_LABELS[kind]}
        options={models}
        selectedId={currentModel?.id ?? null}
        optionWidth={128}
        renderOption={model => (
          <OptionCard
            title={model.name}
            media={<ItemThumbnail model={model} />}
            selected={model === currentModel}
            onPress={() => chooseModel(model.id)}
            style={optionStyles.option}
          />
        )}
      />
      {lastItem && (
        <ControlGroup>
          {currentModel && (
            <Chip
              label="Add another"
              aria-label={`Add another ${kind}`}
              icon={Plus}
              onPress={() => editDesign({ type: 'addItem', modelId: currentModel.id })}
            />
          )}
          <Chip
            label="Remove"
            aria-label={`Remove the ${kind}`}
            icon={Trash2}
            onPress={() => removeItem(lastItem.id)}
          />
        </ControlGroup>
      )}
      {lastItem?.kind === 'cabinet' && <CabinetWidthField project={project} cabinet={lastItem} />}
      <Text variant="caption" tone="secondary">
        {lastItem
          ? 'Drag an item in the picture to move it. Items are not part of the price.'
          : `Tap a ${kind} to add it. Items are not part of the price.`}
      </Text>
    </>
  );
}
