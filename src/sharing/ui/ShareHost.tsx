import { router } from "expo-router";
import { useEffect } from "react";

import { openSession } from "../../ui/navigation";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";

/** Opens the share screen when a share arrives, and the recipient's Files segment once it is sent. */
export function ShareHost(): null {
  const { sharing } = useServices();
  const share = useStore(sharing.current);

  useEffect(() => {
    if (share) router.navigate("/share");
  }, [share]);

  useEffect(
    () =>
      sharing.onSent((peerId) => {
        if (router.canDismiss()) router.dismissAll();
        openSession(peerId, "files");
      }),
    [sharing],
  );
  return null;
}
