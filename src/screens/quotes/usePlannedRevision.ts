import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import {
  selectPlannedRevision,
  type PlannedRevision,
  type QuoteVersion,
} from '../../store/quotes/issuing';

export function usePlannedRevision(version: QuoteVersion): PlannedRevision | undefined {
  return useAppSelector(state => selectPlannedRevision(state, version), shallowEqual);
}
