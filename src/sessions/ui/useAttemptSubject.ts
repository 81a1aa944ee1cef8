import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { formatEndpoint } from "../formatEndpoint";
import type { OutgoingAttempt } from "../sessionTypes";

export interface AttemptSubject {
  /** A nickname, a name, or the address of a device that has not answered. */
  name: string;
  fingerprint: string | null;
}

/** Describes the device that `attempt` dials, from the most reliable source so far. */
export function useAttemptSubject({ target, device }: OutgoingAttempt): AttemptSubject {
  const peers = useStore(useServices().peers.all);
  if (target.kind === "peer") {
    const peer = peers.get(target.peerId);
    return { name: peer?.displayName ?? "", fingerprint: peer?.fingerprint ?? null };
  }
  const expectedDevice = device ?? (target.kind === "fingerprint" ? target : null);
  const fingerprint = expectedDevice?.fingerprint ?? null;
  const peer = [...peers.values()].find((candidate) => candidate.fingerprint === fingerprint);
  return { name: peer?.displayName ?? expectedDevice?.name ?? formatEndpoint(target.endpoint), fingerprint };
}
