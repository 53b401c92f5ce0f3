import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Card, Divider, FieldError, Icon, IconButton, Text } from "@/components";
import type { Destination } from "@/data/content";
import { useDestinationPicker } from "@/features/places";

import type { DestinationPair } from "./recent-searches";

interface EndpointProps {
  side: "from" | "to";
  name: string | undefined;
  onChange(destinationId?: string): void;
}

function Endpoint({ side, name, onChange }: EndpointProps): ReactNode {
  const pickDestination = useDestinationPicker();
  const label = t(`transport.${side}`);
  const placeholder = t(`transport.${side}Placeholder`);

  async function changeDestination(): Promise<void> {
    const destination = await pickDestination({ title: placeholder });
    if (destination) onChange(destination.id);
  }

  return (
    <View className="flex-row items-center">
      <Pressable
        testID={`journey-${side}`}
        role="button"
        aria-label={name ? `${label}: ${name}` : placeholder}
        onPress={changeDestination}
        className="min-h-[46px] flex-1 justify-center active:opacity-60"
      >
        <Text
          variant="heading"
          weight={name ? 700 : 500}
          color={name ? "text" : "textSecondary"}
          numberOfLines={1}
        >
          {name ?? placeholder}
        </Text>
      </Pressable>
      {name !== undefined && (
        <IconButton
          testID={`journey-${side}-clear`}
          icon="close"
          variant="plain"
          label={t("common.clearField", { label })}
          onPress={onChange}
        />
      )}
    </View>
  );
}

interface EndpointsCardProps extends Partial<DestinationPair> {
  destinations: Destination[];
  onChange(pair: Partial<DestinationPair>): void;
}

export function EndpointsCard({ destinations, fromId, toId, onChange }: EndpointsCardProps): ReactNode {
  const getName = (destinationId?: string): string | undefined =>
    destinations.find(({ id }) => id === destinationId)?.name;
  return (
    <View className="gap-1.5 px-gutter pb-1.5">
      <Card className="flex-row items-center pl-3.5 pr-2.5">
        <View className="items-center gap-1 pr-3">
          <Icon name="ellipse-outline" size={15} color="primary" />
          <Icon name="ellipsis-vertical" size={18} color="borderStrong" />
          <Icon name="location" size={17} color="food" />
        </View>
        <View className="flex-1">
          <Endpoint side="from" name={getName(fromId)} onChange={(id) => onChange({ fromId: id, toId })} />
          <View className="pr-2">
            <Divider />
          </View>
          <Endpoint side="to" name={getName(toId)} onChange={(id) => onChange({ fromId, toId: id })} />
        </View>
        <IconButton
          testID="journey-swap"
          icon="swap-vertical"
          label={t("transport.swap")}
          onPress={() => onChange({ fromId: toId, toId: fromId })}
        />
      </Card>
      <FieldError message={fromId && fromId === toId ? t("transport.errors.samePlace") : undefined} />
    </View>
  );
}
