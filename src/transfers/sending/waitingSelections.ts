import { createId } from "../../common/createId";
import { createStore } from "../../common/store";
import type { ServiceContext } from "../../sessions/serviceContext";
import type { ConnectResult, OutgoingAttempt, Session } from "../../sessions/sessionTypes";
import { summarizeFiles, type SelectedFile } from "../selection";
import type { WaitingSelection, WaitTarget } from "../transferTypes";
import type { Sender } from "./sender";
import type { Sources } from "./sources";

/** Selections that are sent when a session with their device opens. */
export class WaitingSelections {
  readonly selections = createStore<readonly WaitingSelection[]>([]);

  private readonly context: ServiceContext;
  private readonly sender: Sender;
  private readonly sources: Sources;
  private readonly filesBySelectionId = new Map<string, readonly SelectedFile[]>();

  constructor(context: ServiceContext, sender: Sender, sources: Sources) {
    this.context = context;
    this.sender = sender;
    this.sources = sources;
  }

  addSelection(target: WaitTarget, files: readonly SelectedFile[]): void {
    const id = createId();
    for (const file of files) this.sources.retain(this.sources.createSource(file));
    this.filesBySelectionId.set(id, files);
    const fingerprint = "fingerprint" in target ? target.fingerprint : null;
    this.selections.set([...this.selections.get(), { ...summarizeFiles(files), id, fingerprint }]);
    if ("connection" in target) void this.followConnection(id, target.connection);
    else this.sendToActiveSessions();
  }

  discardSelection(selectionId: string): void {
    const files = this.filesBySelectionId.get(selectionId);
    if (!files) return;
    this.filesBySelectionId.delete(selectionId);
    for (const file of files) this.sources.release(this.sources.createSource(file));
    this.selections.set(this.selections.get().filter(({ id }) => id !== selectionId));
  }

  handleSessionOpened(session: Session): void {
    const fingerprint = this.context.peers.getPeer(session.peerId)?.fingerprint;
    for (const selection of this.selections.get()) {
      if (selection.fingerprint === fingerprint) this.sendSelection(selection.id, session);
    }
  }

  dispose(): void {
    for (const { id } of this.selections.get()) this.discardSelection(id);
  }

  private sendToActiveSessions(): void {
    for (const session of this.context.sessions.active.get().values()) this.handleSessionOpened(session);
  }

  private sendSelection(selectionId: string, session: Session): void {
    const files = this.filesBySelectionId.get(selectionId);
    if (files) this.sender.sendFiles(session.peerId, files);
    this.discardSelection(selectionId);
  }

  private async followConnection(selectionId: string, connection: Promise<ConnectResult>): Promise<void> {
    const result = await connection;
    if (result.status === "connected") return this.sendSelection(selectionId, result.session);

    const fingerprint = result.status === "failed" ? this.findTimedOutDevice(result.failure) : null;
    if (!fingerprint) return this.discardSelection(selectionId);
    this.selections.set(
      this.selections
        .get()
        .map((selection) => (selection.id === selectionId ? { ...selection, fingerprint } : selection)),
    );
    this.sendToActiveSessions();
  }

  /** Null unless exactly one attempt has timed out, because the files must not reach another device. */
  private findTimedOutDevice(failure: string): string | null {
    if (failure !== "approvalTimeout") return null;
    const isTimedOut = ({ state }: OutgoingAttempt): boolean =>
      state.status === "failed" && state.failure === failure;
    const [attempt, ...otherAttempts] = this.context.sessions.attempts.get().filter(isTimedOut);
    return otherAttempts.length === 0 ? (attempt?.device?.fingerprint ?? null) : null;
  }
}
