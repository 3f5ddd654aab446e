import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { FlatList, StyleSheet, type ViewToken } from 'react-native';
import { type DashboardCard, listDashboardCards } from '../../data/metrics/dashboardCards';
import { Stack } from '../../ui/layout';
import { ScreenFrame } from '../../ui/screen/ScreenFrame';
import { useRefreshControl } from '../../ui/screen/useRefreshControl';
import { Section } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { space } from '../../ui/theme';
import { CurrentStepCard } from '../goals/CurrentStepCard';
import { InsightCards } from '../insights/InsightCards';
import { useAccount, useUser } from '../shell/contexts';
import { DietActivityNotice } from '../shell/DietActivityNotice';
import { useLive } from '../shell/useLive';
import { DashboardHeader } from './DashboardHeader';
import { EmptyDashboard } from './EmptyDashboard';
import { MetricCard } from './MetricCard';

/** The cards that fill the first screen. Guidance and insights follow them, ahead of the other cards. */
const PRIMARY_CARD_COUNT = 4;

// `minimumViewTime` lets a card's numbers paint before its canvas is created.
const viewabilityConfig = { itemVisiblePercentThreshold: 30, minimumViewTime: 100 };

function AdviceSections(): ReactNode {
  return (
    <>
      <CurrentStepCard />
      <InsightCards />
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const { sync, devices, firstScreenData } = useAccount();
  const cards = useLive(listDashboardCards, useUser().today).value ?? firstScreenData?.cards;
  const syncEverything = (): Promise<unknown> => Promise.all([sync.syncNow(), devices.syncAll()]);
  const refreshControl = useRefreshControl(syncEverything);

  // Each trend is a GPU surface, so a card gets one only after it has been scrolled into view.
  const [lastViewedIndex, setLastViewedIndex] = useState(-1);
  const handleViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setLastViewedIndex((previousIndex) => Math.max(previousIndex, viewableItems.at(-1)?.index ?? -1));
  }, []);

  function renderCard({ item, index }: { item: DashboardCard; index: number }): ReactElement {
    return (
      <Stack>
        {index === PRIMARY_CARD_COUNT && (
          <>
            <AdviceSections />
            <Section title="More measurements" />
          </>
        )}
        <MetricCard card={item} isTrendVisible={index <= lastViewedIndex} />
      </Stack>
    );
  }

  return (
    <ScreenFrame>
      <FlatList
        data={cards}
        keyExtractor={({ metric }) => metric}
        renderItem={renderCard}
        initialNumToRender={PRIMARY_CARD_COUNT}
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={handleViewableItemsChanged}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<DashboardHeader onSync={syncEverything} />}
        ListEmptyComponent={cards ? EmptyDashboard : Spinner}
        ListFooterComponent={
          cards && (
            <Stack>
              {cards.length <= PRIMARY_CARD_COUNT && <AdviceSections />}
              <DietActivityNotice />
            </Stack>
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { padding: space.l, gap: space.m } });
