import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { InlineMessage } from '../../components/InlineMessage';
import { StackScreen } from '../../components/StackScreen';
import { formatMoney } from '../../domain/money';
import { calculateTotal } from '../../domain/pricing';
import { getBlockingMessage, getDiscontinuedMessages } from '../../domain/project';
import { selectCollection } from '../../store/collection/selectors';
import { selectDesign } from '../../store/designer/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { AddToQuoteSheet } from '../quotes/AddToQuoteSheet';
import { EstimateHeading } from './EstimateHeading';
import { createEstimateRows } from './estimateRows';
import { EstimateTable } from './EstimateTable';

export function EstimateScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const project = useAppSelector(state => selectDesign(state, projectId));
  const collection = useAppSelector(selectCollection);
  const settings = useAppSelector(selectSettings);
  const [isAddingToQuote, setIsAddingToQuote] = useState(false);
  const { pricing, displayUnit } = settings;
  const blockingMessage = getBlockingMessage(project, collection);

  return (
    <StackScreen
      title="Estimate"
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button
            label="Add to quote"
            variant="secondary"
            onPress={() => setIsAddingToQuote(true)}
          />
          <Button
            label="View drawing"
            icon={FileText}
            onPress={() => navigation.navigate('Drawing', { projectId })}
          />
        </ButtonRow>
      }
    >
      <EstimateHeading project={project} collection={collection} displayUnit={displayUnit} />
      {blockingMessage !== null && (
        <Banner
          tone="danger"
          title={blockingMessage}
          message="The total leaves it out. Change the design for a full price."
        />
      )}
      {getDiscontinuedMessages(project, collection).map(message => (
        <Banner
          key={message}
          tone="warning"
          title={message}
          message="This is its last price. Ask whether it can still be supplied."
        />
      ))}
      <EstimateTable
        rows={createEstimateRows({ project, collection, settings })}
        totalText={formatMoney(calculateTotal(project, collection, pricing), pricing.currency)}
      />
      {collection.isSample && <Badge label="Sample prices" tone="warning" />}
      <InlineMessage
        tone="neutral"
        message="This is a preliminary estimate. The final price follows a site measurement."
      />
      {isAddingToQuote && (
        <AddToQuoteSheet project={project} onClose={() => setIsAddingToQuote(false)} />
      )}
    </StackScreen>
  );
}
