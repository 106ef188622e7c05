import { useNavigation } from '@react-navigation/native';
import type Big from 'big.js';
import { useCallback } from 'react';
import { findRecord, type Shade } from '../../domain/collection';
import { formatMoney } from '../../domain/money';
import { calculateTotal } from '../../domain/pricing';
import { getBlockingMessage, type Project } from '../../domain/project';
import { selectCollection } from '../../store/collection/selectors';
import { chooseShade } from '../../store/designer/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPricing } from '../../store/settings/selectors';

interface ShadeChoice {
  /** Undefined when the collection lacks the project's shade. */
  currentShade: Shade | undefined;
  blockingMessage: string | null;
  calculateShadeTotal(shade: Shade): Big;
  formatShadeTotal(shade: Shade): string;
  /** Applies the shade and goes back to the Designer. */
  applyShade(shade: Shade): void;
}

/** Prices `project` in other shades, for the picker and the comparison. */
export function useShadeChoice(project: Project): ShadeChoice {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const collection = useAppSelector(selectCollection);
  const pricing = useAppSelector(selectPricing);

  const calculateShadeTotal = useCallback(
    (shade: Shade) => calculateTotal({ ...project, shadeId: shade.id }, collection, pricing),
    [project, collection, pricing],
  );
  const formatShadeTotal = useCallback(
    (shade: Shade) => formatMoney(calculateShadeTotal(shade), pricing.currency),
    [calculateShadeTotal, pricing.currency],
  );
  const applyShade = useCallback(
    (shade: Shade) => {
      // A second tap during the transition would also leave the Designer.
      if (navigation.isFocused()) {
        dispatch(chooseShade(project.id, shade.id));
        navigation.goBack();
      }
    },
    [dispatch, navigation, project.id],
  );

  return {
    currentShade: findRecord(collection.shades, project.shadeId),
    blockingMessage: getBlockingMessage(project, collection),
    calculateShadeTotal,
    formatShadeTotal,
    applyShade,
  };
}
