import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/StackScreen';
import { spacing } from '../../components/theme';
import { COMPARED_SHADE_COUNT, suggestComparedShades, type Shade } from '../../domain/collection';
import { formatMoneyDifference } from '../../domain/money';
import type { Project } from '../../domain/project';
import { selectCollection } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectProject } from '../../store/projects/selectors';
import { selectSettings } from '../../store/settings/selectors';
import { useShadeChoice } from '../catalog/useShadeChoice';
import { CARD_GAP, getCardLayout } from './cardLayout';
import { ComparedShadesSheet } from './ComparedShadesSheet';
import { ComparisonCard } from './ComparisonCard';

/** The title bar, the footer and the padding around the cards. */
const SCREEN_FRAME_HEIGHT = 152;

function ShadeComparison({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const collection = useAppSelector(selectCollection);
  const { pricing, favoriteShadeIds, recentShadeIds } = useAppSelector(selectSettings);
  const { currentShade, blockingMessage, calculateShadeTotal, formatShadeTotal, applyShade } =
    useShadeChoice(project);
  const [shades, setShades] = useState<readonly Shade[]>(() =>
    suggestComparedShades(collection.shades, project.shadeId, [
      ...favoriteShadeIds,
      ...recentShadeIds,
    ]),
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(windowWidth - 2 * spacing.screen);
  const insets = useSafeAreaInsets();
  const availableHeight = windowHeight - insets.top - insets.bottom - SCREEN_FRAME_HEIGHT;
  const cardLayout = getCardLayout(
    { width: availableWidth, height: availableHeight },
    shades.length,
    fontScale,
  );
  const canRemove = shades.length > COMPARED_SHADE_COUNT.min;

  function describeDifference(shade: Shade): string | null {
    if (!currentShade) {
      return null;
    }
    const difference = calculateShadeTotal(shade).minus(calculateShadeTotal(currentShade));
    return difference.eq(0) ? 'Same price' : formatMoneyDifference(difference, pricing.currency);
  }

  return (
    <StackScreen
      title="Compare shades"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Add or change shades"
          icon={Plus}
          variant="secondary"
          onPress={() => setIsChoosing(true)}
        />
      }
      wide
    >
      {!!blockingMessage && <Banner tone="warning" message={blockingMessage} />}
      <View
        style={styles.cards}
        onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      >
        {shades.map(shade => (
          <ComparisonCard
            key={shade.id}
            project={project}
            collection={collection}
            shade={shade}
            layout={cardLayout}
            totalText={formatShadeTotal(shade)}
            differenceText={describeDifference(shade)}
            onApply={() => applyShade(shade)}
            onRemove={
              canRemove ? () => setShades(shades.filter(other => other !== shade)) : undefined
            }
          />
        ))}
      </View>
      {isChoosing && (
        <ComparedShadesSheet
          initialShades={shades}
          formatTotal={formatShadeTotal}
          onConfirm={chosenShades => {
            setShades(chosenShades);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </StackScreen>
  );
}

export function CompareShadesScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const project = useAppSelector(state => selectProject(state, route.params.projectId));
  return project && <ShadeComparison project={project} />;
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
