import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DEFAULT_PORT } from "../../common/limits";
import { createStore, type Store } from "../../common/store";
import type { ConnectTarget } from "../../sessions/sessionTypes";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { TextField } from "../../ui/TextField";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { findRouteError, parseEndpointInput, type EndpointInputError } from "../endpointInput";

const MAX_INPUT_LENGTH = 64;

interface Draft {
  address: string;
  port: string;
}

interface ConnectByIpSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Called with a valid address, after `onClose`. */
  onConnect(target: ConnectTarget): void;
}

export function ConnectByIpSheet({ isOpen, onClose, onConnect }: ConnectByIpSheetProps): ReactNode {
  const { t } = useTranslation();
  // The draft outlives the sheet, so that a mistyped address can be corrected after a failed attempt.
  const [draftStore] = useState(() => createStore<Draft>({ address: "", port: String(DEFAULT_PORT) }));
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("discovery.connectByIp")}>
      <AddressForm draftStore={draftStore} onClose={onClose} onConnect={onConnect} />
    </Sheet>
  );
}

interface AddressFormProps extends Omit<ConnectByIpSheetProps, "isOpen"> {
  draftStore: Store<Draft>;
}

function AddressForm({ draftStore, onClose, onConnect }: AddressFormProps): ReactNode {
  const { t } = useTranslation();
  const { platform, sessions } = useServices();
  const draft = useStore(draftStore);
  const [inputError, setInputError] = useState<EndpointInputError | null>(null);

  function updateDraft(changes: Partial<Draft>): void {
    draftStore.set({ ...draft, ...changes });
    setInputError(null);
  }

  function submitAddress(): void {
    const input = parseEndpointInput(draft.address, draft.port);
    if ("error" in input) return setInputError(input);
    const { endpoint } = input;
    const routeError = findRouteError(endpoint, platform.lanMonitor.get(), sessions.listeningPort.get());
    if (routeError) return setInputError({ field: "address", error: routeError });
    onClose();
    onConnect({ kind: "address", endpoint });
  }

  function getErrorText(field: keyof Draft): string | null {
    return inputError?.field === field ? t(`discovery.manual.errors.${inputError.error}`) : null;
  }

  const sharedProps = {
    isMono: true,
    autoCorrect: false,
    autoComplete: "off",
    maxLength: MAX_INPUT_LENGTH,
    returnKeyType: "go",
    submitBehavior: "submit",
    onSubmitEditing: submitAddress,
  } as const;
  return (
    <>
      <TextField
        {...sharedProps}
        label={t("discovery.manual.address")}
        help={t("discovery.manual.addressHelp")}
        error={getErrorText("address")}
        placeholder="192.168.1.20"
        keyboardType="decimal-pad"
        autoFocus
        value={draft.address}
        onChangeText={(address) => updateDraft({ address })}
      />
      <TextField
        {...sharedProps}
        label={t("discovery.manual.port")}
        error={getErrorText("port")}
        placeholder={String(DEFAULT_PORT)}
        keyboardType="number-pad"
        value={draft.port}
        onChangeText={(port) => updateDraft({ port })}
      />
      <Button label={t("discovery.connect")} onPress={submitAddress} />
    </>
  );
}
