import { useMemo, type ReactNode } from "react";
import { Linking, StyleSheet } from "react-native";

import { Text } from "../../ui/Text";
import { useAction } from "../../ui/useAction";
import type { Message } from "../chatTypes";
import { splitLinks } from "../links";
import { useChatContext } from "./useChatContext";

/** Returns a function that opens a link in the browser. */
export function useOpenLink(): (url: string) => void {
  const runAction = useAction();
  return (url) =>
    void runAction(() =>
      // The system's error quotes the URL, which is message text and must stay out of the log.
      Linking.openURL(url).catch(() => Promise.reject(new Error("No app opened the link"))),
    );
}

export function LinkedText({ message, text }: { message: Message; text: string }): ReactNode {
  const { openMessageMenu } = useChatContext();
  const openLink = useOpenLink();
  const spans = useMemo(() => splitLinks(text), [text]);
  return (
    <Text>
      {spans.map(({ text: spanText, url }, index) =>
        url === undefined ? (
          spanText
        ) : (
          <Text
            key={index}
            role="link"
            color="accent"
            onPress={() => openLink(url)}
            onLongPress={() => openMessageMenu(message)}
            style={styles.link}
          >
            {spanText}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
