import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { InlineMessage } from '../../../components/InlineMessage';
import { useToast } from '../../../components/ToastProvider';
import { useAppDispatch } from '../../../store/hooks';
import { resetPricing } from '../../../store/settings/currency';
import { PRICE_LIMIT_MESSAGE } from '../messages';

export function ResetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [status, setStatus] = useState<'asking' | 'resetting' | 'refused'>('asking');

  async function confirmReset(): Promise<void> {
    setStatus('resetting');
    if ((await dispatch(resetPricing())) === 'applied') {
      onClose();
      showToast('Prices are back to their defaults');
    } else {
      setStatus('refused');
    }
  }

  return (
    <ConfirmDialog
      destructive
      title="Reset prices to defaults?"
      message="This resets the currency, the coefficient and your processing and shade prices. Projects, quotes, own sinks, your details and the send history stay."
      confirmLabel="Reset"
      loading={status === 'resetting'}
      onConfirm={confirmReset}
      onCancel={onClose}
    >
      <InlineMessage tone="danger" message={status === 'refused' ? PRICE_LIMIT_MESSAGE : null} />
    </ConfirmDialog>
  );
}
