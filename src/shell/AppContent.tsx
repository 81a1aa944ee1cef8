import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { OnboardingScreen } from "../onboarding/OnboardingScreen";
import { useServices } from "../ui/useServices";
import { useStore } from "../ui/useStore";

const routeContext = require.context("../../app", true, /\.tsx$/);

/** The router mounts after first launch, so a link or a share that opened the app is still handled. */
export function AppContent(): ReactNode {
  const isOnboardingComplete = useStore(useServices().settings.isOnboardingComplete);
  return isOnboardingComplete ? <ExpoRoot context={routeContext} /> : <OnboardingScreen />;
}
