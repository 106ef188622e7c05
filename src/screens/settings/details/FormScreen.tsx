import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { StackScreen } from '../../../components/StackScreen';
import { Text } from '../../../components/Text';
import { useDiscardGuard } from '../../common/useDiscardGuard';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  introduction: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => void;
  children: ReactNode;
}

/** A form that is saved as a whole, and asks before typed text is discarded. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  introduction,
  form,
  onSave,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const saveForm = form.handleSubmit(values => {
    onSave(values);
    leaveScreen();
  });
  return (
    <StackScreen
      title={title}
      onBack={navigation.goBack}
      footer={<Button label="Save" onPress={saveForm} />}
    >
      <Text tone="secondary">{introduction}</Text>
      {children}
      {discardDialog}
    </StackScreen>
  );
}
