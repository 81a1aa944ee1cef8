import { PortalProvider } from "@gorhom/portal";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsModalOpen } from "./useModal";

/** Renders portals above `children`, which it hides during a modal because Android ignores `aria-modal`. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const isModalOpen = useIsModalOpen();
  return (
    <PortalProvider>
      {/* A collapsable view would reparent the native screens each time that `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={isModalOpen} style={styles.screen}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
