import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_DISPLAY_NAME_LENGTH } from "../common/limits";
import { validateName } from "../common/names";
import type { TextFieldProps } from "./TextField";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

export interface DisplayNameForm {
  fieldProps: TextFieldProps;
  submit(): void;
}

export function useDisplayNameForm(onSaved: () => void): DisplayNameForm {
  const { t } = useTranslation();
  const { identity } = useServices();
  const runAction = useAction();
  const [name, setName] = useState(identity.displayName.get);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = validateName(name, MAX_DISPLAY_NAME_LENGTH);
  // An empty field is not an error until the user tries to save it.
  const visibleError = nameError === "empty" && !hasSubmitted ? null : nameError;

  function submit(): void {
    setHasSubmitted(true);
    if (nameError) return;
    void runAction(() => identity.setDisplayName(name).then(onSaved));
  }

  return {
    submit,
    fieldProps: {
      label: t("common.displayName.label"),
      help: t("common.displayName.help"),
      error: visibleError && t(`common.displayName.${visibleError}`, { max: MAX_DISPLAY_NAME_LENGTH }),
      value: name,
      onChangeText: setName,
      onSubmitEditing: submit,
      autoCapitalize: "words",
      autoCorrect: false,
      returnKeyType: "done",
    },
  };
}
