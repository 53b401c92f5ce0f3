import { router, useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";

import { joinTrip, previewInvite, type InvitePreview } from "@/data/accounts/invites";
import { getApiErrorCode } from "@/data/api";
import { getAccountId } from "@/data/auth-store";
import { getDatabase } from "@/data/database";
import { listTrips } from "@/data/repositories/trips";
import { useRequireSignIn } from "@/features/auth";
import { useServices, type Services } from "@/services";
import { playHaptic } from "@/theme";

import { InviteCodeStep } from "./InviteCodeStep";
import { InvitePreviewStep } from "./InvitePreviewStep";

/** These refusals mean that the members have changed since the preview. */
const STALE_PREVIEW_CODES: unknown[] = ["memberUnavailable", "tripFull"];

type FoundInvite = InvitePreview & { code: string };

async function openJoinedTrip(services: Services, tripId: string): Promise<void> {
  const accountId = getAccountId(services);
  const entries = await getDatabase(services).read((db) => listTrips(db, accountId));
  const isPulled = entries.some(({ trip }) => trip.id === tripId && trip.accountId === accountId);
  // If another account's copy blocks the pull, the trip list asks whether to replace that copy.
  if (isPulled) router.replace(`/trips/${tripId}/itinerary`);
  else router.dismissTo("/");
}

/** `linkedCode` is the code in the invite link that opened the screen, or an empty string. */
export function JoinScreen({ linkedCode }: { linkedCode: string }): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [invite, setInvite] = useState<FoundInvite | null>(null);

  async function acceptInvite({ code, tripId }: FoundInvite, memberId: string | null): Promise<void> {
    try {
      await joinTrip(services, { code, memberId });
    } catch (error) {
      if (STALE_PREVIEW_CODES.includes(getApiErrorCode(error)))
        setInvite({ ...(await previewInvite(services, code)), code });
      throw error;
    }
    playHaptic("success");
    // The traveller can close the screen while the request is in flight.
    if (navigation.isFocused()) await openJoinedTrip(services, tripId);
  }

  async function submitCode(code: string): Promise<void> {
    if (!(await requireSignIn("join"))) return;
    const foundInvite = { ...(await previewInvite(services, code)), code };
    if (foundInvite.isMember) await acceptInvite(foundInvite, null);
    else setInvite(foundInvite);
  }

  if (!invite) return <InviteCodeStep linkedCode={linkedCode} submitCode={submitCode} />;
  return <InvitePreviewStep preview={invite} joinAsMember={(memberId) => acceptInvite(invite, memberId)} />;
}
