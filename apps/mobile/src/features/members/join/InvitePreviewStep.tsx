import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import {
  Avatar,
  Badge,
  Banner,
  BottomBar,
  Button,
  CheckMark,
  Cover,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  Text,
} from "@/components";
import type { InvitePreview } from "@/data/accounts/invites";
import { formatTripDates, useOwnerName } from "@/features/trips";
import { useToday } from "@/services";
import { playHaptic } from "@/theme";

/** A null `memberId` joins as a new member. */
interface Identity {
  memberId: string | null;
  displayName: string;
}

function TripCover({ preview }: { preview: InvitePreview }): ReactNode {
  const today = useToday();
  return (
    <Cover
      name={preview.cover}
      hasScrim
      position="bottom"
      className="min-h-52 justify-between gap-6 rounded-card p-3"
    >
      <View className="flex-row">
        <Badge
          label={t("members.join.memberCount", { count: preview.memberCount })}
          icon="people"
          tone="cover"
        />
      </View>
      <View className="p-1">
        <Text role="heading" variant="title" color="onCover">
          {preview.tripName}
        </Text>
        <Text variant="caption" weight={600} color="onCover">
          {formatTripDates(preview, today)}
        </Text>
      </View>
    </Cover>
  );
}

interface IdentityListProps {
  identities: Identity[];
  selectedIdentity: Identity | undefined;
  onSelect(memberId: string | null): void;
}

function IdentityList({ identities, selectedIdentity, onSelect }: IdentityListProps): ReactNode {
  return (
    <>
      <View>
        <SectionHeader title={t("members.join.whichOne")} />
        <Text variant="caption" color="textSecondary">
          {t("members.join.whichOneMessage")}
        </Text>
      </View>
      <RowGroup>
        {identities.map(({ memberId, displayName }, index) => (
          <ListRow
            key={memberId ?? "new"}
            testID={memberId ? `claim-${displayName}` : "join-as-new"}
            title={memberId ? displayName : t("members.join.notListed")}
            leading={
              memberId ? (
                <Avatar person={{ displayName, colorIndex: index + 1 }} size={40} />
              ) : (
                <IconTile icon="person-add" color="primary" />
              )
            }
            trailing={<CheckMark isChecked={memberId === selectedIdentity?.memberId} />}
            isChecked={memberId === selectedIdentity?.memberId}
            onPress={() => {
              playHaptic("selection");
              onSelect(memberId);
            }}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface InvitePreviewStepProps {
  preview: InvitePreview;
  joinAsMember(memberId: string | null): Promise<void>;
}

export function InvitePreviewStep({ preview, joinAsMember }: InvitePreviewStepProps): ReactNode {
  const { unclaimedMembers, isFull } = preview;
  const newIdentity: Identity = { memberId: null, displayName: useOwnerName() };
  const identities = isFull ? unclaimedMembers : [...unclaimedMembers, newIdentity];
  const hasChoice = unclaimedMembers.length > 0;
  const [selectedId, setSelectedId] = useState<string | null>();
  const identity = identities.find(({ memberId }) => !hasChoice || memberId === selectedId);
  const joining = useMutation({ mutationFn: joinAsMember });

  return (
    <Screen testID="join-preview-screen" title={t("members.join.title")} isModal>
      <ScrollBody>
        <TripCover preview={preview} />
        {isFull && (
          <Banner
            testID="join-full"
            icon="people"
            message={t(hasChoice ? "members.join.fullWithNames" : "members.join.full")}
          />
        )}
        {hasChoice && (
          <IdentityList identities={identities} selectedIdentity={identity} onSelect={setSelectedId} />
        )}
        {identities.length > 0 && (
          <Banner
            testID="join-privacy"
            tone="neutral"
            icon="lock-closed"
            message={t("members.join.privacy")}
          />
        )}
      </ScrollBody>
      <BottomBar>
        <Button
          testID="accept-invite"
          title={
            identity ? t("members.join.joinAs", { name: identity.displayName }) : t("members.join.submit")
          }
          isDisabled={!identity}
          isLoading={joining.isPending}
          onPress={() => identity && joining.mutate(identity.memberId)}
          className="flex-1"
        />
      </BottomBar>
    </Screen>
  );
}
