import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import {
  Button,
  Card,
  EmptyState,
  IconButton,
  QueryView,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  TabScreen,
} from "@/components";
import type { TripWithMembers } from "@/data/repositories/trips";
import { findFeaturedTrip, getTripPhase, sortTripsByPhase } from "@/domain/trips";
import { AccountNotices } from "@/features/auth";
import { useTrips } from "@/features/trips";
import { useToday } from "@/services";

import { FeaturedTripCard } from "./FeaturedTripCard";
import { TripCard } from "./TripCard";

const openTripForm = (): void => router.push("/trips/new");
const openJoinForm = (): void => router.push("/join");

function TripList({ entries }: { entries: TripWithMembers[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const featuredEntry = findFeaturedTrip(entries, today);
  const otherEntries = sortTripsByPhase(entries, today).filter((entry) => entry !== featuredEntry);
  const phases = otherEntries.map(({ trip }) => getTripPhase(trip, today));

  return (
    <FlatList
      data={otherEntries}
      keyExtractor={({ trip }) => trip.id}
      contentContainerClassName="gap-3 px-gutter pb-6"
      ListHeaderComponent={
        featuredEntry && <FeaturedTripCard key={featuredEntry.trip.id} {...featuredEntry} />
      }
      renderItem={({ item, index }) => (
        <View className="gap-1.5">
          {phases[index] !== phases[index - 1] && (
            <SectionHeader title={t(`trips.phases.${phases[index]}`)} />
          )}
          <TripCard {...item} />
        </View>
      )}
    />
  );
}

function NoTrips(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="no-trips" title={t("trips.empty.title")} message={t("trips.empty.message")}>
      <Button testID="create-trip" icon="add" title={t("trips.create")} onPress={openTripForm} />
      <Button
        testID="open-classic-routes"
        variant="secondary"
        title={t("classicRoutes.action")}
        onPress={() => router.push("/classic-routes")}
      />
      <Button testID="join-trip" variant="ghost" title={t("members.join.action")} onPress={openJoinForm} />
    </EmptyState>
  );
}

function TripListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3 px-gutter">
        <SkeletonBlock className="h-56" />
        <SkeletonBlock className="mt-2 h-5 w-1/3" />
        {[0, 1].map((index) => (
          <Card key={index} className="flex-row items-center gap-3 p-2">
            <SkeletonBlock className="h-[84px] w-[84px]" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/5" />
              <SkeletonBlock className="h-3 w-2/5" />
            </View>
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

export function TripListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTrips();
  const actions = Boolean(query.data?.length) && (
    <>
      <IconButton
        testID="join-trip"
        icon="enter-outline"
        label={t("members.join.action")}
        onPress={openJoinForm}
      />
      <IconButton
        testID="create-trip"
        icon="add"
        label={t("trips.create")}
        variant="primary"
        onPress={openTripForm}
      />
    </>
  );
  return (
    <TabScreen testID="trips-screen" title={t("trips.title")} actions={actions}>
      <AccountNotices />
      <QueryView query={query} skeleton={<TripListSkeleton />}>
        {(entries) => (entries.length === 0 ? <NoTrips /> : <TripList entries={entries} />)}
      </QueryView>
    </TabScreen>
  );
}
