import { t } from "i18next";
import type { ReactNode } from "react";

import { Avatar, Button, useDialogs } from "@/components";
import { leaveTrip, transferOwnership } from "@/data/accounts/membership";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { isTripOwner, listOtherAccountHolders } from "./ownership";
import { useTripRequest } from "./useTripRequest";

export function LeaveButton(): ReactNode {
  const services = useServices();
  const dialogs = useDialogs();
  const currentTrip = useCurrentTrip();
  const { trip } = currentTrip;
  const successors = listOtherAccountHolders(currentTrip);
  const departure = useTripRequest(async (successorId: string | null) => {
    if (successorId) await transferOwnership(services, trip.id, successorId);
    await leaveTrip(services, trip.id);
  });

  async function confirmDeparture(successorId: string | null): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t("members.leave.title", { name: trip.name }),
      message: t("members.leave.message"),
      confirmLabel: t("members.leave.action"),
      isDestructive: true,
    });
    if (isConfirmed) await departure.send(successorId);
  }

  async function selectSuccessor(): Promise<void> {
    const successorId = await dialogs.selectOption({
      title: t("members.leave.successorTitle"),
      message: t("members.leave.successorMessage"),
      options: successors.map((member) => ({
        value: member.id,
        label: member.displayName,
        leading: <Avatar person={member} />,
      })),
    });
    if (successorId) await confirmDeparture(successorId);
  }

  // The only member with an account deletes the trip instead.
  if (successors.length === 0) return null;
  return (
    <Button
      testID="leave-trip"
      title={t("members.leave.action")}
      icon="exit-outline"
      variant="neutral"
      isLoading={departure.isPending}
      onPress={() => (isTripOwner(currentTrip) ? selectSuccessor() : confirmDeparture(null))}
    />
  );
}
