import { expect, it, jest } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import { i18n } from "../../i18n/i18n";
import { RecordButton } from "./RecordButton";
import type { VoiceRecording } from "./useVoiceRecording";

it.each([
  ["VoiceOver", "accessibilityTap"],
  ["TalkBack", "accessibilityAction"],
])("starts a recording that needs no hold on %s's double tap", async (_screenReader, eventName) => {
  const recording: Partial<VoiceRecording> = { mode: "idle", start: jest.fn() };
  await render(
    <I18nextProvider i18n={i18n}>
      <RecordButton recording={recording as VoiceRecording} />
    </I18nextProvider>,
  );

  await fireEvent(screen.getByRole("button", { name: "Record voice note" }), eventName);

  expect(recording.start).toHaveBeenCalledWith("handsFree");
});
