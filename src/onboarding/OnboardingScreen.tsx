import { useState, type ReactNode } from "react";

import { ToastHost } from "../ui/ToastHost";
import { useBackButton } from "../ui/useBackButton";
import { NamePage } from "./NamePage";
import { PermissionsPage } from "./PermissionsPage";

export function OnboardingScreen(): ReactNode {
  const [page, setPage] = useState<"name" | "permissions">("name");
  useBackButton(page === "permissions", () => setPage("name"));
  return (
    <ToastHost>
      {page === "name" ? <NamePage onSaved={() => setPage("permissions")} /> : <PermissionsPage />}
    </ToastHost>
  );
}
